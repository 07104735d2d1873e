import { useQueryClient } from '@tanstack/react-query';
import type { Schema } from '../types/api';
import { useApiMutation, useApiQuery } from './useApi';
import { useMembership } from './useMembership';

const SUMMARY_PATH = '/orgs/{orgId}/documents/{documentId}/summary';
const POLL_INTERVAL_MS = 1500;

function getSummaryKey(orgId: string, documentId: string) {
  return [orgId, 'document', documentId, 'summary'];
}

/** The document's machine-generated summary. Polls while the server is writing it. */
export function useSummary(documentId: string) {
  const { orgId } = useMembership();
  return useApiQuery<Schema<'MachineSummary'>>(
    getSummaryKey(orgId, documentId),
    api => api.GET(SUMMARY_PATH, { params: { path: { orgId, documentId } } }),
    { refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_INTERVAL_MS },
  );
}

export function useRequestSummary(documentId: string) {
  const { orgId } = useMembership();
  const queryClient = useQueryClient();
  return useApiMutation(
    api => api.POST(SUMMARY_PATH, { params: { path: { orgId, documentId } } }),
    {
      onSuccess: summary => queryClient.setQueryData(getSummaryKey(orgId, documentId), summary),
    },
  );
}
