import { sql } from 'drizzle-orm';
import {
  check,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../database/columns.ts';
import { users } from '../accounts/tables.ts';

export const roleEnum = pgEnum('role', ['member', 'approver', 'secretariat', 'admin']);
export type Role = (typeof roleEnum.enumValues)[number];

export const membershipStatusEnum = pgEnum('membership_status', [
  'pending',
  'active',
  'declined',
  'removed',
]);

export const organisations = pgTable('organisations', {
  id: idColumn(),
  name: text().notNull(),
  /** `createSearchKey(name)`. */
  searchKey: text().notNull(),
  joinCode: text().notNull().unique('organisations_join_code_unique'),
  timeZone: text().notNull(),
  createdAt: instantColumn().notNull(),
});

export const units = pgTable(
  'units',
  {
    id: idColumn(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    name: text().notNull(),
    /** Null for the organisation's one root unit. */
    parentUnitId: uuid().references((): AnyPgColumn => units.id),
    headUserId: uuid().references(() => users.id),
  },
  table => [
    index().on(table.orgId),
    uniqueIndex('units_one_root')
      .on(table.orgId)
      .where(sql`${table.parentUnitId} is null`),
  ],
);

export const memberships = pgTable(
  'memberships',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    unitId: uuid().references(() => units.id),
    role: roleEnum().notNull().default('member'),
    position: text(),
    status: membershipStatusEnum().notNull(),
    requestedAt: instantColumn().notNull(),
    activatedAt: instantColumn(),
    removedAt: instantColumn(),
  },
  table => [
    // Declined and removed memberships stay as history; a new request adds a row.
    uniqueIndex('memberships_one_open')
      .on(table.userId, table.orgId)
      .where(sql`${table.status} in ('pending', 'active')`),
    index().on(table.userId, table.orgId),
    index().on(table.orgId, table.status, table.role),
    index().on(table.unitId),
    check(
      'memberships_active_has_unit',
      sql`${table.status} <> 'active' or ${table.unitId} is not null`,
    ),
  ],
);
