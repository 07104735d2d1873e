import { biometrics } from '../../src/device/native/biometrics';

const mockSimplePrompt = jest.fn();
const mockIsSensorAvailable = jest.fn();
jest.mock('react-native-biometrics', () =>
  jest.fn(() => ({
    simplePrompt: options => mockSimplePrompt(options),
    isSensorAvailable: () => mockIsSensorAvailable(),
  })),
);

const labels = { title: 'Confirm', cancel: 'Use PIN' };

it('authenticates after a successful scan', async () => {
  mockSimplePrompt.mockResolvedValue({ success: true });

  expect(await biometrics.authenticate(labels)).toBe(true);
});

it('treats a cancelled prompt as not authenticated', async () => {
  mockSimplePrompt.mockResolvedValue({ success: false, error: 'User cancellation' });

  expect(await biometrics.authenticate(labels)).toBe(false);
});

it('treats a locked-out sensor as not authenticated', async () => {
  mockSimplePrompt.mockRejectedValue(new Error('Too many attempts'));

  expect(await biometrics.authenticate(labels)).toBe(false);
});

it('treats a failed sensor check as unavailable', async () => {
  mockIsSensorAvailable.mockRejectedValue(new Error('Error detecting biometrics availability'));

  expect(await biometrics.isAvailable()).toBe(false);
});
