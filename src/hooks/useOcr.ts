import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { RequestBody } from '../types/api';
import { useDocumentMutation } from './useDocuments';
import { useIsOnline, useServices } from './useServices';

interface PageReading {
  /** Identifies the page to read next, or is undefined if there is none. */
  pageId: string | undefined;
  /** Resolves to the key of the page's image file. */
  loadImage(pageId: string): Promise<string>;
  onText(pageId: string, text: string): void;
  onError(pageId: string, error: unknown): void;
}

/** Reads one page while online, and returns its progress from 0 to 1. A new `pageId` aborts it. */
export function usePageReading({ pageId, loadImage, onText, onError }: PageReading): number {
  const { textReader } = useServices();
  const isOnline = useIsOnline();
  const [progress, setProgress] = useState({ pageId, fraction: 0 });

  const readPage = useEffectEvent(async (id: string, signal: AbortSignal) => {
    const onProgress = (fraction: number): void => setProgress({ pageId: id, fraction });
    try {
      const text = await textReader.readText(await loadImage(id), { signal, onProgress });
      if (!signal.aborted) onText(id, text);
    } catch (error) {
      if (!signal.aborted) onError(id, error);
    }
  });

  useEffect(() => {
    if (pageId === undefined || !isOnline) return;
    const controller = new AbortController();
    void readPage(pageId, controller.signal);
    return () => controller.abort();
  }, [pageId, isOnline]);

  return progress.pageId === pageId ? progress.fraction : 0;
}

export function useLocalFileUri(key: string): string | undefined {
  const { device } = useServices();
  const { data } = useQuery({
    queryKey: ['localFile', key],
    queryFn: () => device.files.getUri(key),
    meta: { isTransient: true },
    staleTime: 'static',
    gcTime: 0,
  });
  return data ?? undefined;
}

export function useSaveDocumentText(documentId: string) {
  return useDocumentMutation(
    (api, orgId, body: RequestBody<'/orgs/{orgId}/documents/{documentId}/text', 'put'>) =>
      api.PUT('/orgs/{orgId}/documents/{documentId}/text', {
        params: { path: { orgId, documentId } },
        body,
      }),
  );
}
