import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  AT_OFFICE,
  changeSettings,
  checkInAt,
  createOrganisationOn,
  GEOFENCE,
  getHistory,
  sendCheckIn,
  sendCheckOut,
  setLocalTime,
} from '../support/attendance.ts';
import { requireSuccess } from '../support/client.ts';
import { MINUTE_MS } from '../support/durations.ts';
import { createTestMember } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { orgId, unitIds, admin } = await createOrganisationOn(server, '2027-01-29');
await requireSuccess(changeSettings(admin, { geofence: GEOFENCE }));

let member;
beforeEach(async () => {
  setLocalTime(server, '2027-02-01T06:00');
  member = await createTestMember(server, { orgId, unitId: unitIds.division });
});

describe('check-in', () => {
  it('acceptance 9: marks 08:30 as late and refuses a second check-in', async () => {
    const record = await checkInAt(server, member, '2027-02-01T08:30');

    expect(record.late).toBe(true);
    expect(await sendCheckIn(member)).toMatchObject({
      status: 409,
      body: { code: 'ALREADY_CHECKED_IN' },
    });
  });

  it.each([
    ['08:15:00', false],
    ['08:15:00.999', false],
    ['08:15:01', true],
  ])('at %s has late = %s', async (time, late) => {
    expect(await checkInAt(server, member, `2027-02-01T${time}`)).toMatchObject({ late });
  });

  it("takes the date from the organisation's time zone", async () => {
    server.clock.set('2027-01-31T23:30:00Z');

    expect((await sendCheckIn(member)).body).toMatchObject({ date: '2027-02-01', late: false });
  });

  it("ignores a time from the phone's clock", async () => {
    const record = await checkInAt(server, member, '2027-02-01T08:40', {
      checkIn: '2027-02-01T00:55:00Z',
    });

    expect(record).toMatchObject({ checkIn: '2027-02-01T01:40:00.000Z', late: true });
  });

  it('saves one of two simultaneous check-ins', async () => {
    const responses = await Promise.all([sendCheckIn(member), sendCheckIn(member)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
    expect((await getHistory(member, '2027-02')).days).toHaveLength(1);
  });

  it('returns the original record when replayed after a lost response', async () => {
    const headers = { 'idempotency-key': randomUUID() };
    const original = await requireSuccess(sendCheckIn(member, { elapsedMs: 0 }, headers));
    server.clock.advance(20 * MINUTE_MS);

    const replay = await sendCheckIn(member, { elapsedMs: 20 * MINUTE_MS }, headers);

    expect(replay).toMatchObject({ status: 200, body: original });
    expect((await getHistory(member, '2027-02')).days).toMatchObject([{ record: original }]);
  });

  it('records the time of the tap, and flags a delay of over 5 minutes', async () => {
    const record = await checkInAt(server, member, '2027-02-01T08:40', {
      elapsedMs: 45 * MINUTE_MS,
    });

    expect(record).toMatchObject({
      checkIn: '2027-02-01T00:55:00.000Z',
      late: false,
      reviewStatus: 'pending',
      flags: [{ reason: 'check_in_delayed', delayMinutes: 45 }],
    });
  });

  it('does not flag a delay of exactly 5 minutes', async () => {
    expect((await sendCheckIn(member, { elapsedMs: 5 * MINUTE_MS })).body).toMatchObject({
      flags: [],
      reviewStatus: null,
    });
  });

  it('files a check-in that arrives a day later under the day of the tap', async () => {
    const record = await checkInAt(server, member, '2027-02-02T08:00', {
      elapsedMs: 24 * 60 * MINUTE_MS,
    });

    expect(record.date).toBe('2027-02-01');
  });

  it.each([{ elapsedMs: -1 }, { elapsedMs: 1e12 }, { location: { ...AT_OFFICE, lat: 91 } }])(
    'refuses %j',
    async fields => {
      expect((await sendCheckIn(member, fields)).status).toBe(400);
    },
  );

  it('appears in the Home response of that day only', async () => {
    const record = await checkInAt(server, member, '2027-02-01T07:56');
    const today = (await member.get('/home')).body.attendance;
    setLocalTime(server, '2027-02-02T00:00');
    const nextDay = (await member.get('/home')).body.attendance;

    expect(today).toMatchObject({
      record,
      workStart: '08:00',
      workEnd: '16:00',
      isWorkingDay: true,
    });
    expect(nextDay.record).toBeNull();
  });
});

describe('geofence', () => {
  // 0.001° of latitude is 111 m.
  it.each([
    ['111 m from the centre', { ...AT_OFFICE, lat: 17.971 }, []],
    [
      '1112 m from the centre',
      { ...AT_OFFICE, lat: 17.98 },
      [{ reason: 'outside_geofence', distanceM: 1112 }],
    ],
    ['denied', { status: 'denied' }, [{ reason: 'location_denied' }]],
    ['unavailable', { status: 'unavailable' }, [{ reason: 'location_unavailable' }]],
    ['simulated', { ...AT_OFFICE, isMocked: true }, [{ reason: 'location_mocked' }]],
  ])('saves a check-in whose location is %s', async (_name, location, flags) => {
    expect(await sendCheckIn(member, { location })).toMatchObject({ status: 200, body: { flags } });
  });

  it('does not flag a denied location if there is no geofence', async () => {
    const organisation = await createOrganisationOn(server, '2027-02-01');

    expect(
      (await sendCheckIn(organisation.member, { location: { status: 'denied' } })).body.flags,
    ).toEqual([]);
  });
});

describe('check-out', () => {
  it('is refused before check-in', async () => {
    expect(await sendCheckOut(member)).toMatchObject({
      status: 409,
      body: { code: 'NOT_CHECKED_IN' },
    });
  });

  it('succeeds once', async () => {
    await checkInAt(server, member, '2027-02-01T08:00');
    setLocalTime(server, '2027-02-01T16:05');

    expect((await sendCheckOut(member)).body.checkOut).toBe('2027-02-01T09:05:00.000Z');
    expect((await sendCheckOut(member)).body.code).toBe('ALREADY_CHECKED_OUT');
  });

  it('closes and flags the day of the tap when it arrives the next morning', async () => {
    await checkInAt(server, member, '2027-02-01T08:00');
    setLocalTime(server, '2027-02-02T07:00');

    const { body } = await sendCheckOut(member, { elapsedMs: 15 * 60 * MINUTE_MS });

    expect(body).toMatchObject({
      checkOut: '2027-02-01T09:00:00.000Z',
      reviewStatus: 'pending',
      flags: [{ reason: 'check_out_delayed' }],
    });
  });

  it('never precedes the check-in', async () => {
    const { checkIn } = await checkInAt(server, member, '2027-02-01T08:00');

    expect((await sendCheckOut(member, { elapsedMs: 2000 })).body.checkOut).toBe(checkIn);
  });
});

describe('history', () => {
  it('lists check-ins, holidays and absences, without the weekend or today', async () => {
    await requireSuccess(
      admin.post('/holidays', { date: '2027-02-04', name: 'Festival', repeatsYearly: false }),
    );
    await checkInAt(server, member, '2027-02-01T07:50');
    await checkInAt(server, member, '2027-02-02T08:30');
    await checkInAt(server, member, '2027-02-05T08:00');
    setLocalTime(server, '2027-02-08T10:00');

    const { counts, days } = await getHistory(member, '2027-02');

    expect(days.map(day => `${day.date} ${day.status}`)).toEqual([
      '2027-02-05 on_time',
      '2027-02-04 holiday',
      '2027-02-03 absent',
      '2027-02-02 late',
      '2027-02-01 on_time',
    ]);
    expect(counts).toEqual({ on_time: 2, late: 1, absent: 1 });
  });

  it('has no absence before the member joined', async () => {
    expect((await getHistory(member, '2027-01')).days).toEqual([]);
  });
});
