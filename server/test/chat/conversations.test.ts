import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { limits } from '../../src/limits.ts';
import { users } from '../../src/modules/accounts/tables.ts';
import { memberships } from '../../src/modules/organisations/tables.ts';
import {
  connectChat,
  createTestGroup,
  getTestConversation,
  listMessageTexts,
  openTestConversation,
} from '../support/chat.ts';
import { listItems, requireSuccess } from '../support/client.ts';
import { createTestMember, createTestOrganisation } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { orgId, unitIds, member, director, minister } = await createTestOrganisation(server);
const otherOrganisation = await createTestOrganisation(server);

const createColleague = (displayName = 'Colleague') =>
  createTestMember(server, { orgId, unitId: unitIds.finance, displayName });

async function sendText(user, conversation, text = 'Test message') {
  return (await connectChat(server, user, orgId, conversation.id)).send({ text });
}

async function listTitles(user, query = '') {
  return (await listItems(user, `/conversations?${query}`)).map(item => item.title);
}

describe('one-to-one conversations', () => {
  it('creates one conversation when both users open it at once', async () => {
    const [first, second] = await Promise.all([
      openTestConversation(member, director),
      openTestConversation(director, member),
    ]);

    expect([first, second]).toMatchObject([
      { title: 'Director' },
      { id: first.id, title: 'Member' },
    ]);
  });

  it.each([
    ['the caller', member, 'VALIDATION_FAILED'],
    ["another organisation's member", otherOrganisation.member, 'MEMBER_UNKNOWN'],
  ])('refuses a conversation with %s', async (_name, { userId }, code) => {
    expect((await member.post('/conversations/direct', { userId })).body.code).toBe(code);
  });

  it('takes no third member', async () => {
    const { id } = await openTestConversation(member, director);

    expect(
      (await member.post(`/conversations/${id}/members`, { memberIds: [minister.userId] })).status,
    ).toBe(404);
  });
});

describe('the list', () => {
  it('omits a one-to-one conversation without messages', async () => {
    const user = await createColleague();

    await openTestConversation(member, user);

    expect(await listTitles(user)).toEqual([]);
  });

  it('pages by the time of the last message', async () => {
    const user = await createColleague();
    const older = await createTestGroup(member, [user], 'Older');
    await createTestGroup(member, [user], 'Newer');
    server.clock.advance(1000);
    await sendText(member, older, 'Latest');

    const { items, nextCursor } = await requireSuccess(user.get('/conversations?limit=1'));

    expect(items).toMatchObject([
      { title: 'Older', lastMessage: { text: 'Latest' }, unreadCount: 1 },
    ]);
    expect(await listTitles(user, `cursor=${nextCursor}`)).toEqual(['Newer']);
  });

  it.each([
    ['ງົບປະມານ', ['ກຸ່ມງົບປະມານປະຈຳປີ']],
    ['direc', ['Director']],
    ['%', []],
  ])('finds %s by name', async (search, expected) => {
    const user = await createColleague();
    await createTestGroup(user, [member], 'ກຸ່ມງົບປະມານປະຈຳປີ');
    await sendText(user, await openTestConversation(user, director));

    expect(await listTitles(user, `search=${encodeURIComponent(search)}`)).toEqual(expected);
  });
});

describe('groups', () => {
  it('renames a group for every member', async () => {
    const { id } = await createTestGroup(member, [director]);

    await requireSuccess(director.put(`/conversations/${id}/name`, { name: 'Renamed' }));

    expect((await getTestConversation(member, id)).title).toBe('Renamed');
  });

  it('tells connected members about a change', async () => {
    const { id } = await createTestGroup(member, [director]);
    const owner = await connectChat(server, member, orgId, id);

    await requireSuccess(director.put(`/conversations/${id}/name`, { name: 'Renamed' }));

    expect(await owner.getEvents('conversation:changed')).toEqual([{ orgId, conversationId: id }]);
  });

  it('shows an added member only later messages', async () => {
    const group = await createTestGroup(member, [director]);
    await sendText(member, group, 'Before');

    await requireSuccess(
      director.post(`/conversations/${group.id}/members`, { memberIds: [minister.userId] }),
    );

    expect(await getTestConversation(minister, group.id)).toMatchObject({
      lastMessage: null,
      unreadCount: 0,
    });
    await sendText(member, group, 'After');
    expect(await listMessageTexts(minister, group.id)).toEqual(['After']);
  });

  it('lets only the owner remove another member', async () => {
    const { id } = await createTestGroup(member, [director, minister]);

    expect((await director.delete(`/conversations/${id}/members/${minister.userId}`)).status).toBe(
      403,
    );
  });

  it('passes ownership on when the owner leaves', async () => {
    const { id } = await createTestGroup(member, [director]);

    await requireSuccess(member.delete(`/conversations/${id}/members/${member.userId}`));

    expect(await getTestConversation(director, id)).toMatchObject({
      ownerId: director.userId,
      memberCount: 1,
    });
  });

  it('refuses member 501', async () => {
    const memberIds = Array.from({ length: limits.groupMemberCount - 1 }, () => randomUUID());
    const now = new Date();
    await server.database.insert(users).values(memberIds.map(id => ({ id, createdAt: now })));
    await server.database.insert(memberships).values(
      memberIds.map(userId => ({
        userId,
        orgId,
        unitId: unitIds.finance,
        status: 'active',
        requestedAt: now,
      })),
    );
    const { id } = await requireSuccess(
      member.post('/conversations/groups', { name: 'Full', memberIds }),
    );

    const response = await member.post(`/conversations/${id}/members`, {
      memberIds: [director.userId],
    });

    expect(response.body).toEqual({
      code: 'TOO_MANY_ITEMS',
      params: { field: 'memberIds', maximum: 500 },
    });
  });
});
