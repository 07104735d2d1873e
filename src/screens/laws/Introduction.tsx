import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { EmptyState } from '../../components/States';
import { Caption } from '../../components/Text';
import { useLawList } from '../../hooks/useLaws';
import { EmptyLibrary } from './EmptyLibrary';

/** The assistant before its first question. */
export function Introduction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const laws = useLawList('').data;
  if (laws?.length === 0) return <EmptyLibrary />;

  return (
    <EmptyState
      icon="scale-balance"
      title={t('laws.ask.introTitle')}
      text={t('laws.ask.introText')}
    >
      <Column gap="md" align="center">
        <Button
          variant="outline"
          icon="bookshelf"
          label={t('laws.ask.browse')}
          onPress={() => navigation.navigate('LawLibrary')}
        />
        <Caption align="center">{t('laws.ask.disclaimer')}</Caption>
      </Column>
    </EmptyState>
  );
}
