import { eq } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import type { Strokes } from '../../workers/signing/types.ts';
import { savedSignatures } from './tables.ts';

export async function findSavedSignature({
  database,
  userId,
}: UserContext): Promise<Strokes | null> {
  const [row] = await database
    .select()
    .from(savedSignatures)
    .where(eq(savedSignatures.userId, userId));
  return row?.strokes ?? null;
}

/** Replaces the caller's saved signature or, if `strokes` is null, deletes it. */
export async function saveSignature(
  { database, userId }: UserContext,
  strokes: Strokes | null,
): Promise<void> {
  if (!strokes) {
    await database.delete(savedSignatures).where(eq(savedSignatures.userId, userId));
    return;
  }
  await database
    .insert(savedSignatures)
    .values({ userId, strokes })
    .onConflictDoUpdate({ target: savedSignatures.userId, set: { strokes } });
}
