import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import { getData, type ApiCall, type ApiClient } from '../services/api/apiClient';
import type { AccountServices } from '../services/openAccount';
import type { Page } from '../types/api';
import { useAccountServices } from './useServices';

interface QueryOptions {
  enabled?: boolean;
  /** Keeps the result, such as that of a search, out of the persisted cache. */
  isTransient?: boolean;
  /** The app needs the result in order to open offline, so the cache never evicts it. */
  isEssential?: boolean;
}

type Request<Data> = (api: ApiClient) => ApiCall<Data>;
type PageRequest<Item> = (api: ApiClient, cursor: string | undefined) => ApiCall<Page<Item>>;

const TRANSIENT_LIFETIME_MS = 5 * 60 * 1000;

export function getCacheOptions({ isTransient, isEssential }: QueryOptions) {
  return {
    meta: { isTransient, isEssential },
    ...(isTransient && { gcTime: TRANSIENT_LIFETIME_MS }),
  };
}

function getPagedOptions<Item>(api: ApiClient, queryKey: QueryKey, request: PageRequest<Item>) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => getData(request(api, pageParam ?? undefined)),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
  });
}

function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap(page => page.items);
}

/** Pairs a key with its request, for a query that is both shown and fetched ahead. */
export function defineQuery<Data>(queryKey: QueryKey, request: Request<Data>) {
  return [queryKey, request] as const;
}

export function definePagedQuery<Item>(queryKey: QueryKey, request: PageRequest<Item>) {
  return [queryKey, request] as const;
}

export function useApiQuery<Data>(
  queryKey: QueryKey,
  request: Request<Data>,
  {
    isTransient,
    isEssential,
    ...options
  }: QueryOptions &
    Pick<UseQueryOptions<Data>, 'staleTime' | 'placeholderData' | 'refetchInterval'> = {},
): UseQueryResult<Data> {
  const { api } = useAccountServices();
  return useQuery({
    queryKey,
    queryFn: () => getData(request(api)),
    ...getCacheOptions({ isTransient, isEssential }),
    ...options,
  });
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** A cursor-paged list whose `data` is the items of all loaded pages. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  request: PageRequest<Item>,
  options: QueryOptions = {},
): PagedQuery<Item> {
  const { api } = useAccountServices();
  return useInfiniteQuery({
    ...getPagedOptions(api, queryKey, request),
    ...getCacheOptions(options),
    select: flattenPages,
    enabled: options.enabled,
  });
}

/** Returns the cached result unless an event or a reconnect has invalidated it. */
export function fetchApiQuery<Data>(
  { api, queryClient }: AccountServices,
  queryKey: QueryKey,
  request: Request<Data>,
): Promise<Data> {
  return queryClient.fetchQuery({
    queryKey,
    queryFn: () => getData(request(api)),
    staleTime: Infinity,
  });
}

export async function fetchPagedQuery<Item>(
  { api, queryClient }: AccountServices,
  queryKey: QueryKey,
  request: PageRequest<Item>,
): Promise<Item[]> {
  return flattenPages(
    await queryClient.fetchInfiniteQuery({
      ...getPagedOptions(api, queryKey, request),
      staleTime: Infinity,
    }),
  );
}

interface MutationOptions<Data, Variables> {
  /** Refreshes the affected queries. The mutation stays pending until that finishes. */
  onSuccess?(data: Data, variables: Variables): unknown;
  timeoutMs?: number;
}

/**
 * A write that needs a connection. Retrying with the same variables reuses the idempotency key,
 * so a request whose response was lost is not applied twice.
 */
export function useApiMutation<Data, Variables = void>(
  request: (api: ApiClient, variables: Variables) => ApiCall<Data>,
  { onSuccess, timeoutMs }: MutationOptions<Data, Variables> = {},
): UseMutationResult<Data, Error, Variables> {
  const { createApi } = useAccountServices();
  const lastAttempt = useRef<{ variablesJson: string; idempotencyKey: string }>(null);

  return useMutation({
    async mutationFn(variables: Variables) {
      const variablesJson = JSON.stringify([variables]);
      const attempt =
        lastAttempt.current?.variablesJson === variablesJson
          ? lastAttempt.current
          : { variablesJson, idempotencyKey: createUuid() };
      lastAttempt.current = attempt;
      const data = await getData(
        request(createApi({ idempotencyKey: attempt.idempotencyKey, timeoutMs }), variables),
      );
      lastAttempt.current = null;
      return data;
    },
    onSuccess,
  });
}
