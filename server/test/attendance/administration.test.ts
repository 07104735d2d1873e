import { beforeEach, describe, expect, it } from 'vitest';
import {
  changeSettings,
  checkInAt,
  createOrganisationOn,
  getHistory,
  sendCheckOut,
  setLocalTime,
} from '../support/attendance.ts';
import { connectSocket, listItems, requireSuccess } from '../support/client.ts';
import { MINUTE_MS } from '../support/durations.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { admin: otherAdmin } = await createOrganisationOn(server, '2027-02-01');
const DELAYED = { elapsedMs: 10 * MINUTE_MS };

let admin, member, director;
beforeEach(async () => {
  ({ admin, member, director } = await createOrganisationOn(server, '2027-02-01'));
});

describe('roster', () => {
  beforeEach(async () => {
    await checkInAt(server, member, '2027-02-01T07:50');
    await checkInAt(server, director, '2027-02-01T08:30');
  });

  it('counts the members who are on time, late and absent today', async () => {
    expect((await admin.get('/attendance/summary')).body.counts).toEqual({
      on_time: 1,
      late: 1,
      absent: 5,
    });
  });

  it('filters by status', async () => {
    expect((await admin.get('/attendance/roster?status=late')).body.items).toMatchObject([
      { displayName: 'Director', record: { late: true } },
    ]);
  });

  it('finds an absent member by name', async () => {
    expect((await admin.get('/attendance/roster?search=finance')).body.items).toMatchObject([
      { displayName: 'Finance member', status: 'absent', record: null },
    ]);
  });

  it('lists each member once across pages', async () => {
    const firstPage = await requireSuccess(admin.get('/attendance/roster?limit=4'));
    const secondPage = await requireSuccess(
      admin.get(`/attendance/roster?limit=4&cursor=${firstPage.nextCursor}`),
    );

    expect(new Set([...firstPage.items, ...secondPage.items].map(entry => entry.id)).size).toBe(7);
  });
});

describe('review', () => {
  let record;
  const sendReview = (client, decision, comment = null) =>
    client.post(`/attendance/records/${record.id}/review`, { decision, comment });
  const listFlagged = client => listItems(client, '/attendance/flagged');
  beforeEach(async () => {
    record = await checkInAt(server, member, '2027-02-01T08:00', DELAYED);
  });

  it('lists a flagged record with its member and reason', async () => {
    await checkInAt(server, director, '2027-02-01T08:00');

    expect(await listFlagged(admin)).toMatchObject([
      { person: { displayName: 'Member' }, flags: [{ reason: 'check_in_delayed' }] },
    ]);
  });

  it('removes an accepted record from the list', async () => {
    await requireSuccess(sendReview(admin, 'accepted'));

    expect(await listFlagged(admin)).toEqual([]);
  });

  it('shows a rejected record to its member as an absence, with the comment', async () => {
    await requireSuccess(sendReview(admin, 'rejected', 'Not at the office'));

    expect((await getHistory(member, '2027-02')).days).toMatchObject([
      { status: 'absent', record: { reviewComment: 'Not at the office' } },
    ]);
  });

  it('refuses a second decision', async () => {
    await requireSuccess(sendReview(admin, 'accepted'));

    expect((await sendReview(admin, 'rejected')).body.code).toBe('ATTENDANCE_ALREADY_REVIEWED');
  });

  it.each([
    ['accepted', 'pending'],
    ['rejected', 'rejected'],
  ])('turns %s into %s after a delayed check-out', async (decision, reviewStatus) => {
    await requireSuccess(sendReview(admin, decision));
    setLocalTime(server, '2027-02-01T17:00');

    expect((await sendCheckOut(member, DELAYED)).body).toMatchObject({ reviewStatus });
  });

  it("hides the record from another organisation's admin", async () => {
    expect(await listFlagged(otherAdmin)).toEqual([]);
    expect((await sendReview(otherAdmin, 'rejected')).status).toBe(404);
  });
});

describe('settings', () => {
  it('applies new work hours to later check-ins', async () => {
    await requireSuccess(changeSettings(admin, { workStart: '09:00' }));

    expect((await checkInAt(server, member, '2027-02-01T08:30')).late).toBe(false);
  });

  it('applies new working days', async () => {
    await requireSuccess(changeSettings(admin, { workingWeekdays: [2, 3, 4, 5, 6] }));

    expect((await member.get('/home')).body.attendance.isWorkingDay).toBe(false);
  });

  it('applies a new time zone to later check-ins', async () => {
    await requireSuccess(changeSettings(admin, { timeZone: 'Asia/Tokyo' }));

    // 07:00 in Vientiane is 09:00 in Tokyo.
    expect((await checkInAt(server, member, '2027-02-01T07:00')).late).toBe(true);
  });

  it('tells connected members about a new time zone', async () => {
    const { getEvents } = await connectSocket(server, member);

    await requireSuccess(changeSettings(admin, { timeZone: 'Asia/Tokyo' }));

    expect(await getEvents('membership:changed')).toHaveLength(1);
  });

  it.each([
    ['workEnd', { workEnd: '08:00' }],
    ['workStart', { workStart: '24:00' }],
    ['workingWeekdays', { workingWeekdays: [] }],
    ['timeZone', { timeZone: '+07:00' }],
    ['geofence.radiusM', { geofence: { lat: 0, lng: 0, radiusM: 0 } }],
  ])('refuses an invalid %s', async (field, changes) => {
    expect(await changeSettings(admin, changes)).toMatchObject({
      status: 400,
      body: { params: { field } },
    });
  });
});

describe('holidays', () => {
  const FESTIVAL = { date: '2027-02-01', name: 'Festival', repeatsYearly: false };
  const getToday = async () => (await requireSuccess(member.get('/home'))).attendance;

  it('start as the three fixed Lao holidays', async () => {
    expect((await admin.get('/holidays')).body).toMatchObject(
      ['2027-01-01', '2027-05-01', '2027-12-02'].map(date => ({ date, repeatsYearly: true })),
    );
  });

  it('make their date a day off', async () => {
    await requireSuccess(admin.post('/holidays', FESTIVAL));

    expect(await getToday()).toMatchObject({ isWorkingDay: false, holidayName: 'Festival' });
  });

  it('can be renamed', async () => {
    const { id } = await requireSuccess(admin.post('/holidays', FESTIVAL));

    await requireSuccess(admin.put(`/holidays/${id}`, { ...FESTIVAL, name: 'Boat racing' }));

    expect((await getToday()).holidayName).toBe('Boat racing');
  });

  it('can be deleted', async () => {
    const { id } = await requireSuccess(admin.post('/holidays', FESTIVAL));

    await requireSuccess(admin.delete(`/holidays/${id}`));

    expect((await getToday()).isWorkingDay).toBe(true);
  });

  it.each(['2027-12-02', '2029-12-02'])(
    'refuse %s, on which a yearly holiday falls',
    async date => {
      expect(await admin.post('/holidays', { ...FESTIVAL, date })).toMatchObject({
        status: 409,
        body: { code: 'HOLIDAY_DATE_TAKEN', params: { field: 'date' } },
      });
    },
  );

  it("cannot be changed by another organisation's admin", async () => {
    const { id } = await requireSuccess(admin.post('/holidays', FESTIVAL));

    expect((await otherAdmin.put(`/holidays/${id}`, FESTIVAL)).status).toBe(404);
    expect((await otherAdmin.delete(`/holidays/${id}`)).status).toBe(404);
  });
});
