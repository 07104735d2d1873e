import { useEffect } from 'react';
import { getPageImagePath } from '../services/files/fileStore';
import type { AccountServices } from '../services/openAccount';
import type { Schema } from '../types/api';
import { fetchApiQuery, fetchPagedQuery } from './useApi';
import { defineInboxQuery } from './useApprovals';
import { defineDocumentListQuery, defineDocumentQuery, defineTimelineQuery } from './useDocuments';
import { useHome } from './useHome';
import { useMembership } from './useMembership';
import { useAccountServices, useIsOnline } from './useServices';
import { prefetchSigningData } from './useSignatures';

/** The tasks that can be done offline. */
const PREFETCHED_TASKS: Schema<'DocumentTaskKind'>[] = ['sign', 'approve'];
/** Bounds the data that one very long file can use up. Later pages load when they are viewed. */
const MAXIMUM_PAGES_PER_FILE = 100;
/** Lets the screen's own requests go first on a slow link. */
const START_DELAY_MS = 1500;

function listImagePaths({ attachments }: Schema<'DocumentDetail'>): string[] {
  const files = attachments.filter(file => !file.isSuperseded && file.pageCount > 0);
  return files.flatMap(({ fileUrl, pageCount }) => [
    getPageImagePath(fileUrl, 1, 'thumbnail'),
    ...Array.from({ length: Math.min(pageCount, MAXIMUM_PAGES_PER_FILE) }, (_, index) =>
      getPageImagePath(fileUrl, index + 1, 'reading'),
    ),
    // Signing opens on the last page.
    getPageImagePath(fileUrl, pageCount, 'reading'),
  ]);
}

/** Makes one request at a time: first the records, then the page images. */
async function prefetchTasks(
  account: AccountServices,
  orgId: string,
  signal: AbortSignal,
): Promise<void> {
  // A document or page that fails is skipped, so that it does not hold up the others.
  const canContinue = (): boolean =>
    !signal.aborted && account.connection.store.getState().isOnline;
  const skipFailure = (): undefined => undefined;

  await fetchPagedQuery(account, ...defineInboxQuery(orgId, 'waiting'));
  await prefetchSigningData(account);
  const imagePaths: string[] = [];
  for (const task of PREFETCHED_TASKS) {
    for (const { id } of await fetchPagedQuery(
      account,
      ...defineDocumentListQuery(orgId, { task }),
    )) {
      if (!canContinue()) return;
      const document = await fetchApiQuery(account, ...defineDocumentQuery(orgId, id)).catch(
        skipFailure,
      );
      await fetchPagedQuery(account, ...defineTimelineQuery(orgId, id)).catch(skipFailure);
      if (document) imagePaths.push(...listImagePaths(document));
    }
  }
  for (const path of imagePaths) {
    if (!canContinue()) return;
    await account.files.download(path).catch(skipFailure);
  }
  await account.evictFiles();
}

/** Fetches the documents that await the user, with their pages, so that they can be handled offline. */
export function usePrefetch(): void {
  const account = useAccountServices();
  const { orgId } = useMembership();
  const isOnline = useIsOnline();
  const { data: home, dataUpdatedAt } = useHome();
  const hasTasks = home?.taskGroups.some(
    ({ kind, count }) => count > 0 && PREFETCHED_TASKS.includes(kind),
  );

  useEffect(() => {
    if (!isOnline || !hasTasks) return;
    const controller = new AbortController();
    // After a failure, the next refresh of Home starts again from what is missing.
    const timer = setTimeout(
      () => prefetchTasks(account, orgId, controller.signal).catch(() => {}),
      START_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [account, orgId, isOnline, hasTasks, dataUpdatedAt]);
}
