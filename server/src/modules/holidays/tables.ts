import { boolean, date, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idColumn } from '../../database/columns.ts';
import { organisations } from '../organisations/tables.ts';

export const holidays = pgTable(
  'holidays',
  {
    id: idColumn(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    date: date().notNull(),
    name: text().notNull(),
    /** The holiday also falls on this month and day of every later year. */
    repeatsYearly: boolean().notNull().default(false),
  },
  table => [uniqueIndex().on(table.orgId, table.date)],
);
