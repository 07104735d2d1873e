import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { getOnlyRow } from '../../database/queries.ts';
import { documents } from '../documents/tables.ts';
import { indexDocument } from './indexDocument.ts';
import { searchFiles, searchPassages } from './tables.ts';

/**
 * Indexes every document again, each in a transaction of its own, and returns their count.
 * The text of attachments follows through background jobs.
 */
export async function rebuildSearchIndex({
  database,
}: Pick<AppContext, 'database'>): Promise<number> {
  const rows = await database.select({ id: documents.id }).from(documents);
  for (const { id } of rows) {
    await database.transaction(async database => {
      const document = getOnlyRow(
        await database.select().from(documents).where(eq(documents.id, id)).for('no key update'),
      );
      await database.delete(searchPassages).where(eq(searchPassages.documentId, id));
      await database.delete(searchFiles).where(eq(searchFiles.documentId, id));
      await indexDocument({ database }, document);
    });
  }
  return rows.length;
}
