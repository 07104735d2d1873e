import { dehydrate } from '@tanstack/react-query';
import {
  createQueryCache,
  createQueryClient,
  MAXIMUM_CACHE_LENGTH,
  serialiseCache,
} from '../src/services/cache/queryCache';
import { createFakeDevice } from './support/fakeDevice';

beforeEach(() => jest.useFakeTimers());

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
