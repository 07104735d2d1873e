import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IdentityCheck } from '../../components/IdentityCheck';
import { EmptyState } from '../../components/States';
import { useServices } from '../../hooks/useServices';
import { EntryLayout } from './EntryLayout';

export function UnlockScreen({ displayName }: { displayName: string }) {
  const { t } = useTranslation();
  const { session } = useServices();
  const [hasForgottenPin, setHasForgottenPin] = useState(false);

  if (hasForgottenPin) {
    return (
      <EntryLayout>
        <EmptyState icon="lock-reset" title={t('pin.forgot')} text={t('pin.forgotText')} />
        <Button label={t('pin.signInAgain')} onPress={() => session.signOut('requested')} />
        <Button
          label={t('common.back')}
          variant="plain"
          onPress={() => setHasForgottenPin(false)}
        />
      </EntryLayout>
    );
  }
  return (
    <IdentityCheck
      title={t('pin.enter')}
      subtitle={displayName}
      link={{ label: t('pin.forgot'), onPress: () => setHasForgottenPin(true) }}
      onVerified={() => session.setLocked(false)}
    />
  );
}
