import {
  bigserial,
  foreignKey,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../../database/columns.ts';
import { documents } from '../documents/tables.ts';
import { files } from '../files/tables.ts';

/** The current PDF and DOCX attachments whose text is indexed or queued for indexing. */
export const searchFiles = pgTable(
  'search_files',
  {
    documentId: uuid()
      .notNull()
      .references(() => documents.id),
    fileId: uuid()
      .notNull()
      .references(() => files.id),
  },
  table => [primaryKey({ columns: [table.documentId, table.fileId] })],
);

/** A custom migration adds the GIN index on (orgId, listedAt, gramHashes), which needs btree_gin. */
export const searchPassages = pgTable(
  'search_passages',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    documentId: uuid()
      .notNull()
      .references(() => documents.id),
    /** Copies of the document's columns, so that candidates are sorted without a join. */
    orgId: uuid().notNull(),
    listedAt: instantColumn().notNull(),
    source: text({ enum: ['fields', 'ocr', 'file'] }).notNull(),
    fileId: uuid(),
    position: integer().notNull(),
    /** The original spelling, for excerpts. */
    text: text().notNull(),
    searchKey: text().notNull(),
    gramHashes: smallint().array().notNull(),
  },
  table => [
    uniqueIndex().on(table.documentId, table.fileId, table.position),
    foreignKey({
      name: 'search_passages_file',
      columns: [table.documentId, table.fileId],
      foreignColumns: [searchFiles.documentId, searchFiles.fileId],
    }).onDelete('cascade'),
  ],
);
