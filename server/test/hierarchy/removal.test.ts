import { beforeEach, describe, expect, it } from 'vitest';
import { createTestMeeting, getMeeting, MORNING } from '../meetings/support.ts';
import { addSignature, createSigningDocument } from '../signatures/support.ts';
import { createTestGroup } from '../support/chat.ts';
import { requireSuccess } from '../support/client.ts';
import { createTestOrganisation, getDocument } from '../support/factories.ts';
import { removeMember } from '../support/hierarchy.ts';
import { listNotifiedIds } from '../support/notifications.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
let organisation, director, member;

beforeEach(async () => {
  server.clock.set(MORNING);
  organisation = await createTestOrganisation(server);
  ({ director, member } = organisation);
});

function removeDirector() {
  return requireSuccess(removeMember(organisation, director, member));
}

describe('removing a member', () => {
  it('cancels a sign request that waits for them', async () => {
    const { documentId } = await createSigningDocument(organisation, [director]);

    await removeDirector();

    expect((await getDocument(member, documentId)).status).toBe('registered');
  });

  it('tells the owner that the sign request was cancelled', async () => {
    const document = await createSigningDocument(organisation, [director]);

    await removeDirector();

    expect(await listNotifiedIds(server, document, 'signing_cancelled')).toEqual([member.userId]);
  });

  it('keeps a sign request that they have signed', async () => {
    const document = await createSigningDocument(organisation, [director, organisation.minister]);
    await addSignature(director, document);

    await removeDirector();

    expect((await getDocument(member, document.documentId)).status).toBe('signing');
  });

  it('gives the meetings that they organise to their successor', async () => {
    const meeting = await createTestMeeting(director);

    await removeDirector();

    expect((await getMeeting(member, meeting)).organiser.id).toBe(member.userId);
  });

  it('gives the groups that they own to another member', async () => {
    const { id } = await createTestGroup(director, [member]);

    await removeDirector();

    expect((await member.get(`/conversations/${id}`)).body.ownerId).toBe(member.userId);
  });
});
