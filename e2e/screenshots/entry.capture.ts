import { defineCapture } from './capture';

defineCapture('entry', async ({ openPhone, capture }) => {
  const phone = await openPhone();
  const { t } = phone;
  await capture(phone, 'sign-in');
  await phone.openField(t('signIn.server'));
  await capture(phone, 'server-sheet');
  await phone.press(t('common.close'));
  await phone.requestCode('newcomer@example.la');
  await phone.fill(t('signIn.code'), '000000');
  await capture(phone, 'code', 'error');
  await phone.enterCode('newcomer@example.la');
  await phone.fill(t('settings.fullName'), 'ນາງ ຜູ້ຊີ້ນຳ ປຶ້ມ ຢູ່');
  await capture(phone, 'profile-setup');
  await phone.press(t('common.continue'));
  await phone.enterPin();
  await capture(phone, 'new-pin');
  await phone.enterPin();
  await capture(phone, 'biometrics-offer');
  await phone.press(t('common.notNow'));
  await capture(phone, 'join');
  await phone.press('ກະຊວງຕົວຢ່າງ (Sample Ministry)');
  await phone.press(t('organisations.sendRequest'));
  await capture(phone, 'join', 'pending');
  await phone.page.reload();
  await phone.enterPin('000000');
  await capture(phone, 'unlock', 'error');
});

defineCapture('settings', async ({ openPhone, capture }) => {
  const phone = await openPhone('admin');
  const { t } = phone;
  await phone.press(t('common.menu'));
  await capture(phone, 'side-menu');
  await phone.press(t('settings.title'));
  await capture(phone, 'settings');
  await phone.press(t('settings.devices'));
  await capture(phone, 'devices');
  await phone.press(t('common.back'));
  await phone.press(t('common.back'));
  await phone.openMenuItem(t('menu.switchOrganisation'));
  await capture(phone, 'organisations');
  await phone.press(t('common.back'));
  await phone.press(t('joinRequests.title'));
  await capture(phone, 'join-requests');
  await phone.press(t('documents.actions.approve'));
  await capture(phone, 'join-request-sheet');
});
