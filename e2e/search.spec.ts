import { createDocx } from '../server/dev/sample/docx';
import { REPORT_TITLE, SCANNED_TITLE } from './support/documents';
import { expect, test } from './support/fixtures';

test('finds a word inside an attachment and shows it in its stored spelling', async ({
  openPhone,
}) => {
  const phone = await openPhone('member');
  await phone.openTab('Documents');
  await phone.openTab('Incoming');

  await phone.fill(phone.t('documents.searchPlaceholder'), 'ຄອງເຫມືອງ');

  await expect(phone.getButton(REPORT_TITLE).getByText('ຄອງເໝືອງ', { exact: true })).toBeVisible();
});

test('widens a search that finds nothing in its tab to all documents', async ({ openPhone }) => {
  const phone = await openPhone('member');
  await phone.openTab('Documents');
  await phone.fill(phone.t('documents.searchPlaceholder'), 'audit schedule');

  await phone.press('Search all documents');

  await expect(phone.getButton('Annual audit schedule')).toBeVisible();
});

test('summarises a Lao document and keeps the summary for offline reading', async ({
  openPhone,
}) => {
  const phone = await openPhone('member');
  await phone.openDocument('incoming', REPORT_TITLE);
  const card = phone.getByRole('group', 'Summary');

  await phone.press('Summarise');
  await expect(card).toContainText('ອະນຸມັດງົບປະມານເພີ່ມ', { timeout: 30_000 });
  await phone.setNetwork('offline');
  await phone.press('Back');
  await phone.press(REPORT_TITLE);

  await expect(card).toContainText('Machine-generated');
  await expect(card).toContainText('ອະນຸມັດງົບປະມານເພີ່ມ');
});

test('says when only the first 30 pages were summarised', async ({ openPhone, connectApi }) => {
  const { call } = await connectApi('secretariat');
  const paragraphs = Array.from(
    { length: 3000 },
    (_, index) => `Village ${index} needs a new primary school.`,
  );
  const file = await call('POST', '/files?name=survey.docx', createDocx(paragraphs));
  await call('POST', '/documents', {
    direction: 'internal',
    title: 'School survey',
    fileIds: [file.id],
  });
  const phone = await openPhone('secretariat');
  await phone.openDocument('internal', 'School survey');

  await phone.press('Summarise');

  await expect(phone.getText('Only the first 30 pages were summarised.')).toBeVisible({
    timeout: 30_000,
  });
});

test('says that a scan has no text to summarise, and keeps the document usable', async ({
  openPhone,
}) => {
  const phone = await openPhone('secretariat');
  await phone.openDocument('incoming', SCANNED_TITLE);

  await phone.press('Summarise');

  await expect(phone.getText(phone.t('errors.SUMMARY_NO_TEXT'))).toBeVisible({ timeout: 30_000 });
  await expect(phone.getButton(phone.t('documents.actions.submit'))).toBeEnabled();
});

test('disables Summarise offline and says why', async ({ openPhone }) => {
  const phone = await openPhone('member');
  await phone.openDocument('incoming', REPORT_TITLE);

  await phone.setNetwork('offline');

  await expect(phone.getButton('Summarise')).toBeDisabled();
  await expect(phone.getByRole('group', 'Summary')).toContainText(
    phone.t('common.needsConnection'),
  );
});
