import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { Linking } from 'react-native';
import { getBrand, getModel, getUniqueId } from 'react-native-device-info';
import type { Device } from '../types';
import { biometrics } from './biometrics';
import { files } from './files';
import { getLocation } from './location';
import { NativeDatePicker } from './NativeDatePicker';
import { images, loadModel, PdfView } from './onDemand';
import { pickers } from './pickers';
import { secureStorage } from './secureStorage';

export function createNativeDevice(): Device {
  // By default NetInfo probes a third-party address. The app probes only its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    secureStorage,
    storage: createAsyncStorage('champa-office'),
    files,
    pickers,
    biometrics,
    getIdentity: async () => ({
      deviceId: await getUniqueId(),
      deviceName: `${getBrand()} ${getModel()}`,
    }),
    getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
    openSystemSettings: () => Linking.openSettings(),
    subscribeToNetworkChange: listener => NetInfo.addEventListener(listener),
    PdfView,
    DatePicker: NativeDatePicker,
    getLocation,
    images,
    loadModel,
  };
}
