import ReactNativeBiometrics from 'react-native-biometrics';
import type { Device } from '../types';

const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });

export const biometrics: Device['biometrics'] = {
  isAvailable: () =>
    sensor.isSensorAvailable().then(
      result => result.available,
      () => false,
    ),
  // The library rejects on a lockout or a hardware error. The caller then falls back to the PIN.
  authenticate: ({ title, cancel }) =>
    sensor.simplePrompt({ promptMessage: title, cancelButtonText: cancel }).then(
      result => result.success,
      () => false,
    ),
};
