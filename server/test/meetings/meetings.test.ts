import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { limits } from '../../src/limits.ts';
import { removeMemberFromMeetings } from '../../src/modules/meetings/lifecycle.ts';
import { loadMemberContext } from '../../src/modules/organisations/memberContext.ts';
import { requireSuccess } from '../support/client.ts';
import { createTestOrganisation, uploadTestFile } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  bookMeeting,
  createTestMeeting,
  editMeeting,
  getMeeting,
  listNotificationKinds,
  MORNING,
  respondToMeeting,
} from './support.ts';

const server = await startTestServer();
server.clock.set(MORNING);
const { orgId, unitIds, admin, director, divisionHead, member, financeMember } =
  await createTestOrganisation(server);
const otherOrganisation = await createTestOrganisation(server);
const file = await uploadTestFile(director);

let meeting;
beforeEach(async () => {
  server.clock.set(MORNING);
  meeting = await createTestMeeting(director, { inviteeIds: [member.userId], fileIds: [file.id] });
});

describe('creating', () => {
  it("reads the times in the organisation's zone", () => {
    expect(meeting).toMatchObject({
      start: '2027-01-20T03:00:00.000Z',
      end: '2027-01-20T04:00:00.000Z',
    });
  });

  it('invites a unit with the units below it, each person once', async () => {
    const { invitees } = await createTestMeeting(financeMember, {
      unitIds: [unitIds.department],
      inviteeIds: [member.userId],
    });

    expect(invitees.map(invitee => invitee.displayName)).toEqual([
      'Director',
      'Division head',
      'Member',
    ]);
  });

  it.each([
    ['MEETING_END_BEFORE_START', { endTime: '10:00' }],
    ['MEETING_IN_PAST', { startTime: '07:00', endTime: '08:00' }],
    ['VALIDATION_FAILED', { endTime: '25:00' }],
    ['MEMBER_UNKNOWN', { inviteeIds: [otherOrganisation.member.userId] }],
    ['UNIT_UNKNOWN', { unitIds: [otherOrganisation.unitIds.finance] }],
    ['FILE_UNKNOWN', { fileIds: [file.id] }],
  ])('refuses with %s', async (code, fields) => {
    expect((await bookMeeting(financeMember, fields)).body.code).toBe(code);
  });
});

describe('a unit with as many members as a meeting can hold', async () => {
  const { orgId, unitIds, member, financeMember } = await createTestOrganisation(server);
  await server.database.execute(sql`
    with new_users as (
      insert into users (email, display_name, search_key, created_at)
      select 'official' || n || '@example.la', 'Official', 'official', now()
      from generate_series(2, ${limits.inviteesPerMeeting}::int) n
      returning id
    )
    insert into memberships (user_id, org_id, unit_id, status, requested_at)
    select id, ${orgId}, ${unitIds.finance}, 'active', now() from new_users`);

  it('can be invited by one of its members', async () => {
    const { invitees } = await createTestMeeting(financeMember, { unitIds: [unitIds.finance] });

    expect(invitees).toHaveLength(limits.inviteesPerMeeting - 1);
  });

  it('exceeds the limit with an organiser from outside', async () => {
    expect((await bookMeeting(member, { unitIds: [unitIds.finance] })).body.code).toBe(
      'TOO_MANY_INVITEES',
    );
  });
});

describe('editing', () => {
  it('is for the organiser only', async () => {
    expect((await editMeeting(member, meeting)).status).toBe(403);
  });

  it('refuses a stale revision', async () => {
    await requireSuccess(editMeeting(director, meeting));

    expect((await editMeeting(director, meeting)).body.code).toBe('MEETING_CHANGED');
  });

  it('refuses a meeting that has ended', async () => {
    server.clock.set('2027-01-20T04:00:00Z');

    expect((await editMeeting(director, meeting, { endTime: '12:00' })).body.code).toBe(
      'MEETING_ENDED',
    );
  });

  it.each([
    ['meeting_changed', { endTime: '12:00' }],
    ['meeting_changed', { fileIds: [] }],
    ['meeting_uninvited', { inviteeIds: [] }],
  ])('sends %s after %o', async (kind, fields) => {
    await requireSuccess(editMeeting(director, meeting, fields));

    expect(await listNotificationKinds(server, member, meeting)).toContain(kind);
  });

  it('notifies only the new invitee when one is added', async () => {
    await requireSuccess(
      editMeeting(director, meeting, { inviteeIds: [member.userId, divisionHead.userId] }),
    );

    expect(await listNotificationKinds(server, divisionHead, meeting)).toEqual(['meeting_invited']);
    expect(await listNotificationKinds(server, member, meeting)).toEqual(['meeting_invited']);
  });

  it.each([
    ['accepted', { title: 'New title' }],
    ['pending', { startTime: '09:00' }],
  ])('leaves an acceptance as %s after %o', async (expected, fields) => {
    await requireSuccess(respondToMeeting(member, meeting, 'accepted'));

    await requireSuccess(editMeeting(director, meeting, fields));

    expect((await getMeeting(member, meeting)).ownResponse).toBe(expected);
  });
});

describe('responding and cancelling', () => {
  it('tells the organiser once about a repeated refusal', async () => {
    await requireSuccess(respondToMeeting(member, meeting, 'declined'));
    await requireSuccess(respondToMeeting(member, meeting, 'declined'));

    expect(await listNotificationKinds(server, director, meeting)).toEqual(['meeting_declined']);
  });

  it('tells invitees about a cancellation', async () => {
    await requireSuccess(director.post(`/meetings/${meeting.id}/cancel`));

    expect(await listNotificationKinds(server, member, meeting)).toContain('meeting_cancelled');
  });

  it('refuses a response to a cancelled meeting', async () => {
    await requireSuccess(director.post(`/meetings/${meeting.id}/cancel`));

    expect((await respondToMeeting(member, meeting, 'accepted')).body.code).toBe(
      'MEETING_CANCELLED',
    );
  });
});

describe('removeMemberFromMeetings', () => {
  async function removeMember({ userId }, successorId = null) {
    await removeMemberFromMeetings(
      await loadMemberContext(server.context, orgId, admin.userId),
      userId,
      successorId,
    );
  }

  it('takes an invitee off upcoming meetings', async () => {
    await removeMember(member);

    expect((await getMeeting(director, meeting)).invitees).toEqual([]);
  });

  it("passes an organiser's meetings to the successor", async () => {
    await removeMember(director, divisionHead.userId);

    expect(await getMeeting(divisionHead, meeting)).toMatchObject({
      canEdit: true,
      invitees: [{ id: member.userId }],
    });
  });

  it("cancels an organiser's meetings without a successor", async () => {
    await removeMember(director);

    expect((await getMeeting(member, meeting)).isCancelled).toBe(true);
  });

  it('leaves past meetings unchanged', async () => {
    server.clock.set('2027-01-20T04:00:00Z');

    await removeMember(member);

    expect((await getMeeting(director, meeting)).invitees).toHaveLength(1);
  });
});
