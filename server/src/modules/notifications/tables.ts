import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../database/columns.ts';
import { users } from '../accounts/tables.ts';
import { documents } from '../documents/tables.ts';
import { organisations } from '../organisations/tables.ts';

export const notificationKinds = [
  'join_requested',
  'join_approved',
  'join_declined',
  'draft_received',
  'draft_returned',
  'draft_registered',
  'document_commented',
  'document_due',
  'document_overdue',
  'approval_requested',
  'document_approved',
  'document_rejected',
  'meeting_invited',
  'meeting_changed',
  'meeting_uninvited',
  'meeting_cancelled',
  'meeting_declined',
  'meeting_transferred',
  'meeting_reminder',
  'approval_stranded',
  'documents_handed_over',
  'appointment_created',
  'appointment_revoked',
  'forward_to_route',
  'forward_delivered',
  'forward_returned',
  'forward_done',
  'signature_requested',
  'signature_due',
  'signature_reminder',
  'signature_declined',
  'signing_cancelled',
  'document_signed',
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

export const notifications = pgTable(
  'notifications',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    kind: text({ enum: notificationKinds }).notNull(),
    actorId: uuid().references(() => users.id),
    /** The title is read through the access predicate and never copied here. */
    documentId: uuid().references(() => documents.id),
    /** The id of a subject other than a document. */
    subjectId: uuid(),
    /** Values for the sentence that the app shows. */
    params: jsonb().$type<Record<string, string>>().notNull().default({}),
    /** A user receives at most one notification with a given key. */
    deduplicationKey: text(),
    createdAt: instantColumn().notNull(),
    readAt: instantColumn(),
  },
  table => [
    index().on(table.userId, table.orgId, table.createdAt, table.id),
    index('notifications_unread')
      .on(table.userId, table.orgId)
      .where(sql`${table.readAt} is null`),
    uniqueIndex('notifications_deduplication')
      .on(table.userId, table.deduplicationKey)
      .where(sql`${table.deduplicationKey} is not null`),
  ],
);
