import { expect, test } from './support/fixtures';

test('a notification arrives live and opens its document', async ({ openPhone, connectApi }) => {
  const chief = await openPhone('cabinet');
  await chief.press('Notifications');
  const secretariat = await connectApi('secretariat');
  const { id } = await secretariat.call('POST', '/documents', {
    direction: 'internal',
    title: 'Cabinet agenda',
  });

  await secretariat.call('POST', `/documents/${id}/submit`, {});

  await chief.press('Cabinet agenda');
  await expect(chief.getByRole('heading', 'Cabinet agenda')).toBeVisible();
});

test('marking all as read clears the count on the bell', async ({ openPhone }) => {
  const director = await openPhone('director');
  await expect(director.getButton('Notifications')).toContainText(/\d/);
  await director.press('Notifications');

  await director.press('Mark all as read');
  await director.press('Back');

  await expect(director.getButton('Notifications')).not.toContainText(/\d/);
});

test('a waiting action opens its document from the outbox', async ({ openPhone }) => {
  const title = 'Office equipment request';
  const director = await openPhone('director');
  await director.openTab('Approvals');
  await director.press(title);
  await director.press('Approve');
  await director.setNetwork('offline');
  await director.press('Approve');
  await director.press('Back');
  await director.openMenuItem('Waiting to send');

  await director.press(title);

  await expect(director.getByRole('heading', title)).toBeVisible();
});
