import { expect, test } from './support/fixtures';

test("a head exports the month's attendance", async ({ openPhone }) => {
  const phone = await openPhone('director');
  await phone.openMenuItem('Reports');
  await phone.press('Export to Excel');
  await phone.choose('Monthly attendance');

  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.press('Save')]);

  expect(download.suggestedFilename()).toMatch(/^attendance-\d{4}-\d\d\.xlsx$/);
});

test('a head opens a waiting document from the report', async ({ openPhone }) => {
  const phone = await openPhone('director');
  await phone.openMenuItem('Reports');

  await phone.press('Leave plan for Lao New Year');

  await expect(phone.getByRole('heading', 'Leave plan for Lao New Year')).toBeVisible();
});
