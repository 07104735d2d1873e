import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useSessionState } from './useServices';

export interface Biometrics {
  isAvailable: boolean;
  isEnabled: boolean;
  authenticate(): Promise<boolean>;
  /** Enabling asks for a successful scan first. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export function useBiometrics(): Biometrics {
  const { t } = useTranslation();
  const { device, session } = useServices();
  const usesBiometrics = useSessionState(state => state.credentials?.usesBiometrics ?? false);
  const { data: isAvailable = false } = useQuery({
    queryKey: ['biometrics'],
    queryFn: device.biometrics.isAvailable,
    meta: { isTransient: true },
  });
  const authenticate = useCallback(
    () =>
      device.biometrics.authenticate({ title: t('pin.biometricPrompt'), cancel: t('pin.usePin') }),
    [device, t],
  );

  return {
    isAvailable,
    isEnabled: isAvailable && usesBiometrics,
    authenticate,
    async setEnabled(isEnabled) {
      if (!isEnabled || (await authenticate()))
        await session.updateCredentials({ usesBiometrics: isEnabled });
    },
  };
}
