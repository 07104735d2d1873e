import { eq } from 'drizzle-orm';
import { createLawKey, type LibraryContext } from './manageLaws.ts';
import { lawArticles, lawIndexes, laws } from './tables.ts';

/**
 * Indexes every law again from its stored articles, and returns their count.
 * A running server keeps the indexes that it has cached until it restarts.
 */
export function rebuildLawIndexes(context: LibraryContext): Promise<number> {
  return context.database.transaction(async database => {
    const allLaws = await database.select().from(laws).for('no key update');
    for (const law of allLaws) {
      const articles = await database
        .select()
        .from(lawArticles)
        .where(eq(lawArticles.lawId, law.id))
        .orderBy(lawArticles.position);
      await database
        .update(laws)
        .set({ searchKey: createLawKey(law) })
        .where(eq(laws.id, law.id));
      await database.delete(lawIndexes).where(eq(lawIndexes.lawId, law.id));
      await context.lawSearch.indexLaw({ ...context, database }, law, articles);
    }
    return allLaws.length;
  });
}
