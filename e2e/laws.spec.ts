import { expect, test } from './support/fixtures';
import { askQuestion, createLawFile, fillLawDetails, PARKING_TITLE } from './support/laws';

async function openAssistant(openPhone, login, options = undefined) {
  const phone = await openPhone(login, options);
  await phone.openMenuItem('Law assistant');
  return phone;
}

async function openImportForm(openPhone) {
  const admin = await openAssistant(openPhone, 'admin');
  await admin.press('Legislation library');
  await admin.press('Add a law');
  return admin;
}

async function openTravelRulesMenu(openPhone) {
  const admin = await openAssistant(openPhone, 'admin');
  await admin.press('Browse the library');
  await admin.press('Sample Travel Rules');
  await admin.press('More actions');
  return admin;
}

async function reviewParkingRules(openPhone) {
  const admin = await openImportForm(openPhone);
  await admin.pickFiles('Choose a file', createLawFile());
  await fillLawDetails(admin);
  await admin.press('Review the articles');
  await expect(admin.getText(/^Missing article numbers: 3\./)).toBeVisible();
  return admin;
}

test('the assistant cites an uploaded law', async ({ openPhone }) => {
  const admin = await reviewParkingRules(openPhone);
  await admin.press('Save');
  await expect(admin.getButton('More actions')).toBeVisible();
  await admin.press('Back');
  await expect(admin.getButton(PARKING_TITLE)).toBeVisible();
  await admin.press('Back');

  await askQuestion(admin, 'Where can I park my bicycle?');

  await expect(admin.getButton('Article 2 · Bicycles')).toContainText(
    `${PARKING_TITLE}, No. 04/SAMPLE`,
  );
});

test('going back from the review returns to the filled form', async ({ openPhone }) => {
  const admin = await reviewParkingRules(openPhone);

  await admin.press('Back');

  await expect(admin.getField('Title of the law')).toHaveValue(PARKING_TITLE);
});

test('a cited article leads to the next one', async ({ openPhone }) => {
  const member = await openAssistant(openPhone, 'member');
  await askQuestion(member, 'daily allowance');
  await member.press('Article 3 · Daily allowance');

  await member.press('Next');

  await expect(member.getByRole('heading', 'Article 4 · Official vehicles')).toBeVisible();
});

test('an unrelated question gets no match', async ({ openPhone }) => {
  const member = await openAssistant(openPhone, 'member');

  await askQuestion(member, 'What is the price of coffee?');

  await expect(member.getText('No matching article found')).toBeInViewport();
});

test('a sheet fills in the details and replaces an existing law', async ({ openPhone }) => {
  const admin = await openImportForm(openPhone);
  const sheet =
    'Law title;Law no;Effective date;Article no;Text\nRevised Travel Rules;05/SAMPLE;15/07/2026;1;Travel by train.';
  await admin.pickFiles('Choose a file', createLawFile('travel.csv', sheet));
  await admin.openField('Replaces');
  await admin.choose('Sample Travel Rules');
  await admin.press('Review the articles');
  await admin.press('Save');
  await expect(admin.getButton('More actions')).toBeVisible();
  await admin.press('Back');

  await expect(admin.getButton('Revised Travel Rules')).toContainText('15 Jul');
  await expect(admin.getText('Sample Travel Rules')).toBeHidden();
});

test('an admin marks a law as superseded', async ({ openPhone }) => {
  const admin = await openTravelRulesMenu(openPhone);

  await admin.press('Mark as superseded');
  await admin.press('Mark as superseded');

  await expect(admin.getText('Superseded')).toBeVisible();
});

test('an admin removes a law', async ({ openPhone }) => {
  const admin = await openTravelRulesMenu(openPhone);

  await admin.press('Remove law');
  await admin.press('Remove law');

  await expect(admin.getButton('Sample Records Regulation')).toBeVisible();
  await expect(admin.getText('Sample Travel Rules')).toBeHidden();
});

test('a user with no organisation asks and browses the national library only', async ({
  openPhone,
}) => {
  const visitor = await openAssistant(openPhone, 'visitor', { displayName: 'Kham V.' });
  await askQuestion(visitor, 'Article 8 of the records regulation');
  await expect(visitor.getButton('Article 8 · Retention periods')).toBeVisible();

  await visitor.press('Legislation library');

  await expect(visitor.getButton('Sample Records Regulation')).toBeVisible();
  await expect(visitor.getText('Sample Travel Rules')).toBeHidden();
});

test('offline, asking is disabled and an opened article stays readable', async ({ openPhone }) => {
  const member = await openPhone('member');
  await member.press('Law assistant');
  await askQuestion(member, 'daily allowance');
  await member.press('Article 3 · Daily allowance');
  await expect(member.getByRole('heading', 'Article 3 · Daily allowance')).toBeVisible();
  await member.press('Back');

  await member.setNetwork('offline');
  await member.fill('Ask about a law', 'official vehicles');

  await expect(member.getText(/^Asking needs a connection/)).toBeVisible();
  await expect(member.getButton('Ask')).toBeDisabled();
  await member.press('Article 3 · Daily allowance');
  await expect(member.getByRole('heading', 'Article 3 · Daily allowance')).toBeVisible();
});
