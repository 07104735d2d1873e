import type { QueryClient } from '@tanstack/react-query';

/** An organisation's query keys have the form `[orgId, area, ...]`. */
export async function invalidateAreas(
  queryClient: QueryClient,
  orgId: string,
  areas: string[],
): Promise<void> {
  await Promise.all(areas.map(area => queryClient.invalidateQueries({ queryKey: [orgId, area] })));
}

/**
 * Refreshes what a change to one document can affect: Home, every query that lists documents
 * (area `documents`), and that document's own queries (`[orgId, 'document', documentId]`).
 */
export async function invalidateDocument(
  queryClient: QueryClient,
  orgId: string,
  documentId: string,
): Promise<void> {
  await Promise.all([
    invalidateAreas(queryClient, orgId, ['home', 'documents']),
    queryClient.invalidateQueries({ queryKey: [orgId, 'document', documentId] }),
  ]);
}
