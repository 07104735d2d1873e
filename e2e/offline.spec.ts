import { createPhoto } from './support/files';
import { expect, test } from './support/fixtures';

/** A sample document that waits for the minister, the last approver of its chain. */
const TITLE = 'ບົດລາຍງານການຈັດຕັ້ງປະຕິບັດແຜນ ໄຕມາດ 4';
const PERSIST_DELAY_MS = 1500;

async function findDocument(api) {
  const { items } = await api.call('GET', '/documents?direction=incoming&limit=100');
  return api.call('GET', `/documents/${items.find(document => document.title === TITLE).id}`);
}

async function approveOffline(minister) {
  await minister.openTab('Approvals');
  await expect(minister.getByRole('group', TITLE)).toBeVisible();
  await minister.setNetwork('offline');
  await minister.press('Approve', minister.getByRole('group', TITLE));
  await minister.press('Approve');
  await expect(minister.getText('Approve · Waiting to send')).toBeVisible();
}

test('acceptance 10: an approval made offline is sent on reconnect', async ({ openPhone }) => {
  const minister = await openPhone('minister');
  await approveOffline(minister);

  await minister.setNetwork('online');

  await expect(minister.getText('Approval recorded')).toBeVisible();
  await minister.openDocument('incoming', TITLE);
  await expect(minister.getText('Approved by Khamla S.')).toBeVisible();
  await expect(minister.getText('In review')).toBeHidden();
});

test('a waiting approval survives a restart while offline', async ({ openPhone, connectApi }) => {
  const minister = await openPhone('minister');
  await approveOffline(minister);
  await minister.page.waitForTimeout(PERSIST_DELAY_MS);

  await minister.restart();
  await minister.openMenuItem('Waiting to send');
  await expect(minister.getByRole('group', TITLE)).toBeVisible();
  await minister.setNetwork('online');

  await expect(minister.getText('Everything has been sent')).toBeVisible();
  expect((await findDocument(await connectApi('admin'))).status).toBe('approved');
});

test('an approval of a withdrawn step stays visible with its reason until dismissed', async ({
  openPhone,
  connectApi,
}) => {
  const minister = await openPhone('minister');
  await approveOffline(minister);
  const secretariat = await connectApi('secretariat');
  await secretariat.call('POST', `/documents/${(await findDocument(secretariat)).id}/withdraw`);

  await minister.setNetwork('online');

  await minister.press('1 action was not sent. See why.');
  await expect(minister.getByRole('group', TITLE)).toContainText('The submission was withdrawn');
  await minister.press('Dismiss');
  await expect(minister.getText('Everything has been sent')).toBeVisible();
});

test('a waiting document that was never opened can be read offline after a restart', async ({
  openPhone,
  connectApi,
}) => {
  const { attachments } = await findDocument(await connectApi('minister'));
  const minister = await openPhone();
  const pageDownload = minister.page.waitForResponse(
    response => response.url().endsWith(`${attachments[0].id}/pages/1?size=reading`),
    { timeout: 90_000 },
  );
  await minister.signIn('minister');
  await pageDownload;
  await minister.page.waitForTimeout(PERSIST_DELAY_MS);
  await minister.setNetwork('offline');

  await minister.restart();
  await minister.openTab('Approvals');
  await minister.press(TITLE);
  await minister.press('Open the file');

  await expect(minister.getByRole('status').last()).toContainText('Offline');
  await expect(
    minister.getByRole('document').getByRole('img', { name: 'Page 1' }).first(),
  ).toBeAttached();
});

test('a change made while the server was restarting appears without a refresh', async ({
  openPhone,
  server,
  connectApi,
}) => {
  const member = await openPhone('member');
  await member.openTab('Documents');
  await expect(member.getText('Monthly statistics bulletin')).toBeVisible();
  await server.run('stop');
  await expect(member.getText('Offline')).toBeVisible();
  await member.setNetwork('offline');
  await server.run('start');
  await (
    await connectApi('secretariat')
  ).call('POST', '/documents', {
    direction: 'internal',
    title: 'Missed notice',
    isVisibleToAllUnits: true,
  });

  await member.setNetwork('online');

  await expect(member.getText('Missed notice')).toBeVisible();
});

test('an interrupted upload resumes without losing the form', async ({ openPhone }) => {
  const member = await openPhone('member');
  await member.press('New document');
  await member.fill('Title', 'Field report');
  await member.setNetwork('offline');
  await member.pickFiles('Photos', await createPhoto());
  await expect(member.getText('Saving needs a connection. Your input is kept.')).toBeVisible();

  await member.setNetwork('online');

  await expect(member.page.getByText(/^1 page/)).toBeVisible();
  await expect(member.getField('Title')).toHaveValue('Field report');
});

test('an action that cannot be queued is disabled offline and says why', async ({ openPhone }) => {
  const member = await openPhone('member');
  await member.openDocument('internal', 'Monthly statistics bulletin');

  await member.setNetwork('offline');

  await expect(member.getButton('Submit for approval')).toBeDisabled();
  await expect(member.getText('This needs a connection.')).toBeVisible();
});
