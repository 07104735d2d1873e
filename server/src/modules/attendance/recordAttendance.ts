import { and, eq } from 'drizzle-orm';
import { getLocalDate } from '../../clock.ts';
import type { MemberContext } from '../../context.ts';
import { getOnlyRow } from '../../database/queries.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { AppError } from '../../errors.ts';
import { isRecordOnDates } from './conditions.ts';
import { evaluateLocation, isLateCheckIn, listDelayFlags } from './rules.ts';
import type { CheckIn, CheckOut } from './schemas.ts';
import { attendanceRecords, type AttendanceRow } from './tables.ts';
import { getWorkSchedule } from './workCalendar.ts';

function getTapTime({ clock }: MemberContext, elapsedMs: number): Date {
  return new Date(clock.now().getTime() - elapsedMs);
}

export async function recordCheckIn(
  context: MemberContext,
  { elapsedMs, location }: CheckIn,
): Promise<AttendanceRow> {
  const { database, orgId, userId, timeZone } = context;
  const checkIn = getTapTime(context, elapsedMs);
  const { workStart, geofence } = await getWorkSchedule(context);
  const position = evaluateLocation(location, geofence);
  const flags = [...position.flags, ...listDelayFlags('check_in_delayed', elapsedMs)];

  // The unique index on (orgId, date, userId) rejects a second or a concurrent check-in.
  const [record] = await database
    .insert(attendanceRecords)
    .values({
      ...position,
      orgId,
      userId,
      checkIn,
      flags,
      date: getLocalDate(checkIn, timeZone),
      late: isLateCheckIn(checkIn, workStart, timeZone),
      reviewStatus: flags.length > 0 ? 'pending' : null,
    })
    .onConflictDoNothing()
    .returning();
  if (!record) throw new AppError('ALREADY_CHECKED_IN');
  return record;
}

export function recordCheckOut(
  context: MemberContext,
  { elapsedMs }: CheckOut,
): Promise<AttendanceRow> {
  const tapTime = getTapTime(context, elapsedMs);
  return runInTransaction(context, async ({ database, orgId, userId, timeZone }) => {
    const [record] = await database
      .select()
      .from(attendanceRecords)
      .where(
        and(
          isRecordOnDates(orgId, [getLocalDate(tapTime, timeZone)]),
          eq(attendanceRecords.userId, userId),
        ),
      )
      .for('no key update');
    if (!record) throw new AppError('NOT_CHECKED_IN');
    if (record.checkOut) throw new AppError('ALREADY_CHECKED_OUT');

    const newFlags = listDelayFlags('check_out_delayed', elapsedMs);
    const needsReview = newFlags.length > 0 && record.reviewStatus !== 'rejected';
    return getOnlyRow(
      await database
        .update(attendanceRecords)
        .set({
          // Network latency is not part of elapsedMs, so tapTime can precede a slower check-in.
          checkOut: tapTime < record.checkIn ? record.checkIn : tapTime,
          flags: [...record.flags, ...newFlags],
          reviewStatus: needsReview ? 'pending' : record.reviewStatus,
        })
        .where(eq(attendanceRecords.id, record.id))
        .returning(),
    );
  });
}
