import { dehydrate } from '@tanstack/react-query';
import { createApiClient, REQUEST_TIMEOUT_MS } from '../src/services/api/apiClient';
import {
  createQueryCache,
  createQueryClient,
  MAXIMUM_CACHE_LENGTH,
  serialiseCache,
} from '../src/services/cache/queryCache';
import {
  createFileStore,
  MAXIMUM_DOWNLOAD_BYTES,
  STALL_TIMEOUT_MS,
} from '../src/services/files/fileStore';
import { createFakeDevice } from './support/fakeDevice';
import { installInMemoryApi, SERVER_URL } from './support/inMemoryApi';

const rejectOnAbort = signal =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
const captureError = promise =>
  promise.then(
    () => null,
    error => error,
  );

beforeEach(() => jest.useFakeTimers());

describe('calls', () => {
  const api = createApiClient({ serverUrl: SERVER_URL });

  it('time out at 15 seconds', async () => {
    global.fetch = (_request, { signal }) => rejectOnAbort(signal);
    const outcome = captureError(api.GET('/me'));

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await outcome).toMatchObject({ code: 'UNREACHABLE' });
  });

  it.each([200, 403, 502])(
    'treat a captive portal or proxy page with status %i as unreachable',
    async status => {
      installInMemoryApi({
        'GET /me': () =>
          new Response('<html></html>', { status, headers: { 'content-type': 'text/html' } }),
      });

      await expect(api.GET('/me')).rejects.toMatchObject({
        code: 'UNREACHABLE',
        status: undefined,
      });
    },
  );
});

describe('transfers', () => {
  let device, files;

  beforeEach(() => {
    device = createFakeDevice();
    files = createFileStore(device, 'scope', { serverUrl: SERVER_URL, token: 'token' });
  });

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

describe('the persisted cache', () => {
  async function listStoredKeys(queries) {
    const queryClient = createQueryClient();
    for (const { name, meta } of queries) {
      await queryClient.fetchQuery({
        queryKey: [name],
        queryFn: () => 'x'.repeat(MAXIMUM_CACHE_LENGTH * 0.4),
        meta,
      });
      jest.advanceTimersByTime(1);
    }
    const { clientState } = JSON.parse(serialiseCache({ clientState: dehydrate(queryClient) }));
    return clientState.queries.map(query => query.queryKey[0]);
  }

  it('evicts the oldest entries', async () => {
    expect(await listStoredKeys([{ name: 'old' }, { name: 'middle' }, { name: 'new' }])).toEqual([
      'new',
      'middle',
    ]);
  });

  it('never evicts what the app needs in order to open', async () => {
    expect(
      await listStoredKeys([
        { name: 'account', meta: { isEssential: true } },
        { name: 'middle' },
        { name: 'new' },
      ]),
    ).toEqual(['account', 'new']);
  });

  it('keeps data whose refresh failed', async () => {
    const { storage } = createFakeDevice();
    const cache = createQueryCache(storage, 'cache');
    await cache.restore();
    cache.queryClient.setQueryData(['list'], ['Letter']);
    await cache.queryClient.prefetchQuery({
      queryKey: ['list'],
      queryFn: () => Promise.reject(new Error('Offline')),
      staleTime: 0,
    });
    await jest.advanceTimersByTimeAsync(5000);

    const restoredCache = createQueryCache(storage, 'cache');
    await restoredCache.restore();

    expect(restoredCache.queryClient.getQueryData(['list'])).toEqual(['Letter']);
  });
});
