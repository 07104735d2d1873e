import { SCANNED_TITLE } from './support/documents';
import { createPhoto } from './support/files';
import { expect, test } from './support/fixtures';
import { createLetterPhoto, ENGLISH_LETTER, LAO_LETTER } from './support/letterPhotos';

const READING = { timeout: 60_000 };
const TITLE = 'Photographed letter';
const UNREADABLE = 'Text could not be read';

const createNote = (text, options = {}) => createLetterPhoto([text], { height: 280, ...options });

async function waitForReading(phone) {
  await expect(phone.getButton('Continue')).toBeEnabled(READING);
}

async function startScan(phone, photo) {
  await phone.pickFiles('Scan', photo);
  await waitForReading(phone);
}

async function continueToForm(phone, pageCount = 1) {
  await phone.press('Continue');
  await expect(phone.page.getByText(/^1 page/)).toHaveCount(pageCount);
}

const letters = [
  { language: 'a Lao', lines: LAO_LETTER, word: 'ໄພພິບັດ' },
  { language: 'an English', lines: ENGLISH_LETTER, word: 'irrigation' },
];

for (const { language, lines, word } of letters) {
  test(`acceptance 11: ${language} page is read and found by a word of its text`, async ({
    openPhone,
  }) => {
    const phone = await openPhone('secretariat');
    await phone.press('New document');
    await phone.pickFiles('Camera', await createLetterPhoto(lines));
    await expect(phone.getField('Text of page 1')).toHaveValue(new RegExp(word), READING);
    await continueToForm(phone);
    await phone.fill('Title', TITLE);
    await phone.press('Register');
    await expect(phone.getByRole('heading', 'Scanned text')).toBeVisible();
    await phone.press('Back');

    await phone.openTab('Documents');
    await phone.openTab('Internal');
    await phone.fill(phone.t('documents.searchPlaceholder'), word);

    await expect(phone.getByRole('button', 'Monthly statistics bulletin')).toHaveCount(0);
    await expect(phone.getByRole('button', TITLE)).toBeVisible();
  });
}

test("the clerk confirms the letter's subject, number and date", async ({ openPhone }) => {
  const phone = await openPhone('secretariat');
  await startScan(phone, await createLetterPhoto(LAO_LETTER));
  await continueToForm(phone);

  for (const name of ['title', 'senderRefNo', 'senderDate'])
    await phone.press(
      'Use',
      phone.getByRole('group', `Suggested: ${phone.t(`documents.fields.${name}`)}`),
    );

  await expect(phone.getField('Title')).toHaveValue(/ປະມານສ້ອມແປງ/);
  await expect(phone.getField(phone.t('documents.fields.senderRefNo'))).toHaveValue('482/ຍທຂ');
  await expect(phone.getByRole('button', /14 Jan/)).toBeVisible();
});

test('rotated, retaken, reordered and corrected pages reach the form in order', async ({
  openPhone,
}) => {
  const phone = await openPhone('member');
  await startScan(phone, await createNote('A page that was turned', { angle: 270 }));
  await phone.press('Rotate');
  await expect(phone.getField('Text of page 1')).toHaveValue('A page that was turned', READING);
  await phone.pickFiles('Add from photos', [await createPhoto(), await createPhoto()]);
  await phone.press('Delete');
  await phone.press('Delete');
  await phone.pickFiles('Retake', await createNote('The cover page'));
  await expect(phone.getField('Text of page 2')).toHaveValue('The cover page', READING);
  await phone.fill('Text of page 2', 'The corrected cover');
  await phone.press('Earlier');

  await continueToForm(phone, 2);

  await expect(phone.getField('Scanned text')).toHaveValue(
    'The corrected cover\n\nA page that was turned',
  );
});

test('a photo is read upright in each EXIF orientation', async ({ openPhone }) => {
  const orientations = [1, 2, 3, 4, 5, 6, 7, 8];
  const texts = orientations.map(orientation => `Camera position ${orientation}`);
  const [firstPhoto, ...otherPhotos] = await Promise.all(
    orientations.map((orientation, index) => createNote(texts[index], { orientation })),
  );
  const phone = await openPhone('member');
  await startScan(phone, firstPhoto);
  await phone.pickFiles('Add from photos', otherPhotos);
  await expect(phone.getText('Page 2 of 8')).toBeVisible();
  await waitForReading(phone);

  await continueToForm(phone, orientations.length);

  await expect(phone.getField('Scanned text')).toHaveValue(texts.join('\n\n'));
});

test('a photo without text says so and is kept', async ({ openPhone }) => {
  const phone = await openPhone('member');

  await startScan(phone, await createPhoto());

  await expect(phone.getText(UNREADABLE)).toBeVisible();
  await continueToForm(phone);
  await expect(phone.getText('Page 1.jpg')).toBeVisible();
});

test('the photo is kept for another attempt when the model fails to load', async ({
  openPhone,
}) => {
  const phone = await openPhone('member');
  await phone.page.route('**/*.onnx', route => route.fulfill({ status: 404 }));
  await startScan(phone, await createNote('A readable page'));
  await expect(phone.getText(UNREADABLE)).toBeVisible();
  await phone.page.unroute('**/*.onnx');

  await phone.press('Try again');

  await expect(phone.getField('Text of page 1')).toHaveValue('A readable page', READING);
});

test('a page photographed offline is read when the connection returns', async ({ openPhone }) => {
  const phone = await openPhone('member');
  await phone.setNetwork('offline');
  await startScan(phone, await createNote('A readable page'));
  await expect(
    phone.getText('Reading text needs a connection. Your pages are kept.'),
  ).toBeVisible();

  await phone.setNetwork('online');

  await expect(phone.getField('Text of page 1')).toHaveValue('A readable page', READING);
});

test('Read text saves the text of a scanned PDF', async ({ openPhone }) => {
  const phone = await openPhone('secretariat');
  await phone.openDocument('incoming', SCANNED_TITLE);

  await phone.press('Read text');
  await expect(phone.getField('Scanned text')).toHaveValue(/ປະສານງານ/, READING);
  await phone.press('Save');

  await expect(phone.page.getByText(/^ສາທາລະນະລັດ/)).toBeVisible();
});
