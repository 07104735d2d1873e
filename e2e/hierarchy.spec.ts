import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { getLocalDate, pickDate, pickOption } from './support/hierarchy';

const SAMPLE_TITLE = 'Training plan for district staff';

test("acceptance 6: a submitted item reaches the deputy's inbox marked as acting for", async ({
  openPhone,
  connectApi,
}) => {
  const [head, deputy] = await Promise.all([openPhone('cabinet'), openPhone('member')]);
  await head.openMenuItem('Acting deputies');
  await head.press('Appoint a deputy');
  await pickOption(head, 'Deputy', 'Noy T.');
  await pickDate(head, 'Last day', getLocalDate(1));
  await head.press('Appoint');
  await expect(head.getByRole('group', 'Noy T.')).toContainText('Active');
  await head.press('Back');
  await head.openTab('Approvals');
  await expect(head.getText(/^Acting: Noy T\. until /)).toBeVisible();

  const secretariat = await connectApi('secretariat');
  const { id } = await secretariat.call('POST', '/documents', {
    direction: 'internal',
    title: 'Archive shelving',
  });
  await secretariat.call('POST', `/documents/${id}/submit`, {});

  await deputy.openTab('Approvals');
  await expect(deputy.getByRole('group', 'Archive shelving')).toContainText('Acting for Bounmy P.');
});

test('acceptance 7: the forward sheet lists the routing steps before Send', async ({
  openPhone,
}) => {
  const director = await openPhone('director');
  await director.openDocument('incoming', SAMPLE_TITLE);

  await director.press('Forward');
  await pickOption(director, 'Recipient', 'Khamla S.');

  await expect(director.page.getByRole('dialog').last()).toContainText(
    /Office assistant.*Planning Office.*Ministry secretariat.*Records.*Khamla S\..*Send/,
  );
  await director.press('Send');
  await expect(director.getText('Now with ນາງ ນ້ຳທິບ ແກ້ວມະນີ')).toBeVisible();
});

test('the forward sheet shows the new route if the rule changed after it opened', async ({
  openPhone,
  connectApi,
}) => {
  const director = await openPhone('director');
  await director.openDocument('incoming', SAMPLE_TITLE);
  await director.press('Forward');
  await pickOption(director, 'Recipient', 'Khamla S.');
  const admin = await connectApi('admin');
  const [rule] = await admin.call('GET', '/routing-rules');
  await admin.call('DELETE', `/routing-rules/${rule.fromUnitId}`);

  await director.press('Send');

  await expect(director.getText('The route has changed. Check it and send again.')).toBeVisible();
  await expect(director.getText('Direct delivery')).toBeVisible();
});

test('an admin removes a member and hands over their documents', async ({ openPhone }) => {
  const [admin, member] = await Promise.all([openPhone('admin'), openPhone('member')]);
  await admin.openAdministrationItem('Members');
  await admin.press('Noy T.');

  await admin.press('Remove member');
  await pickOption(admin, 'Who takes over', 'Linh N.');
  await admin.press('Remove member');

  await expect(admin.getText('Member removed')).toBeVisible();
  await expect(member.getText('You are no longer a member.')).toBeVisible();
});

test('the secretariat saves the register book', async ({ openPhone }) => {
  const secretariat = await openPhone('secretariat');
  await secretariat.openMenuItem('Register book');
  await pickDate(secretariat, 'First day', getLocalDate(-30));

  const [download] = await Promise.all([
    secretariat.page.waitForEvent('download'),
    secretariat.press('Save'),
  ]);

  expect(download.suggestedFilename()).toBe(
    `register-incoming-${getLocalDate(-30)}-${getLocalDate(0)}.xlsx`,
  );
  expect((await readFile(await download.path())).toString('latin1')).toContain('xl/workbook.xml');
});

test('the forward sheet keeps Send in view on a small phone', async ({ openPhone }) => {
  const director = await openPhone('director', { viewport: { width: 360, height: 640 } });
  await director.openDocument('incoming', SAMPLE_TITLE);

  await director.press('Forward');

  await expect(director.getButton('Send')).toBeInViewport({ ratio: 1 });
});

test('the Members screen leads to the join code', async ({ openPhone }) => {
  const admin = await openPhone('admin');
  await admin.openAdministrationItem('Members');

  await admin.press('Invite');

  await expect(admin.getText('CHAMPA27')).toBeVisible();
});

test("a member's unsaved position title is restored when their sheet reopens", async ({
  openPhone,
}) => {
  const admin = await openPhone('admin');
  await admin.openAdministrationItem('Members');
  await admin.press('Noy T.');
  await admin.fill('Position title (optional)', 'Senior statistician');

  await admin.press('Close');
  await admin.press('Noy T.');

  await expect(admin.getField('Position title (optional)')).toHaveValue('Senior statistician');
});
