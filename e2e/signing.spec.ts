import { readFile } from 'node:fs/promises';
import { SIGNING_TITLE } from './support/documents';
import { expect, test } from './support/fixtures';
import {
  createLetter,
  createSignRequest,
  dragBy,
  drawSignature,
  getMark,
  getVerificationUrl,
  interruptNextDownload,
} from './support/signing';

const TITLE = 'Instruction on field allowances';

const getSignerRow = (phone, name) => phone.getByRole('group', name);

async function saveOpenFile(phone) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.press('Save')]);
  return readFile(await download.path());
}

test('acceptance 4: the second signer cannot sign before the first', async ({
  openPhone,
  connectApi,
}) => {
  await createLetter(await connectApi('secretariat'), TITLE);
  const owner = await openPhone('secretariat');
  await owner.openDocument('internal', TITLE);
  await owner.press('More actions');
  await owner.press('Request signatures');
  await owner.press('Add signers');
  await owner.choose('Noy T.');
  await owner.choose('Manivanh V.');
  await owner.press('Done');
  await owner.press('Move Manivanh V. earlier');
  await owner.press('Send request');
  await expect(owner.getText('Signing 0/2')).toBeVisible();

  const secondSigner = await openPhone('member');
  await secondSigner.openDocument('internal', TITLE);

  await expect(secondSigner.getButton('Sign')).toBeDisabled();
  await expect(secondSigner.getText('Manivanh V. has not signed')).toBeVisible();
});

test('acceptance 5: the first signer draws and signs, and the second is pending', async ({
  openPhone,
  connectApi,
}) => {
  await createSignRequest(await connectApi('secretariat'), TITLE, [
    await connectApi('director'),
    await connectApi('member'),
  ]);
  const signer = await openPhone('director');
  await signer.press(TITLE);

  await signer.press('Sign');
  await drawSignature(signer);
  await signer.press('Continue');
  await signer.press('Confirm with PIN');
  await signer.enterPin();

  await expect(
    getSignerRow(signer, 'Manivanh V.').getByRole('img', { name: 'Signed' }),
  ).toBeVisible();
  await expect(getSignerRow(signer, 'Noy T.').getByText('Pending')).toBeVisible();
});

test('the server stores the mark where the signer dragged and resized it', async ({
  openPhone,
  connectApi,
}) => {
  const ownerApi = await connectApi('secretariat');
  const documentId = await createSignRequest(ownerApi, TITLE, [
    await connectApi('cabinet'),
    await connectApi('member'),
  ]);
  const signer = await openPhone('cabinet');
  await signer.press(TITLE);
  await signer.press('Sign');
  await signer.press('Previous page');
  await expect(signer.getByRole('img', 'Page 1')).toBeVisible();
  const initialBox = await getMark(signer).boundingBox();

  await dragBy(signer.page, getMark(signer), -120, -90);
  await dragBy(signer.page, signer.getByRole('img', 'Resize handle'), 40, 20);
  const markBox = await getMark(signer).boundingBox();
  const pageBox = await signer.getByRole('img', 'Page 1').first().boundingBox();
  await signer.press('Confirm with PIN');
  await signer.enterPin();

  await expect(signer.getText('1 of 2 signed')).toBeVisible();
  expect(markBox.x).toBeLessThan(initialBox.x - 100);
  expect(markBox.width).toBeGreaterThan(initialBox.width + 30);
  const { signRequest } = await ownerApi.call('GET', `/documents/${documentId}`);
  expect(signRequest.occupiedPlacements).toMatchObject([
    {
      pageNumber: 1,
      x: expect.closeTo((markBox.x - pageBox.x) / pageBox.width, 2),
      y: expect.closeTo((markBox.y - pageBox.y) / pageBox.height, 2),
      width: expect.closeTo(markBox.width / pageBox.width, 2),
    },
  ]);
});

test('a signature made offline between two restarts is sent on reconnect', async ({
  openPhone,
}) => {
  const signer = await openPhone('cabinet');
  await signer.press(SIGNING_TITLE);
  await signer.press('Sign');
  await expect(getMark(signer)).toBeVisible();
  await signer.page.waitForFunction(() =>
    Object.values(localStorage).some(value => value.includes('savedSignature')),
  );
  await signer.setNetwork('offline');
  await signer.restart();

  await signer.press(SIGNING_TITLE);
  await signer.press('Sign');
  await signer.press('Confirm with PIN');
  await signer.enterPin();
  await expect(signer.getText('Sign · Waiting to send')).toBeVisible();
  await signer.restart();
  await signer.press(SIGNING_TITLE);
  await expect(signer.getText('Sign · Waiting to send')).toBeVisible();
  await signer.setNetwork('online');

  await expect(signer.getText('2 of 3 signed')).toBeVisible();
});

test('a queued signature on a withdrawn request is refused with that reason', async ({
  openPhone,
  connectApi,
}) => {
  const ownerApi = await connectApi('secretariat');
  const documentId = await createSignRequest(ownerApi, TITLE, [await connectApi('cabinet')]);
  const signer = await openPhone('cabinet');
  await signer.press(TITLE);
  await signer.press('Sign');
  await signer.press('Confirm with PIN');
  await signer.setNetwork('offline');
  await signer.enterPin();
  await expect(signer.getText('Sign · Waiting to send')).toBeVisible();

  await ownerApi.call('POST', `/documents/${documentId}/cancel-signing`, {});
  await signer.setNetwork('online');

  await expect(
    signer.getText('The request to sign was withdrawn before your answer arrived.'),
  ).toBeVisible();
});

test('the viewer shows the new version after a signature, without the native PDF view', async ({
  openPhone,
  connectApi,
}) => {
  await createSignRequest(await connectApi('secretariat'), TITLE, [await connectApi('cabinet')]);
  const signer = await openPhone('cabinet');
  async function readLastPage() {
    await signer.press('Open the file');
    const image = signer.getByRole('img', 'Page 2').last();
    await expect(image).toBeAttached();
    return image.evaluate(async ({ src }) => (await (await fetch(src)).blob()).size);
  }
  await signer.press(TITLE);
  const unsignedPageBytes = await readLastPage();
  await expect(signer.getButton('Show the original PDF')).toBeVisible();
  await signer.press('Close');

  await signer.press('Sign');
  await signer.press('Confirm with PIN');
  await signer.enterPin();
  await expect(signer.getText('1 of 1 signed')).toBeVisible();

  expect(await readLastPage()).toBeGreaterThan(unsignedPageBytes);
  await expect(signer.getButton('Show the original PDF')).toHaveCount(0);
});

test('an interrupted download is discarded, so the next attempt saves the whole file', async ({
  openPhone,
  connectApi,
}) => {
  const api = await connectApi('cabinet');
  const [{ id }] = (await api.call('GET', '/documents?task=sign')).items;
  const { attachments } = await api.call('GET', `/documents/${id}`);
  const phone = await openPhone('cabinet');
  await phone.press(SIGNING_TITLE);
  await phone.press('Open the file');
  await interruptNextDownload(phone.page);
  await phone.press('Save');
  await expect(phone.getText('The server cannot be reached. Check your connection.')).toBeVisible();

  const buffer = await saveOpenFile(phone);

  expect(buffer.length).toBe(attachments.find(file => !file.isSuperseded).sizeBytes);
});

test('the public page tells a signed file from an altered copy', async ({
  openPhone,
  connectApi,
  server,
}) => {
  const phone = await openPhone('cabinet');
  await phone.press(SIGNING_TITLE);
  await phone.press('Open the file');
  const buffer = await saveOpenFile(phone);
  const api = await connectApi('cabinet');
  const [{ id }] = (await api.call('GET', '/documents?task=sign')).items;
  const { page } = phone;
  const chooseFile = buffer =>
    page
      .locator('input')
      .setInputFiles({ name: 'letter.pdf', mimeType: 'application/pdf', buffer });

  await page.goto(await getVerificationUrl(server, api, id));

  await chooseFile(buffer);
  await expect(page.getByText('This file is exactly the latest signed version.')).toBeVisible();
  await chooseFile(Buffer.concat([buffer, Buffer.from('\n')]));
  await expect(page.getByText('This file is not a signed version.')).toBeVisible();
});
