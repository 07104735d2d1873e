import { and, inArray, isNull, lt } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { AppContext } from '../../context.ts';
import { getStoragePrefix } from './fileStore.ts';
import { files } from './tables.ts';

/** Longer than a queued action or a half-filled form can hold on to an upload. */
const UNCLAIMED_LIFETIME = { days: 31 };
const BATCH_SIZE = 1000;

/** Removes uploads that no record has claimed. The row goes first, so none points at missing content. */
export async function removeOrphanedUploads({
  database,
  fileStorage,
  clock,
}: AppContext): Promise<void> {
  const cutoff = DateTime.fromJSDate(clock.now()).minus(UNCLAIMED_LIFETIME).toJSDate();
  const isOrphaned = and(isNull(files.claimedAt), lt(files.createdAt, cutoff));
  const batch = database.select({ id: files.id }).from(files).where(isOrphaned).limit(BATCH_SIZE);
  const rows = await database
    .delete(files)
    .where(and(inArray(files.id, batch), isOrphaned))
    .returning({ id: files.id });
  for (const { id } of rows) await fileStorage.removeAll(getStoragePrefix(id));
}
