import { describe, expect, it } from 'vitest';
import { removeFromAllGroups } from '../../src/modules/chat/groups.ts';
import {
  connectChat,
  createTestGroup,
  getTestConversation,
  listMessageTexts,
  openTestConversation,
} from '../support/chat.ts';
import { requireSuccess } from '../support/client.ts';
import {
  createPdf,
  createRegisteredDocument,
  createTestMember,
  createTestOrganisation,
  deactivateMember,
  uploadTestFile,
} from '../support/factories.ts';
import { fillPath, openApiRoutes } from '../support/openApiRoutes.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const organisation = await createTestOrganisation(server);
const otherOrganisation = await createTestOrganisation(server);
const { orgId, unitIds, member, divisionHead, financeMember, admin } = organisation;
const document = await createRegisteredDocument(organisation, { title: 'Restricted title' });

const createColleague = () => createTestMember(server, { orgId, unitId: unitIds.finance });

/** A group of `member` and `others`, with one message that holds text, a file and a document. */
async function createGroupWithMessage(others) {
  const group = await createTestGroup(member, others);
  const sender = await connectChat(server, member, orgId, group.id);
  const file = await uploadTestFile(member);
  const message = await sender.send({ fileId: file.id, documentId: document.id });
  return { group, sender, message };
}

describe.each([
  ["another unit's member", financeMember, orgId],
  ['an admin', admin, orgId],
  ["another organisation's admin", otherOrganisation.admin, otherOrganisation.orgId],
])('%s outside the conversation', (_name, outsider, ownOrgId) => {
  it('gets 404 from each of its routes', async () => {
    const { group, message } = await createGroupWithMessage([divisionHead]);
    const values = {
      orgId: ownOrgId,
      conversationId: group.id,
      messageId: message.id,
      userId: member.userId,
      pageNumber: 1,
    };
    const body = { name: 'Name', sequence: 1, memberIds: [outsider.userId], language: 'lo' };

    for (const { method, path } of openApiRoutes.filter(route =>
      route.path.includes('{conversationId}'),
    )) {
      const response = await outsider.root.send(
        method,
        fillPath(path, values),
        method === 'GET' ? undefined : body,
      );
      expect(response.status, `${method} ${path}`).toBe(404);
    }
  });

  it('can neither send nor report typing', async () => {
    const group = await createTestGroup(member, [divisionHead]);
    const chat = await connectChat(server, outsider, orgId, group.id);

    expect([await chat.send(), await chat.reportTyping()]).toMatchObject([
      { status: 404 },
      { status: 404 },
    ]);
  });

  it('receives no event', async () => {
    const { socket, getEvents } = await connectChat(server, outsider);
    const eventNames = new Set();
    socket.onAny(name => eventNames.add(name));

    const { sender } = await createGroupWithMessage([divisionHead]);
    await sender.reportTyping();

    await getEvents('marker');
    expect([...eventNames]).toEqual(['marker']);
  });

  it('has no unread count from it', async () => {
    await createGroupWithMessage([divisionHead]);

    expect((await outsider.get('/home')).body.unreadMessageCount).toBe(0);
  });
});

describe.each([
  [
    'the group',
    (user, group) =>
      requireSuccess(member.delete(`/conversations/${group.id}/members/${user.userId}`)),
  ],
  ['the organisation', user => deactivateMember(server, user)],
])('a connected member who is removed from %s', (_name, removeUser) => {
  async function connectAndRemove() {
    const user = await createColleague();
    const { group, sender, message } = await createGroupWithMessage([user, divisionHead]);
    const chat = await connectChat(server, user, orgId, group.id);
    await removeUser(user, group);
    return { user, chat, sender, message };
  }

  it('receives no later message', async () => {
    const { chat, sender } = await connectAndRemove();

    const message = await sender.send();

    expect(await chat.getEvents('message:new')).not.toContainEqual({ orgId, message });
  });

  it('cannot send', async () => {
    const { chat } = await connectAndRemove();

    expect(await chat.send()).toMatchObject({ status: 404, code: 'NOT_FOUND' });
  });

  it('is refused an old file URL', async () => {
    const { user, message } = await connectAndRemove();

    expect((await user.root.get(message.file.fileUrl)).status).toBe(404);
  });
});

describe('after a member leaves the organisation', () => {
  it('removeFromAllGroups hands their group to another member', async () => {
    const user = await createColleague();
    const { id } = await createTestGroup(user, [member]);
    await deactivateMember(server, user);

    await removeFromAllGroups(server.context, orgId, user.userId);

    expect(await getTestConversation(member, id)).toMatchObject({
      ownerId: member.userId,
      memberCount: 1,
    });
  });

  it('keeps the one-to-one conversation as read-only history', async () => {
    const user = await createColleague();
    const { id } = await openTestConversation(member, user);
    const chat = await connectChat(server, member, orgId, id);
    await chat.send({ text: 'Earlier' });

    await deactivateMember(server, user);

    expect(await chat.send()).toMatchObject({ status: 409, code: 'RECIPIENT_LEFT' });
    expect((await getTestConversation(member, id)).canSend).toBe(false);
    expect(await listMessageTexts(member, id)).toEqual(['Earlier']);
  });
});

describe('files', () => {
  it('serves the bytes and the Lao name to another member', async () => {
    const name = 'ບົດລາຍງານ 100% #1.pdf';
    const bytes = await createPdf();
    const group = await createTestGroup(member, [divisionHead]);
    const sender = await connectChat(server, member, orgId, group.id);

    const { file } = await sender.send({
      text: null,
      fileId: (await uploadTestFile(member, name, bytes)).id,
    });

    const response = await divisionHead.root.get(file.fileUrl);
    expect(response.bytes).toEqual(bytes);
    expect(response.headers['content-disposition']).toContain(encodeURIComponent(name));
  });

  it("refuses to attach another user's upload", async () => {
    const { sender } = await createGroupWithMessage([divisionHead]);

    expect(await sender.send({ fileId: (await uploadTestFile(admin)).id })).toMatchObject({
      code: 'FILE_UNKNOWN',
    });
  });

  it('refuses a file that was sent before the reader joined', async () => {
    const user = await createColleague();
    const { group, message } = await createGroupWithMessage([divisionHead]);

    await requireSuccess(
      member.post(`/conversations/${group.id}/members`, { memberIds: [user.userId] }),
    );

    expect((await user.root.get(message.file.fileUrl)).status).toBe(404);
  });
});

describe('a shared document', () => {
  const getCard = (user, { conversationId, id }) =>
    requireSuccess(user.get(`/conversations/${conversationId}/messages/${id}/document`));

  it('shows its summary to a reader', async () => {
    const { message } = await createGroupWithMessage([divisionHead]);

    expect((await getCard(divisionHead, message)).document).toMatchObject({
      id: document.id,
      title: 'Restricted title',
    });
  });

  it('reveals neither id nor title to a member without access', async () => {
    const user = await createColleague();

    const { message } = await createGroupWithMessage([user]);

    expect(await getCard(user, message)).toEqual({ document: null });
    expect(JSON.stringify(message)).not.toMatch(new RegExp(`${document.id}|Restricted`));
  });

  it('cannot be shared by someone without access', async () => {
    const user = await createColleague();
    const chat = await connectChat(server, user, orgId, (await createTestGroup(user, [member])).id);

    expect(await chat.send({ documentId: document.id })).toMatchObject({ code: 'NOT_FOUND' });
  });
});
