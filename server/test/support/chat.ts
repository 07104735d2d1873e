import { randomUUID } from 'node:crypto';
import { connectSocket, requireSuccess } from './client.ts';

export function createTestGroup(owner, members, name = 'Test group') {
  return requireSuccess(
    owner.post('/conversations/groups', { name, memberIds: members.map(member => member.userId) }),
  );
}

export function openTestConversation(user, peer) {
  return requireSuccess(user.post('/conversations/direct', { userId: peer.userId }));
}

/** Connects `user`. `send` and `reportTyping` resolve to the acknowledgement. */
export async function connectChat(server, user, orgId, conversationId) {
  const { socket, getEvents } = await connectSocket(server, user);
  return {
    socket,
    getEvents,
    send: (fields = {}) =>
      socket.emitWithAck('message:send', {
        orgId,
        conversationId,
        clientId: randomUUID(),
        text: 'Test message',
        ...fields,
      }),
    reportTyping: () => socket.emitWithAck('typing', { orgId, conversationId }),
  };
}

/** Returns the texts of the newest page, oldest first. */
export async function listMessageTexts(client, conversationId) {
  const { messages } = await requireSuccess(
    client.get(`/conversations/${conversationId}/messages`),
  );
  return messages.map(message => message.text).reverse();
}

export function getTestConversation(client, conversationId) {
  return requireSuccess(client.get(`/conversations/${conversationId}`));
}
