import type { Database } from '../../database/connection.ts';
import type { DocumentRow } from '../documents/tables.ts';
import type { Passage } from './passages.ts';
import { searchPassages } from './tables.ts';

type PassageOrigin = Pick<typeof searchPassages.$inferInsert, 'source' | 'fileId'>;

/** The caller holds a lock on `document`, so that the copy of `listedAt` is current. */
export async function insertPassages(
  database: Database,
  { id: documentId, orgId, listedAt }: Pick<DocumentRow, 'id' | 'orgId' | 'listedAt'>,
  origin: PassageOrigin,
  passages: Passage[],
): Promise<void> {
  if (passages.length === 0) return;
  await database
    .insert(searchPassages)
    .values(passages.map(passage => ({ ...passage, ...origin, documentId, orgId, listedAt })))
    .onConflictDoNothing();
}
