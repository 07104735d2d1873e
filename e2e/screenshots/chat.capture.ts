import { createGroupByApi, openConversation, sendText, sendTextsByApi } from '../support/chat';
import { createPhoto } from '../support/files';
import { expect } from '../support/fixtures';
import { defineCapture, LONG_LAO_TITLE } from './capture';

const EMPTY_FILE = { name: 'empty.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(0) };

async function attachFile(phone, source, file) {
  await phone.press(phone.t('chat.attach'));
  await phone.pickFiles(phone.t(`files.sources.${source}`), file);
}

async function captureNoResults({ capture }, phone, screen, placeholder) {
  await phone.fill(placeholder, 'zzzz');
  await expect(phone.getText(phone.t('common.noResults'))).toBeVisible();
  await capture(phone, screen, 'no-results');
  await phone.press(phone.t('common.clear'));
}

defineCapture('chat list', async tools => {
  const { openPhone, connectApi, server, capture, captureStates } = tools;
  const [director, assistant] = await Promise.all(['director', 'assistant'].map(connectApi));
  const group = await createGroupByApi(assistant, LONG_LAO_TITLE, [director]);
  await sendTextsByApi(server, assistant, group.id, Array(12).fill(LONG_LAO_TITLE));
  const phone = await openPhone('director');
  const { t } = phone;
  await captureStates(phone, 'chat', () => phone.openTab(t('tabs.Chat')));
  await captureNoResults(tools, phone, 'chat', t('chat.search'));
  await phone.fill(t('chat.search'), 'Khamla');
  await expect(phone.getText(t('chat.startChat'))).toBeVisible();
  await capture(phone, 'chat', 'colleagues');
  await phone.press(t('common.clear'));

  await phone.press(LONG_LAO_TITLE);
  await expect(phone.getField(t('chat.message'))).toBeVisible();
  await phone.page.mouse.move(180, 350);
  await expect(async () => {
    await phone.page.mouse.wheel(0, -150);
    await expect(phone.getButton(t('chat.goToLatest'))).toBeVisible({ timeout: 500 });
  }).toPass();
  await sendTextsByApi(server, assistant, group.id, [LONG_LAO_TITLE]);
  await capture(phone, 'conversation', 'scrolled-back');
  await assistant.call('DELETE', `/conversations/${group.id}/members/${director.userId}`);
  await expect(phone.getText(t('common.noAccess'))).toBeVisible();
  await capture(phone, 'conversation', 'no-permission');
});

defineCapture('conversation', async tools => {
  const { openPhone, capture, captureStates } = tools;
  const phone = await openPhone('director');
  const { t } = phone;
  await phone.openTab(t('tabs.Chat'));
  await expect(phone.getButton('Planning team')).toBeVisible();
  await captureStates(phone, 'conversation', () => phone.press('Planning team'));
  await phone.getByRole('switch').click();
  await expect(phone.getButton(t('chat.showOriginal'))).toBeVisible();
  await expect(phone.getText(t('chat.translating'))).toBeHidden();
  await capture(phone, 'conversation', 'translated');
  await phone.getByRole('switch').click();

  await phone.press(t('chat.attach'));
  await capture(phone, 'conversation', 'attach');
  await captureStates(phone, 'share-document', () => phone.press(t('chat.document')));
  await captureNoResults(tools, phone, 'share-document', t('documents.searchPlaceholder'));
  await phone.fill(t('documents.searchPlaceholder'), 'Leave plan');
  await phone.press('Leave plan for Lao New Year');
  await attachFile(phone, 'photos', await createPhoto());
  await phone.fill(t('chat.message'), 'ຜູ້ຊີ້ນຳ ປຶ້ມ ຢູ່');
  await capture(phone, 'conversation', 'draft');
  await phone.press(t('common.send'));
  await expect(phone.getByRole('img', t('chat.sent'))).toHaveCount(2);
  await capture(phone, 'conversation', 'attachments');
});

defineCapture('unsent messages', async ({ openPhone, capture }) => {
  const phone = await openConversation(await openPhone('director'), 'Somchai K.');
  const { t } = phone;
  await phone.fill(t('chat.message'), 'ຜູ້ຊີ້ນຳ ປຶ້ມ ຢູ່');
  await phone.press(t('common.back'));
  await phone.press('Malaythong P.');
  await sendText(phone, 'https://meet.example.la/budget');
  await expect(phone.getByRole('link')).toBeVisible();
  await capture(phone, 'conversation', 'direct');
  await phone.press(t('chat.details'));
  await capture(phone, 'conversation-details', 'direct');
  await phone.press(t('common.back'));

  await attachFile(phone, 'files', EMPTY_FILE);
  await phone.press(t('common.send'));
  await expect(phone.getButton(t('chat.discard'))).toBeVisible();
  await capture(phone, 'conversation', 'refused');
  await phone.press(t('chat.discard'));
  await expect(phone.getText(t('errors.FILE_EMPTY'))).toBeHidden();
  await phone.setNetwork('offline');
  await attachFile(phone, 'photos', await createPhoto());
  await sendText(phone, 'See you in Room A.');
  await capture(phone, 'conversation', 'waiting');
  await phone.press(t('common.back'));
  await capture(phone, 'chat', 'waiting');
});

defineCapture('chat without colleagues', async ({ openPhone, connectApi, capture }) => {
  const [admin, assistant] = await Promise.all(['admin', 'assistant'].map(connectApi));
  const phone = await openPhone('admin');
  const { t } = phone;
  await phone.openTab(t('tabs.Chat'));
  await capture(phone, 'chat', 'empty');
  await phone.press(t('chat.newChat'));
  await phone.press('ນາງ ນ້ຳທິບ ແກ້ວມະນີ');
  await sendText(phone, 'ຂອບໃຈຫຼາຍໆ.');
  await expect(phone.getByRole('img', t('chat.sent'))).toBeVisible();
  await admin.call('POST', `/members/${assistant.userId}/remove`, { successorId: admin.userId });
  await phone.restart();
  await phone.openTab(t('tabs.Chat'));
  await phone.press('ນາງ ນ້ຳທິບ ແກ້ວມະນີ');
  await expect(phone.getText(t('errors.RECIPIENT_LEFT'))).toBeVisible();
  await capture(phone, 'conversation', 'recipient-left');

  const applicant = await openPhone('applicant');
  await applicant.openMenuItem(t('tabs.Chat'));
  await capture(applicant, 'chat', 'no-organisation');
});

defineCapture('new group', async tools => {
  const { openPhone, capture, captureStates, captureOffline, captureFailedWrite } = tools;
  const phone = await openPhone('member');
  const { t } = phone;
  await phone.openTab(t('tabs.Chat'));
  await expect(phone.getButton('Planning team')).toBeVisible();
  await captureStates(phone, 'new-chat', () => phone.press(t('chat.newChat')));
  await captureNoResults(tools, phone, 'new-chat', t('common.searchPeople'));

  await phone.press(t('chat.newGroup'));
  await capture(phone, 'new-group', 'empty');
  await phone.press(t('chat.createGroup'));
  await capture(phone, 'new-group', 'invalid');
  await phone.fill(t('chat.groupName'), LONG_LAO_TITLE);
  await phone.press(t('chat.choosePeople'));
  await phone.choose('Bounmy P.');
  await phone.choose('Khamla S.');
  await capture(phone, 'new-group-people');
  await phone.press(t('common.done'));
  await capture(phone, 'new-group');
  await captureOffline(phone, 'new-group');
  await captureFailedWrite(phone, 'new-group', () => phone.press(t('chat.createGroup')));
  await phone.press(t('chat.createGroup'));
  await expect(phone.getText(t('chat.noMessagesText'))).toBeVisible();
  await capture(phone, 'conversation', 'empty');
});

defineCapture('group details', async tools => {
  const { openPhone, connectApi, capture, captureStates, captureOffline, captureFailedWrite } =
    tools;
  const [owner, ...members] = await Promise.all(
    ['member', 'assistant', 'minister'].map(connectApi),
  );
  await createGroupByApi(owner, LONG_LAO_TITLE, members);
  const phone = await openConversation(await openPhone('member'), LONG_LAO_TITLE);
  const { t } = phone;
  await captureStates(phone, 'conversation-details', () => phone.press(t('chat.details')));

  await captureStates(phone, 'group-add-sheet', () => phone.press(t('chat.groupActions.add')));
  await phone.choose('Bounmy P.');
  await capture(phone, 'group-add-choice');
  await captureOffline(phone, 'group-add-choice');
  await captureFailedWrite(phone, 'group-add-choice', () =>
    phone.press(t('chat.addToGroup', { count: 1 })),
  );
  await phone.press(t('common.close'));

  const [rename, remove, leave] = ['rename', 'remove', 'leave'].map(action =>
    t(`chat.groupActions.${action}`),
  );
  const sheets = [
    { screen: 'group-rename-sheet', openLabels: [rename], submitLabel: t('common.save') },
    { screen: 'group-member-sheet', openLabels: ['Khamla S.'], submitLabel: t('chat.sendMessage') },
    { screen: 'group-remove-sheet', openLabels: ['Khamla S.', remove], submitLabel: remove },
    { screen: 'group-leave-sheet', openLabels: [leave], submitLabel: leave },
  ];
  for (const { screen, openLabels, submitLabel } of sheets) {
    for (const label of openLabels) await phone.press(label);
    await capture(phone, screen);
    await captureOffline(phone, screen);
    await captureFailedWrite(phone, screen, () => phone.press(submitLabel));
    await phone.press(t('common.close'));
  }
});
