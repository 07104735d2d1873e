import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/States';
import { useCanManageLaws } from '../../hooks/useLaws';

export function EmptyLibrary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useCanManageLaws();
  return (
    <EmptyState
      icon="bookshelf"
      title={t('laws.library.empty')}
      text={canManage ? t('laws.library.emptyAdminHint') : t('laws.library.emptyHint')}
    >
      {canManage && (
        <Button
          icon="plus"
          label={t('laws.import.title')}
          onPress={() => navigation.navigate('ImportLaw')}
        />
      )}
    </EmptyState>
  );
}
