import { getLocalDate, openAdministration, pickDate, pickOption } from '../support/hierarchy';
import { defineCapture } from './capture';

defineCapture('administration', async ({ openPhone, capture }) => {
  const phone = await openPhone('admin');
  const { t } = phone;
  const close = () => phone.press(t('common.close'));
  const goBack = () => phone.press(t('common.back'));
  await phone.openMenuItem(t('admin.title'));
  await capture(phone, 'administration');
  await phone.press(t('admin.joinCode.rotate'));
  await capture(phone, 'join-code-sheet');
  await close();

  await phone.press(t('members.title'));
  await capture(phone, 'members');
  await phone.press('Somchai K.');
  await capture(phone, 'member-sheet');
  await phone.press(t('members.remove'));
  await capture(phone, 'member-removal-sheet');
  await close();
  await goBack();

  await phone.press(t('units.title'));
  await capture(phone, 'units');
  await phone.press('ກົມແຜນການ (Planning)');
  await pickOption(phone, t('units.parent'), 'Statistics');
  await phone.press(t('common.save'));
  await capture(phone, 'unit-sheet', 'error');
  await close();
  await goBack();

  await phone.press(t('routing.title'));
  await capture(phone, 'routing-rules');
  await phone.press('ກົມແຜນການ (Planning)');
  await capture(phone, 'routing-rule');
  await close();
  await goBack();

  await phone.press(t('registers.numberingTitle'));
  await capture(phone, 'numbering');
  await phone.setNetwork('offline');
  await phone.press(t('documents.directions.outgoing'));
  await capture(phone, 'numbering-sheet', 'offline');
});

defineCapture('set-up', async ({ openPhone, server, capture }) => {
  await server.run('createOrganisation', {
    name: 'New Office',
    email: 'founder@example.la',
    adminName: 'Dao P.',
  });
  const phone = await openPhone('founder');
  const { t } = phone;
  await capture(phone, 'home', 'set-up');
  await openAdministration(phone, 'routing.title');
  await capture(phone, 'routing-rules', 'empty');
  await phone.press(t('common.back'));
  await phone.press(t('appointments.title'));
  await capture(phone, 'appointments', 'empty');
  await phone.press(t('common.back'));
  await phone.press(t('joinRequests.title'));
  await capture(phone, 'join-requests', 'empty');
  await phone.press(t('common.back'));
  await phone.setNetwork('failing');
  await phone.press(t('units.title'));
  await capture(phone, 'units', 'error');
  await phone.press(t('common.back'));
  await phone.setNetwork('stalled');
  await phone.press(t('members.title'));
  await capture(phone, 'members', 'loading');
});

defineCapture('appointments', async ({ openPhone, capture }) => {
  const phone = await openPhone('finance');
  const { t } = phone;
  await phone.openTab(t('tabs.Approvals'));
  await capture(phone, 'approvals', 'acting');
  await phone.openMenuItem(t('settings.title'));
  await capture(phone, 'settings', 'acting');
  await phone.press(t('common.back'));
  await phone.openMenuItem(t('appointments.title'));
  await capture(phone, 'appointments');
  await phone.press(t('appointments.new'));
  await pickOption(phone, t('appointments.deputy'), 'Noy T.');
  await pickDate(phone, t('appointments.endDate'), getLocalDate(2));
  await phone.press(t('appointments.appoint'));
  await capture(phone, 'new-appointment', 'error');
});
