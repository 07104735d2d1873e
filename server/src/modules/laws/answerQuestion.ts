import { and, desc, eq, inArray, not, sql, type SQL } from 'drizzle-orm';
import type { LawReaderContext } from './access.ts';
import { findNamedLaws, parseArticleReference, type ArticleReference } from './articleReference.ts';
import type { Answer } from './schemas.ts';
import { selectPassage } from './selectPassage.ts';
import { lawArticles, laws } from './tables.ts';

const MAXIMUM_CITATION_COUNT = 3;

function isCitable({ canReadLaw }: LawReaderContext): SQL | undefined {
  return and(canReadLaw, not(laws.isSuperseded));
}

function selectCitations(context: LawReaderContext, condition: SQL | undefined) {
  const { id, lawId, articleNo, title, text } = lawArticles;
  return context.database
    .select({
      articleId: id,
      lawId,
      lawTitle: laws.lawTitle,
      lawNo: laws.lawNo,
      articleNo,
      title,
      text,
    })
    .from(lawArticles)
    .innerJoin(laws, eq(laws.id, lawId))
    .where(and(isCitable(context), condition));
}

async function searchCitations(context: LawReaderContext, question: string) {
  // One value instead of one row per law keeps the cost flat as the library grows.
  const [library] = await context.database
    .select({ lawIds: sql<string[] | null>`json_agg(${laws.id})` })
    .from(laws)
    .where(isCitable(context));
  const articleIds = await context.lawSearch.findArticleIds(
    context,
    question,
    library?.lawIds ?? [],
  );
  if (articleIds.length === 0) return [];
  const rows = await selectCitations(context, inArray(lawArticles.id, articleIds));
  return articleIds.flatMap(articleId => rows.filter(row => row.articleId === articleId));
}

async function lookUpCitations(
  context: LawReaderContext,
  { articleNo, remainder }: ArticleReference,
) {
  const library = await context.database
    .select({ id: laws.id, lawTitle: laws.lawTitle, lawNo: laws.lawNo })
    .from(laws)
    .where(isCitable(context))
    .orderBy(desc(laws.effectiveDate), laws.id);
  const namedLaws = findNamedLaws(library, remainder).slice(0, MAXIMUM_CITATION_COUNT);
  if (namedLaws.length === 0) {
    // The remainder may describe the article's subject instead of its law.
    const citations = await searchCitations(context, remainder);
    return citations.filter(citation => citation.articleNo === articleNo);
  }
  const rows = await selectCitations(
    context,
    and(
      eq(lawArticles.articleNo, articleNo),
      inArray(
        laws.id,
        namedLaws.map(law => law.id),
      ),
    ),
  );
  return namedLaws.flatMap(law => rows.filter(row => row.lawId === law.id));
}

export async function answerQuestion(context: LawReaderContext, question: string): Promise<Answer> {
  const reference = parseArticleReference(question);
  const citations = await (reference
    ? lookUpCitations(context, reference)
    : searchCitations(context, question));
  const [best] = citations;
  return {
    passage: best ? selectPassage(best.text, reference ? '' : question) : [],
    citations: citations.slice(0, MAXIMUM_CITATION_COUNT),
  };
}
