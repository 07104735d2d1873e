import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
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
import { organisations } from '../organisations/tables.ts';

export const rooms = pgTable(
  'rooms',
  {
    id: idColumn(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    name: text().notNull(),
    capacity: integer().notNull(),
    /** A deleted room keeps its row, so that past meetings still show its name. */
    deletedAt: instantColumn(),
  },
  table => [
    uniqueIndex('rooms_name')
      .on(table.orgId, sql`lower(${table.name})`)
      .where(sql`${table.deletedAt} is null`),
  ],
);

/** The exclusion constraint `meetings_no_room_overlap` is added by a custom migration. */
export const meetings = pgTable(
  'meetings',
  {
    id: idColumn(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    organiserId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    /** The interval is half-open: it includes `start` and excludes `end`. */
    start: instantColumn().notNull(),
    end: instantColumn().notNull(),
    roomId: uuid().references(() => rooms.id),
    /** Incremented by each edit, so that a stale form cannot overwrite a newer one. */
    revision: integer().notNull().default(1),
    /** Incremented when `start` changes. It is part of the reminder's deduplication key. */
    rescheduleCount: integer().notNull().default(0),
    createdAt: instantColumn().notNull(),
    cancelledAt: instantColumn(),
  },
  table => [
    index().on(table.orgId, table.start),
    index().on(table.start),
    check('meetings_end_after_start', sql`${table.end} > ${table.start}`),
  ],
);
export type MeetingRow = typeof meetings.$inferSelect;

/** Invitee lists are sorted in this order. */
export const meetingResponseEnum = pgEnum('meeting_response', ['accepted', 'pending', 'declined']);
export type MeetingResponse = (typeof meetingResponseEnum.enumValues)[number];

/** The organiser also has a row, so this table alone decides who can read a meeting. */
export const meetingInvitees = pgTable(
  'meeting_invitees',
  {
    meetingId: uuid()
      .notNull()
      .references(() => meetings.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    response: meetingResponseEnum().notNull(),
  },
  table => [primaryKey({ columns: [table.meetingId, table.userId] }), index().on(table.userId)],
);

export const meetingFiles = pgTable(
  'meeting_files',
  {
    meetingId: uuid()
      .notNull()
      .references(() => meetings.id),
    fileId: uuid()
      .notNull()
      .references(() => files.id),
    position: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.meetingId, table.fileId] }), index().on(table.fileId)],
);
