import { holdRequests, selectAction } from '../support/documents';
import { pickOption } from '../support/hierarchy';
import { defineCapture, LONG_LAO_TITLE } from './capture';
import { captureHeldStates } from './documentSteps';

defineCapture(
  'forward sheet',
  async ({ openPhone, connectApi, capture, captureStates, captureFailedWrite }) => {
    const phone = await openPhone('director');
    const { t } = phone;
    const send = () => phone.press(t('common.send'));
    await phone.openDocument('incoming', 'Five-year plan: mid-term review');
    await capture(phone, 'document', 'forwarded');
    await captureStates(phone, 'forward-sheet', () => phone.press(t('documents.actions.forward')));
    await send();
    await capture(phone, 'forward-sheet', 'field-errors');
    await pickOption(phone, t('forwarding.recipient'), 'ວິໄລສັກ');
    await capture(phone, 'forward-sheet', 'recipient');
    await captureFailedWrite(phone, 'forward-send', send);

    const admin = await connectApi('admin');
    const [{ fromUnitId }] = await admin.call('GET', '/routing-rules');
    const budgetUnit = (await admin.call('GET', '/units')).find(({ name }) =>
      name.includes('Budget'),
    );
    await admin.call('PUT', `/routing-rules/${fromUnitId}`, {
      steps: [{ unitId: budgetUnit.id, label: 'other' }],
    });
    await phone.press(t('common.close'));
    await selectAction(phone, 'forward');
    await phone.getText(t('forwarding.unstaffed')).waitFor();
    await capture(phone, 'forward-sheet', 'unstaffed');

    await admin.call('DELETE', `/routing-rules/${fromUnitId}`);
    await phone.press(t('common.close'));
    await selectAction(phone, 'forward');
    await phone.choose(t('forwarding.recipientTypes.unit'));
    await pickOption(phone, t('forwarding.recipient'), 'Statistics');
    await capture(phone, 'forward-sheet', 'direct');
  },
);

defineCapture(
  'forward inbox',
  async ({ openPhone, connectApi, capture, captureOffline, captureFailedWrite, capturePrompt }) => {
    const secretariat = await connectApi('secretariat');
    const { id } = await secretariat.call('POST', '/documents', {
      direction: 'internal',
      title: LONG_LAO_TITLE,
      urgency: 'urgent',
    });
    await secretariat.call('POST', `/documents/${id}/forward`, {
      recipient: { type: 'person', id: (await connectApi('assistant')).userId },
      routeSnapshot: [],
      instruction: 'ຂໍໃຫ້ກວດຕົວເລກ ແລະ ໃຫ້ຄຳເຫັນພາຍໃນອາທິດນີ້.',
    });
    const phone = await openPhone('assistant');
    const { t } = phone;
    const inboxRequests = await holdRequests(phone, '**/forwards');
    await phone.openTab(t('tabs.Approvals'));
    await phone.openTab(t('forwarding.inboxTab'));
    await captureHeldStates(capture, phone, 'forward-inbox', inboxRequests);
    await capture(phone, 'forward-inbox');
    await captureOffline(phone, 'forward-inbox');

    for (const [command, sheet] of [
      ['mark_done', 'mark-done-sheet'],
      ['return_forward', 'return-forward-sheet'],
    ]) {
      await phone.press(t(`documents.actions.${command}`));
      await capturePrompt(phone, sheet);
      await phone.press(t('common.close'));
    }
    const passOn = () => phone.press(t('documents.actions.pass_on'));
    await passOn();
    await capture(phone, 'pass-on-sheet');
    await captureOffline(phone, 'pass-on-sheet');
    await captureFailedWrite(phone, 'pass-on-sheet', passOn);
    await phone.press(t('common.close'));
    await phone.press(LONG_LAO_TITLE);
    await capture(phone, 'document', 'to-act-on');
  },
);
