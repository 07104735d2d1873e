import { useQueryClient } from '@tanstack/react-query';
import type { ApiCall, ApiClient } from '../services/api/apiClient';
import type { RequestBody, Schema } from '../types/api';
import { accountKeys } from './useAccount';
import { useApiMutation, useApiQuery } from './useApi';
import { useMembership } from './useMembership';
import type { Assignment } from './useOrganisations';

type UnitFields = RequestBody<'/orgs/{orgId}/units', 'post'>;
type RuleFields = RequestBody<'/orgs/{orgId}/routing-rules/{fromUnitId}', 'put'>;
type NumberingFields = RequestBody<'/orgs/{orgId}/registers/{direction}', 'put'>;

/** A write that can change who is responsible for anything, so the whole organisation reloads. */
export function useOrganisationMutation<Data, Variables = void>(
  request: (api: ApiClient, orgId: string, variables: Variables) => ApiCall<Data>,
) {
  const { orgId } = useMembership();
  const queryClient = useQueryClient();
  return useApiMutation((api, variables: Variables) => request(api, orgId, variables), {
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: accountKeys.account });
      void queryClient.invalidateQueries({ queryKey: [orgId] });
    },
  });
}

export function useAdministrationOverview() {
  const { orgId, role } = useMembership();
  return useApiQuery(
    [orgId, 'members', 'overview'],
    api => api.GET('/orgs/{orgId}/administration', { params: { path: { orgId } } }),
    { enabled: role === 'admin' },
  );
}

export function useRotateJoinCode() {
  return useOrganisationMutation((api, orgId) =>
    api.POST('/orgs/{orgId}/join-code/rotate', { params: { path: { orgId } } }),
  );
}

/** Updates the unit `unitId`, or creates a unit if that is undefined. */
export function useSaveUnit(unitId: string | undefined) {
  return useOrganisationMutation((api, orgId, body: UnitFields) =>
    unitId
      ? api.PUT('/orgs/{orgId}/units/{unitId}', { params: { path: { orgId, unitId } }, body })
      : api.POST('/orgs/{orgId}/units', { params: { path: { orgId } }, body }),
  );
}

export function useDeleteUnit() {
  return useOrganisationMutation((api, orgId, unitId: string) =>
    api.DELETE('/orgs/{orgId}/units/{unitId}', { params: { path: { orgId, unitId } } }),
  );
}

export function useMemberDetail(userId: string) {
  const { orgId } = useMembership();
  return useApiQuery(
    [orgId, 'members', 'detail', userId],
    api => api.GET('/orgs/{orgId}/members/{userId}', { params: { path: { orgId, userId } } }),
    { staleTime: 0 },
  );
}

export function useUpdateMember(userId: string) {
  return useOrganisationMutation((api, orgId, body: Assignment) =>
    api.PUT('/orgs/{orgId}/members/{userId}', { params: { path: { orgId, userId } }, body }),
  );
}

export function useRemoveMember(userId: string) {
  return useOrganisationMutation((api, orgId, successorId: string | null) =>
    api.POST('/orgs/{orgId}/members/{userId}/remove', {
      params: { path: { orgId, userId } },
      body: { successorId },
    }),
  );
}

export function useRoutingRules() {
  const { orgId } = useMembership();
  return useApiQuery([orgId, 'units', 'routingRules'], api =>
    api.GET('/orgs/{orgId}/routing-rules', { params: { path: { orgId } } }),
  );
}

export function useSaveRoutingRule() {
  return useOrganisationMutation(
    (api, orgId, { fromUnitId, ...body }: RuleFields & { fromUnitId: string }) =>
      api.PUT('/orgs/{orgId}/routing-rules/{fromUnitId}', {
        params: { path: { orgId, fromUnitId } },
        body,
      }),
  );
}

export function useDeleteRoutingRule(fromUnitId: string) {
  return useOrganisationMutation((api, orgId) =>
    api.DELETE('/orgs/{orgId}/routing-rules/{fromUnitId}', {
      params: { path: { orgId, fromUnitId } },
    }),
  );
}

export function useNumberings() {
  const { orgId } = useMembership();
  return useApiQuery([orgId, 'documents', 'numberings'], api =>
    api.GET('/orgs/{orgId}/registers', { params: { path: { orgId } } }),
  );
}

export function useUpdateNumbering(direction: Schema<'Direction'>) {
  return useOrganisationMutation((api, orgId, body: NumberingFields) =>
    api.PUT('/orgs/{orgId}/registers/{direction}', {
      params: { path: { orgId, direction } },
      body,
    }),
  );
}
