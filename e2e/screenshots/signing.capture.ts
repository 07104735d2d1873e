import { createLetter, dragBy, drawSignature, getVerificationUrl } from '../support/signing';
import { defineCapture } from './capture';

const SAMPLE_TITLE = 'Joint instruction on budget reporting';

defineCapture('signing', async ({ openPhone, capture, connectApi, server }) => {
  const phone = await openPhone('cabinet');
  const { t, page } = phone;
  await capture(phone, 'home', 'to-sign');
  await phone.openMenuItem(t('signing.savedTitle'));
  await capture(phone, 'saved-signature');
  await phone.press(t('common.back'));
  await phone.press(SAMPLE_TITLE);
  await page.mouse.wheel(0, 300);
  await capture(phone, 'document', 'signing');
  await phone.press(t('documents.actions.decline_signature'));
  await capture(phone, 'decline-sheet');
  await phone.press(t('common.close'));
  await phone.press(t('documents.actions.sign'));
  await capture(phone, 'place-signature');
  const mark = phone.getByRole('img', t('signing.yourMark'));
  await dragBy(page, mark, 70, 0);
  await capture(phone, 'place-signature', 'overlap');
  await dragBy(page, mark, -70, 0);
  await phone.press(t('signing.drawNew'));
  await drawSignature(phone);
  await capture(phone, 'draw-signature');
  await phone.press(t('common.continue'));
  await phone.setNetwork('offline');
  await phone.press(t('signing.previousPage'));
  await capture(phone, 'place-signature', 'offline');
  await phone.press(t('signing.nextPage'));
  await phone.press(t('signing.confirmWithPin'));
  await capture(phone, 'confirm-signature');
  await phone.enterPin();
  await capture(phone, 'document', 'signature-waiting');

  const api = await connectApi('cabinet');
  const [{ id }] = (await api.call('GET', '/documents?task=sign')).items;
  await page.goto(await getVerificationUrl(server, api, id));
  await capture(phone, 'verification-page');
});

defineCapture('sign request', async ({ openPhone, capture, connectApi }) => {
  const api = await connectApi('secretariat');
  await api.call('POST', '/documents', { direction: 'internal', title: 'Notice without a file' });
  await createLetter(api, 'Instruction on field allowances');
  const phone = await openPhone('secretariat');
  const { t } = phone;
  await phone.openMenuItem(t('signing.savedTitle'));
  await capture(phone, 'saved-signature', 'empty');
  await phone.press(t('common.back'));
  await phone.openDocument('internal', 'Notice without a file');
  await phone.press(t('common.moreActions'));
  await phone.press(t('documents.actions.request_signatures'));
  await capture(phone, 'request-signatures', 'empty');
  await phone.press(t('common.close'));
  await phone.press(t('common.back'));

  await phone.openDocument('internal', 'Instruction on field allowances');
  await phone.press(t('common.moreActions'));
  await phone.press(t('documents.actions.request_signatures'));
  await phone.press(t('signing.sendRequest'));
  await capture(phone, 'request-signatures', 'error');
  await phone.press(t('signing.addSigners'));
  await phone.choose('Bounmy P.');
  await phone.choose('Khamla S.');
  await phone.press(t('common.done'));
  await capture(phone, 'request-signatures');
  await phone.press(t('signing.sendRequest'));
  await phone.getButton(t('documents.actions.remind_signers')).waitFor();
  await capture(phone, 'document', 'signing-owner');
  await phone.press(t('common.back'));
  await phone.press(t('common.clear'));
  await phone.openTab(t('documents.directions.outgoing'));
  await capture(phone, 'documents', 'signing');
});
