import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ScrollBody } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import type { RootScreenProps } from '../../navigation/routes';

/** Chat for a user with no organisation. The screen beneath it is the one for joining. */
export function NoContactsScreen({ navigation }: RootScreenProps<'NoContacts'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.Chat')}>
      <ScrollBody>
        <EmptyState
          icon="account-group-outline"
          title={t('chat.noContactsTitle')}
          text={t('chat.noContactsText')}
        >
          <Button
            label={t('organisations.joinTitle')}
            icon="bank-outline"
            onPress={navigation.popToTop}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
