import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { QueryBody } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Column, Row } from '../../components/Stack';
import { Caption, Heading, Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useAccount } from '../../hooks/useAccount';
import { useBiometrics } from '../../hooks/useBiometrics';
import { useOptionalMembership } from '../../hooks/useMembership';
import { useSessionState } from '../../hooks/useServices';
import { languageNames } from '../../i18n';
import { joinCaption } from '../../i18n/formats';
import type { RootScreenProps } from '../../navigation/routes';
import type { Schema } from '../../types/api';
import { OwnActingStatus } from '../appointments/ActingStatus';
import { LanguageSheet } from './LanguageSheet';
import { NameForm } from './NameForm';
import { PushSheet } from './PushSheet';
import { SignOutSheet } from './SignOutSheet';

function ProfileCard({ user }: { user: Schema<'User'> }) {
  const { t } = useTranslation();
  const membership = useOptionalMembership();
  return (
    <Card>
      <Row gap="md">
        <Avatar name={user.displayName} size={56} />
        <Column fill>
          <Text variant="title">{user.displayName}</Text>
          <Caption>{user.phone ?? user.email}</Caption>
          {membership && (
            <Caption>
              {joinCaption(
                membership.position ?? t(`roles.${membership.role}`),
                membership.unitName,
              )}
            </Caption>
          )}
        </Column>
      </Row>
      {membership && <OwnActingStatus />}
    </Card>
  );
}

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const query = useAccount();
  const language = useSessionState(state => state.settings.language);
  const biometrics = useBiometrics();
  const [openSheet, setOpenSheet] = useState<'name' | 'language' | 'push' | 'signOut' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function finishRename(): void {
    closeSheet();
    showToast(t('common.saved'));
  }

  return (
    <Screen title={t('settings.title')} dataUpdatedAt={query.dataUpdatedAt}>
      <QueryBody query={query}>
        {({ user }) => (
          <>
            <ProfileCard user={user} />
            <ListCard>
              <ListRow
                icon="account-outline"
                title={t('settings.fullName')}
                caption={user.displayName}
                onPress={() => setOpenSheet('name')}
              />
              <ListRow
                icon="translate"
                title={t('settings.language')}
                caption={languageNames[language]}
                onPress={() => setOpenSheet('language')}
              />
              <ListRow
                icon="bell-outline"
                title={t('notifications.push.title')}
                onPress={() => setOpenSheet('push')}
              />
            </ListCard>
            <Heading>{t('settings.security')}</Heading>
            <ListCard>
              <ListRow
                icon="dialpad"
                title={t('pin.change')}
                onPress={() => navigation.navigate('ChangePin')}
              />
              <SwitchRow
                icon="fingerprint"
                title={t('pin.useBiometrics')}
                caption={biometrics.isAvailable ? undefined : t('pin.biometricsUnavailable')}
                disabled={!biometrics.isAvailable}
                value={biometrics.isEnabled}
                onChange={biometrics.setEnabled}
              />
              <ListRow
                icon="cellphone"
                title={t('settings.devices')}
                onPress={() => navigation.navigate('Devices')}
              />
            </ListCard>
            <Button
              label={t('menu.signOut')}
              icon="logout"
              variant="dangerOutline"
              onPress={() => setOpenSheet('signOut')}
            />
            {openSheet === 'name' && (
              <Sheet title={t('settings.changeName')} onClose={closeSheet}>
                <NameForm
                  initialName={user.displayName}
                  submitLabel={t('common.save')}
                  onSaved={finishRename}
                />
              </Sheet>
            )}
          </>
        )}
      </QueryBody>
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'push' && <PushSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
    </Screen>
  );
}
