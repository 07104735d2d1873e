import { expect } from '@playwright/test';
import { io } from 'socket.io-client';

export async function openConversation(phone, title) {
  await phone.openTab(phone.t('tabs.Chat'));
  await phone.press(title);
  await expect(phone.getField(phone.t('chat.message'))).toBeVisible();
  return phone;
}

export async function sendText(phone, text) {
  await phone.fill(phone.t('chat.message'), text);
  await phone.press(phone.t('common.send'));
}

/** `sender` is a result of `connectApi`. */
export async function sendTextsByApi(server, sender, conversationId, texts) {
  const { token, orgId } = sender;
  const socket = io(server.serverUrl, { auth: { token }, transports: ['websocket'] });
  for (const text of texts) {
    const clientId = crypto.randomUUID();
    await socket.emitWithAck('message:send', { orgId, conversationId, clientId, text });
  }
  socket.close();
}

/** `owner` and `members` are results of `connectApi`. */
export function createGroupByApi(owner, name, members) {
  const memberIds = members.map(member => member.userId);
  return owner.call('POST', '/conversations/groups', { name, memberIds });
}
