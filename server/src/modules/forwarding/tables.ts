import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../database/columns.ts';
import { users } from '../accounts/tables.ts';
import { documents } from '../documents/tables.ts';
import { organisations, units } from '../organisations/tables.ts';

export const routeLabelEnum = pgEnum('route_label', [
  'office_assistant',
  'ministry_secretariat',
  'other',
]);

export interface RouteStep {
  unitId: string;
  unitName: string;
  label: (typeof routeLabelEnum.enumValues)[number];
}

/** The rows of one `fromUnitId`, ordered by `position`, are that unit's routing rule. */
export const routingSteps = pgTable(
  'routing_steps',
  {
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    fromUnitId: uuid()
      .notNull()
      .references(() => units.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    label: routeLabelEnum().notNull(),
  },
  table => [primaryKey({ columns: [table.fromUnitId, table.position] }), index().on(table.orgId)],
);

/** `routing` and `delivered` are open. `cancelled` follows the archiving of the document. */
export const forwardStatusEnum = pgEnum('forward_status', [
  'routing',
  'delivered',
  'done',
  'returned',
  'cancelled',
]);
export type ForwardStatus = (typeof forwardStatusEnum.enumValues)[number];

export const forwards = pgTable(
  'forwards',
  {
    id: idColumn(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    documentId: uuid()
      .notNull()
      .references(() => documents.id),
    fromUserId: uuid()
      .notNull()
      .references(() => users.id),
    toUnitId: uuid().references(() => units.id),
    toUserId: uuid().references(() => users.id),
    /** The route that the sender confirmed. Later changes to the rule do not affect it. */
    routeSnapshot: jsonb().$type<RouteStep[]>().notNull(),
    /** The index of the step that holds the document, or `routeSnapshot.length` for the recipient. */
    stepIndex: integer().notNull(),
    status: forwardStatusEnum().notNull(),
    instruction: text(),
    sentAt: instantColumn().notNull(),
  },
  table => [
    index().on(table.documentId),
    index().on(table.toUnitId),
    index('forwards_open')
      .on(table.orgId)
      .where(sql`${table.status} in ('routing', 'delivered')`),
    check('forwards_one_recipient', sql`num_nonnulls(${table.toUnitId}, ${table.toUserId}) = 1`),
  ],
);
export type ForwardRow = typeof forwards.$inferSelect;

/** The members who hold an open forward now. A closed forward has no rows. */
export const forwardHandlers = pgTable(
  'forward_handlers',
  {
    forwardId: uuid()
      .notNull()
      .references(() => forwards.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  table => [primaryKey({ columns: [table.forwardId, table.userId] }), index().on(table.userId)],
);
