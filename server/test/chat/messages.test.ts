import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  connectChat,
  createTestGroup,
  getTestConversation,
  listMessageTexts,
} from '../support/chat.ts';
import { requireSuccess } from '../support/client.ts';
import { WAIT_OPTIONS } from '../support/durations.ts';
import { createTestOrganisation } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { orgId, member, director, minister } = await createTestOrganisation(server);
let group, sender, recipient;

beforeEach(async () => {
  group = await createTestGroup(member, [director, minister]);
  sender = await connectChat(server, member, orgId, group.id);
  recipient = await connectChat(server, director, orgId, group.id);
});

const markAsRead = (user, sequence) =>
  requireSuccess(user.put(`/conversations/${group.id}/read-position`, { sequence }));

describe('sending', () => {
  it('gives the acknowledgement, the event and the list the same message', async () => {
    const message = await sender.send({ text: 'ສະບາຍດີ' });

    expect(message).toMatchObject({
      sequence: 1,
      text: 'ສະບາຍດີ',
      lang: 'lo',
      sender: { displayName: 'Member' },
    });
    expect(await recipient.getEvents('message:new')).toEqual([{ orgId, message }]);
    expect((await director.get(`/conversations/${group.id}/messages`)).body.messages).toEqual([
      message,
    ]);
  });

  it('numbers concurrent messages without gaps or repeats', async () => {
    const messages = await Promise.all(
      Array.from({ length: 40 }, (_, index) => (index % 2 ? sender : recipient).send()),
    );

    expect(messages.map(message => message.sequence).sort((a, b) => a - b)).toEqual(
      Array.from({ length: 40 }, (_, index) => index + 1),
    );
  });

  it('stores three messages in order when the first is resent after a lost acknowledgement', async () => {
    const first = { clientId: randomUUID(), text: 'First' };
    await sender.send(first);

    await sender.send(first);
    await sender.send({ text: 'Second' });
    await sender.send({ text: 'Third' });

    expect(await listMessageTexts(director, group.id)).toEqual(['First', 'Second', 'Third']);
  });

  it('answers concurrent sends of one client id with one message and one event', async () => {
    const clientId = randomUUID();

    const results = await Promise.all([1, 2, 3].map(() => sender.send({ clientId })));

    expect(results).toMatchObject([{ sequence: 1 }, { sequence: 1 }, { sequence: 1 }]);
    expect(await recipient.getEvents('message:new')).toHaveLength(1);
  });

  it("refuses another user's client id", async () => {
    const { id } = await sender.send();

    expect(await recipient.send({ clientId: id })).toMatchObject({
      code: 'IDEMPOTENCY_KEY_REUSED',
    });
  });

  it('pushes generic text to the other members', async () => {
    await sender.send({ text: 'Confidential' });

    const listPushes = () =>
      server.senders.sentPushes.filter(push => push.data.conversationId === group.id);
    await vi.waitUntil(() => listPushes().length === 2, WAIT_OPTIONS);
    expect(listPushes()).toEqual(
      expect.arrayContaining(
        [director, minister].map(({ userId }) => ({
          userId,
          title: 'Champa Office',
          body: 'You have a new message',
          data: { orgId, conversationId: group.id },
        })),
      ),
    );
  });

  it('tells only the other members who is typing', async () => {
    await sender.reportTyping();

    expect(await recipient.getEvents('typing')).toEqual([
      { orgId, conversationId: group.id, user: { id: member.userId, displayName: 'Member' } },
    ]);
    expect(await sender.getEvents('typing')).toEqual([]);
  });
});

describe('validation', () => {
  it('delivers 10,000 Lao characters', async () => {
    const text = 'ກ'.repeat(10_000);

    await sender.send({ text });

    expect(await recipient.getEvents('message:new')).toMatchObject([{ message: { text } }]);
  });

  it('removes U+0000', async () => {
    expect(await sender.send({ text: 'a\0b' })).toMatchObject({ text: 'ab' });
  });

  it.each([
    ['10,001 characters', { text: 'a'.repeat(10_001) }, 'TEXT_TOO_LONG', 'text'],
    ['blank text', { text: ' \0 ' }, 'FIELD_REQUIRED', 'text'],
    ['a malformed client id', { clientId: '1' }, 'VALIDATION_FAILED', 'clientId'],
  ])('refuses %s', async (_name, fields, code, field) => {
    expect(await sender.send(fields)).toMatchObject({ status: 400, code, params: { field } });
  });

  it.each([[null], ['text'], [[]], [Buffer.from('bytes')]])(
    'refuses the payload %j',
    async payload => {
      expect(await sender.socket.emitWithAck('message:send', payload)).toMatchObject({
        status: 400,
      });
    },
  );

  it('keeps serving after an event without payload or callback', async () => {
    sender.socket.emit('message:send');

    expect(await sender.send()).toMatchObject({ sequence: 1 });
  });

  it('acknowledges an unexpected failure as INTERNAL_ERROR', async () => {
    vi.spyOn(server.clock, 'now').mockImplementationOnce(() => {
      throw new Error('Test failure');
    });

    expect(await sender.send()).toEqual({ status: 500, code: 'INTERNAL_ERROR', params: {} });
  });
});

describe('reading', () => {
  it('pages backwards to the first message', async () => {
    for (const text of ['1', '2', '3']) await sender.send({ text });
    const getPage = query =>
      requireSuccess(director.get(`/conversations/${group.id}/messages?limit=2${query}`));

    expect(await getPage('')).toMatchObject({
      messages: [{ text: '3' }, { text: '2' }],
      hasOlder: true,
    });
    expect(await getPage('&before=2')).toMatchObject({
      messages: [{ text: '1' }],
      hasOlder: false,
    });
  });

  it("counts only others' messages after the read position as unread", async () => {
    for (const chat of [sender, sender, recipient, sender]) await chat.send();

    await markAsRead(director, 1);

    expect((await getTestConversation(director, group.id)).unreadCount).toBe(2);
  });

  it('adds unread messages to Home', async () => {
    const getCount = async () => (await director.get('/home')).body.unreadMessageCount;
    const initialCount = await getCount();

    await sender.send();

    expect(await getCount()).toBe(initialCount + 1);
  });

  it('tells the sender that a message was read', async () => {
    await sender.send();

    await markAsRead(director, 1);

    expect(await sender.getEvents('message:read')).toEqual([
      { orgId, conversationId: group.id, sequence: 1 },
    ]);
    expect((await getTestConversation(member, group.id)).peerReadSequence).toBe(1);
  });

  it.each([
    ['backwards', 0],
    ['past the last message', 99],
  ])('does not move the read position %s', async (_name, sequence) => {
    await sender.send();
    await markAsRead(director, 1);

    await markAsRead(director, sequence);

    expect((await getTestConversation(director, group.id)).readSequence).toBe(1);
  });
});
