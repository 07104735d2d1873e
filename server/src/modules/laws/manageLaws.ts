import { and, eq } from 'drizzle-orm';
import type { AppContext, MemberContext } from '../../context.ts';
import { getOnlyRow } from '../../database/queries.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { AppError, requireFound } from '../../errors.ts';
import { createSearchKey } from '../../text/searchKey.ts';
import { readFileBytes } from '../files/fileStore.ts';
import { files } from '../files/tables.ts';
import { lawColumns } from './browse.ts';
import { findGaps } from './import/articleNumbers.ts';
import type { ParsedLaw } from './import/parseLaw.ts';
import type { Law, LawFields, LawImport, LawPreview } from './schemas.ts';
import { lawArticles, laws, type ArticleContent } from './tables.ts';

export type LibraryContext = Pick<AppContext, 'database' | 'clock' | 'workerPool' | 'lawSearch'>;

/** Equal for every spelling of one title and number. */
export function createLawKey({ lawTitle, lawNo }: Pick<LawFields, 'lawTitle' | 'lawNo'>): string {
  return createSearchKey(`${lawTitle} ${lawNo}`);
}

/** Stores a law with its articles and its search index. `context.database` must be a transaction. */
export async function insertLaw(
  context: LibraryContext,
  fields: LawFields & { orgId: string | null; isSuperseded?: boolean },
  articles: ArticleContent[],
): Promise<Law> {
  const { database, clock, lawSearch } = context;
  const searchKey = createLawKey(fields);
  const law = getOnlyRow(
    await database
      .insert(laws)
      .values({ ...fields, searchKey, articleCount: articles.length, createdAt: clock.now() })
      .returning(lawColumns),
  );
  await database
    .insert(lawArticles)
    .values(articles.map((article, position) => ({ ...article, lawId: law.id, position })));
  await lawSearch.indexLaw(context, law, articles);
  return law;
}

/** Throws FILE_UNKNOWN unless the caller uploaded the file. */
async function parseUpload(context: MemberContext, fileId: string): Promise<ParsedLaw> {
  const [file] = await context.database
    .select({ name: files.name, mime: files.mime })
    .from(files)
    .where(
      and(
        eq(files.id, fileId),
        eq(files.orgId, context.orgId),
        eq(files.uploaderId, context.userId),
      ),
    );
  if (!file) throw new AppError('FILE_UNKNOWN');
  return context.workerPool.run('parseLaw', {
    ...file,
    bytes: await readFileBytes(context, fileId),
  });
}

export async function previewLaw(context: MemberContext, fileId: string): Promise<LawPreview> {
  const law = await parseUpload(context, fileId);
  return { ...law, gaps: findGaps(law.articles.map(article => article.articleNo)) };
}

function isOwnLaw({ orgId }: MemberContext, lawId: string) {
  return and(eq(laws.id, lawId), eq(laws.orgId, orgId));
}

export async function removeLaw(context: MemberContext, lawId: string): Promise<void> {
  const [law] = await context.database
    .delete(laws)
    .where(isOwnLaw(context, lawId))
    .returning({ id: laws.id });
  requireFound(law);
}

export async function importLaw(
  memberContext: MemberContext,
  { fileId, replacedLawId, ...fields }: LawImport,
): Promise<Law> {
  const { articles } = await parseUpload(memberContext, fileId);
  return runInTransaction(memberContext, async context => {
    if (replacedLawId) await removeLaw(context, replacedLawId);
    return insertLaw(context, { ...fields, orgId: context.orgId }, articles);
  });
}

export async function setSuperseded(
  context: MemberContext,
  lawId: string,
  isSuperseded: boolean,
): Promise<Law> {
  const [law] = await context.database
    .update(laws)
    .set({ isSuperseded })
    .where(isOwnLaw(context, lawId))
    .returning(lawColumns);
  return requireFound(law);
}
