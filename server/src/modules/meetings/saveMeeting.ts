import { and, eq, ne } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { AppError } from '../../errors.ts';
import { lockOwnMeeting } from './access.ts';
import { setAgendaFiles } from './agendaFiles.ts';
import { lockBookings, writeBooking } from './bookings.ts';
import { convertToInterval } from './intervals.ts';
import {
  listInviteeIds,
  notifyAboutMeeting,
  publishMeetingChange,
  resolveInviteeIds,
  setInvitees,
} from './invitees.ts';
import { getMeetingDetail } from './readMeetings.ts';
import type { MeetingDetail, MeetingEdit, MeetingFields } from './schemas.ts';
import { meetingInvitees, meetings, type MeetingRow } from './tables.ts';

function resolveMeetingValues(
  { clock, timeZone }: MemberContext,
  fields: MeetingFields,
): Pick<MeetingRow, 'title' | 'roomId' | 'start' | 'end'> {
  const interval = convertToInterval(fields, timeZone);
  if (interval.end <= clock.now()) throw new AppError('MEETING_IN_PAST', { field: 'date' });
  return { ...interval, title: fields.title, roomId: fields.roomId };
}

export function createMeeting(
  context: MemberContext,
  fields: MeetingFields,
): Promise<MeetingDetail> {
  return runInTransaction(context, async context => {
    const { clock, orgId, userId } = context;
    const values = resolveMeetingValues(context, fields);
    await lockBookings(context);
    const inviteeIds = await resolveInviteeIds(context, fields);
    const meeting = await writeBooking(context, values, database =>
      database
        .insert(meetings)
        .values({ ...values, orgId, organiserId: userId, createdAt: clock.now() })
        .returning(),
    );
    await setInvitees(context, meeting, inviteeIds);
    await setAgendaFiles(context, meeting.id, fields.fileIds);

    await notifyAboutMeeting(context, inviteeIds, 'meeting_invited', meeting);
    publishMeetingChange(context, inviteeIds, meeting);
    return getMeetingDetail(context, meeting.id);
  });
}

async function resetResponses({ database }: MemberContext, meeting: MeetingRow): Promise<void> {
  await database
    .update(meetingInvitees)
    .set({ response: 'pending' })
    .where(
      and(
        eq(meetingInvitees.meetingId, meeting.id),
        ne(meetingInvitees.userId, meeting.organiserId),
      ),
    );
}

/** A new start time asks every invitee to respond again, and is followed by a new reminder. */
export function editMeeting(
  context: MemberContext,
  meetingId: string,
  edit: MeetingEdit,
): Promise<MeetingDetail> {
  return runInTransaction(context, async context => {
    const previous = await lockOwnMeeting(context, meetingId);
    if (previous.revision !== edit.revision) throw new AppError('MEETING_CHANGED');
    const values = resolveMeetingValues(context, edit);
    const previousIds = await listInviteeIds(context, previous);
    const inviteeIds = await resolveInviteeIds(context, edit);

    const isRescheduled = values.start.getTime() !== previous.start.getTime();
    const meeting = await writeBooking(context, { ...values, id: meetingId }, database =>
      database
        .update(meetings)
        .set({
          ...values,
          revision: previous.revision + 1,
          rescheduleCount: previous.rescheduleCount + (isRescheduled ? 1 : 0),
        })
        .where(eq(meetings.id, meetingId))
        .returning(),
    );
    await setInvitees(context, meeting, inviteeIds);
    if (isRescheduled) await resetResponses(context, meeting);
    const hasNewFiles = await setAgendaFiles(context, meetingId, edit.fileIds);

    const addedIds = inviteeIds.filter(userId => !previousIds.includes(userId));
    const keptIds = inviteeIds.filter(userId => previousIds.includes(userId));
    const removedIds = previousIds.filter(userId => !inviteeIds.includes(userId));
    const hasNewDetails =
      isRescheduled ||
      hasNewFiles ||
      meeting.end.getTime() !== previous.end.getTime() ||
      meeting.roomId !== previous.roomId ||
      meeting.title !== previous.title;
    await notifyAboutMeeting(context, addedIds, 'meeting_invited', meeting);
    // A removed invitee must not learn the new title.
    await notifyAboutMeeting(context, removedIds, 'meeting_uninvited', previous);
    if (hasNewDetails) await notifyAboutMeeting(context, keptIds, 'meeting_changed', meeting);
    publishMeetingChange(context, [...inviteeIds, ...removedIds], meeting);
    return getMeetingDetail(context, meetingId);
  });
}
