import { expect, test } from './support/fixtures';
import { pickOption } from './support/hierarchy';

const TITLE = 'Rainy season road plan';

async function addUnit(admin, name, parentName) {
  await admin.press(`Add a unit under ${parentName}`);
  await admin.fill('Unit name', name);
  await admin.press('Save');
  await expect(admin.getButton(`Add a unit under ${name}`)).toBeVisible();
}

async function requestToJoin(phone, joinCode) {
  await phone.choose('Join code');
  await phone.fill('Join code', joinCode);
  await phone.press('Ask to join');
}

async function admitMember(admin, name, unitName) {
  await admin.press('Approve', admin.getByRole('group', name));
  await pickOption(admin, 'Unit', unitName);
  await admin.press('Approve');
  await expect(admin.getByRole('heading', 'Join requests')).toBeVisible();
}

/** Presses `action` on the document's inbox card, then in the sheet that confirms it. */
async function confirmInInbox(phone, tabName, action, expectedToast) {
  await phone.openTab('Approvals');
  await phone.openTab(tabName);
  await phone.press(action, phone.getByRole('group', TITLE));
  await phone.press(action);
  await expect(phone.getText(expectedToast)).toBeVisible();
}

test('a new admin sets up an organisation in which a document is approved and forwarded', async ({
  openPhone,
  server,
}) => {
  test.slow();
  await server.run('createOrganisation', {
    name: 'Transport Office',
    email: 'founder@example.la',
    adminName: 'Dao P.',
  });
  const [admin, head, officer] = await Promise.all([
    openPhone('founder'),
    openPhone('head', { displayName: 'Sone H.' }),
    openPhone('officer', { displayName: 'Vanh O.' }),
  ]);

  await test.step('build three levels of units', async () => {
    await admin.press('Add departments and divisions');
    await addUnit(admin, 'Roads Department', 'Transport Office');
    await addUnit(admin, 'Bridges Division', 'Roads Department');
    await admin.press('Back');
  });

  await test.step('admit members with the join code', async () => {
    await admin.press('Invite and admit colleagues');
    const joinCode = await admin.getText(/^[2-9A-Z]{8}$/).innerText();
    await requestToJoin(head, joinCode);
    await requestToJoin(officer, joinCode);
    await admitMember(admin, 'Sone H.', 'Roads Department');
    await admitMember(admin, 'Vanh O.', 'Bridges Division');
    await admin.press('Back');
  });

  await test.step('choose a head and add a routing rule', async () => {
    await admin.openMenuItem('Administration');
    await admin.press('Choose the heads of units');
    await admin.press('Roads Department');
    await pickOption(admin, 'Head', 'Sone H.');
    await admin.press('Save');
    await admin.press('Back');
    await admin.press('Add a routing rule');
    await admin.press('Add rule');
    await admin.choose('Bridges Division');
    await admin.press('Add step');
    await admin.choose('Roads Department');
    await admin.press('Save');
    await admin.press('Back');
    await expect(admin.getText('4 of 5 steps done')).toBeVisible();
    await admin.press('Back');
  });

  await test.step('register and approve a document', async () => {
    await officer.press('New document');
    await officer.fill('Title', TITLE);
    await officer.press('Send to secretariat');
    await admin.press(TITLE);
    await admin.press('Register');
    await admin.press('Register');
    await admin.press('Back');
    await officer.press('Submit for approval');
    await officer.press('Send');
    await confirmInInbox(head, 'Waiting', 'Approve', 'Approval recorded');
    await confirmInInbox(admin, 'Waiting', 'Approve', 'Approval recorded');
    await expect(officer.getText('Approved by Dao P.')).toBeVisible();
  });

  await test.step('forward it along the route', async () => {
    await officer.press('Forward');
    await pickOption(officer, 'Recipient', 'Dao P.');
    await officer.press('Send');
    await confirmInInbox(head, 'Forwarded', 'Pass on', 'Passed on');
    await confirmInInbox(admin, 'Forwarded', 'Mark done', 'Marked as done');
    await expect(officer.getText('Marked done by Dao P.')).toBeVisible();
  });
});
