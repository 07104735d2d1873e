import { createPhoto } from '../support/files';
import { expect } from '../support/fixtures';
import { defineCapture } from './capture';

defineCapture('chat', async ({ openPhone, capture }) => {
  const phone = await openPhone('director');
  const { t } = phone;
  await phone.openTab(t('tabs.Chat'));
  await capture(phone, 'chat');
  await phone.press('Planning team');
  await capture(phone, 'conversation');
  await phone.getByRole('switch').click();
  await expect(phone.getButton(t('chat.showOriginal'))).toBeVisible();
  await capture(phone, 'conversation', 'translated');

  await phone.press(t('chat.attach'));
  await capture(phone, 'conversation', 'attach');
  await phone.press(t('chat.document'));
  await capture(phone, 'share-document');
  await phone.press('Leave plan for Lao New Year');
  await phone.press(t('chat.attach'));
  await phone.pickFiles(t('files.sources.photos'), await createPhoto());
  await phone.fill(t('chat.message'), 'ຜູ້ຊີ້ນຳ ປຶ້ມ ຢູ່');
  await capture(phone, 'conversation', 'draft');
  await phone.press(t('common.send'));
  await expect(phone.getByRole('img', t('chat.sent'))).toHaveCount(2);
  await capture(phone, 'conversation', 'attachments');
  await phone.press(t('chat.attach'));
  await phone.pickFiles(t('files.sources.files'), {
    name: 'empty.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(0),
  });
  await phone.press(t('common.send'));
  await expect(phone.getButton(t('chat.discard'))).toBeVisible();
  await phone.setNetwork('offline');
  await phone.fill(t('chat.message'), 'See you in Room A.');
  await phone.press(t('common.send'));
  await capture(phone, 'conversation', 'offline');
  await phone.press(t('common.back'));
  await capture(phone, 'chat', 'offline');

  await phone.setNetwork('failing');
  await phone.press('Somchai K.');
  await capture(phone, 'conversation', 'error');
  await phone.press(t('common.back'));
  await phone.setNetwork('stalled');
  await phone.press('Malaythong P.');
  await capture(phone, 'conversation', 'loading');
});

defineCapture('chat groups', async ({ openPhone, capture }) => {
  const phone = await openPhone('admin');
  const { t } = phone;
  await phone.openTab(t('tabs.Chat'));
  await capture(phone, 'chat', 'empty');
  await phone.press(t('chat.newChat'));
  await capture(phone, 'new-chat');
  await phone.press(t('chat.newGroup'));
  await phone.press(t('chat.createGroup'));
  await capture(phone, 'new-group', 'error');
  await phone.fill(
    t('chat.groupName'),
    'ຄະນະກຳມະການກະກຽມກອງປະຊຸມສະຫຼຸບວຽກງານປະຈຳປີ ແລະ ວາງແຜນການງົບປະມານ',
  );
  await phone.press(t('chat.choosePeople'));
  await phone.choose('Bounmy P.');
  await phone.choose('Khamla S.');
  await phone.press(t('common.done'));
  await capture(phone, 'new-group');
  await phone.press(t('chat.createGroup'));
  await expect(phone.getField(t('chat.message'))).toBeVisible();
  await capture(phone, 'conversation', 'empty');
  await phone.press(t('chat.details'));
  await capture(phone, 'conversation-details');
  for (const action of ['add', 'rename', 'leave']) {
    await phone.press(t(`chat.groupActions.${action}`));
    await capture(phone, `group-${action}-sheet`);
    if (action !== 'leave') await phone.press(t('common.close'));
  }
  await phone.press(t('chat.groupActions.leave'));
  await expect(phone.getText(t('chat.emptyTitle'))).toBeVisible();

  const applicant = await openPhone('applicant');
  await applicant.openMenuItem(t('tabs.Chat'));
  await capture(applicant, 'chat', 'no-organisation');
});
