import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { secureStorage } from '../../src/device/native/secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

it('reads a missing entry as null', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.getItem('credentials')).toBeNull();
});

it('stores an entry so that no backup moves it to another phone', async () => {
  setGenericPassword.mockResolvedValue({});

  await secureStorage.setItem('credentials', 'value');

  expect(setGenericPassword.mock.lastCall[2].accessible).toBe('AfterFirstUnlockThisDeviceOnly');
});

it('rejects when the keychain does not store an entry', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(secureStorage.setItem('credentials', 'value')).rejects.toThrow('refused');
});

it("removes only the key's own entry", async () => {
  await secureStorage.removeItem('credentials');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'la.champaoffice.app.credentials' });
});
