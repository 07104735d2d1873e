import { defineCapture } from './capture';

defineCapture('notifications', async ({ openPhone, capture, captureStates }) => {
  const phone = await openPhone('member');
  const { t } = phone;
  await captureStates(phone, 'notifications', () => phone.press(t('notifications.title')));
  await phone.press(t('common.back'));
  await phone.openMenuItem(t('settings.title'));
  await phone.press(t('notifications.push.title'));
  await capture(phone, 'push-sheet');
});

defineCapture('outbox', async ({ openPhone, connectApi, capture }) => {
  const phone = await openPhone('director');
  const { t } = phone;
  const title = 'Office equipment request';
  await phone.openMenuItem(t('queue.waiting'));
  await capture(phone, 'outbox', 'empty');
  await phone.press(t('common.back'));
  await phone.openTab(t('tabs.Approvals'));
  await phone.press(t('documents.actions.approve'), phone.getByRole('group', title));
  await phone.setNetwork('offline');
  await phone.press(t('documents.actions.approve'));
  await phone.openMenuItem(t('queue.waiting'));
  await capture(phone, 'outbox', 'offline');

  const member = await connectApi('member');
  const { items } = await member.call('GET', `/documents?search=${title}`);
  await member.call('POST', `/documents/${items[0].id}/withdraw`);
  await phone.setNetwork('online');
  await phone.getButton(t('queue.dismiss')).waitFor();
  await capture(phone, 'outbox', 'error');
  await phone.press(t('common.back'));
  await capture(phone, 'approvals', 'refused');
});
