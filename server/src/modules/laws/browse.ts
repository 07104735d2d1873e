import { and, between, eq, gt, like, sql } from 'drizzle-orm';
import { z } from 'zod';
import { requireFound } from '../../errors.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../pagination.ts';
import { nameSchema } from '../../schemas.ts';
import { createContainsPattern } from '../../text/searchKey.ts';
import type { LawReaderContext } from './access.ts';
import type { Article, Law, LawQuery } from './schemas.ts';
import { lawArticles, laws } from './tables.ts';

const EXCERPT_LENGTH = 140;

export const lawColumns = {
  id: laws.id,
  lawTitle: laws.lawTitle,
  lawNo: laws.lawNo,
  effectiveDate: laws.effectiveDate,
  articleCount: laws.articleCount,
  isSuperseded: laws.isSuperseded,
  isNational: sql<boolean>`(${laws.orgId} is null)`,
};

/** Lists the organisation's own laws first, then the national library, each by title. */
export async function listLaws(
  { database, canReadLaw }: LawReaderContext,
  { cursor, limit, search }: LawQuery,
): Promise<Page<Law>> {
  const sortKey = sql`(${lawColumns.isNational}, ${laws.lawTitle}, ${laws.id})`;
  const lastKey = decodeCursor(cursor, z.tuple([z.boolean(), nameSchema, z.uuid()]));
  const rows = await database
    .select(lawColumns)
    .from(laws)
    .where(
      and(
        canReadLaw,
        like(laws.searchKey, createContainsPattern(search)),
        lastKey && sql`${sortKey} > ${lastKey}`,
      ),
    )
    .orderBy(sortKey)
    .limit(limit + 1);
  return buildPage(rows, limit, law => [law.isNational, law.lawTitle, law.id]);
}

export async function getLaw(
  { database, canReadLaw }: LawReaderContext,
  lawId: string,
): Promise<Law> {
  const [law] = await database
    .select(lawColumns)
    .from(laws)
    .where(and(canReadLaw, eq(laws.id, lawId)));
  return requireFound(law);
}

export async function listArticles(
  context: LawReaderContext,
  lawId: string,
  { cursor, limit }: PageQuery,
) {
  await getLaw(context, lawId);
  const { id, position, articleNo, section, title, text } = lawArticles;
  const rows = await context.database
    .select({
      id,
      position,
      articleNo,
      section,
      title,
      excerpt: sql<string>`left(${text}, ${EXCERPT_LENGTH})`,
    })
    .from(lawArticles)
    .where(and(eq(lawArticles.lawId, lawId), gt(position, decodeCursor(cursor, z.int32()) ?? -1)))
    .orderBy(position)
    .limit(limit + 1);
  return buildPage(rows, limit, article => article.position);
}

export async function getArticle(
  context: LawReaderContext,
  lawId: string,
  articleId: string,
): Promise<Article> {
  const law = await getLaw(context, lawId);
  const isInLaw = eq(lawArticles.lawId, lawId);
  const [row] = await context.database
    .select()
    .from(lawArticles)
    .where(and(isInLaw, eq(lawArticles.id, articleId)));
  const article = requireFound(row);
  const neighbours = await context.database
    .select({
      id: lawArticles.id,
      articleNo: lawArticles.articleNo,
      position: lawArticles.position,
    })
    .from(lawArticles)
    .where(and(isInLaw, between(lawArticles.position, article.position - 1, article.position + 1)));
  return {
    ...article,
    law,
    previous: neighbours.find(({ position }) => position < article.position) ?? null,
    next: neighbours.find(({ position }) => position > article.position) ?? null,
  };
}
