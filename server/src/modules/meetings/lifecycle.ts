import { and, eq, gt, isNull, ne } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { AppError } from '../../errors.ts';
import { isInvited, lockOpenMeeting, lockOwnMeeting } from './access.ts';
import { lockBookings } from './bookings.ts';
import { listInviteeIds, notifyAboutMeeting, publishMeetingChange } from './invitees.ts';
import { getMeetingDetail } from './readMeetings.ts';
import type { MeetingDetail, ResponseBody } from './schemas.ts';
import { meetingInvitees, meetings, type MeetingRow } from './tables.ts';

export function respondToMeeting(
  context: MemberContext,
  meetingId: string,
  { response }: ResponseBody,
): Promise<MeetingDetail> {
  return runInTransaction(context, async context => {
    const { database, userId } = context;
    const meeting = await lockOpenMeeting(context, meetingId);
    if (meeting.organiserId === userId) throw new AppError('FORBIDDEN');

    const changedRows = await database
      .update(meetingInvitees)
      .set({ response })
      .where(
        and(
          eq(meetingInvitees.meetingId, meetingId),
          eq(meetingInvitees.userId, userId),
          ne(meetingInvitees.response, response),
        ),
      )
      .returning();
    if (changedRows.length > 0 && response === 'declined')
      await notifyAboutMeeting(context, [meeting.organiserId], 'meeting_declined', meeting);
    // An event to every invitee for every response would cause a quadratic number of refetches.
    publishMeetingChange(context, [meeting.organiserId, userId], meeting);
    return getMeetingDetail(context, meetingId);
  });
}

async function markCancelled(context: MemberContext, meeting: MeetingRow): Promise<void> {
  const { database, clock } = context;
  await database
    .update(meetings)
    .set({ cancelledAt: clock.now() })
    .where(eq(meetings.id, meeting.id));
  await notifyAboutMeeting(
    context,
    await listInviteeIds(context, meeting),
    'meeting_cancelled',
    meeting,
  );
}

export function cancelMeeting(context: MemberContext, meetingId: string): Promise<MeetingDetail> {
  return runInTransaction(context, async context => {
    const meeting = await lockOwnMeeting(context, meetingId);
    await markCancelled(context, meeting);
    publishMeetingChange(context, await listInviteeIds(context, meeting), meeting);
    return getMeetingDetail(context, meetingId);
  });
}

async function transferMeeting(
  context: MemberContext,
  meeting: MeetingRow,
  successorId: string,
): Promise<void> {
  const { database } = context;
  await database
    .update(meetings)
    .set({ organiserId: successorId })
    .where(eq(meetings.id, meeting.id));
  await database
    .insert(meetingInvitees)
    .values({ meetingId: meeting.id, userId: successorId, response: 'accepted' })
    .onConflictDoUpdate({
      target: [meetingInvitees.meetingId, meetingInvitees.userId],
      set: { response: 'accepted' },
    });
  await notifyAboutMeeting(context, [successorId], 'meeting_transferred', meeting);
}

/**
 * Removes `userId` from every meeting that has not ended. Those that the user organises pass to
 * `successorId`, an active member, or are cancelled if it is null. Past meetings do not change.
 */
export function removeMemberFromMeetings(
  context: MemberContext,
  userId: string,
  successorId: string | null,
): Promise<void> {
  return runInTransaction(context, async context => {
    const { database, clock, orgId } = context;
    await lockBookings(context);
    const rows = await database
      .select({ meeting: meetings })
      .from(meetings)
      .innerJoin(meetingInvitees, isInvited({ orgId, userId }))
      .where(and(isNull(meetings.cancelledAt), gt(meetings.end, clock.now())));

    for (const { meeting } of rows) {
      await database
        .delete(meetingInvitees)
        .where(and(eq(meetingInvitees.meetingId, meeting.id), eq(meetingInvitees.userId, userId)));
      if (meeting.organiserId === userId) {
        if (successorId) await transferMeeting(context, meeting, successorId);
        else await markCancelled(context, meeting);
      }
      publishMeetingChange(context, await listInviteeIds(context, meeting), meeting);
    }
  });
}
