import { sql } from 'drizzle-orm';
import { check, date, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../database/columns.ts';
import { users } from '../accounts/tables.ts';
import { organisations } from '../organisations/tables.ts';

/** The exclusion constraint `acting_appointments_no_overlap` is defined in a custom migration. */
export const actingAppointments = pgTable(
  'acting_appointments',
  {
    id: idColumn(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    principalId: uuid()
      .notNull()
      .references(() => users.id),
    deputyId: uuid()
      .notNull()
      .references(() => users.id),
    /** Both dates are inclusive, in the organisation's time zone. */
    startDate: date().notNull(),
    endDate: date().notNull(),
    createdAt: instantColumn().notNull(),
    revokedAt: instantColumn(),
  },
  table => [
    index().on(table.orgId, table.endDate),
    index().on(table.deputyId, table.endDate),
    index().on(table.principalId, table.endDate),
    check('acting_appointments_date_order', sql`${table.endDate} >= ${table.startDate}`),
    check('acting_appointments_distinct_users', sql`${table.principalId} <> ${table.deputyId}`),
  ],
);
