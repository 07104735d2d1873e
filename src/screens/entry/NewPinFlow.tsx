import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PinPad, type PinPadProps } from '../../components/PinPad';
import { EmptyState } from '../../components/States';
import { useBiometrics } from '../../hooks/useBiometrics';
import { useServices } from '../../hooks/useServices';
import { EntryLayout } from './EntryLayout';

interface NewPinFlowProps extends Pick<PinPadProps, 'link'> {
  offersBiometrics?: boolean;
  onSaved?(): void;
}

/** Asks for a PIN twice, and stores it. */
export function NewPinFlow({ offersBiometrics, link, onSaved }: NewPinFlowProps) {
  const { t } = useTranslation();
  const { session } = useServices();
  const biometrics = useBiometrics();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [confirmedPin, setConfirmedPin] = useState<string | null>(null);
  const [isMismatch, setIsMismatch] = useState(false);

  async function savePin(pin: string): Promise<void> {
    await session.setPin(pin);
    onSaved?.();
  }

  async function acceptPin(pin: string): Promise<void> {
    setIsMismatch(firstPin !== null && pin !== firstPin);
    if (firstPin === null) setFirstPin(pin);
    else if (pin !== firstPin) setFirstPin(null);
    else if (offersBiometrics && biometrics.isAvailable) setConfirmedPin(pin);
    else await savePin(pin);
  }

  if (confirmedPin) {
    return (
      <EntryLayout>
        <EmptyState
          icon="fingerprint"
          title={t('pin.biometricsOffer')}
          text={t('pin.biometricsOfferText')}
        />
        <Button
          label={t('pin.useBiometrics')}
          onPress={() => biometrics.setEnabled(true).then(() => savePin(confirmedPin))}
        />
        <Button label={t('common.notNow')} variant="plain" onPress={() => savePin(confirmedPin)} />
      </EntryLayout>
    );
  }
  return (
    <PinPad
      title={firstPin === null ? t('pin.create') : t('pin.repeat')}
      subtitle={t('pin.purpose')}
      error={isMismatch ? t('pin.mismatch') : undefined}
      link={link}
      onComplete={acceptPin}
    />
  );
}
