import { deserialize } from 'node:v8';
import { and, eq, inArray, or } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { AppContext } from '../../../context.ts';
import type { Database } from '../../../database/connection.ts';
import { lawArticles, lawIndexes, laws, type ArticleContent } from '../tables.ts';
import { assessArticle } from './assessArticle.ts';
import type { LawIndex } from './lawIndex.ts';
import { parseQuestion } from './parseQuestion.ts';
import { rankArticles, type Candidate } from './rankArticles.ts';

/** Chooses articles. It returns ids only, so an answer holds no word that is not in a stored row. */
export interface LawSearch {
  /** Called in the transaction that stores the law. `articles` are in the order of their positions. */
  indexLaw(
    context: Pick<AppContext, 'database' | 'workerPool'>,
    law: { id: string; lawTitle: string },
    articles: ArticleContent[],
  ): Promise<void>;
  /** Returns the articles of `lawIds` that answer `question`, best first, or none. */
  findArticleIds(
    context: Pick<AppContext, 'database'>,
    question: string,
    lawIds: string[],
  ): Promise<string[]>;
}

const CACHE_BYTES = 512 * 1024 * 1024;
const LOAD_BATCH_SIZE = 50;
const CANDIDATE_COUNT = 12;
const COVERAGE_BOOST = 1;
const TITLE_BOOST = 0.3;
/** Confidence is coverage plus this share of the score, because a long question is rarely covered in full. */
const SCORE_CONFIDENCE = 0.25;
/** Below this confidence in the best article, the question is refused. */
const MINIMUM_CONFIDENCE = 0.7;
/** A further citation needs this share of the best score. */
const MINIMUM_RELATIVE_SCORE = 0.5;

function loadCandidates(database: Database, candidates: Candidate[]) {
  const { id, lawId, position, articleNo, section, title, text } = lawArticles;
  return database
    .select({ id, lawId, position, articleNo, section, title, text, lawTitle: laws.lawTitle })
    .from(lawArticles)
    .innerJoin(laws, eq(laws.id, lawId))
    .where(
      or(
        ...candidates.map(candidate =>
          and(eq(lawId, candidate.lawId), eq(position, candidate.position)),
        ),
      ),
    );
}

/** Keyword search over one immutable index per law, which PostgreSQL stores and this process caches. */
export function createLawSearch(): LawSearch {
  const cache = new LRUCache<string, LawIndex>({ maxSize: CACHE_BYTES });

  async function loadIndexes(database: Database, lawIds: string[]): Promise<Map<string, LawIndex>> {
    const indexes = new Map<string, LawIndex>();
    const missingIds: string[] = [];
    for (const lawId of lawIds) {
      const index = cache.get(lawId);
      if (index) indexes.set(lawId, index);
      else missingIds.push(lawId);
    }
    // Batches keep the event loop responsive while a new process loads a large library.
    for (let start = 0; start < missingIds.length; start += LOAD_BATCH_SIZE) {
      const batchIds = missingIds.slice(start, start + LOAD_BATCH_SIZE);
      const rows = await database
        .select()
        .from(lawIndexes)
        .where(inArray(lawIndexes.lawId, batchIds));
      for (const { lawId, content } of rows) {
        const index: LawIndex = deserialize(content);
        cache.set(lawId, index, { size: content.length });
        indexes.set(lawId, index);
      }
    }
    return indexes;
  }

  return {
    async indexLaw({ database, workerPool }, { id, lawTitle }, articles) {
      const content = await workerPool.run('buildLawIndex', { lawTitle, articles });
      await database.insert(lawIndexes).values({ lawId: id, content: Buffer.from(content) });
    },

    async findArticleIds({ database }, text, lawIds) {
      const question = parseQuestion(text);
      const { candidates, rarities } = rankArticles(
        await loadIndexes(database, lawIds),
        question,
        CANDIDATE_COUNT,
      );
      if (candidates.length === 0) return [];

      const matches = (await loadCandidates(database, candidates))
        .map(article => {
          const { score = 0 } =
            candidates.find(
              ({ lawId, position }) => lawId === article.lawId && position === article.position,
            ) ?? {};
          const { coverage, titleCoverage } = assessArticle(question, rarities, article);
          return {
            id: article.id,
            confidence: coverage + SCORE_CONFIDENCE * score,
            score: score * (1 + COVERAGE_BOOST * coverage + TITLE_BOOST * titleCoverage),
          };
        })
        .sort((a, b) => b.score - a.score);
      const [best] = matches;
      if (!best || best.confidence < MINIMUM_CONFIDENCE) return [];
      return matches
        .filter(match => match.score >= best.score * MINIMUM_RELATIVE_SCORE)
        .map(match => match.id);
    },
  };
}
