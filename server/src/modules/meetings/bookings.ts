import { and, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { acquireTransactionLock, getDatabaseError, getOnlyRow } from '../../database/queries.ts';
import { AppError } from '../../errors.ts';
import { formatLocalTime, type Interval } from './intervals.ts';
import { meetings, rooms, type MeetingRow } from './tables.ts';

const OVERLAP_CONSTRAINT = 'meetings_no_room_overlap';

/**
 * Serialises an organisation's changes to meetings and rooms. Concurrent writes against an
 * exclusion constraint can otherwise deadlock, and a room could be deleted while it is booked.
 */
export function lockBookings({ database, orgId }: MemberContext): Promise<void> {
  return acquireTransactionLock(database, `bookings:${orgId}`);
}

/** The meeting holds its room during part of the interval. Matches the constraint's index. */
export function isBookedDuring(
  { start, end }: Interval,
  ignoredMeetingId?: string,
): SQL | undefined {
  return and(
    isNull(meetings.cancelledAt),
    sql`tstzrange(${meetings.start}, ${meetings.end}) && tstzrange(${start}, ${end})`,
    ignoredMeetingId ? ne(meetings.id, ignoredMeetingId) : undefined,
  );
}

export function isActiveRoom(orgId: string): SQL | undefined {
  return and(eq(rooms.orgId, orgId), isNull(rooms.deletedAt));
}

function isOverlapViolation(error: unknown): boolean {
  return getDatabaseError(error)?.constraint === OVERLAP_CONSTRAINT;
}

/**
 * Runs `write`, which inserts or updates one meeting, and converts a violation of the exclusion
 * constraint to ROOM_ALREADY_BOOKED. The caller holds `lockBookings`.
 */
export async function writeBooking(
  { database, orgId, timeZone }: MemberContext,
  booking: Interval & { id?: string; roomId: string | null },
  write: (database: Database) => Promise<MeetingRow[]>,
): Promise<MeetingRow> {
  const { id, roomId } = booking;
  if (!roomId) return getOnlyRow(await write(database));

  const roomCount = await database.$count(rooms, and(isActiveRoom(orgId), eq(rooms.id, roomId)));
  if (roomCount === 0) throw new AppError('ROOM_UNKNOWN', { field: 'roomId' });

  try {
    // The savepoint keeps the transaction usable after a violation.
    return getOnlyRow(await database.transaction(write));
  } catch (error) {
    if (!isOverlapViolation(error)) throw error;
    const clash = getOnlyRow(
      await database
        .select({ start: meetings.start, end: meetings.end })
        .from(meetings)
        .where(and(eq(meetings.roomId, roomId), isBookedDuring(booking, id)))
        .orderBy(meetings.start)
        .limit(1),
    );
    throw new AppError('ROOM_ALREADY_BOOKED', {
      field: 'roomId',
      startTime: formatLocalTime(clash.start, timeZone),
      endTime: formatLocalTime(clash.end, timeZone),
    });
  }
}
