import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { biometrics } from '../src/device/native/biometrics';
import { secureStorage } from '../src/device/native/secureStorage';

const mockSimplePrompt = jest.fn();
jest.mock('react-native-biometrics', () =>
  jest.fn(() => ({ simplePrompt: options => mockSimplePrompt(options) })),
);
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const labels = { title: 'Confirm', cancel: 'Use PIN' };

it('treats a cancelled biometric prompt as not authenticated', async () => {
  mockSimplePrompt.mockResolvedValue({ success: false, error: 'User cancellation' });

  expect(await biometrics.authenticate(labels)).toBe(false);
});

it('treats a locked-out sensor as not authenticated', async () => {
  mockSimplePrompt.mockRejectedValue(new Error('Too many attempts'));

  expect(await biometrics.authenticate(labels)).toBe(false);
});

it('reads a missing keychain entry as null', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.getItem('credentials')).toBeNull();
});

it('rejects when the keychain does not store an entry', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(secureStorage.setItem('credentials', 'value')).rejects.toThrow('refused');
});
