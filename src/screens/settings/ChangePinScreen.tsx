import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IdentityCheck } from '../../components/IdentityCheck';
import { showToast } from '../../components/Toast';
import type { RootScreenProps } from '../../navigation/routes';
import { NewPinFlow } from '../entry/NewPinFlow';

export function ChangePinScreen({ navigation }: RootScreenProps<'ChangePin'>) {
  const { t } = useTranslation();
  const [isVerified, setIsVerified] = useState(false);
  const link = { label: t('common.cancel'), onPress: () => navigation.goBack() };

  function finishChange(): void {
    navigation.goBack();
    showToast(t('pin.changed'));
  }

  if (isVerified) return <NewPinFlow link={link} onSaved={finishChange} />;
  return (
    <IdentityCheck
      requiresPin
      title={t('pin.enter')}
      subtitle={t('pin.change')}
      link={link}
      onVerified={() => setIsVerified(true)}
    />
  );
}
