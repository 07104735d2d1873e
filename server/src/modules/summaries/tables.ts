import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../database/columns.ts';
import type { ErrorCode } from '../../errors.ts';
import { documents } from '../documents/tables.ts';

/** The latest summary request of a document. It is pending until it has `points` or `errorCode`. */
export const summaries = pgTable(
  'summaries',
  {
    documentId: uuid()
      .primaryKey()
      .references(() => documents.id),
    /** Identifies the files, OCR text and method. The row is stale once they hash differently. */
    sourceHash: text().notNull(),
    requestedAt: instantColumn().notNull(),
    points: text().array(),
    isCapped: boolean().notNull().default(false),
    errorCode: text().$type<ErrorCode>(),
  },
  table => [index().on(table.requestedAt)],
);
export type SummaryRow = typeof summaries.$inferSelect;
