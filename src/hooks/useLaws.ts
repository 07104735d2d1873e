import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { getData } from '../services/api/apiClient';
import { invalidateAreas } from '../services/cache/invalidation';
import type { RequestBody, Schema } from '../types/api';
import { useApiMutation, useApiQuery, usePagedQuery } from './useApi';
import { useMembership, useOptionalMembership } from './useMembership';
import { useAccountServices } from './useServices';

/** Reading a long PDF takes longer than an ordinary request may. */
const IMPORT_TIMEOUT_MS = 90_000;
const ARTICLE_PAGE_SIZE = 100;

/** A user with no organisation reads the national library only. */
function useLawScope() {
  const orgId = useOptionalMembership()?.orgId;
  return { orgId, keyPrefix: [orgId ?? 'national', 'laws'] };
}

export function useCanManageLaws(): boolean {
  return useOptionalMembership()?.role === 'admin';
}

export function useLawList(search: string) {
  const { orgId, keyPrefix } = useLawScope();
  return usePagedQuery(
    [...keyPrefix, 'list', search],
    (api, cursor) => api.GET('/laws', { params: { query: { orgId, search, cursor } } }),
    { isTransient: search !== '' },
  );
}

export function useLaw(lawId: string) {
  const { orgId, keyPrefix } = useLawScope();
  return useApiQuery([...keyPrefix, lawId, 'detail'], api =>
    api.GET('/laws/{lawId}', { params: { path: { lawId }, query: { orgId } } }),
  );
}

export function useArticleList(lawId: string) {
  const { orgId, keyPrefix } = useLawScope();
  return usePagedQuery([...keyPrefix, lawId, 'articles'], (api, cursor) =>
    api.GET('/laws/{lawId}/articles', {
      params: { path: { lawId }, query: { orgId, cursor, limit: ARTICLE_PAGE_SIZE } },
    }),
  );
}

export function useArticle(lawId: string, articleId: string) {
  const { orgId, keyPrefix } = useLawScope();
  return useApiQuery([...keyPrefix, lawId, 'article', articleId], api =>
    api.GET('/laws/{lawId}/articles/{articleId}', {
      params: { path: { lawId, articleId }, query: { orgId } },
    }),
  );
}

interface LawExchange {
  id: number;
  question: string;
  answer: Schema<'LawAnswer'>;
}

/** The questions and answers of one visit, oldest first. The server keeps none of them. */
export function useLawConversation() {
  const { orgId } = useLawScope();
  const { api } = useAccountServices();
  const [exchanges, setExchanges] = useState<LawExchange[]>([]);
  const ask = useMutation({
    mutationFn: (question: string) =>
      getData(api.POST('/laws/answers', { params: { query: { orgId } }, body: { question } })),
    onSuccess: (answer, question) =>
      setExchanges(current => [...current, { id: current.length, question, answer }]),
  });
  return { exchanges, ask };
}

export function useLawPreview(fileId: string | null | undefined) {
  const { orgId } = useMembership();
  const { createApi } = useAccountServices();
  return useApiQuery(
    [orgId, 'lawPreview', fileId],
    () =>
      createApi({ timeoutMs: IMPORT_TIMEOUT_MS }).POST('/orgs/{orgId}/laws/preview', {
        params: { path: { orgId } },
        body: { fileId: fileId ?? '' },
      }),
    { enabled: Boolean(fileId), isTransient: true, staleTime: Infinity },
  );
}

function useRefreshLaws() {
  const { orgId } = useMembership();
  const queryClient = useQueryClient();
  return () => void invalidateAreas(queryClient, orgId, ['laws']);
}

export function useImportLaw() {
  const { orgId } = useMembership();
  return useApiMutation(
    (api, body: RequestBody<'/orgs/{orgId}/laws', 'post'>) =>
      api.POST('/orgs/{orgId}/laws', { params: { path: { orgId } }, body }),
    { onSuccess: useRefreshLaws(), timeoutMs: IMPORT_TIMEOUT_MS },
  );
}

export function useSetSuperseded(lawId: string) {
  const { orgId } = useMembership();
  return useApiMutation(
    (api, isSuperseded: boolean) =>
      api.PUT('/orgs/{orgId}/laws/{lawId}/status', {
        params: { path: { orgId, lawId } },
        body: { isSuperseded },
      }),
    { onSuccess: useRefreshLaws() },
  );
}

export function useRemoveLaw(lawId: string) {
  const { orgId } = useMembership();
  return useApiMutation(
    api => api.DELETE('/orgs/{orgId}/laws/{lawId}', { params: { path: { orgId, lawId } } }),
    { onSuccess: useRefreshLaws() },
  );
}
