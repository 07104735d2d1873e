import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../database/columns.ts';
import { users } from '../accounts/tables.ts';
import { files } from '../files/tables.ts';
import { organisations, units } from '../organisations/tables.ts';

export const directionEnum = pgEnum('direction', ['internal', 'incoming', 'outgoing']);
export type Direction = (typeof directionEnum.enumValues)[number];

export const urgencyEnum = pgEnum('urgency', ['normal', 'urgent', 'most_urgent']);

export const documentStatusEnum = pgEnum('document_status', [
  'draft',
  'registered',
  'in_review',
  'signing',
  'approved',
  'rejected',
  'sent',
  'archived',
]);
export type DocumentStatus = (typeof documentStatusEnum.enumValues)[number];

export const documents = pgTable(
  'documents',
  {
    id: idColumn(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    /** The unit of the creator at creation. */
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    direction: directionEnum().notNull(),
    status: documentStatusEnum().notNull(),
    urgency: urgencyEnum().notNull(),
    title: text().notNull(),
    counterparty: text(),
    /** The number and date that the sender gave an incoming letter. */
    senderRefNo: text(),
    senderDate: date(),
    dueDate: date(),
    /** The text that was recognised on the phone, as the clerk corrected it. */
    ocrText: text(),

    refNo: text(),
    /** `createRefNoKey(refNo)`. Null, like `registerYear`, until the document is registered. */
    refNoKey: text(),
    registerYear: integer(),

    isVisibleToAllUnits: boolean().notNull(),
    accessUnitIds: uuid().array().notNull(),
    /** Users who were given a task on the document, such as its approvers. */
    readerIds: uuid().array().notNull().default([]),
    isVisibleToSecretariat: boolean().notNull().default(false),

    /** The number of submissions for approval, and the user who made the latest. */
    approvalRound: integer().notNull().default(0),
    submitterId: uuid().references(() => users.id),

    /** Incremented by each edit, so that a stale form cannot overwrite a newer one. */
    revision: integer().notNull().default(1),
    createdAt: instantColumn().notNull(),
    updatedAt: instantColumn().notNull(),
    /** The sort key of lists: `registeredAt` or, for a draft, `createdAt`. */
    listedAt: instantColumn().notNull(),
    /** Set while a draft waits in the secretariat's "To register" list. */
    sentToSecretariatAt: instantColumn(),
    registeredAt: instantColumn(),
    submittedAt: instantColumn(),
    completedAt: instantColumn(),
    rejectedAt: instantColumn(),
    /** A discarded draft keeps its row because its audit events cannot be deleted. */
    discardedAt: instantColumn(),
  },
  table => [
    uniqueIndex('documents_register_number').on(
      table.orgId,
      table.direction,
      table.registerYear,
      table.refNoKey,
    ),
    index('documents_by_direction').on(table.orgId, table.direction, table.listedAt, table.id),
    index('documents_by_status').on(
      table.orgId,
      table.status,
      table.direction,
      table.listedAt,
      table.id,
    ),
    index('documents_by_owner').on(table.ownerId, table.status),
    index('documents_by_unit').on(table.unitId),
    // Without `fastupdate: false`, each read would also scan the index's pending entries.
    index('documents_by_reader').using('gin', table.readerIds).with({ fastupdate: false }),
    index('documents_by_access_unit').using('gin', table.accessUnitIds).with({ fastupdate: false }),
    index('documents_visible_to_all_units')
      .on(table.orgId, table.direction)
      .where(sql`${table.isVisibleToAllUnits}`),
    index('documents_to_register')
      .on(table.orgId)
      .where(sql`${table.sentToSecretariatAt} is not null`),

    index('documents_by_completion').on(table.orgId, table.completedAt),
    index('documents_open_by_due_date')
      .on(table.orgId, table.dueDate)
      .where(sql`${table.completedAt} is null and ${table.status} not in ('sent', 'archived')`),
  ],
);
export type DocumentRow = typeof documents.$inferSelect;

/** A register holds the documents of one organisation, direction and year. */
export const registers = pgTable(
  'registers',
  {
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    direction: directionEnum().notNull(),
    year: integer().notNull(),
    suffix: text().notNull(),
    nextNumber: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.orgId, table.direction, table.year] })],
);

export const attachments = pgTable(
  'attachments',
  {
    id: idColumn(),
    documentId: uuid()
      .notNull()
      .references(() => documents.id),
    fileId: uuid()
      .notNull()
      .references(() => files.id),
    position: integer().notNull(),
    createdAt: instantColumn().notNull(),
    /** Set when the file is replaced or removed. It stays readable as an earlier version. */
    supersededAt: instantColumn(),
  },
  table => [uniqueIndex().on(table.documentId, table.fileId), index().on(table.fileId)],
);

export const auditActions = [
  'drafted',
  'edited',
  'discarded',
  'sent_to_secretariat',
  'returned_to_owner',
  'registered',
  'commented',
  'submitted',
  'withdrawn',
  'approved',
  'rejected',
  'revised',
  'marked_sent',
  'archived',
  'approval_reassigned',
  'approval_stranded',
  'handed_over',
  'forwarded',
  'forward_passed_on',
  'forward_returned',
  'forward_done',
  'signatures_requested',
  'signed',
  'signature_declined',
  'signers_reminded',
  'signing_cancelled',
  'signer_removed',
  'text_saved',
] as const;
export type AuditAction = (typeof auditActions)[number];

/** Append-only: a trigger from a custom migration rejects UPDATE, DELETE and TRUNCATE. */
export const auditEvents = pgTable(
  'audit_events',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    documentId: uuid()
      .notNull()
      .references(() => documents.id),
    actorId: uuid()
      .notNull()
      .references(() => users.id),
    actingForId: uuid().references(() => users.id),
    action: text({ enum: auditActions }).notNull(),
    /** The status that the event moved the document to, if it changed. */
    newStatus: documentStatusEnum(),
    comment: text(),
    /** Values for the sentence that the app shows. */
    params: jsonb().$type<Record<string, string>>().notNull().default({}),
    at: instantColumn().notNull(),
  },
  table => [
    index().on(table.documentId, table.id),
    index('audit_events_rejections')
      .on(table.at)
      .where(sql`${table.newStatus} = 'rejected'`),
  ],
);
