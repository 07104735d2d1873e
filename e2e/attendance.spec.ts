import { AT_OFFICE, getOfficeTime } from './support/attendance';
import { expect, test } from './support/fixtures';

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

test('a check-in without location access is saved, and an admin reviews it', async ({
  openPhone,
}) => {
  const phone = await openPhone('director', { permissions: [] });
  await phone.openMenuItem('Attendance');
  await phone.press('Check in');
  await expect(phone.getText('Check-in recorded')).toBeVisible({ timeout: 40_000 });
  await phone.press('Check out');
  await phone.press('Check out');
  await expect(phone.getText('Check-out recorded')).toBeVisible();

  const admin = await openPhone('admin');
  await admin.openAdministrationItem('Staff attendance');
  await admin.openTab('For review');
  const card = admin.getByRole('group', 'Manivanh V.');
  await expect(card).toContainText('Location access was denied');
  await admin.press('Accept', card);
  await admin.press('Accept');

  await expect(admin.getText('Review saved')).toBeVisible();
  await expect(card).toHaveCount(0);
});

test('an admin sets the work hours and takes the geofence from their location', async ({
  openPhone,
  connectApi,
}) => {
  const admin = await openPhone('admin', {
    ...AT_OFFICE,
    geolocation: { latitude: 19.8856, longitude: 102.1347 },
  });
  await admin.openAdministrationItem('Work hours');
  await admin.openField('Work starts');
  await admin.fill('Work starts', '08:30');
  await admin.press('Done');
  await admin.choose('Saturday');
  await admin.press('Use my location');
  await expect(admin.getField('Latitude')).toHaveValue('19.885600');
  await admin.press('Save');

  await expect(admin.getText('Saved')).toBeVisible();
  expect(await (await connectApi('admin')).call('GET', '/attendance/settings')).toMatchObject({
    workStart: '08:30',
    workingWeekdays: [1, 2, 3, 4, 5, 6],
    geofence: { lat: 19.8856, lng: 102.1347 },
  });
});

test('an admin adds and deletes a holiday', async ({ openPhone }) => {
  const admin = await openPhone('admin');
  await admin.openAdministrationItem('Holidays');
  await admin.press('Add holiday');
  await admin.fill('Name', 'Boat racing festival');
  await admin.openField('Date');
  await admin.fill('Date', '2040-10-21');
  await admin.press('Done');
  await admin.press('Save');
  await expect(admin.getText('Saved')).toBeVisible();

  await admin.press('Boat racing festival');
  await admin.press('Delete holiday');
  await admin.press('Delete holiday');

  await expect(admin.getText('Holiday deleted')).toBeVisible();
  await expect(admin.getButton('Boat racing festival')).toHaveCount(0);
});

test('a head exports the report and opens a waiting document from it', async ({ openPhone }) => {
  const phone = await openPhone('director');
  await phone.openMenuItem('Reports');
  await phone.press('Export to Excel');
  await phone.choose('Monthly attendance');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.press('Save')]);
  expect(download.suggestedFilename()).toMatch(/^attendance-\d{4}-\d\d\.xlsx$/);
  await phone.press('Close');

  await phone.press('Leave plan for Lao New Year');

  await expect(phone.getByRole('heading', 'Leave plan for Lao New Year')).toBeVisible();
});
