import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../database/columns.ts';
import { users } from '../accounts/tables.ts';
import { organisations } from '../organisations/tables.ts';

export interface Geofence {
  lat: number;
  lng: number;
  radiusM: number;
}

/** One row per organisation, inserted when the organisation is created. */
export const workSchedules = pgTable(
  'work_schedules',
  {
    orgId: uuid()
      .primaryKey()
      .references(() => organisations.id),
    /** HH:mm in the organisation's time zone. */
    workStart: text().notNull().default('08:00'),
    workEnd: text().notNull().default('16:00'),
    /** ISO numbers: 1 is Monday and 7 is Sunday. */
    workingWeekdays: smallint().array().notNull().default([1, 2, 3, 4, 5]),
    geofence: jsonb().$type<Geofence>(),
  },
  table => [check('work_schedules_end_after_start', sql`${table.workEnd} > ${table.workStart}`)],
);

export const flagReasons = [
  'location_denied',
  'location_unavailable',
  'location_mocked',
  'outside_geofence',
  'check_in_delayed',
  'check_out_delayed',
] as const;

export interface AttendanceFlag {
  reason: (typeof flagReasons)[number];
  distanceM?: number;
  delayMinutes?: number;
}

export const reviewStatusEnum = pgEnum('attendance_review_status', [
  'pending',
  'accepted',
  'rejected',
]);

export const attendanceRecords = pgTable(
  'attendance_records',
  {
    id: idColumn(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The date of `checkIn` in the organisation's time zone. */
    date: date().notNull(),
    checkIn: instantColumn().notNull(),
    checkOut: instantColumn(),
    late: boolean().notNull(),
    /** Null for a record without flags. A rejected record counts as an absence. */
    reviewStatus: reviewStatusEnum(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    /** Null if there was no geofence or no position at check-in. */
    isInsideGeofence: boolean(),
    flags: jsonb().$type<AttendanceFlag[]>().notNull().default([]),
    reviewerId: uuid().references(() => users.id),
    reviewedAt: instantColumn(),
    reviewComment: text(),
  },
  table => [
    // `date` precedes `userId` so that a report reads one contiguous range of the index.
    uniqueIndex('attendance_records_one_per_day').on(table.orgId, table.date, table.userId),
    index('attendance_records_to_review')
      .on(table.orgId, table.checkIn, table.id)
      .where(sql`${table.reviewStatus} = 'pending'`),
    check('attendance_records_out_after_in', sql`${table.checkOut} >= ${table.checkIn}`),
  ],
);
export type AttendanceRow = typeof attendanceRecords.$inferSelect;
