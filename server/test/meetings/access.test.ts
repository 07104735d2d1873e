import { beforeEach, describe, expect, it } from 'vitest';
import { connectSocket, requireSuccess } from '../support/client.ts';
import {
  createTestMember,
  createTestOrganisation,
  deactivateMember,
  uploadTestFile,
} from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createTestMeeting, editMeeting, listNotificationKinds, MORNING } from './support.ts';

const server = await startTestServer();
server.clock.set(MORNING);
const { orgId, unitIds, admin, director, member, financeMember } =
  await createTestOrganisation(server);
const otherOrganisation = await createTestOrganisation(server);
const file = await uploadTestFile(director);

let meeting;
beforeEach(async () => {
  server.clock.set(MORNING);
  meeting = await createTestMeeting(director, { inviteeIds: [member.userId], fileIds: [file.id] });
});

describe('access', () => {
  const listPaths = () => [
    `/meetings/${meeting.id}`,
    `/meetings/${meeting.id}/files/${file.id}`,
    `/meetings/${meeting.id}/files/${file.id}/pages/1`,
  ];
  const getStatuses = client =>
    Promise.all(listPaths().map(async path => (await client.get(path)).status));

  it('serves the meeting, its file and its pages to an invitee', async () => {
    expect(await getStatuses(member)).toEqual([200, 200, 200]);
  });

  it.each([
    ["another unit's member", financeMember],
    ['an admin who is not invited', admin],
    ["another organisation's admin", otherOrganisation.admin],
  ])('serves nothing to %s', async (_name, client) => {
    expect(await getStatuses(client)).toEqual([404, 404, 404]);
  });

  it('serves nothing after the invitation is withdrawn', async () => {
    await requireSuccess(editMeeting(director, meeting, { inviteeIds: [] }));

    expect(await getStatuses(member)).toEqual([404, 404, 404]);
  });

  it('sends the change event to invitees only', async () => {
    const [invitee, outsider] = await Promise.all([
      connectSocket(server, member),
      connectSocket(server, financeMember),
    ]);

    await requireSuccess(editMeeting(director, meeting, { title: 'New title' }));

    expect(await invitee.getEvents('meeting:changed')).toContainEqual({
      orgId,
      meetingId: meeting.id,
    });
    expect(await outsider.getEvents('meeting:changed')).toEqual([]);
  });

  it('sends nothing to a connected invitee who is no longer a member', async () => {
    const formerMember = await createTestMember(server, { orgId, unitId: unitIds.finance });
    const { id } = await createTestMeeting(director, { inviteeIds: [formerMember.userId] });
    await deactivateMember(server, formerMember);
    const socket = await connectSocket(server, formerMember);

    await requireSuccess(director.post(`/meetings/${id}/cancel`));

    expect(await socket.getEvents('notification:changed')).toEqual([]);
    expect(await listNotificationKinds(server, formerMember, { id })).toEqual(['meeting_invited']);
  });
});
