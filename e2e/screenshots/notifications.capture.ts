import { expect } from '../support/fixtures';
import { defineCapture, LONG_LAO_TITLE } from './capture';

defineCapture(
  'notifications and outbox',
  async ({ openPhone, connectApi, capture, captureStates }) => {
    const secretariat = await connectApi('secretariat');
    const { id } = await secretariat.call('POST', '/documents', {
      direction: 'internal',
      title: LONG_LAO_TITLE,
    });
    await secretariat.call('POST', `/documents/${id}/submit`, {});
    const phone = await openPhone('cabinet');
    const { t } = phone;
    await captureStates(phone, 'notifications', () => phone.press(t('notifications.title')));
    await phone.press(t('common.back'));

    await phone.openMenuItem(t('queue.waiting'));
    await capture(phone, 'outbox', 'empty');
    await phone.press(t('common.back'));
    await phone.openTab(t('tabs.Approvals'));
    await phone.press(t('documents.actions.approve'), phone.getByRole('group', LONG_LAO_TITLE));
    await phone.setNetwork('offline');
    await phone.press(t('documents.actions.approve'));
    await phone.openMenuItem(t('queue.waiting'));
    await capture(phone, 'outbox', 'offline');

    await secretariat.call('POST', `/documents/${id}/withdraw`);
    await phone.setNetwork('online');
    await expect(phone.getButton(t('queue.dismiss'))).toBeVisible();
    await capture(phone, 'outbox', 'error');
    await phone.press(t('common.back'));
    await capture(phone, 'approvals', 'refused');
  },
);
