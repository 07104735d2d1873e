import { beforeEach, describe, expect, it } from 'vitest';
import { holidays } from '../../src/modules/holidays/tables.ts';
import { requireSuccess } from '../support/client.ts';
import {
  createRegisteredDocument,
  createTestDocument,
  createTestOrganisation,
} from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createTestMeeting, getCalendar, MORNING, respondToMeeting } from './support.ts';

const server = await startTestServer();

let organisation, member;
beforeEach(async () => {
  server.clock.set(MORNING);
  organisation = await createTestOrganisation(server);
  ({ member } = organisation);
  await server.database.delete(holidays);
});

const listTodayMeetings = async () => (await requireSuccess(member.get('/home'))).todayMeetings;

describe('a meeting at 06:30 on 1 February, which is 31 January in UTC', () => {
  beforeEach(async () => {
    await createTestMeeting(member, { date: '2027-02-01', startTime: '06:30', endTime: '07:30' });
  });

  it("is in February's calendar and not in January's", async () => {
    expect(await getCalendar(member, '2027-02-01', 28)).toMatchObject([{ date: '2027-02-01' }]);
    expect(await getCalendar(member, '2027-01-01', 31)).toEqual([]);
  });

  it.each([
    ['2027-01-31T16:59:59Z', 0],
    ['2027-01-31T17:00:00Z', 1],
  ])('at %s gives Home %i meetings', async (time, expected) => {
    server.clock.set(time);

    expect(await listTodayMeetings()).toHaveLength(expected);
  });
});

it('leaves a declined meeting off Home', async () => {
  const meeting = await createTestMeeting(organisation.director, { inviteeIds: [member.userId] });
  await requireSuccess(respondToMeeting(member, meeting, 'declined'));

  expect(await listTodayMeetings()).toEqual([]);
});

it('leaves out a cancelled meeting', async () => {
  const { id } = await createTestMeeting(member);
  await requireSuccess(member.post(`/meetings/${id}/cancel`));

  expect(await getCalendar(member)).toEqual([]);
});

it('shows a yearly holiday', async () => {
  await server.database.insert(holidays).values({
    orgId: organisation.orgId,
    date: '2020-01-20',
    name: 'Army Day',
    repeatsYearly: true,
  });

  expect(await getCalendar(member)).toContainEqual(
    expect.objectContaining({ date: '2027-01-20', holidayNames: ['Army Day'] }),
  );
});

it('shows another unit no meeting, deadline or count', async () => {
  const { financeMember } = organisation;
  await createTestMeeting(member, { unitIds: [member.unitId] });
  await createRegisteredDocument(organisation, { dueDate: '2027-01-25' });

  expect(await getCalendar(financeMember)).toEqual([]);
  expect((await financeMember.get('/calendar/deadlines?date=2027-01-25')).body.items).toEqual([]);
});

it('leaves out the deadline of an archived document', async () => {
  const { id } = await createRegisteredDocument(organisation, { dueDate: '2027-01-25' });
  await requireSuccess(organisation.admin.post(`/documents/${id}/archive`));

  expect(await getCalendar(member)).toEqual([]);
});

describe('five documents due on one day', () => {
  beforeEach(async () => {
    for (const urgency of ['normal', 'urgent', 'normal', 'most_urgent', 'normal'])
      await createTestDocument(member, { urgency, dueDate: '2027-01-31' });
  });

  it('appear as the three most urgent and a count', async () => {
    expect(await getCalendar(member)).toMatchObject([
      {
        date: '2027-01-31',
        deadlineCount: 5,
        deadlines: [{ urgency: 'most_urgent' }, { urgency: 'urgent' }, { urgency: 'normal' }],
      },
    ]);
  });

  it('are each listed once across pages', async () => {
    const path = '/calendar/deadlines?date=2027-01-31&limit=3';

    const firstPage = await requireSuccess(member.get(path));
    const secondPage = await requireSuccess(member.get(`${path}&cursor=${firstPage.nextCursor}`));

    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(5);
  });
});

it('refuses a period of more than 31 days', async () => {
  expect((await member.get('/calendar?startDate=2027-01-01&dayCount=32')).status).toBe(400);
});
