import { saveDocuments } from '@react-native-documents/picker';
import { waitFor } from '@testing-library/react-native';
import blobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { files } from '../../src/device/native/files';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('../support/fakeBlobUtil').createFakeBlobUtil(),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  saveDocuments: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

const CANCELLATION = Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' });

function createTransferOptions(signal = new AbortController().signal) {
  return { url: '', headers: {}, signal, onProgress: jest.fn() };
}

beforeEach(() => {
  blobUtil.contents.clear();
  blobUtil.request = null;
});

describe('download', () => {
  async function startDownload(content) {
    const controller = new AbortController();
    const options = createTransferOptions(controller.signal);
    const outcome = files.download('key', options).catch(error => error);
    await waitFor(() => expect(blobUtil.request).not.toBeNull());
    blobUtil.contents.set(blobUtil.request.path, content);
    return { controller, outcome, onProgress: options.onProgress };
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

  it('is cancelled if the signal aborted before the request started', async () => {
    await expect(files.download('key', createTransferOptions(AbortSignal.abort()))).rejects.toThrow(
      'canceled',
    );
  });

  it.each([
    [25, 100, 0.25],
    [0, -1, 0],
    [0, 0, 0],
  ])('reports %i of %i bytes as the fraction %d', async (receivedBytes, totalBytes, expected) => {
    const { onProgress } = await startDownload('');

    blobUtil.request.reportProgress(receivedBytes, totalBytes);

    expect(onProgress).toHaveBeenCalledWith(expected);
  });
});

describe('upload', () => {
  it('streams the body from the file', () => {
    void files.upload('key', createTransferOptions());

    expect(blobUtil.request.body).toBe('ReactNativeBlobUtil-file:///documents/files/key');
  });

  it('returns the status and body of a refusal', async () => {
    const response = files.upload('key', createTransferOptions());

    blobUtil.request.respond(413, '{"code":"FILE_TOO_LARGE"}');

    expect(await response).toEqual({ status: 413, body: '{"code":"FILE_TOO_LARGE"}' });
  });
});

describe('list', () => {
  it('skips a file that is deleted during the listing', async () => {
    blobUtil.fs.lstat = async () => [null, { filename: 'key', size: '4', lastModified: '1000' }];

    expect(await files.list()).toEqual([{ key: 'key', sizeBytes: 4, modifiedAt: 1000 }]);
  });
});

describe('export', () => {
  it('encodes a Lao name with reserved characters in the shared URI', async () => {
    await files.share({ key: 'key', name: 'ບົດ 100% #1.pdf', mime: 'application/pdf' });

    expect(decodeURIComponent(new URL(Share.open.mock.lastCall[0].url).pathname)).toBe(
      '/cache/export/ບົດ 100% #1.pdf',
    );
  });

  it.each([
    ['a long name, keeping its extension', `${'ກ'.repeat(200)}.pdf`, `${'ກ'.repeat(76)}.pdf`],
    ['a long name between whole characters', `a${'📄'.repeat(50)}.pdf`, `a${'📄'.repeat(37)}.pdf`],
  ])('shortens %s', async (_description, name, expectedName) => {
    await files.share({ key: 'key', name, mime: 'application/pdf' });

    expect([...blobUtil.contents.keys()]).toEqual([`/cache/export/${expectedName}`]);
  });

  it('replaces a slash in the name', async () => {
    await files.share({ key: 'key', name: '0073/ຫກ.pdf', mime: 'application/pdf' });

    expect([...blobUtil.contents.keys()]).toEqual(['/cache/export/0073-ຫກ.pdf']);
  });

  it('rejects if the destination cannot be written', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No output stream found' }]);

    await expect(
      files.save({ key: 'key', name: 'letter.pdf', mime: 'application/pdf' }),
    ).rejects.toThrow('No output stream');
  });

  it('reports a cancelled save as not saved', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);

    expect(await files.save({ key: 'key', name: 'letter.pdf', mime: 'application/pdf' })).toBe(
      false,
    );
  });
});
