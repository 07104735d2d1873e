import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../../device/types';
import { isAccessDenied } from '../../errors';

export interface QueryCache {
  queryClient: QueryClient;
  restore(): Promise<void>;
  close(): void;
  erase(): Promise<void>;
}

/** Change this when a response shape changes, so that an upgrade discards the old cache. */
const CACHE_VERSION = '1';
/** Must stay under 24.8 days, the longest delay of the garbage-collection timer. */
const MAXIMUM_AGE_MS = 21 * 24 * 60 * 60 * 1000;
/** Android reads a stored value through a 2 MB window, and a Lao character takes three bytes. */
export const MAXIMUM_CACHE_LENGTH = 600_000;
const STALE_TIME_MS = 30_000;

/** Keeps the essential queries, then the most recently loaded ones that fit in MAXIMUM_CACHE_LENGTH. */
export function serialiseCache(client: PersistedClient): string {
  const candidates = [...client.clientState.queries].sort(
    (a, b) =>
      Number(b.meta?.isEssential ?? false) - Number(a.meta?.isEssential ?? false) ||
      b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const queries: typeof candidates = [];
  let totalLength = 0;
  for (const query of candidates) {
    // A failed refresh is not stored: the data that preceded it is.
    const state = {
      ...query.state,
      status: 'success' as const,
      error: null,
      fetchFailureReason: null,
    };
    const storedQuery = { ...query, state };
    const { length } = JSON.stringify(storedQuery);
    if (totalLength + length > MAXIMUM_CACHE_LENGTH) continue;
    totalLength += length;
    queries.push(storedQuery);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Requests are always attempted, because only a request shows whether our server answers.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: MAXIMUM_AGE_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function createQueryCache(storage: KeyValueStorage, key: string): QueryCache {
  const queryClient = createQueryClient();
  let unsubscribe: (() => void) | undefined;
  let isClosed = false;

  const persister = createAsyncStoragePersister({
    key,
    serialize: serialiseCache,
    storage: {
      getItem: name => storage.getItem(name),
      removeItem: name => storage.removeItem(name),
      // A throttled write can fire after sign-out, and must not bring the erased cache back.
      setItem: (name, value) => (isClosed ? undefined : storage.setItem(name, value)),
    },
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };

  function close(): void {
    isClosed = true;
    unsubscribe?.();
    queryClient.clear();
  }

  return {
    queryClient,
    close,
    async restore() {
      // On an unreadable cache the library removes it and rejects. The app then starts empty.
      await persistQueryClientRestore({ ...options, maxAge: MAXIMUM_AGE_MS }).catch(() => {});
      await queryClient.invalidateQueries();
      unsubscribe = persistQueryClientSubscribe({
        ...options,
        dehydrateOptions: {
          shouldDehydrateQuery: ({ state, meta }) =>
            state.data !== undefined && !meta?.isTransient && !isAccessDenied(state.error),
        },
      });
    },
    async erase() {
      close();
      await storage.removeItem(key);
    },
  };
}
