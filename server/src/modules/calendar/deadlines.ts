import { and, between, desc, eq, lte, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { getPreparedQuery } from '../../database/queries.ts';
import { buildPage, decodeCursor, type Page } from '../../pagination.ts';
import { canReadDocument, readerPlaceholders } from '../documents/access.ts';
import { urgencySchema, type DocumentSummary } from '../documents/schemas.ts';
import { documentSummaryColumns, isDocumentOpen } from '../documents/summaryColumns.ts';
import { documents } from '../documents/tables.ts';
import type { DeadlineQuery } from './schemas.ts';

const DEADLINES_PER_DAY = 3;

const cursorSchema = z.tuple([urgencySchema, z.uuid()]);
const mostUrgentFirst = sql`${desc(documents.urgency)}, ${desc(documents.id)}`;

function buildTopDeadlinesQuery(database: Database) {
  const ranked = database
    .select({
      id: documents.id,
      rank: sql`row_number() over (partition by ${documents.dueDate} order by ${mostUrgentFirst})`.as(
        'rank',
      ),
      dayTotal: sql`count(*) over (partition by ${documents.dueDate})`
        .mapWith(Number)
        .as('day_total'),
    })
    .from(documents)
    .where(
      and(
        between(documents.dueDate, sql.placeholder('startDate'), sql.placeholder('endDate')),
        isDocumentOpen,
        canReadDocument(readerPlaceholders),
      ),
    )
    .as('ranked');
  return database
    .select({ document: documentSummaryColumns, dayTotal: ranked.dayTotal })
    .from(ranked)
    .innerJoin(documents, eq(documents.id, ranked.id))
    .where(lte(ranked.rank, DEADLINES_PER_DAY))
    .orderBy(ranked.rank);
}

/** Returns the most urgent open documents due on each date, each with that date's total. */
export function listTopDeadlines(
  context: MemberContext,
  startDate: string,
  endDate: string,
): Promise<{ document: DocumentSummary; dayTotal: number }[]> {
  const { database } = context;
  const query = getPreparedQuery(database, 'listTopDeadlines', () =>
    buildTopDeadlinesQuery(database),
  );
  return query.execute({ ...context, startDate, endDate });
}

/** Returns the open documents due on `date`, most urgent first. */
export async function listDeadlines(
  context: MemberContext,
  { date, cursor, limit }: DeadlineQuery,
): Promise<Page<DocumentSummary>> {
  const lastKey = decodeCursor(cursor, cursorSchema);
  const rows = await context.database
    .select(documentSummaryColumns)
    .from(documents)
    .where(
      and(
        eq(documents.dueDate, date),
        isDocumentOpen,
        canReadDocument(context),
        lastKey && sql`(${documents.urgency}, ${documents.id}) < (${lastKey[0]}, ${lastKey[1]})`,
      ),
    )
    .orderBy(mostUrgentFirst)
    .limit(limit + 1);
  return buildPage(rows, limit, row => [row.urgency, row.id]);
}
