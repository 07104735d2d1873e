import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../database/columns.ts';
import { users } from '../accounts/tables.ts';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    key: uuid().notNull(),
    /** The method and URL of the request. */
    target: text().notNull(),
    responseBody: text().notNull(),
    createdAt: instantColumn().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.key] }), index().on(table.createdAt)],
);
