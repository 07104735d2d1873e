import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../types';

const getService = (key: string): string => `la.champaoffice.app.${key}`;

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    const entry = await getGenericPassword({ service: getService(key) });
    return entry ? entry.password : null;
  },
  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getService(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) throw new Error(`The keychain refused to store the key "${key}"`);
  },
  async removeItem(key) {
    await resetGenericPassword({ service: getService(key) });
  },
};
