import { createPhoto } from '../support/files';
import { expect } from '../support/fixtures';
import { createLetterPhoto, LAO_LETTER } from '../support/letterPhotos';
import { defineCapture } from './capture';

const READING = { timeout: 90_000 };

/** Holds back the models, so that the progress stays on screen. Returns the function that releases them. */
async function holdModels({ page }) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route('**/*.onnx', route => released.then(() => route.continue()));
  return release;
}

defineCapture('scan', async ({ openPhone, capture }) => {
  const phone = await openPhone('secretariat');
  const { t } = phone;
  const releaseModels = await holdModels(phone);
  await phone.pickFiles(t('scan.title'), []);
  await capture(phone, 'scan', 'empty');
  await phone.pickFiles(t('files.sources.photos'), [
    await createLetterPhoto(LAO_LETTER),
    await createPhoto(),
  ]);
  await capture(phone, 'scan', 'loading');
  releaseModels();
  await expect(phone.getButton(t('common.continue'))).toBeEnabled(READING);
  await capture(phone, 'scan');
  await phone.openTab(t('files.page', { pageNumber: 2 }));
  await capture(phone, 'scan', 'error');
  await phone.press(t('scan.delete'));
  await capture(phone, 'scan-delete-sheet');
  await phone.press(t('scan.delete'));
  await phone.press(t('common.continue'));
  await capture(phone, 'new-document', 'suggestions');
  await phone.setNetwork('offline');
  await phone.pickFiles(t('files.sources.camera'), await createLetterPhoto(LAO_LETTER));
  await capture(phone, 'scan', 'offline');
});

defineCapture('read text', async ({ openPhone, capture }) => {
  const phone = await openPhone('secretariat');
  const { t } = phone;
  const releaseModels = await holdModels(phone);
  await phone.openDocument('incoming', 'ໜັງສືເຊີນເຂົ້າຮ່ວມກອງປະຊຸມປະຈຳປີ');
  await capture(phone, 'document', 'unread');
  await phone.press(t('scan.readText'));
  await capture(phone, 'read-text', 'loading');
  releaseModels();
  await expect(phone.getField(t('scan.text'))).toBeVisible(READING);
  await phone.press(t('common.save'));
  await phone.getButton(t('scan.showAll')).scrollIntoViewIfNeeded();
  await capture(phone, 'document', 'scanned-text');
  await phone.press(t('scan.readText'));
  await expect(phone.getField(t('scan.text'))).toBeVisible(READING);
  await capture(phone, 'read-text');
});
