import { and, desc, eq, like, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { getPreparedQuery } from '../../database/queries.ts';
import { buildPage, decodeCursor, timeCursorSchema, type Page } from '../../pagination.ts';
import { createContainsPattern } from '../../text/searchKey.ts';
import { canReadDocument, readerPlaceholders } from './access.ts';
import type { DocumentQuery, DocumentSummary } from './schemas.ts';
import { documentSummaryColumns } from './summaryColumns.ts';
import { documents } from './tables.ts';
import { documentTaskConditions } from './tasks.ts';

function buildListQuery(
  database: Database,
  { direction, status, task, search, cursor }: DocumentQuery,
) {
  return database
    .select(documentSummaryColumns)
    .from(documents)
    .where(
      and(
        canReadDocument(readerPlaceholders),
        direction && eq(documents.direction, sql.placeholder('direction')),
        status && eq(documents.status, sql.placeholder('status')),
        task && documentTaskConditions[task](readerPlaceholders),
        search ? like(documents.searchKey, sql.placeholder('pattern')) : undefined,
        cursor
          ? sql`(${documents.listedAt}, ${documents.id}) < (${sql.placeholder('beforeListedAt')}, ${sql.placeholder('beforeId')})`
          : undefined,
      ),
    )
    .orderBy(desc(documents.listedAt), desc(documents.id))
    .limit(sql.placeholder('rowCount'));
}

/** Returns the readable documents that match `query`, newest first. */
export async function listDocuments(
  context: MemberContext,
  query: DocumentQuery,
): Promise<Page<DocumentSummary>> {
  const { database } = context;
  const { direction, status, task, search, cursor, limit } = query;
  const [beforeListedAt, beforeId] = decodeCursor(cursor, timeCursorSchema) ?? [];

  // Each combination of filters is a separate prepared statement with its own plan.
  const filterFlags = [direction, status, search, cursor].map(filter => (filter ? 1 : 0)).join('');
  const statement = getPreparedQuery(database, `listDocuments:${filterFlags}:${task}`, () =>
    buildListQuery(database, query),
  );
  const rows = await statement.execute({
    ...context,
    direction,
    status,
    beforeListedAt,
    beforeId,
    pattern: createContainsPattern(search),
    rowCount: limit + 1,
  });
  return buildPage(rows, limit, row => [row.listedAt, row.id]);
}
