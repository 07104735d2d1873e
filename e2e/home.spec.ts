import { SIGNING_TITLE, startTapCounter } from './support/documents';
import { expect, test } from './support/fixtures';
import { PIN } from './support/phone';

const APPROVAL_TITLE = 'Office equipment request';

test('approving from Home takes at most 3 taps', async ({ openPhone }) => {
  const director = await openPhone('director');
  const getTapCount = await startTapCounter(director);

  await director.press(APPROVAL_TITLE);
  await director.press('Approve');
  await director.press('Approve');

  await expect(director.getText('Approved by Manivanh V.')).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(3);
});

test('signing from Home with a saved signature takes at most 5 taps and the PIN', async ({
  openPhone,
}) => {
  const signer = await openPhone('cabinet');
  const getTapCount = await startTapCounter(signer);

  await signer.press(SIGNING_TITLE);
  await signer.press('Sign');
  await signer.press('Confirm with PIN');
  await signer.enterPin();

  await expect(signer.getText('2 of 3 signed')).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(5 + PIN.length);
});

test('Home marks a task whose decision waits to be sent', async ({ openPhone }) => {
  const director = await openPhone('director');
  await director.press(APPROVAL_TITLE);
  await director.press('Approve');
  await director.setNetwork('offline');

  await director.press('Approve');
  await director.press('Back');

  await expect(director.getButton(APPROVAL_TITLE)).toContainText('Waiting to send');
});
