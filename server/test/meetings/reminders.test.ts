import { beforeEach, expect, it } from 'vitest';
import { enqueueJob } from '../../src/jobs.ts';
import { sendMeetingReminders } from '../../src/modules/meetings/sendMeetingReminders.ts';
import { requireSuccess } from '../support/client.ts';
import { createTestOrganisation } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  createTestMeeting,
  editMeeting,
  listNotificationKinds,
  MEETING_DATE,
  MORNING,
  respondToMeeting,
} from './support.ts';

const server = await startTestServer();
server.clock.set(MORNING);
const { director, member } = await createTestOrganisation(server);

let meeting;
beforeEach(async () => {
  server.clock.set(MORNING);
  meeting = await createTestMeeting(director, { inviteeIds: [member.userId] });
});

async function runJobAt(localTime) {
  server.clock.set(`${MEETING_DATE}T${localTime}+07:00`);
  await enqueueJob(server.context, 'sendMeetingReminders', {});
  await server.runPendingJobs();
}

async function countReminders(client = member) {
  const kinds = await listNotificationKinds(server, client, meeting);
  return kinds.filter(kind => kind === 'meeting_reminder').length;
}

it.each([
  ['09:44:59', 0],
  ['09:45:00', 1],
  ['09:59:00', 1],
  ['10:00:00', 0],
])('a run at %s sends %i reminders for a meeting at 10:00', async (localTime, expected) => {
  await runJobAt(localTime);

  expect(await countReminders()).toBe(expected);
});

it('also reminds the organiser', async () => {
  await runJobAt('09:45:00');

  expect(await countReminders(director)).toBe(1);
});

it('sends one reminder when several runs overlap', async () => {
  server.clock.set(`${MEETING_DATE}T09:45:00+07:00`);

  await Promise.all(Array.from({ length: 4 }, () => sendMeetingReminders(server.context)));

  expect(await countReminders()).toBe(1);
});

it('reminds again after the meeting moves', async () => {
  await runJobAt('09:45:00');
  await requireSuccess(editMeeting(director, meeting, { startTime: '10:30' }));

  await runJobAt('10:15:00');

  expect(await countReminders()).toBe(2);
});

it('does not remind again after a change of title', async () => {
  await runJobAt('09:45:00');
  await requireSuccess(editMeeting(director, meeting, { title: 'New title' }));

  await runJobAt('09:46:00');

  expect(await countReminders()).toBe(1);
});

it('skips an invitee who declined', async () => {
  await requireSuccess(respondToMeeting(member, meeting, 'declined'));

  await runJobAt('09:45:00');

  expect(await countReminders()).toBe(0);
});

it('skips a cancelled meeting', async () => {
  await requireSuccess(director.post(`/meetings/${meeting.id}/cancel`));

  await runJobAt('09:45:00');

  expect(await countReminders()).toBe(0);
});
