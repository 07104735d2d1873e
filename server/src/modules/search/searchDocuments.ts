import { and, desc, eq, like, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { getPreparedQuery } from '../../database/queries.ts';
import { buildPage, decodeCursor, timeCursorSchema, type Page } from '../../pagination.ts';
import { createContainsPattern, createSearchKey } from '../../text/searchKey.ts';
import { getFilterSignature, isListedDocument } from '../documents/listFilters.ts';
import type { DocumentQuery, ListedDocument } from '../documents/schemas.ts';
import { documentSummaryColumns, isDocumentOpen } from '../documents/summaryColumns.ts';
import { documents } from '../documents/tables.ts';
import { listQueryGramHashes } from './gramHashes.ts';
import { createHighlighter } from './highlighter.ts';
import { searchPassages } from './tables.ts';

/**
 * A GIN index returns its matches unsorted. Searching back in growing periods lets a common word
 * fill its page from recent documents, without reading and sorting every match.
 */
const PERIOD_AGES_DAYS = [60, 600];
const DAY_MS = 24 * 60 * 60 * 1000;
const LOWEST_UUID = '00000000-0000-0000-0000-000000000000';

/** The documents whose passages have all of the query's n-grams, newest first. */
function selectCandidates(database: Database, hasStart: boolean) {
  const { id, orgId, documentId, listedAt, gramHashes } = searchPassages;
  return database
    .select({
      documentId,
      listedAt,
      passageIds: sql`array_agg(${id} order by ${id})`.as('passage_ids'),
    })
    .from(searchPassages)
    .where(
      and(
        eq(orgId, sql.placeholder('orgId')),
        // The subquery hides the value from the planner, which would scan the table for a common word.
        sql`${gramHashes} @> (select ${sql.placeholder('gramHashes')}::smallint[])`,
        hasStart ? sql`${listedAt} >= ${sql.placeholder('periodStart')}` : undefined,
        sql`(${listedAt}, ${documentId}) < (${sql.placeholder('beforeListedAt')}, ${sql.placeholder('beforeId')})`,
      ),
    )
    .groupBy(listedAt, documentId)
    .orderBy(desc(listedAt), desc(documentId))
    .as('candidate');
}

/** Lateral joins check access and then the text, one candidate at a time, until the page is full. */
function buildSearchQuery(database: Database, query: DocumentQuery, hasStart: boolean) {
  const candidate = selectCandidates(database, hasStart);
  const document = database
    .select({
      ...documentSummaryColumns,
      isOpen: isDocumentOpen.as('is_open'),
      signing: documentSummaryColumns.signing.as('signing'),
      senderRefNo: documents.senderRefNo,
    })
    .from(documents)
    .where(and(eq(documents.id, candidate.documentId), isListedDocument(query)))
    .limit(1)
    .as('document');
  const passage = database
    .select({ text: searchPassages.text, searchKey: searchPassages.searchKey })
    .from(searchPassages)
    .where(
      and(
        sql`${searchPassages.id} = any(${candidate.passageIds})`,
        like(searchPassages.searchKey, sql.placeholder('pattern')),
      ),
    )
    .orderBy(searchPassages.id)
    .limit(1)
    .as('passage');
  return database
    .select()
    .from(candidate)
    .crossJoinLateral(document)
    .crossJoinLateral(passage)
    .orderBy(desc(candidate.listedAt), desc(candidate.documentId))
    .limit(sql.placeholder('rowCount'));
}

/** Returns the readable documents that contain `query.search`, newest first. Its key is not empty. */
export async function searchDocuments(
  context: MemberContext,
  query: DocumentQuery,
): Promise<Page<ListedDocument>> {
  const { database, clock } = context;
  const queryKey = createSearchKey(query.search);
  const cursorKey = decodeCursor(query.cursor, timeCursorSchema);
  const newestTime = cursorKey ? Date.parse(cursorKey[0]) : clock.now().getTime();
  const periodStarts = PERIOD_AGES_DAYS.map(ageDays =>
    new Date(newestTime - ageDays * DAY_MS).toISOString(),
  );
  const values = {
    ...context,
    ...query,
    gramHashes: listQueryGramHashes(queryKey),
    pattern: createContainsPattern(query.search),
  };

  const rows = [];
  let [beforeListedAt, beforeId] = cursorKey ?? ['infinity', LOWEST_UUID];
  for (const periodStart of [...periodStarts, null]) {
    const hasStart = periodStart !== null;
    const statement = getPreparedQuery(
      database,
      `searchDocuments:${getFilterSignature(query)}:${hasStart}`,
      () => buildSearchQuery(database, query, hasStart),
    );
    const rowCount: number = query.limit + 1 - rows.length;
    rows.push(
      ...(await statement.execute({ ...values, periodStart, beforeListedAt, beforeId, rowCount })),
    );
    if (!hasStart || rows.length > query.limit) break;
    [beforeListedAt, beforeId] = [periodStart, LOWEST_UUID];
  }

  const highlightMatch = createHighlighter(queryKey);
  const items = rows.map(({ document, passage }) => ({
    ...document,
    match: highlightMatch(document, passage),
  }));
  return buildPage(items, query.limit, item => [item.listedAt, item.id]);
}
