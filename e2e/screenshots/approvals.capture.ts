import { holdRequests, LONG_TITLE } from '../support/documents';
import { defineCapture } from './capture';
import { captureHeldStates, scrollToText } from './documentSteps';

defineCapture(
  'home and approvals',
  async ({ openPhone, connectApi, capture, captureStates, captureOffline, captureForm }) => {
    const division = await connectApi('division');
    const [approval] = (await division.call('GET', '/approvals?view=waiting')).items;
    await division.call('POST', `/approvals/${approval.id}/approve`, {});

    const phone = await openPhone();
    const { t } = phone;
    const homeRequests = await holdRequests(phone, '**/home');
    const inboxRequests = await holdRequests(phone, /approvals\?view=waiting/);
    await phone.signIn('director');
    await captureHeldStates(capture, phone, 'home', homeRequests);
    await capture(phone, 'home');
    await scrollToText(phone, t('home.quickActions'));
    await capture(phone, 'home', 'quick-actions');

    await phone.openTab(t('tabs.Approvals'));
    await captureHeldStates(capture, phone, 'approvals', inboxRequests);
    await capture(phone, 'approvals');
    await captureStates(phone, 'approvals-decided', () => phone.openTab(t('approvals.decided')));
    await phone.openTab(t('approvals.waiting'));

    const card = phone.getByRole('group', LONG_TITLE);
    await phone.press(t('documents.actions.reject'), card);
    await captureForm(phone, 'reject-sheet');
    await phone.press(t('documents.actions.reject'));
    await capture(phone, 'reject-sheet', 'error');
    await phone.press(t('common.close'));
    await phone.press(t('documents.actions.approve'), card);
    await capture(phone, 'approve-sheet');
    await captureOffline(phone, 'approve-sheet');
    await phone.setNetwork('offline');
    await phone.press(t('documents.actions.approve'));
    await capture(phone, 'approvals', 'offline');
    await phone.openTab(t('tabs.Home'));
    await scrollToText(phone, t('home.waitingForYou'));
    await capture(phone, 'home', 'offline');
  },
);

defineCapture('no documents', async ({ openPhone, server, capture }) => {
  await server.run('createOrganisation', {
    name: 'New Office',
    email: 'founder@example.la',
    adminName: 'Dao P.',
  });
  const phone = await openPhone('founder');
  const { t } = phone;
  await scrollToText(phone, t('meetings.today'));
  await capture(phone, 'home', 'empty');
  await phone.press(t('documents.tasks.sign'));
  await capture(phone, 'document-tasks', 'empty');
  await phone.press(t('common.back'));
  for (const [tabKey, screen] of [
    ['tabs.Documents', 'documents'],
    ['tabs.Approvals', 'approvals'],
    ['forwarding.inboxTab', 'forward-inbox'],
    ['approvals.decided', 'approvals-decided'],
  ]) {
    await phone.openTab(t(tabKey));
    await capture(phone, screen, 'empty');
  }
});
