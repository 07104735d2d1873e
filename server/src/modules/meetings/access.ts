import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { AppError, requireFound } from '../../errors.ts';
import { lockBookings } from './bookings.ts';
import { meetingInvitees, meetings, type MeetingRow } from './tables.ts';

/**
 * The join condition between `meetings` and `meetingInvitees` that every read of a meeting uses.
 * No role reads a meeting without an invitation.
 */
export function isInvited({ orgId, userId }: Record<'orgId' | 'userId', string | SQLWrapper>): SQL {
  return sql`(
    ${meetingInvitees.meetingId} = ${meetings.id}
    and ${meetingInvitees.userId} = ${userId}
    and ${meetings.orgId} = ${orgId}
  )`;
}

/** Locks the organisation's bookings and returns a meeting that is neither cancelled nor over. */
export async function lockOpenMeeting(
  context: MemberContext,
  meetingId: string,
): Promise<MeetingRow> {
  await lockBookings(context);
  const [row] = await context.database
    .select({ meeting: meetings })
    .from(meetings)
    .innerJoin(meetingInvitees, and(isInvited(context), eq(meetings.id, meetingId)));
  const { meeting } = requireFound(row);
  if (meeting.cancelledAt) throw new AppError('MEETING_CANCELLED');
  if (meeting.end <= context.clock.now()) throw new AppError('MEETING_ENDED');
  return meeting;
}

/** Like `lockOpenMeeting`, and throws FORBIDDEN unless the caller is the organiser. */
export async function lockOwnMeeting(
  context: MemberContext,
  meetingId: string,
): Promise<MeetingRow> {
  const meeting = await lockOpenMeeting(context, meetingId);
  if (meeting.organiserId !== context.userId) throw new AppError('FORBIDDEN');
  return meeting;
}
