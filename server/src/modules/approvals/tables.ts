import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../database/columns.ts';
import { users } from '../accounts/tables.ts';
import { documents } from '../documents/tables.ts';
import { organisations, units } from '../organisations/tables.ts';

export const approvalDecisionEnum = pgEnum('approval_decision', [
  'pending',
  'approved',
  'rejected',
  'withdrawn',
]);

/** One row per step. A step is created when the previous one is approved, from the current heads. */
export const approvals = pgTable(
  'approvals',
  {
    id: idColumn(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    documentId: uuid()
      .notNull()
      .references(() => documents.id),
    submitterId: uuid()
      .notNull()
      .references(() => users.id),
    round: integer().notNull(),
    stepIndex: integer().notNull(),
    /** The length of the chain when this step was assigned. */
    stepCount: integer().notNull(),
    /** While pending, the unit at which the step opened. Afterwards, that of the head who held it. */
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    /** While pending, the unit's head, or null if no head is left. Afterwards, the user who decided. */
    approverId: uuid().references(() => users.id),
    /** The head for whom a deputy decided. */
    actingForId: uuid().references(() => users.id),
    decision: approvalDecisionEnum().notNull().default('pending'),
    comment: text(),
    createdAt: instantColumn().notNull(),
    decidedAt: instantColumn(),
  },
  table => [
    uniqueIndex().on(table.documentId, table.round, table.stepIndex),
    uniqueIndex('approvals_one_pending')
      .on(table.documentId)
      .where(sql`${table.decision} = 'pending'`),
    index('approvals_pending')
      .on(table.orgId, table.approverId)
      .where(sql`${table.decision} = 'pending'`),
    index().on(table.approverId, table.decidedAt, table.id),
    index().on(table.unitId),
    index('approvals_by_decision_time').on(table.orgId, table.decidedAt),
    check('approvals_not_by_submitter', sql`${table.approverId} <> ${table.submitterId}`),
  ],
);
export type ApprovalRow = typeof approvals.$inferSelect;
