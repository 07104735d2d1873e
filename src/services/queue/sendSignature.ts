import type { Schema } from '../../types/api';
import { invalidateDocument } from '../cache/invalidation';
import type { SendContext, StoredAction } from './actions';

export const savedSignatureKey = ['savedSignature'];

/** Both payloads name the request, so that a late answer cannot apply to a later one. */
export interface SignaturePayload {
  signRequestId: string;
  strokes: Schema<'Strokes'>;
  placement: Schema<'Placement'>;
  savesDrawing: boolean;
}

export interface DeclinePayload {
  signRequestId: string;
  comment: string;
}

export async function sendSignature(
  { api, queryClient }: SendContext,
  { orgId, subjectId, payload: { signRequestId, ...body } }: StoredAction<'sign'>,
): Promise<void> {
  await api.POST('/orgs/{orgId}/sign-requests/{signRequestId}/sign', {
    params: { path: { orgId, signRequestId } },
    body,
  });
  if (body.savesDrawing) queryClient.setQueryData(savedSignatureKey, { strokes: body.strokes });
  await invalidateDocument(queryClient, orgId, subjectId);
}

export async function sendDecline(
  { api, queryClient }: SendContext,
  { orgId, subjectId, payload: { signRequestId, ...body } }: StoredAction<'decline_signature'>,
): Promise<void> {
  await api.POST('/orgs/{orgId}/sign-requests/{signRequestId}/decline', {
    params: { path: { orgId, signRequestId } },
    body,
  });
  await invalidateDocument(queryClient, orgId, subjectId);
}
