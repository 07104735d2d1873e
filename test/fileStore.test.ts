import { SMALL_IMAGE_BYTES } from '../src/services/files/compressImage';
import {
  createFileStore,
  MAXIMUM_DOWNLOAD_BYTES,
  STALL_TIMEOUT_MS,
} from '../src/services/files/fileStore';
import { createFakeDevice } from './support/fakeDevice';
import { SERVER_URL } from './support/inMemoryApi';
import { captureError, rejectOnAbort } from './support/promises';

let device, files;

beforeEach(() => {
  jest.useFakeTimers();
  device = createFakeDevice();
  files = createFileStore(device, 'scope', { serverUrl: SERVER_URL, token: 'token' });
});

describe('transfers', () => {
  it('continue for as long as they make progress', async () => {
    let transfer;
    device.files.download.mockImplementation((_key, options) =>
      rejectOnAbort((transfer = options).signal),
    );
    void captureError(files.download('/file'));

    for (let step = 1; step <= 20; step += 1) {
      await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1000);
      transfer.onProgress(step / 21);
    }

    expect(transfer.signal.aborted).toBe(false);
  });

  it('fail when they stall', async () => {
    device.files.download.mockImplementation((_key, { signal }) => rejectOnAbort(signal));
    const outcome = captureError(files.download('/file'));

    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

    expect(await outcome).toMatchObject({ code: 'UNREACHABLE' });
  });

  it('start again after an interrupted download', async () => {
    device.files.download.mockRejectedValueOnce(new Error('Connection reset'));
    await captureError(files.download('/file'));

    await files.download('/file');

    expect(device.files.download).toHaveBeenCalledTimes(2);
  });

  it('refuse an oversized file before sending it', async () => {
    const file = {
      key: 'key',
      name: 'large.pdf',
      mime: 'application/pdf',
      sizeBytes: 25 * 1024 * 1024 + 1,
    };

    await expect(files.upload('org', file)).rejects.toMatchObject({ code: 'FILE_TOO_LARGE' });
  });

  it('evict the oldest downloads beyond the size limit', async () => {
    const downloads = [await files.download('/old'), await files.download('/new')];
    downloads.forEach(({ key }, index) =>
      device.storedFiles.set(key, { sizeBytes: MAXIMUM_DOWNLOAD_BYTES * 0.6, modifiedAt: index }),
    );

    await files.evict([]);

    expect([...device.storedFiles.keys()]).toEqual([downloads[1].key]);
  });
});

describe('a file chosen through Files', () => {
  const LARGE_BYTES = SMALL_IMAGE_BYTES + 1;

  async function pickFile(properties) {
    const original = {
      key: 'original',
      name: 'ໜັງສື.png',
      mime: 'image/png',
      sizeBytes: LARGE_BYTES,
      ...properties,
    };
    device.storedFiles.set(original.key, {});
    device.pickers.files.mockResolvedValue([original]);
    const [file] = await files.pick('files');
    return { original, file };
  }

  function setCompressedSize(sizeBytes) {
    device.images.compress.mockImplementation(async (_key, targetKey) => {
      device.storedFiles.set(targetKey, {});
      return sizeBytes;
    });
  }

  it('becomes a smaller JPEG if it is a large image', async () => {
    setCompressedSize(1000);

    const { file } = await pickFile({});

    expect(file).toMatchObject({ name: 'ໜັງສື.jpg', mime: 'image/jpeg', sizeBytes: 1000 });
    expect([...device.storedFiles.keys()]).toEqual([file.key]);
  });

  it('is converted if it is HEIC, even when it grows', async () => {
    setCompressedSize(2000);

    const { file } = await pickFile({ name: 'IMG.HEIC', mime: 'image/heic', sizeBytes: 1000 });

    expect(file).toMatchObject({ name: 'IMG.jpg', mime: 'image/jpeg' });
  });

  it('is kept if compression does not shrink it', async () => {
    setCompressedSize(LARGE_BYTES);

    const { original, file } = await pickFile({});

    expect(file).toEqual(original);
    expect([...device.storedFiles.keys()]).toEqual([original.key]);
  });

  it('is kept if the phone cannot decode it', async () => {
    device.images.compress.mockRejectedValue(new Error('Failed to load Image from file'));

    const { original, file } = await pickFile({});

    expect(file).toEqual(original);
  });

  it.each([
    ['a PDF', { mime: 'application/pdf' }],
    ['a small image', { sizeBytes: SMALL_IMAGE_BYTES }],
  ])('is not decoded if it is %s', async (_description, properties) => {
    await pickFile(properties);

    expect(device.images.compress).not.toHaveBeenCalled();
  });
});
