import { z } from 'zod';
import { pageQuerySchema } from '../../pagination.ts';
import {
  idSchema,
  nameSchema,
  optionalMessageSchema,
  personSchema,
  searchSchema,
} from '../../schemas.ts';
import { flagReasons, reviewStatusEnum } from './tables.ts';

/** The app expires a queued action after 30 days. */
const MAXIMUM_ELAPSED_MS = 31 * 24 * 60 * 60 * 1000;

export const monthSchema = z
  .string()
  .regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/)
  .describe('YYYY-MM');
const clockTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
  .describe('HH:mm');
const coordinateFields = { lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) };

export const checkOutSchema = z.object({
  elapsedMs: z
    .number()
    .int()
    .min(0)
    .max(MAXIMUM_ELAPSED_MS)
    .describe('The time between the tap and this request.'),
});
export type CheckOut = z.infer<typeof checkOutSchema>;

export const checkInSchema = checkOutSchema.extend({
  location: z.discriminatedUnion('status', [
    z.object({ status: z.literal('found'), ...coordinateFields, isMocked: z.boolean() }),
    z.object({ status: z.enum(['denied', 'unavailable']) }),
  ]),
});
export type CheckIn = z.infer<typeof checkInSchema>;

export const attendanceSettingsSchema = z.object({
  workStart: clockTimeSchema,
  workEnd: clockTimeSchema,
  workingWeekdays: z
    .array(z.number().int().min(1).max(7))
    .min(1)
    .max(7)
    .describe('1 is Monday and 7 is Sunday.'),
  timeZone: nameSchema,
  geofence: z
    .object({ ...coordinateFields, radiusM: z.number().int().min(20).max(50_000) })
    .nullable(),
});
export type AttendanceSettings = z.infer<typeof attendanceSettingsSchema>;

export const timeZoneSchema = z
  .object({ id: z.string(), offsetMinutes: z.number().int() })
  .meta({ id: 'TimeZone' });
export type TimeZone = z.infer<typeof timeZoneSchema>;

export const attendanceRecordSchema = z
  .object({
    id: z.uuid(),
    date: z.iso.date(),
    checkIn: z.date(),
    checkOut: z.date().nullable(),
    late: z.boolean(),
    isInsideGeofence: z.boolean().nullable(),
    flags: z.array(
      z.object({
        reason: z.enum(flagReasons),
        distanceM: z.number().optional(),
        delayMinutes: z.number().optional(),
      }),
    ),
    reviewStatus: z.enum(reviewStatusEnum.enumValues).nullable(),
    reviewComment: z.string().nullable(),
  })
  .meta({ id: 'AttendanceRecord' });

export const todayAttendanceSchema = z
  .object({
    now: z.date().describe("The server's time, from which the app derives its clock offset."),
    date: z.iso.date(),
    isWorkingDay: z.boolean(),
    holidayName: z.string().nullable(),
    workStart: clockTimeSchema,
    workEnd: clockTimeSchema,
    record: attendanceRecordSchema.nullable(),
  })
  .meta({ id: 'TodayAttendance' });
export type TodayAttendance = z.infer<typeof todayAttendanceSchema>;

const attendanceStatusSchema = z.enum(['on_time', 'late', 'absent']);
export type AttendanceStatus = z.infer<typeof attendanceStatusSchema>;

const statusCountsSchema = z
  .object({ on_time: z.number().int(), late: z.number().int(), absent: z.number().int() })
  .meta({ id: 'AttendanceCounts' });

export const attendanceDaySchema = z
  .object({
    date: z.iso.date(),
    status: z.enum([...attendanceStatusSchema.options, 'holiday']),
    holidayName: z.string().nullable(),
    record: attendanceRecordSchema.nullable(),
  })
  .meta({ id: 'AttendanceDay' });
export type AttendanceDay = z.infer<typeof attendanceDaySchema>;

export const attendanceHistorySchema = z
  .object({
    counts: statusCountsSchema,
    days: z.array(attendanceDaySchema).describe('Newest first.'),
  })
  .meta({ id: 'AttendanceHistory' });
export type AttendanceHistory = z.infer<typeof attendanceHistorySchema>;

export const rosterQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  status: attendanceStatusSchema.optional(),
});
export type RosterQuery = z.infer<typeof rosterQuerySchema>;

export const rosterEntrySchema = z
  .object({
    ...personSchema.shape,
    unitName: z.string(),
    status: attendanceStatusSchema,
    record: attendanceRecordSchema.nullable(),
  })
  .meta({ id: 'RosterEntry' });
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

export const rosterSummarySchema = z
  .object({
    date: z.iso.date(),
    isWorkingDay: z.boolean(),
    counts: statusCountsSchema,
    pendingReviewCount: z.number().int(),
  })
  .meta({ id: 'RosterSummary' });
export type RosterSummary = z.infer<typeof rosterSummarySchema>;

export const flaggedRecordSchema = z
  .object({ ...attendanceRecordSchema.shape, person: personSchema })
  .meta({ id: 'FlaggedRecord' });
export type FlaggedRecord = z.infer<typeof flaggedRecordSchema>;

export const reviewSchema = z.object({
  decision: z.enum(['accepted', 'rejected']),
  comment: optionalMessageSchema,
});
export type Review = z.infer<typeof reviewSchema>;

export const recordParamsSchema = z.object({ orgId: idSchema, recordId: idSchema });
