import type { RequestBody, Schema } from '../types/api';
import { useApiQuery, usePagedQuery } from './useApi';
import { useDocumentMutation } from './useDocuments';
import { useTaskCount } from './useHome';
import { useMembership } from './useMembership';

const commandPaths = {
  pass_on: 'pass-on',
  return_forward: 'return',
  mark_done: 'mark-done',
} as const;
export type ForwardCommand = keyof typeof commandPaths;

export function useForwardInbox() {
  const { orgId } = useMembership();
  return usePagedQuery([orgId, 'documents', 'forwards'], (api, cursor) =>
    api.GET('/orgs/{orgId}/forwards', { params: { path: { orgId }, query: { cursor } } }),
  );
}

/** Counts the documents that the user has to route or act on. */
export function useForwardTaskCount(): number {
  return useTaskCount('route', 'act');
}

/** The steps that a forward from the user's unit passes through. */
export function useForwardRoute() {
  const { orgId } = useMembership();
  return useApiQuery(
    [orgId, 'units', 'forwardRoute'],
    api => api.GET('/orgs/{orgId}/forward-route', { params: { path: { orgId } } }),
    { staleTime: 0, isTransient: true },
  );
}

export function useForwardDocument(documentId: string) {
  return useDocumentMutation(
    (api, orgId, body: RequestBody<'/orgs/{orgId}/documents/{documentId}/forward', 'post'>) =>
      api.POST('/orgs/{orgId}/documents/{documentId}/forward', {
        params: { path: { orgId, documentId } },
        body,
      }),
  );
}

export function useForwardCommand(
  { id: forwardId, stepIndex }: Schema<'Forward'>,
  command: ForwardCommand,
) {
  return useDocumentMutation((api, orgId, comment: string) =>
    api.POST(`/orgs/{orgId}/forwards/{forwardId}/${commandPaths[command]}`, {
      params: { path: { orgId, forwardId } },
      body: { stepIndex, comment },
    }),
  );
}
