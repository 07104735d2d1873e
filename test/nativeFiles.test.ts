import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { waitFor } from '@testing-library/react-native';
import blobUtil from 'react-native-blob-util';
import { launchCamera } from 'react-native-image-picker';
import Share from 'react-native-share';
import { files } from '../src/device/native/files';
import { pickers } from '../src/device/native/pickers';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('./support/fakeBlobUtil').createFakeBlobUtil(),
);
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

const CANCELLATION = Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' });
const createKey = () => 'key';

beforeEach(() => {
  blobUtil.contents.clear();
  blobUtil.request = null;
});

describe('download', () => {
  async function startDownload(content) {
    const controller = new AbortController();
    const outcome = files
      .download('key', { url: '', headers: {}, signal: controller.signal, onProgress() {} })
      .catch(error => error);
    await waitFor(() => expect(blobUtil.request).not.toBeNull());
    blobUtil.contents.set(blobUtil.request.path, content);
    return { controller, outcome };
  }

  it('keeps a complete response', async () => {
    const { outcome } = await startDownload('%PDF');

    blobUtil.request.respond(200);
    await outcome;

    expect([...blobUtil.contents]).toEqual([['/documents/files/key', '%PDF']]);
  });

  it('returns an error body without keeping it as the file', async () => {
    const { outcome } = await startDownload('{"code":"NOT_FOUND"}');

    blobUtil.request.respond(404);

    expect(await outcome).toEqual({ status: 404, body: '{"code":"NOT_FOUND"}' });
    expect(blobUtil.contents.size).toBe(0);
  });

  it('leaves no partial file when it is aborted halfway', async () => {
    const { controller, outcome } = await startDownload('%P');

    controller.abort();

    expect(await outcome).toBeInstanceOf(Error);
    expect(blobUtil.contents.size).toBe(0);
  });
});

describe('export', () => {
  it('encodes a Lao name with reserved characters in the shared URI', async () => {
    await files.share({ key: 'key', name: 'ບົດ 100% #1.pdf', mime: 'application/pdf' });

    expect(decodeURIComponent(new URL(Share.open.mock.lastCall[0].url).pathname)).toBe(
      '/cache/export/ບົດ 100% #1.pdf',
    );
  });

  it('shortens a name that the file system would refuse, and keeps its extension', async () => {
    await files.share({ key: 'key', name: `${'ກ'.repeat(200)}.pdf`, mime: 'application/pdf' });

    expect([...blobUtil.contents.keys()]).toEqual([`/cache/export/${'ກ'.repeat(76)}.pdf`]);
  });

  it('reports a cancelled save as not saved', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);

    expect(await files.save({ key: 'key', name: 'letter.pdf', mime: 'application/pdf' })).toBe(
      false,
    );
  });
});

describe('pickers', () => {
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
});
