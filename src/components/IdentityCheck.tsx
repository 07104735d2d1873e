import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useBiometrics } from '../hooks/useBiometrics';
import { useServices, useSessionState } from '../hooks/useServices';
import { MAXIMUM_PIN_FAILURES } from '../services/session/pin';
import { PinPad, type PinPadProps } from './PinPad';

interface IdentityCheckProps extends Pick<PinPadProps, 'title' | 'subtitle' | 'link'> {
  onVerified(): unknown;
  /** Biometrics are not offered, as when the PIN itself is being changed. */
  requiresPin?: boolean;
}

/** Asks for biometrics, if enabled, with the PIN as the fallback. Five wrong PINs sign the user out. */
export function IdentityCheck({ onVerified, requiresPin, ...props }: IdentityCheckProps) {
  const { t } = useTranslation();
  const { session } = useServices();
  const failureCount = useSessionState(state => state.credentials?.pinFailureCount ?? 0);
  const biometrics = useBiometrics();
  const offersBiometrics = biometrics.isEnabled && !requiresPin;

  async function verifyBiometrics(): Promise<void> {
    if (!(await biometrics.authenticate())) return;
    await session.updateCredentials({ pinFailureCount: 0 });
    onVerified();
  }

  const promptOnOpen = useEffectEvent(verifyBiometrics);
  useEffect(() => {
    if (offersBiometrics) void promptOnOpen();
  }, [offersBiometrics]);

  return (
    <PinPad
      {...props}
      error={
        failureCount > 0
          ? t('pin.wrong', { count: MAXIMUM_PIN_FAILURES - failureCount })
          : undefined
      }
      onComplete={async pin => (await session.verifyPin(pin)) && onVerified()}
      onBiometrics={offersBiometrics ? verifyBiometrics : undefined}
    />
  );
}
