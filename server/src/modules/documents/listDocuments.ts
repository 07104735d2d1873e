import { and, desc, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { getPreparedQuery } from '../../database/queries.ts';
import { buildPage, decodeCursor, timeCursorSchema, type Page } from '../../pagination.ts';
import { createSearchKey } from '../../text/searchKey.ts';
import { searchDocuments } from '../search/searchDocuments.ts';
import { getFilterSignature, isListedDocument } from './listFilters.ts';
import type { DocumentQuery, ListedDocument } from './schemas.ts';
import { documentSummaryColumns } from './summaryColumns.ts';
import { documents } from './tables.ts';

function buildListQuery(database: Database, query: DocumentQuery) {
  return database
    .select(documentSummaryColumns)
    .from(documents)
    .where(
      and(
        isListedDocument(query),
        query.cursor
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
): Promise<Page<ListedDocument>> {
  if (createSearchKey(query.search)) return searchDocuments(context, query);

  const { database } = context;
  const { direction, status, cursor, limit } = query;
  const [beforeListedAt, beforeId] = decodeCursor(cursor, timeCursorSchema) ?? [];

  // Each combination of filters is a separate prepared statement with its own plan.
  const statementName = `listDocuments:${getFilterSignature(query)}:${Boolean(cursor)}`;
  const statement = getPreparedQuery(database, statementName, () =>
    buildListQuery(database, query),
  );
  const rows = await statement.execute({
    ...context,
    direction,
    status,
    beforeListedAt,
    beforeId,
    rowCount: limit + 1,
  });
  return buildPage(rows, limit, row => [row.listedAt, row.id]);
}
