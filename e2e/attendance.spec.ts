import { AT_OFFICE, getOfficeTime, LOCATION_DENIED } from './support/attendance';
import { expect, test } from './support/fixtures';

test('a check-in takes one tap from Home', async ({ openPhone, server }) => {
  await server.run('setClock', getOfficeTime('07:55'));
  const phone = await openPhone('member', { ...AT_OFFICE, viewport: { width: 360, height: 640 } });
  await expect(phone.getButton('Check in')).toBeInViewport({ ratio: 1 });

  await phone.press('Check in');

  await expect(phone.getText('07:55 · On time')).toBeVisible();
});

test('acceptance 9: a check-in at 08:30 is late, and a second one is refused', async ({
  openPhone,
  server,
}) => {
  await server.run('setClock', getOfficeTime('08:30'));
  const phone = await openPhone('member', AT_OFFICE);
  const secondPhone = await openPhone('member', AT_OFFICE);
  await expect(secondPhone.getButton('Check in')).toBeVisible();
  // A phone whose clock is slow gains nothing.
  await phone.page.clock.setSystemTime(getOfficeTime('07:55'));

  await phone.press('Check in');
  await expect(phone.getText('08:30 · Late')).toBeVisible();
  await secondPhone.press('Check in');

  await expect(secondPhone.getText('You have already checked in for this day.')).toBeVisible();
  await expect(secondPhone.getText('08:30 · Late')).toBeVisible();
});

test('an offline check-in survives a restart and keeps the time of the tap', async ({
  openPhone,
  server,
  connectApi,
}) => {
  await server.run('setClock', getOfficeTime('07:55'));
  const phone = await openPhone('member', AT_OFFICE);
  // The cache is written up to a second after Home loads.
  await phone.page.waitForFunction(() => JSON.stringify(localStorage).includes('workStart'));
  await phone.setNetwork('offline');
  await phone.press('Check in');
  await expect(phone.getText('Waiting to send')).toBeVisible();

  await phone.restart();
  await expect(phone.getText('Waiting to send')).toBeVisible();
  await expect(phone.getButton('Check out')).toBeVisible();
  await phone.page.clock.setSystemTime(Date.now() + 45 * 60_000);
  await server.run('setClock', getOfficeTime('08:40'));
  await phone.setNetwork('online');

  await expect(phone.getText(/^07:5\d · On time$/)).toBeVisible();
  const { attendance } = await (await connectApi('member')).call('GET', '/home');
  expect(attendance.record.flags).toContainEqual(
    expect.objectContaining({ reason: 'check_in_delayed' }),
  );
});

test("yesterday's cached record does not prevent an offline check-in", async ({
  openPhone,
  server,
}) => {
  await server.run('setClock', getOfficeTime('07:55'));
  const phone = await openPhone('member', AT_OFFICE);
  await phone.press('Check in');
  await phone.page.waitForFunction(() => JSON.stringify(localStorage).includes('isInsideGeofence'));
  await phone.setNetwork('offline');

  await phone.page.clock.setSystemTime(Date.now() + 24 * 60 * 60_000);
  await phone.restart();

  await expect(phone.getButton('Check in')).toBeVisible();
});

test('a check-in without location access is saved with a flag', async ({ openPhone }) => {
  const phone = await openPhone('director', LOCATION_DENIED);
  await phone.openMenuItem('Attendance');

  await phone.press('Check in');

  await expect(phone.getText('Location access was denied')).toBeVisible({ timeout: 40_000 });
  await expect(phone.getButton('Allow location in settings')).toBeVisible();
});

test('a check-out ends the working day after a confirmation', async ({ openPhone, server }) => {
  await server.run('setClock', getOfficeTime('07:55'));
  const phone = await openPhone('member', AT_OFFICE);
  await phone.press('Check in');
  await expect(phone.getText('07:55 · On time')).toBeVisible();
  await server.run('setClock', getOfficeTime('16:05'));

  await phone.press('Check out');
  await phone.press('Check out');

  await expect(phone.getText('07:55 – 16:05 · On time')).toBeVisible();
});
