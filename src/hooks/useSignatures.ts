import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { getData, type ApiClient } from '../services/api/apiClient';
import { invalidateDocument } from '../services/cache/invalidation';
import { savedSignatureKey } from '../services/queue/sendSignature';
import type { RequestBody, Schema } from '../types/api';
import { useApiMutation, useApiQuery } from './useApi';
import { useMembership } from './useMembership';

/** The server checks the PDF, or builds one from photos, before it answers. */
const REQUEST_SIGNATURES_TIMEOUT_MS = 90_000;

function fetchSavedSignature(api: ApiClient) {
  return api.GET('/me/signature');
}

export function useSavedSignature() {
  return useApiQuery(savedSignatureKey, fetchSavedSignature);
}

/** Caches what signing offline needs beyond a document's detail and its pages at size `reading`. */
export function prefetchSigningData({
  api,
  queryClient,
}: {
  api: ApiClient;
  queryClient: QueryClient;
}): Promise<void> {
  return queryClient.prefetchQuery({
    queryKey: savedSignatureKey,
    queryFn: () => getData(fetchSavedSignature(api)),
  });
}

/** Null deletes the saved signature. */
export function useSaveSignature() {
  const queryClient = useQueryClient();
  return useApiMutation(
    (api, strokes: Schema<'Strokes'> | null) => api.PUT('/me/signature', { body: { strokes } }),
    {
      onSuccess: savedSignature => queryClient.setQueryData(savedSignatureKey, savedSignature),
    },
  );
}

export function useRequestSignatures(documentId: string) {
  const { orgId } = useMembership();
  const queryClient = useQueryClient();
  return useApiMutation(
    (api, body: RequestBody<'/orgs/{orgId}/documents/{documentId}/request-signatures', 'post'>) =>
      api.POST('/orgs/{orgId}/documents/{documentId}/request-signatures', {
        params: { path: { orgId, documentId } },
        body,
      }),
    {
      timeoutMs: REQUEST_SIGNATURES_TIMEOUT_MS,
      onSuccess: () => void invalidateDocument(queryClient, orgId, documentId),
    },
  );
}
