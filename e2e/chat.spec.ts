import { readFile } from 'node:fs/promises';
import { io } from 'socket.io-client';
import { createPhoto } from './support/files';
import { expect, test } from './support/fixtures';

const GROUP = 'Planning team';

async function openConversation(phone, title) {
  await phone.openTab('Chat');
  await phone.press(title);
  await expect(phone.getField('Message')).toBeVisible();
  return phone;
}

async function sendText(phone, text) {
  await phone.fill('Message', text);
  await phone.press('Send');
}

/** Returns the texts that match `pattern`, from the top of the screen to the bottom. */
function listBubbleTexts({ page }, pattern) {
  return page
    .getByText(pattern)
    .filter({ visible: true })
    .evaluateAll(nodes =>
      nodes
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(node => node.textContent),
    );
}

test('a new chat arrives live with its unread count, typing and read mark', async ({
  openPhone,
}) => {
  const [admin, minister] = await Promise.all([openPhone('admin'), openPhone('minister')]);
  await minister.openTab('Chat');
  await admin.openTab('Chat');
  await admin.press('New chat');
  await admin.press('Khamla S.');

  await sendText(admin, 'Good morning');
  await sendText(admin, 'Are you free?');
  await expect(minister.getButton('Anousone D.')).toContainText('Are you free?2');
  await expect(minister.getByRole('tab', 'Chat')).toContainText('2');
  await expect(admin.getByRole('img', 'Sent')).toHaveCount(2);

  await minister.press('Anousone D.');
  await expect(admin.getByRole('img', 'Read')).toHaveCount(2);
  await minister.fill('Message', 'Yes');
  await expect(admin.getText('Khamla S. is typing…')).toBeVisible();
  await minister.press('Back');
  await expect(minister.getByRole('tab', 'Chat')).not.toContainText(/\d/);
});

test('a file with a Lao name and a photo reach the other member', async ({ openPhone }) => {
  const name = 'ແຈ້ງການ ເລກທີ 12’ຫວ.txt';
  const [member, director] = await Promise.all(
    ['member', 'director'].map(async login => openConversation(await openPhone(login), GROUP)),
  );

  await member.press('Attach');
  await member.pickFiles('Files', [
    { name, mimeType: 'text/plain', buffer: Buffer.from('ເນື້ອໃນ') },
    await createPhoto(),
  ]);
  await expect(member.getText(name)).toBeVisible();
  await member.press('Send');

  await director.press('Photo: page.jpg');
  await expect(director.getByRole('img', 'Page 1')).toBeVisible();
  await director.press('Close');
  await director.press(name);
  const [download] = await Promise.all([
    director.page.waitForEvent('download'),
    director.press('Save'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toBe('ເນື້ອໃນ');
});

test('the toggle translates earlier and arriving messages, and keeps an untranslated one', async ({
  openPhone,
}) => {
  const [member, director] = await Promise.all(
    ['member', 'director'].map(async login => openConversation(await openPhone(login), GROUP)),
  );

  await director.getByRole('switch', 'Translate to English').click();
  await expect(director.getText('I will join at nine.')).toBeVisible();
  await sendText(member, 'ຂອບໃຈຫຼາຍໆ.');
  await expect(director.getText('Thank you very much.')).toBeVisible();
  await director.press('Show original');
  await expect(director.getText('ຂອບໃຈຫຼາຍໆ.')).toBeVisible();

  await sendText(member, 'ມື້ນີ້ຝົນຕົກ');
  await expect(director.getButton('Retry')).toBeVisible();
  await expect(director.getText('ມື້ນີ້ຝົນຕົກ')).toBeVisible();
  await director.setNetwork('offline');
  await expect(director.getByRole('switch', 'Translate to English')).toBeDisabled();
});

test('messages written offline survive a restart and are sent in order on reconnect', async ({
  openPhone,
}) => {
  const [member, director] = await Promise.all(
    ['member', 'director'].map(async login => openConversation(await openPhone(login), GROUP)),
  );
  await expect
    .poll(() => member.page.evaluate(() => Object.values(localStorage).join()))
    .toContain('recentThreads');
  await member.setNetwork('offline');
  await sendText(member, 'Note 1');
  await sendText(member, 'Note 2');
  await expect(member.getText('Waiting to send')).toBeVisible();
  await sendText(director, 'Note 0');
  await member.restart();
  await openConversation(member, GROUP);
  await expect(member.getText('Thank you. The figures on page 2 look right.')).toBeVisible();

  await member.setNetwork('online');

  for (const phone of [director, member])
    await expect
      .poll(() => listBubbleTexts(phone, /^Note \d$/))
      .toEqual(['Note 0', 'Note 1', 'Note 2']);
});

test('three messages show once and in order when the first acknowledgement is lost', async ({
  openPhone,
}) => {
  const member = await openPhone('member');
  let isAcknowledgementLost = false;
  await member.page.routeWebSocket(/socket\.io/, socket => {
    socket.connectToServer().onMessage(packet => {
      // Socket.IO's acknowledgement packets start with 43.
      if (isAcknowledgementLost || !packet.startsWith('43')) return socket.send(packet);
      isAcknowledgementLost = true;
      return socket.close();
    });
  });
  await member.restart();
  await openConversation(member, GROUP);

  for (const text of ['Note 1', 'Note 2', 'Note 3']) await sendText(member, text);

  await expect(member.getByRole('img', 'Sent')).toHaveCount(3);
  expect(await listBubbleTexts(member, /^Note \d$/)).toEqual(['Note 1', 'Note 2', 'Note 3']);
  expect(isAcknowledgementLost).toBe(true);
});

test("a removed member's open group closes at once", async ({ openPhone }) => {
  const [member, director] = await Promise.all([openPhone('member'), openPhone('director')]);
  await director.openTab('Chat');
  await director.press('New chat');
  await director.press('New group');
  await director.fill('Group name', 'Census');
  await director.press('Choose people');
  await director.choose('Noy T.');
  await director.press('Done');
  await director.press('Create group');
  await openConversation(member, 'Census');

  await director.press('Conversation details');
  await director.press('Remove Noy T.');
  await director.press('Remove from group');

  await expect(member.getText('Not available')).toBeVisible();
});

test('scrolling back loads older pages up to the first message', async ({
  openPhone,
  connectApi,
  server,
}) => {
  const [minister, admin] = await Promise.all([connectApi('minister'), connectApi('admin')]);
  const { id: conversationId } = await minister.call('POST', '/conversations/direct', {
    userId: admin.userId,
  });
  const token = await server.run('createSession', 'minister@example.la');
  const profile = await fetch(`${server.serverUrl}/me`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const [{ orgId }] = (await profile.json()).memberships;
  const socket = io(server.serverUrl, { auth: { token }, transports: ['websocket'] });
  for (let number = 1; number <= 100; number += 1)
    await socket.emitWithAck('message:send', {
      orgId,
      conversationId,
      clientId: crypto.randomUUID(),
      text: `Note ${number}`,
    });
  socket.close();
  const phone = await openConversation(await openPhone('admin'), 'Khamla S.');
  await phone.getText('Note 100').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, -1500);
    await expect(phone.getText('Note 1')).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 30_000 });
});
