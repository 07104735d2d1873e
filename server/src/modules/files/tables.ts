import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../database/columns.ts';
import { users } from '../accounts/tables.ts';
import { organisations } from '../organisations/tables.ts';

/** A file never changes: new content gets a new id, so the id is a safe cache key. */
export const files = pgTable('files', {
  id: idColumn(),
  orgId: uuid()
    .notNull()
    .references(() => organisations.id),
  uploaderId: uuid()
    .notNull()
    .references(() => users.id),
  name: text().notNull(),
  mime: text().notNull(),
  sizeBytes: integer().notNull(),
  sha256: text().notNull(),
  pageCount: integer().notNull(),
  hasSignatures: boolean().notNull().default(false),
  createdAt: instantColumn().notNull(),
  /** Set by `claimUploads` when a record first refers to the file. */
  claimedAt: instantColumn(),
});

export type FileRow = typeof files.$inferSelect;
