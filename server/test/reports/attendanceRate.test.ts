import { beforeEach, describe, expect, it } from 'vitest';
import { memberships } from '../../src/modules/organisations/tables.ts';
import { checkInAt, createOrganisationOn, setLocalTime } from '../support/attendance.ts';
import { requireSuccess } from '../support/client.ts';
import { HOUR_MS } from '../support/durations.ts';
import { createTestMember, deactivateMember } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

// Every time is a wall time in Vientiane (UTC+7). 1 February 2027 is a Monday.
let organisation, admin, member, divisionHead, unitIds;
beforeEach(async () => {
  organisation = await createOrganisationOn(server, '2027-01-28');
  ({ admin, member, divisionHead, unitIds } = organisation);
});

// The division has two members: `member` and `divisionHead`.
describe('attendance rate', () => {
  async function getRate(month) {
    const path = `/reports/kpis?month=${month}&unitId=${unitIds.division}`;
    return (await requireSuccess(admin.get(path))).kpis.attendanceRate;
  }

  it('counts working days only, up to today', async () => {
    // 1 to 8 February has 6 weekdays, less a holiday on the 3rd: 5 days × 2 members = 10.
    // Check-ins on the 1st, 2nd and 8th count, and those on the holiday and the Saturday do not: 3 / 10.
    await requireSuccess(
      admin.post('/holidays', { date: '2027-02-03', name: 'Festival', repeatsYearly: false }),
    );
    for (const day of ['01', '02', '03', '06', '08'])
      await checkInAt(server, member, `2027-02-${day}T08:30`);

    expect(await getRate('2027-02')).toBe(0.3);
  });

  it("splits months at midnight in the organisation's time zone", async () => {
    // January: active on the 28th and 29th, with no check-in: 0 / 4.
    // February: the check-in is on 31 January in UTC and on the 1st in Vientiane: 1 / 2.
    await checkInAt(server, member, '2027-02-01T06:30');

    expect([await getRate('2027-01'), await getRate('2027-02')]).toEqual([0, 0.5]);
  });

  it('counts each member only while they were active', async () => {
    // Up to Friday the 5th: divisionHead 5 days, member 2 (removed on the 2nd), newcomer 3 (from the 3rd).
    // member and newcomer check in once each: 2 / 10.
    await checkInAt(server, member, '2027-02-02T08:00');
    await deactivateMember(server, member);
    setLocalTime(server, '2027-02-03T00:30');
    const newcomer = await createTestMember(server, {
      orgId: organisation.orgId,
      unitId: unitIds.division,
    });
    await checkInAt(server, newcomer, '2027-02-05T08:00');

    expect(await getRate('2027-02')).toBe(0.2);
  });

  it('counts the day of a removal and readmission once', async () => {
    // 1 check-in / (1 day × 2 members).
    await checkInAt(server, member, '2027-02-01T08:00');
    await deactivateMember(server, member);
    const now = server.clock.now();
    await server.database.insert(memberships).values({
      orgId: organisation.orgId,
      userId: member.userId,
      unitId: unitIds.division,
      status: 'active',
      requestedAt: now,
      activatedAt: now,
    });

    expect(await getRate('2027-02')).toBe(0.5);
  });

  it('does not count a rejected record', async () => {
    // 1 of the 2 check-ins remains: 1 / 2.
    await checkInAt(server, divisionHead, '2027-02-01T08:00');
    const { id } = await checkInAt(server, member, '2027-02-01T09:00', { elapsedMs: HOUR_MS });
    await requireSuccess(admin.post(`/attendance/records/${id}/review`, { decision: 'rejected' }));

    expect(await getRate('2027-02')).toBe(0.5);
  });
});
