import {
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
import type { Page } from '../types/api';
import { useAccountServices } from './useServices';

interface QueryOptions {
  enabled?: boolean;
  /** Keeps the result, such as that of a search, out of the persisted cache. */
  isTransient?: boolean;
}

export const TRANSIENT_OPTIONS = { meta: { isTransient: true }, gcTime: 5 * 60 * 1000 };

export function useApiQuery<Data>(
  queryKey: QueryKey,
  request: (api: ApiClient) => ApiCall<Data>,
  {
    isTransient,
    ...options
  }: QueryOptions &
    Pick<UseQueryOptions<Data>, 'staleTime' | 'placeholderData' | 'refetchInterval'> = {},
): UseQueryResult<Data> {
  const { api } = useAccountServices();
  return useQuery({
    queryKey,
    queryFn: () => getData(request(api)),
    ...(isTransient && TRANSIENT_OPTIONS),
    ...options,
  });
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap(page => page.items);
}

/** A cursor-paged list whose `data` is the items of all loaded pages. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  request: (api: ApiClient, cursor: string | undefined) => ApiCall<Page<Item>>,
  { isTransient, enabled }: QueryOptions = {},
): PagedQuery<Item> {
  const { api } = useAccountServices();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => getData(request(api, pageParam ?? undefined)),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    enabled,
    ...(isTransient && TRANSIENT_OPTIONS),
  });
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
