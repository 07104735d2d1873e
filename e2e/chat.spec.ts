import { readFile } from 'node:fs/promises';
import { openConversation, sendText, sendTextsByApi } from './support/chat';
import { createPhoto } from './support/files';
import { expect, test } from './support/fixtures';

const GROUP = 'Planning team';

function openGroupOnPhones(openPhone, logins) {
  return Promise.all(logins.map(async login => openConversation(await openPhone(login), GROUP)));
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

test('a new chat arrives live with its unread count', async ({ openPhone }) => {
  const [admin, minister] = await Promise.all([openPhone('admin'), openPhone('minister')]);
  await minister.openTab('Chat');
  await admin.openTab('Chat');
  await admin.press('New chat');
  await admin.press('Khamla S.');

  await sendText(admin, 'Good morning');
  await sendText(admin, 'Are you free?');

  await expect(minister.getButton('Anousone D.')).toContainText('Are you free?2');
  await expect(minister.getByRole('tab', 'Chat')).toContainText('2');
});

test('opening a conversation marks its messages as read on both phones', async ({ openPhone }) => {
  const [sender, reader] = await Promise.all([openPhone('division'), openPhone('member')]);
  await openConversation(sender, 'Noy T.');
  await expect(sender.getByRole('img', 'Sent')).toBeVisible();

  await openConversation(reader, 'Somchai K.');

  await expect(sender.getByRole('img', 'Read')).toBeVisible();
  await reader.press('Back');
  await expect(reader.getButton('Somchai K.')).not.toContainText(/\?1$/);
});

test('a group shows who is typing', async ({ openPhone }) => {
  const [member, director] = await openGroupOnPhones(openPhone, ['member', 'director']);

  // The indicator lasts five seconds, so the member keeps typing until it has been seen.
  await expect(async () => {
    await member.getField('Message').pressSequentially('a');
    await expect(director.getText('Noy T. is typing…')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('searching for a colleague with no conversation starts one', async ({ openPhone }) => {
  const member = await openPhone('member');
  await member.openTab('Chat');

  await member.fill('Search by name', 'Khamla');
  await member.press('Khamla S.');

  await expect(member.getText('No messages yet')).toBeVisible();
});

test('the list shows the draft of a conversation', async ({ openPhone }) => {
  const phone = await openConversation(await openPhone('secretariat'), 'Manivanh V.');

  await phone.fill('Message', 'The letter is');
  await phone.press('Back');

  await expect(phone.getText('Draft: The letter is')).toBeVisible();
});

test('a file with a Lao name and a photo reach the other member', async ({ openPhone }) => {
  const name = 'ແຈ້ງການ ເລກທີ 12’ຫວ.txt';
  const [member, director] = await openGroupOnPhones(openPhone, ['member', 'director']);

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

test.describe('translation', () => {
  async function openTranslatedGroup(openPhone) {
    const phone = await openConversation(await openPhone('director'), GROUP);
    await phone.getByRole('switch', 'Translate to English').click();
    await expect(phone.getText('I will join at nine.')).toBeVisible();
    return phone;
  }

  async function sendAsMember(connectApi, server, text) {
    const member = await connectApi('member');
    const { items } = await member.call('GET', `/conversations?search=${GROUP}`);
    await sendTextsByApi(server, member, items[0].id, [text]);
  }

  test('translates an arriving message', async ({ openPhone, connectApi, server }) => {
    const director = await openTranslatedGroup(openPhone);

    await sendAsMember(connectApi, server, 'ຂອບໃຈຫຼາຍໆ.');

    await expect(director.getText('Thank you very much.')).toBeVisible();
  });

  test('shows the original on request', async ({ openPhone }) => {
    const director = await openTranslatedGroup(openPhone);

    await director.press('Show original');

    await expect(director.getText('Tôi sẽ tham gia lúc chín giờ.')).toBeVisible();
  });

  test('keeps the original after a failure', async ({ openPhone, connectApi, server }) => {
    const director = await openTranslatedGroup(openPhone);

    await sendAsMember(connectApi, server, 'ມື້ນີ້ຝົນຕົກ');

    await expect(director.getButton('Retry')).toBeVisible();
    await expect(director.getText('ມື້ນີ້ຝົນຕົກ')).toBeVisible();
  });

  test('is disabled offline', async ({ openPhone }) => {
    const director = await openTranslatedGroup(openPhone);

    await director.setNetwork('offline');

    await expect(director.getByRole('switch', 'Translate to English')).toBeDisabled();
  });
});

test('messages written offline survive a restart and are sent in order on reconnect', async ({
  openPhone,
}) => {
  const [member, director] = await openGroupOnPhones(openPhone, ['member', 'director']);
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

test('scrolling back loads older pages up to the first message', async ({
  openPhone,
  connectApi,
  server,
}) => {
  const [minister, admin] = await Promise.all([connectApi('minister'), connectApi('admin')]);
  const { id } = await minister.call('POST', '/conversations/direct', { userId: admin.userId });
  const texts = Array.from({ length: 100 }, (_, index) => `Note ${index + 1}`);
  await sendTextsByApi(server, minister, id, texts);
  const phone = await openConversation(await openPhone('admin'), 'Khamla S.');
  await phone.getText('Note 100').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, -1500);
    await expect(phone.getText('Note 1')).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 90_000 });
});

test('offers to load uncached history above a waiting message', async ({ openPhone }) => {
  const member = await openPhone('member');
  await member.openTab('Chat');
  await expect(member.getButton(GROUP)).toBeVisible();
  await member.setNetwork('offline');
  await member.press(GROUP);

  await sendText(member, 'Note 1');

  await expect(member.getButton('Load earlier messages')).toBeVisible();
});
