import { useApiQuery, usePagedQuery } from './useApi';
import { useMembership } from './useMembership';

export type InboxView = 'waiting' | 'decided';

export function useInbox(view: InboxView) {
  const { orgId } = useMembership();
  return usePagedQuery([orgId, 'documents', 'approvals', view], (api, cursor) =>
    api.GET('/orgs/{orgId}/approvals', { params: { path: { orgId }, query: { view, cursor } } }),
  );
}

export function useApprovalChain() {
  const { orgId } = useMembership();
  return useApiQuery(
    [orgId, 'units', 'approvalChain'],
    api => api.GET('/orgs/{orgId}/approval-chain', { params: { path: { orgId } } }),
    {
      staleTime: 0,
      isTransient: true,
    },
  );
}
