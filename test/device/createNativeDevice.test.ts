import NetInfo from '@react-native-community/netinfo';
import { createNativeDevice } from '../../src/device/native/createNativeDevice';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-biometrics', () => jest.fn());
jest.mock('react-native-blob-util', () => ({ fs: { dirs: {} } }));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-share', () => ({}));

jest.mock('onnxruntime-react-native', () => {
  throw new Error('onnxruntime-react-native was imported at start-up');
});
jest.mock('react-native-nitro-image', () => {
  throw new Error('react-native-nitro-image was imported at start-up');
});
jest.mock('react-native-pdf', () => {
  throw new Error('react-native-pdf was imported at start-up');
});

it('starts without the OCR and PDF libraries', () => {
  expect(createNativeDevice).not.toThrow();
});

it("turns off NetInfo's requests to a third party", () => {
  createNativeDevice();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
