import { and, eq, sql, type SQL } from 'drizzle-orm';
import { canReadDocument, readerPlaceholders } from './access.ts';
import type { DocumentQuery } from './schemas.ts';
import { documents } from './tables.ts';
import { documentTaskConditions } from './tasks.ts';

/** The access predicate and the filters of `query`, as placeholders named after their fields. */
export function isListedDocument({ direction, status, task }: DocumentQuery): SQL | undefined {
  return and(
    canReadDocument(readerPlaceholders),
    direction && eq(documents.direction, sql.placeholder('direction')),
    status && eq(documents.status, sql.placeholder('status')),
    task && documentTaskConditions[task](readerPlaceholders),
  );
}

/** Differs whenever the SQL of `isListedDocument` does. It names a prepared statement. */
export function getFilterSignature({ direction, status, task }: DocumentQuery): string {
  return `${direction ? 1 : 0}${status ? 1 : 0}:${task}`;
}
