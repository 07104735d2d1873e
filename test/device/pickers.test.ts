import { keepLocalCopy, pick } from '@react-native-documents/picker';
import blobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { pickers } from '../../src/device/native/pickers';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('../support/fakeBlobUtil').createFakeBlobUtil(),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

const CANCELLATION = Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' });
const createKey = () => 'key';

beforeEach(() => blobUtil.contents.clear());

it('returns no file when the camera is cancelled', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await pickers.camera(createKey)).toEqual([]);
});

it.each([
  ['permission', 'CAMERA_DENIED'],
  ['camera_unavailable', 'CAMERA_UNAVAILABLE'],
  ['others', 'FILE_UNREADABLE'],
])('maps the camera error %s to %s', async (errorCode, expectedCode) => {
  launchCamera.mockResolvedValue({ errorCode });

  await expect(pickers.camera(createKey)).rejects.toMatchObject({ code: expectedCode });
});

it('returns no file when the file picker is cancelled', async () => {
  pick.mockRejectedValue(CANCELLATION);

  expect(await pickers.files(createKey)).toEqual([]);
});

it("moves a picked file into the app's directory and keeps its name", async () => {
  blobUtil.contents.set('/cache/a b/key', '%PDF');
  pick.mockResolvedValue([
    { uri: 'content://letter', name: 'ແຈ້ງການ.pdf', type: 'application/pdf' },
  ]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/a%20b/key' }]);

  expect(await pickers.files(createKey)).toEqual([
    { key: 'key', name: 'ແຈ້ງການ.pdf', mime: 'application/pdf', sizeBytes: 4 },
  ]);
});

it('reports a file that cannot be copied', async () => {
  pick.mockResolvedValue([{ uri: 'content://letter' }]);
  keepLocalCopy.mockResolvedValue([{ status: 'error' }]);

  await expect(pickers.files(createKey)).rejects.toMatchObject({ code: 'FILE_UNREADABLE' });
});

it.each([
  ['image/jpg', 'jpg', 'image/jpeg'],
  ['image/webp', 'jpg', 'image/jpeg'],
  ['image/png', 'png', 'image/png'],
])('names a photo of the reported type %s by the time, as .%s', async (type, extension, mime) => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 8, 5, 30) });
  blobUtil.contents.set('/cache/photo', 'JPEG');
  launchCamera.mockResolvedValue({
    assets: [{ uri: 'file:///cache/photo', fileName: 'rn_image_picker_lib_temp_1', type }],
  });

  expect(await pickers.camera(createKey)).toEqual([
    { key: 'key', name: `IMG_20270111_080530.${extension}`, mime, sizeBytes: 4 },
  ]);
});

it('gives photos that are chosen together different names', async () => {
  blobUtil.contents.set('/cache/first', 'JPEG').set('/cache/second', 'JPEG');
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///cache/first' }, { uri: 'file:///cache/second' }],
  });

  const [first, second] = await pickers.photos(createKey);

  expect(first.name).not.toBe(second.name);
});
