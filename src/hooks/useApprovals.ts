import { definePagedQuery, useApiQuery, usePagedQuery } from './useApi';
import { useMembership } from './useMembership';

export type InboxView = 'waiting' | 'decided';

export function defineInboxQuery(orgId: string, view: InboxView) {
  return definePagedQuery([orgId, 'documents', 'approvals', view], (api, cursor) =>
    api.GET('/orgs/{orgId}/approvals', { params: { path: { orgId }, query: { view, cursor } } }),
  );
}

export function useInbox(view: InboxView) {
  return usePagedQuery(...defineInboxQuery(useMembership().orgId, view));
}

export function useApprovalChain() {
  const { orgId } = useMembership();
  return useApiQuery(
    [orgId, 'units', 'approvalChain'],
    api => api.GET('/orgs/{orgId}/approval-chain', { params: { path: { orgId } } }),
    { staleTime: 0, isTransient: true },
  );
}
