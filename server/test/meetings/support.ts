import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../support/client.ts';
import { listStoredNotifications } from '../support/notifications.ts';

/** 08:00 on `MEETING_DATE` in Vientiane (UTC+7). */
export const MORNING = '2027-01-20T01:00:00Z';
export const MEETING_DATE = '2027-01-20';

export function createMeetingFields(fields = {}) {
  return {
    title: 'Budget review',
    date: MEETING_DATE,
    startTime: '10:00',
    endTime: '11:00',
    ...fields,
  };
}

export function createTestRoom({ admin }, name = `Room ${randomUUID()}`) {
  return requireSuccess(admin.post('/rooms', { name, capacity: 10 }));
}

export function bookMeeting(client, fields = {}) {
  return client.post('/meetings', createMeetingFields(fields));
}

export function createTestMeeting(client, fields = {}) {
  return requireSuccess(bookMeeting(client, fields));
}

/** Keeps the room, invitees and files of `meeting` unless `fields` names them. */
export function editMeeting(client, meeting, fields = {}) {
  return client.put(
    `/meetings/${meeting.id}`,
    createMeetingFields({
      revision: meeting.revision,
      roomId: meeting.room?.id,
      inviteeIds: meeting.invitees.map(invitee => invitee.id),
      fileIds: meeting.files.map(file => file.id),
      ...fields,
    }),
  );
}

export function respondToMeeting(client, meeting, response) {
  return client.put(`/meetings/${meeting.id}/response`, { response });
}

export function getMeeting(client, meeting) {
  return requireSuccess(client.get(`/meetings/${meeting.id}`));
}

export function getCalendar(client, startDate = '2027-01-01', dayCount = 31) {
  return requireSuccess(client.get(`/calendar?startDate=${startDate}&dayCount=${dayCount}`));
}

export async function listNotificationKinds(server, { userId }, meeting) {
  const rows = await listStoredNotifications(server, { userId, subjectId: meeting.id });
  return rows.map(row => row.kind);
}
