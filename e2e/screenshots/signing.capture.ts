import { holdRequests, selectAction, SIGNING_TITLE } from '../support/documents';
import {
  createLetter,
  dragBy,
  drawSignature,
  getMark,
  getVerificationUrl,
} from '../support/signing';
import { defineCapture, LONG_LAO_TITLE } from './capture';
import { captureActionSheets, captureHeldStates, scrollToText } from './documentSteps';

defineCapture('signing', async ({ openPhone, connectApi, server, capture, capturePrompt }) => {
  const phone = await openPhone();
  const { t, page } = phone;
  const pageRequests = await holdRequests(phone, /pages\/2\?size=reading/);
  await phone.signIn('cabinet');
  await phone.press(SIGNING_TITLE);
  await scrollToText(phone, t('signing.yourTurn'));
  await capture(phone, 'document', 'signing');
  await captureActionSheets(capturePrompt, phone, ['decline_signature']);
  await phone.press(t('documents.actions.sign'));
  await captureHeldStates(capture, phone, 'place-signature', pageRequests);
  await capture(phone, 'place-signature');
  const mark = getMark(phone);
  await dragBy(page, mark, 70, 0);
  await capture(phone, 'place-signature', 'overlap');
  await dragBy(page, mark, -70, 0);
  await phone.press(t('files.pageOf', { pageNumber: 2, pageCount: 2 }));
  await capture(phone, 'page-sheet');
  await phone.press(t('common.done'));
  await capture(phone, 'page-sheet', 'error');
  await phone.press(t('common.close'));

  await phone.press(t('signing.drawNew'));
  await capture(phone, 'draw-signature', 'empty');
  await drawSignature(phone);
  await capture(phone, 'draw-signature');
  await phone.press(t('common.continue'));
  await phone.setNetwork('offline');
  await capture(phone, 'place-signature', 'offline');
  await phone.press(t('signing.confirmWithPin'));
  await capture(phone, 'confirm-signature');
  await phone.enterPin('111111');
  await phone.getText(t('pin.wrong', { count: 4 })).waitFor();
  await capture(phone, 'confirm-signature', 'error');
  await phone.enterPin();
  await phone.getText(t('signing.yourTurn')).waitFor();
  await capture(phone, 'document', 'signature-waiting');

  const api = await connectApi('cabinet');
  const [{ id }] = (await api.call('GET', '/documents?task=sign')).items;
  await page.goto(await getVerificationUrl(server, api, id));
  await capture(phone, 'verification-page');
});

defineCapture(
  'saved signature',
  async ({ openPhone, capture, captureStates, captureFailedWrite, captureForm, capturePrompt }) => {
    const phone = await openPhone('minister');
    const { t } = phone;
    await captureStates(phone, 'saved-signature', () =>
      phone.openMenuItem(t('signing.savedTitle')),
    );
    await phone.press(t('signing.deleteSaved'));
    await capturePrompt(phone, 'delete-signature-sheet');
    await phone.press(t('signing.deleteSaved'));
    await phone.getText(t('signing.noSavedTitle')).waitFor();
    await capture(phone, 'saved-signature', 'empty');
    await phone.press(t('signing.drawNew'));
    await drawSignature(phone);
    await captureForm(phone, 'signature-editor');
    await captureFailedWrite(phone, 'signature-editor', () => phone.press(t('common.save')));
    await phone.press(t('common.back'));
    await phone.press(t('common.back'));
    await phone.openDocument('outgoing', SIGNING_TITLE);
    await capture(phone, 'document', 'sign-blocked');
  },
);

defineCapture(
  'sign request',
  async ({ openPhone, connectApi, capture, captureOffline, captureFailedWrite, capturePrompt }) => {
    const api = await connectApi('secretariat');
    await api.call('POST', '/documents', { direction: 'internal', title: 'Notice without a file' });
    const { id } = await createLetter(api, LONG_LAO_TITLE);
    const phone = await openPhone('secretariat');
    const { t } = phone;
    const sendRequest = () => phone.press(t('signing.sendRequest'));
    await phone.openTab(t('tabs.Documents'));
    await phone.press('Notice without a file');
    await selectAction(phone, 'request_signatures');
    await capture(phone, 'request-signatures', 'empty');
    await phone.press(t('common.close'));
    await phone.press(t('common.back'));

    await phone.press(LONG_LAO_TITLE);
    await phone.press(t('scan.readText'));
    await capture(phone, 'file-choice-sheet');
    await phone.press(t('common.close'));
    await selectAction(phone, 'request_signatures');
    await sendRequest();
    await capture(phone, 'request-signatures', 'field-errors');
    await phone.press(t('signing.addSigners'));
    await phone.choose('Malaythong P.');
    await phone.choose('ວິໄລສັກ');
    await capture(phone, 'signer-picker');
    await phone.press(t('common.done'));
    await scrollToText(phone, t('signing.addSigners'));
    await capture(phone, 'request-signatures');
    await captureOffline(phone, 'request-signatures');
    await captureFailedWrite(phone, 'request-signatures', sendRequest);
    await sendRequest();

    await phone.press(t('documents.actions.sign'));
    await phone.getText(t('signing.padHint')).waitFor();
    await api.call('POST', `/documents/${id}/cancel-signing`, {});
    await phone.getText(t('signing.closedTitle')).waitFor();
    await capture(phone, 'place-signature', 'empty');
    await phone.press(t('common.close'));
    await phone.press(t('common.back'));
    await phone.openDocument('outgoing', SIGNING_TITLE);
    await capture(phone, 'document', 'signing-owner');
    await captureActionSheets(capturePrompt, phone, ['remind_signers', 'cancel_signing']);
  },
);
