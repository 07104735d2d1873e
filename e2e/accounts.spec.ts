import { expect, test } from './support/fixtures';

test('acceptance 1: a new user registers by email and sees the Join screen', async ({
  openPhone,
}) => {
  const phone = await openPhone('newcomer', { displayName: 'Dao P.' });

  await expect(phone.getByRole('heading', 'Join organisation')).toBeVisible();
  await expect(phone.getByRole('tab', 'Documents')).toHaveCount(0);
});

test('acceptance 2: an approved member sees the Documents tabs after reopening the app', async ({
  openPhone,
}) => {
  const applicant = await openPhone('newcomer', { displayName: 'Dao P.' });
  await applicant.fill('Organisation name', 'sample');
  await applicant.press('ກະຊວງຕົວຢ່າງ (Sample Ministry)');
  await applicant.press('Ask to join');
  await expect(applicant.getText('Pending')).toBeVisible();

  const admin = await openPhone('admin');
  await admin.press('Join requests');
  await admin.press('Approve', admin.getByRole('group', 'Dao P.'));
  await admin.openField('Unit');
  await admin.choose('Budget');
  await admin.press('Approve');
  await expect(admin.getText('Member added')).toBeVisible();

  await applicant.restart();
  await applicant.openTab('Documents');
  for (const name of ['Internal', 'Incoming', 'Outgoing'])
    await expect(applicant.getByRole('tab', name)).toBeVisible();
});

test('acceptance 12: five wrong PINs return to the sign-in screen', async ({ openPhone }) => {
  const phone = await openPhone('member');
  await phone.page.reload();

  for (let attempt = 0; attempt < 5; attempt += 1) await phone.enterPin('000000');

  await expect(phone.getButton('Send code')).toBeVisible();
  await expect(phone.getText('The PIN was wrong five times. Sign in again.')).toBeVisible();
});

test('a join code leads to a pending request', async ({ openPhone }) => {
  const phone = await openPhone('newcomer', { displayName: 'Dao P.' });

  await phone.choose('Join code');
  await phone.fill('Join code', 'champa27');
  await phone.press('Ask to join');

  await expect(phone.getText('Pending')).toBeVisible();
});

test('sign-in offers Try again when the server is unreachable', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.setNetwork('offline');

  await phone.fill('Phone number', '020 5555 0123');
  await phone.press('Send code');

  await expect(phone.getButton('Try again')).toBeVisible();
});

test('signing a device out from another one ends its session at once', async ({ openPhone }) => {
  const lostPhone = await openPhone('member');
  const phone = await openPhone('member');

  await phone.openMenuItem('Profile and settings');
  await phone.press('Devices');
  await phone.press('Sign out');
  await phone.press('Sign out');

  await expect(lostPhone.getText('Your session has ended. Sign in again.')).toBeVisible();
});

test('a changed PIN unlocks the app', async ({ openPhone }) => {
  const phone = await openPhone('member');
  await phone.openMenuItem('Profile and settings');
  await phone.press('Change PIN');
  await phone.enterPin();
  await phone.enterPin('135790');
  await phone.enterPin('135790');
  await expect(phone.getText('PIN changed')).toBeVisible();

  await phone.page.reload();
  await phone.enterPin('135790');

  await expect(phone.getByRole('heading', 'Home')).toBeVisible();
});

test('biometrics unlock the app once enabled', async ({ openPhone }) => {
  const phone = await openPhone('member');
  phone.page.on('dialog', dialog => dialog.accept());
  await phone.openMenuItem('Profile and settings');
  await phone.getByRole('switch', 'Use fingerprint or face').click();
  await expect(phone.getByRole('switch', 'Use fingerprint or face')).toBeChecked();

  await phone.page.reload();

  await expect(phone.getByRole('heading', 'Home')).toBeVisible();
});

test('the search does not offer an organisation that the user has joined', async ({
  openPhone,
}) => {
  const phone = await openPhone('member');

  await phone.openMenuItem('Switch organisation');

  await expect(phone.getText('You are already a member.')).toBeVisible();
  await expect(phone.getByRole('button', 'You are already a member.')).toHaveCount(0);
});
