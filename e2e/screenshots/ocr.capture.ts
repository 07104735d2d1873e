import { holdRequests, SCANNED_TITLE } from '../support/documents';
import { createPhoto } from '../support/files';
import { expect } from '../support/fixtures';
import { createLetterPhoto, LAO_LETTER } from '../support/letterPhotos';
import { defineCapture } from './capture';
import { scrollToText } from './documentSteps';

const READING = { timeout: 90_000 };

defineCapture('scan', async ({ openPhone, capture }) => {
  const phone = await openPhone('secretariat');
  const { t } = phone;
  const modelRequests = await holdRequests(phone, '**/*.onnx');
  await phone.pickFiles(t('scan.title'), []);
  await capture(phone, 'scan', 'empty');
  await phone.pickFiles(t('files.sources.photos'), [
    await createLetterPhoto(LAO_LETTER),
    await createPhoto(),
  ]);
  await capture(phone, 'scan', 'loading');
  modelRequests.release();
  await expect(phone.getButton(t('common.continue'))).toBeEnabled(READING);
  await capture(phone, 'scan');
  await phone.openTab(t('files.page', { pageNumber: 2 }));
  await capture(phone, 'scan', 'error');
  await phone.press(t('scan.delete'));
  await capture(phone, 'scan-delete-sheet');
  await phone.press(t('scan.delete'));
  await phone.press(t('common.continue'));
  // The file's caption starts with its page count once it is uploaded.
  await phone.getText(new RegExp(`^${t('files.pageCount', { count: 1 })}`)).waitFor();
  await capture(phone, 'new-document', 'suggestions');
  await phone.setNetwork('offline');
  await phone.pickFiles(t('files.sources.camera'), await createLetterPhoto(LAO_LETTER));
  await capture(phone, 'scan', 'offline');
});

defineCapture('read text', async ({ openPhone, capture, captureOffline, captureFailedWrite }) => {
  const phone = await openPhone('secretariat');
  const { t } = phone;
  const modelRequests = await holdRequests(phone, '**/*.onnx');
  await phone.openDocument('incoming', SCANNED_TITLE);
  await scrollToText(phone, t('scan.readText'));
  await capture(phone, 'document', 'unread');
  await phone.press(t('scan.readText'));
  await capture(phone, 'read-text', 'loading');
  modelRequests.fail();
  await phone.getText(t('scan.unreadable')).waitFor();
  await capture(phone, 'read-text', 'error');
  modelRequests.release();
  await phone.press(t('common.tryAgain'));
  await expect(phone.getField(t('scan.text'))).toBeVisible(READING);
  await phone.press(t('common.save'));
  await phone.getButton(t('scan.showAll')).scrollIntoViewIfNeeded();
  await capture(phone, 'document', 'scanned-text');
  await phone.press(t('scan.readText'));
  await expect(phone.getField(t('scan.text'))).toBeVisible(READING);
  await capture(phone, 'document-text');
  await captureOffline(phone, 'document-text');
  await captureFailedWrite(phone, 'document-text', () => phone.press(t('common.save')));
});
