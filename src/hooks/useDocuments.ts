import { useQueryClient } from '@tanstack/react-query';
import type { ApiCall, ApiClient } from '../services/api/apiClient';
import { invalidateDocument } from '../services/cache/invalidation';
import type { RequestBody, Schema } from '../types/api';
import {
  definePagedQuery,
  defineQuery,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from './useApi';
import { useMembership } from './useMembership';

export interface DocumentFilters {
  direction?: Schema<'Direction'>;
  status?: Schema<'DocumentStatus'>;
  task?: Schema<'DocumentTaskKind'>;
  search?: string;
}

export type DocumentCommand =
  | 'discard'
  | 'send-to-secretariat'
  | 'register'
  | 'withdraw'
  | 'revise'
  | 'mark-sent'
  | 'archive'
  | 'remind-signers'
  | 'cancel-signing';
export type DocumentCommentCommand = 'comments' | 'return-to-owner' | 'submit';

export const documentKeys = {
  list: (orgId: string, filters: DocumentFilters) => [orgId, 'documents', 'list', filters],
  detail: (orgId: string, documentId: string) => [orgId, 'document', documentId, 'detail'],
  timeline: (orgId: string, documentId: string) => [orgId, 'document', documentId, 'timeline'],
};

export function defineDocumentListQuery(orgId: string, filters: DocumentFilters) {
  return definePagedQuery(documentKeys.list(orgId, filters), (api, cursor) =>
    api.GET('/orgs/{orgId}/documents', {
      params: { path: { orgId }, query: { ...filters, cursor } },
    }),
  );
}

export function defineDocumentQuery(orgId: string, documentId: string) {
  return defineQuery(documentKeys.detail(orgId, documentId), api =>
    api.GET('/orgs/{orgId}/documents/{documentId}', { params: { path: { orgId, documentId } } }),
  );
}

export function defineTimelineQuery(orgId: string, documentId: string) {
  return definePagedQuery(documentKeys.timeline(orgId, documentId), (api, cursor) =>
    api.GET('/orgs/{orgId}/documents/{documentId}/timeline', {
      params: { path: { orgId, documentId }, query: { cursor } },
    }),
  );
}

export function useDocumentList(filters: DocumentFilters) {
  const { orgId } = useMembership();
  return usePagedQuery(...defineDocumentListQuery(orgId, filters), {
    isTransient: Boolean(filters.search),
  });
}

export function useDocument(documentId: string) {
  return useApiQuery(...defineDocumentQuery(useMembership().orgId, documentId));
}

export function useTimeline(documentId: string) {
  return usePagedQuery(...defineTimelineQuery(useMembership().orgId, documentId));
}

/** A write that returns a document's state, after which everything showing that document refreshes. */
export function useDocumentMutation<Variables = void>(
  request: (
    api: ApiClient,
    orgId: string,
    variables: Variables,
  ) => ApiCall<Schema<'DocumentState'>>,
) {
  const { orgId } = useMembership();
  const queryClient = useQueryClient();
  return useApiMutation((api, variables: Variables) => request(api, orgId, variables), {
    onSuccess: ({ id }) => void invalidateDocument(queryClient, orgId, id),
  });
}

export function useCreateDocument() {
  return useDocumentMutation((api, orgId, body: RequestBody<'/orgs/{orgId}/documents', 'post'>) =>
    api.POST('/orgs/{orgId}/documents', { params: { path: { orgId } }, body }),
  );
}

export function useEditDocument(documentId: string) {
  return useDocumentMutation(
    (api, orgId, body: RequestBody<'/orgs/{orgId}/documents/{documentId}', 'put'>) =>
      api.PUT('/orgs/{orgId}/documents/{documentId}', {
        params: { path: { orgId, documentId } },
        body,
      }),
  );
}

export function useDocumentCommand(documentId: string, command: DocumentCommand) {
  return useDocumentMutation((api, orgId) =>
    api.POST(`/orgs/{orgId}/documents/{documentId}/${command}`, {
      params: { path: { orgId, documentId } },
    }),
  );
}

export function useDocumentCommentCommand(documentId: string, command: DocumentCommentCommand) {
  return useDocumentMutation((api, orgId, comment: string) =>
    api.POST(`/orgs/{orgId}/documents/{documentId}/${command}`, {
      params: { path: { orgId, documentId } },
      body: { comment },
    }),
  );
}
