import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { invalidateAreas } from '../services/cache/invalidation';
import { flattenUnitTree } from '../services/unitTree';
import type { RequestBody } from '../types/api';
import { accountKeys } from './useAccount';
import { useApiMutation, useApiQuery, usePagedQuery } from './useApi';
import { useMembership } from './useMembership';

export type Assignment = RequestBody<'/orgs/{orgId}/join-requests/{membershipId}/approve', 'post'>;

export function useOrganisationSearch(search: string) {
  return useApiQuery(
    ['organisations', search],
    api => api.GET('/orgs', { params: { query: { search } } }),
    { isTransient: true },
  );
}

export function useRequestToJoin() {
  const queryClient = useQueryClient();
  return useApiMutation(
    (api, body: RequestBody<'/me/join-requests', 'post'>) =>
      api.POST('/me/join-requests', { body }),
    {
      onSuccess: () => queryClient.invalidateQueries({ queryKey: accountKeys.account }),
    },
  );
}

export function useCancelJoinRequest() {
  const queryClient = useQueryClient();
  return useApiMutation(
    (api, membershipId: string) =>
      api.DELETE('/me/join-requests/{membershipId}', { params: { path: { membershipId } } }),
    {
      onSuccess: () => queryClient.invalidateQueries({ queryKey: accountKeys.account }),
    },
  );
}

export function useJoinRequests() {
  const { orgId } = useMembership();
  return usePagedQuery([orgId, 'members', 'joinRequests'], (api, cursor) =>
    api.GET('/orgs/{orgId}/join-requests', { params: { path: { orgId }, query: { cursor } } }),
  );
}

/** Admits the applicant with the given assignment, or declines the request given null. */
export function useDecideJoinRequest(membershipId: string) {
  const { orgId } = useMembership();
  const queryClient = useQueryClient();
  const params = { path: { orgId, membershipId } };
  return useApiMutation(
    (api, body: Assignment | null) =>
      body
        ? api.POST('/orgs/{orgId}/join-requests/{membershipId}/approve', { params, body })
        : api.POST('/orgs/{orgId}/join-requests/{membershipId}/decline', { params }),
    { onSuccess: () => invalidateAreas(queryClient, orgId, ['members', 'home']) },
  );
}

export function useUnits() {
  const { orgId } = useMembership();
  return useApiQuery([orgId, 'units'], api =>
    api.GET('/orgs/{orgId}/units', { params: { path: { orgId } } }),
  );
}

/** The query of `useUnits`, with the units in tree order or, given `search`, only the matches. */
export function useUnitTree(search: string) {
  const { data: units, error, refetch, dataUpdatedAt } = useUnits();
  const data = useMemo(() => units && flattenUnitTree(units, search), [units, search]);
  return { data, error, refetch, dataUpdatedAt };
}

export function useMembers(filters: { search: string; unitId?: string }) {
  const { orgId } = useMembership();
  return usePagedQuery(
    [orgId, 'members', 'list', filters],
    (api, cursor) =>
      api.GET('/orgs/{orgId}/members', {
        params: { path: { orgId }, query: { ...filters, cursor } },
      }),
    { isTransient: filters.search !== '' },
  );
}
