import { invalidateDocument } from '../cache/invalidation';
import type { SendContext, StoredAction } from './actions';

export interface DecisionPayload {
  /** Names the step, so that a late decision cannot apply to a later round. */
  approvalId: string;
  comment: string;
}

export async function sendDecision(
  { api, queryClient }: SendContext,
  { type, orgId, subjectId, payload }: StoredAction<'approve' | 'reject'>,
): Promise<void> {
  await api.POST(`/orgs/{orgId}/approvals/{approvalId}/${type}`, {
    params: { path: { orgId, approvalId: payload.approvalId } },
    body: { comment: payload.comment },
  });
  await invalidateDocument(queryClient, orgId, subjectId);
}
