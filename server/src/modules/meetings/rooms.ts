import { and, eq, gt, inArray, isNull, ne, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { getOnlyRow } from '../../database/queries.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { AppError, requireFound } from '../../errors.ts';
import { isActiveRoom, isBookedDuring, lockBookings } from './bookings.ts';
import { convertToInterval, getDaysInterval } from './intervals.ts';
import type { AvailabilityQuery, Room, RoomAvailability, RoomFields } from './schemas.ts';
import { meetings, rooms } from './tables.ts';

export const roomColumns = { id: rooms.id, name: rooms.name, capacity: rooms.capacity };

export function listRooms({ database, orgId }: MemberContext): Promise<Room[]> {
  return database.select(roomColumns).from(rooms).where(isActiveRoom(orgId)).orderBy(rooms.name);
}

/** Reveals the times of bookings and nothing else about their meetings. */
export async function listRoomAvailability(
  context: MemberContext,
  query: AvailabilityQuery,
): Promise<RoomAvailability[]> {
  const { database, timeZone } = context;
  const slot = convertToInterval(query, timeZone);
  const activeRooms = await listRooms(context);
  const roomIds = activeRooms.map(room => room.id);
  const dayBookings = await database
    .select({ roomId: meetings.roomId, start: meetings.start, end: meetings.end })
    .from(meetings)
    .where(
      and(
        inArray(meetings.roomId, roomIds),
        isBookedDuring(getDaysInterval(query.date, 1, timeZone), query.meetingId),
      ),
    )
    .orderBy(meetings.start);

  return activeRooms.map(room => {
    const bookings = dayBookings.filter(booking => booking.roomId === room.id);
    const isFree = bookings.every(({ start, end }) => end <= slot.start || start >= slot.end);
    return { ...room, bookings, isFree };
  });
}

async function assertNameAvailable(
  { database, orgId }: MemberContext,
  name: string,
  ignoredRoomId?: string,
): Promise<void> {
  const roomCount = await database.$count(
    rooms,
    and(
      isActiveRoom(orgId),
      sql`lower(${rooms.name}) = lower(${name})`,
      ignoredRoomId ? ne(rooms.id, ignoredRoomId) : undefined,
    ),
  );
  if (roomCount > 0) throw new AppError('ROOM_NAME_TAKEN', { field: 'name' });
}

async function updateRoom(
  { database, orgId }: MemberContext,
  roomId: string,
  values: Partial<typeof rooms.$inferInsert>,
): Promise<Room> {
  const [room] = await database
    .update(rooms)
    .set(values)
    .where(and(isActiveRoom(orgId), eq(rooms.id, roomId)))
    .returning(roomColumns);
  return requireFound(room);
}

export function createRoom(context: MemberContext, fields: RoomFields): Promise<Room> {
  return runInTransaction(context, async context => {
    const { database, orgId } = context;
    await lockBookings(context);
    await assertNameAvailable(context, fields.name);
    return getOnlyRow(
      await database
        .insert(rooms)
        .values({ ...fields, orgId })
        .returning(roomColumns),
    );
  });
}

export function editRoom(
  context: MemberContext,
  roomId: string,
  fields: RoomFields,
): Promise<Room> {
  return runInTransaction(context, async context => {
    await lockBookings(context);
    await assertNameAvailable(context, fields.name, roomId);
    return updateRoom(context, roomId, fields);
  });
}

/** Throws ROOM_IN_USE while a meeting that has not ended holds the room. */
export function deleteRoom(context: MemberContext, roomId: string): Promise<Room> {
  return runInTransaction(context, async context => {
    const { database, clock, orgId } = context;
    await lockBookings(context);
    const meetingCount = await database.$count(
      meetings,
      and(
        eq(meetings.orgId, orgId),
        eq(meetings.roomId, roomId),
        isNull(meetings.cancelledAt),
        gt(meetings.end, clock.now()),
      ),
    );
    if (meetingCount > 0) throw new AppError('ROOM_IN_USE', { meetingCount });
    return updateRoom(context, roomId, { deletedAt: clock.now() });
  });
}
