import { expect, test } from './support/fixtures';

/** Sample forwards that wait for `assistant` to route and for `budget` to act on. */
const ROUTING_TITLE = 'Five-year plan: mid-term review';
const DELIVERED_TITLE = 'Request for quarterly spending figures';

test('the office assistant passes a forward on to the next step', async ({ openPhone }) => {
  const assistant = await openPhone('assistant');
  await assistant.press(ROUTING_TITLE);

  await assistant.press('Pass on');
  await assistant.press('Pass on');

  await expect(assistant.getText('Now with Malaythong P.')).toBeVisible();
});

test('the office assistant returns a forward with a reason', async ({ openPhone }) => {
  const assistant = await openPhone('assistant');
  await assistant.press(ROUTING_TITLE);

  await assistant.press('Return');
  await assistant.fill('Reason for returning', 'The annex is missing.');
  await assistant.press('Return');

  await expect(assistant.getText('Returned')).toBeVisible();
});

test('a forward leaves the inbox once its recipient marks it done', async ({ openPhone }) => {
  const recipient = await openPhone('budget');
  await recipient.openTab('Approvals');
  await recipient.openTab('Forwarded');
  const card = recipient.page.getByRole('group', { name: DELIVERED_TITLE });

  await recipient.press('Mark done', card);
  await recipient.press('Mark done');

  await expect(recipient.page.getByRole('tab', { name: 'Forwarded (1)' })).toBeVisible();
  await expect(card).toHaveCount(0);
});
