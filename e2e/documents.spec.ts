import { readFile } from 'node:fs/promises';
import { REJECTED_TITLE, selectAction } from './support/documents';
import { createPhoto } from './support/files';
import { expect, test } from './support/fixtures';

const TITLE = 'Request for census tables';

async function registerIncomingLetter(secretariat, unitName) {
  await secretariat.press('Incoming letter');
  await secretariat.pickFiles('Camera', await createPhoto());
  await secretariat.press('Continue');
  await secretariat.fill('Title', TITLE);
  await secretariat.openField('Who can see it');
  await secretariat.choose(unitName);
  await secretariat.press('Done');
  await expect(secretariat.page.getByText(/^1 page/)).toBeVisible();
  await secretariat.press('Register');
  await expect(secretariat.getByRole('heading', TITLE)).toBeVisible();
}

async function openIncomingList(openPhone, login) {
  const phone = await openPhone(login);
  await phone.openTab('Documents');
  await phone.openTab('Incoming');
  await expect(phone.getText('Training plan for district staff')).toBeVisible();
  return phone;
}

test("acceptance 3: a registered document appears live on another unit's list", async ({
  openPhone,
}) => {
  const member = await openIncomingList(openPhone, 'member');

  await registerIncomingLetter(await openPhone('secretariat'), 'Statistics');

  await expect(member.getButton(TITLE)).toContainText('Registered');
});

test("each head approves in turn and the status changes on a member's open list", async ({
  openPhone,
}) => {
  const member = await openIncomingList(openPhone, 'member');
  const secretariat = await openPhone('secretariat');
  await registerIncomingLetter(secretariat, 'All units');
  await secretariat.press('Submit for approval');
  await expect(secretariat.getText('Khamla S.')).toBeVisible();
  await secretariat.press('Send');
  await expect(member.getButton(TITLE)).toContainText('In review');

  for (const login of ['cabinet', 'minister']) {
    const head = await openPhone(login);
    await head.openTab('Approvals');
    await head.press('Approve', head.getByRole('group', TITLE));
    await head.press('Approve');
    await expect(head.getText('Approval recorded')).toBeVisible();
  }

  await expect(member.getButton(TITLE)).toContainText('Approved');
});

test('a rejection needs a reason', async ({ openPhone }) => {
  const director = await openPhone('director');
  await director.press('Office equipment request');

  await director.press('Reject');
  await director.press('Reject');

  await expect(director.getText('This is required.')).toBeVisible();
});

test('a rejected document shows the reason above its files', async ({ openPhone }) => {
  const member = await openPhone('member');

  await member.press(REJECTED_TITLE);

  const reason = member.getByRole('group', 'Rejected by Somchai K.');
  await expect(reason).toContainText('Please attach three quotations and resubmit.');
  await expect(reason).toBeInViewport();
});

test("a returned draft shows the secretariat's reason", async ({ openPhone, connectApi }) => {
  const { id } = await (
    await connectApi('member')
  ).call('POST', '/documents', { direction: 'internal', title: TITLE });
  const secretariat = await connectApi('secretariat');
  await secretariat.call('POST', `/documents/${id}/return-to-owner`, { comment: 'Add the annex.' });
  const member = await openPhone('member');

  await member.press(TITLE);

  await expect(member.getByRole('group', 'Returned by Malaythong P.')).toContainText(
    'Add the annex.',
  );
});

test('an open form stops showing a document that the user can no longer read', async ({
  openPhone,
  connectApi,
}) => {
  const owner = await connectApi('member');
  const { id } = await owner.call('POST', '/documents', {
    direction: 'internal',
    title: TITLE,
    isDraft: true,
  });
  const member = await openPhone('member');
  await member.press(TITLE);
  await member.press('Edit');
  await expect(member.getField('Title')).toHaveValue(TITLE);

  await owner.call('POST', `/documents/${id}/discard`);
  await member.setNetwork('offline');
  await member.setNetwork('online');

  await expect(member.getText('Not available')).toBeVisible();
  await expect(member.getField('Title')).toHaveCount(0);
});

test('the owner revises a rejected document and submits it again', async ({ openPhone }) => {
  const member = await openPhone('member');
  await member.press(REJECTED_TITLE);
  await member.press('Revise');
  await member.press('Revise');
  await member.fill('Title', 'Storage room, with quotations');
  await member.press('Save');
  await expect(member.getByRole('heading', 'Storage room, with quotations')).toBeVisible();

  await member.press('Submit for approval');
  await member.press('Send');

  await expect(member.getButton('Withdraw')).toBeVisible();
});

test("the secretariat registers a member's draft from To register", async ({ openPhone }) => {
  const member = await openPhone('member');
  await member.press('New document');
  await member.fill('Title', TITLE);
  await member.press('Send to secretariat');

  const secretariat = await openPhone('secretariat');
  await secretariat.press('To register');
  await secretariat.press(TITLE);
  await secretariat.press('Register');
  await secretariat.press('Register');

  await expect(member.getByRole('heading', /^\d{4}\/ພນ$/)).toBeVisible();
});

test('a half-filled form survives a restart', async ({ openPhone }) => {
  const member = await openPhone('member');
  await member.press('New document');
  await member.fill('Title', TITLE);

  await member.restart();
  await member.press('New document');

  await expect(member.getField('Title')).toHaveValue(TITLE);
});

test('a taken reference number is refused beside its field', async ({ openPhone }) => {
  const secretariat = await openPhone('secretariat');
  const registerWithNumber = async () => {
    await secretariat.press('New document');
    await secretariat.fill('Title', TITLE);
    await secretariat.fill('Reference number', '900/ພນ');
    await secretariat.press('Register');
  };
  await registerWithNumber();
  await secretariat.press('Back');

  await registerWithNumber();

  await expect(
    secretariat.getText("Number 900/ພນ is already in this year's register."),
  ).toBeVisible();
});

test('a refused file says why', async ({ openPhone }) => {
  const member = await openPhone('member');
  await member.press('New document');

  await member.pickFiles('Files', {
    name: 'empty.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(0),
  });

  await expect(member.getText('The file is empty.')).toBeVisible();
});

test('the viewer shows the pages of an attachment', async ({ openPhone }) => {
  const member = await openPhone('member');
  await member.openDocument('internal', 'Monthly statistics bulletin');

  await member.press('Open the file');

  await expect(member.getText('Page 1 of 3')).toBeVisible();
  await expect(member.getByRole('img', 'Page 2')).toBeAttached();
});

test('a saved attachment keeps its Lao name', async ({ openPhone }) => {
  const member = await openPhone('member');
  await member.openDocument('internal', 'ໃບສະເໜີຂໍງົບປະມານຝຶກອົບຮົມ');
  await member.press('Open the file');

  const [download] = await Promise.all([
    member.page.waitForEvent('download'),
    member.press('Save'),
  ]);

  expect(download.suggestedFilename()).toBe('ໃບສະເໜີຂໍງົບປະມານຝຶກອົບຮົມ.pdf');
  expect((await readFile(await download.path(), 'latin1')).slice(0, 5)).toBe('%PDF-');
});

test("an edit that conflicts with another user's keeps the changes of both", async ({
  openPhone,
  connectApi,
}) => {
  const admin = await connectApi('admin');
  const fields = { direction: 'internal', title: TITLE, isVisibleToAllUnits: true };
  const { id } = await admin.call('POST', '/documents', fields);
  const secretariat = await openPhone('secretariat');
  await secretariat.openDocument('internal', TITLE);
  await selectAction(secretariat, 'edit');
  await secretariat.fill('Title', 'Census tables');
  await admin.call('PUT', `/documents/${id}`, { ...fields, urgency: 'urgent', revision: 1 });

  await secretariat.press('Save');
  await secretariat.getText(secretariat.t('errors.DOCUMENT_MERGED')).waitFor();
  await secretariat.press('Save');

  await expect
    .poll(() => admin.call('GET', `/documents/${id}`))
    .toMatchObject({ title: 'Census tables', urgency: 'urgent' });
});
