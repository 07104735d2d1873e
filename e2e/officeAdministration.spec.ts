import { AT_OFFICE, makeTodayDayOff } from './support/attendance';
import { expect, test } from './support/fixtures';

async function openAsAdmin(openPhone, itemName, options = undefined) {
  const admin = await openPhone('admin', options);
  await admin.openAdministrationItem(itemName);
  return admin;
}

test('an admin adds a room', async ({ openPhone }) => {
  const admin = await openAsAdmin(openPhone, 'Rooms');

  await admin.press('Add room');
  await admin.fill('Room name', 'Annex');
  await admin.fill('Number of seats', '8');
  await admin.press('Save');

  await expect(admin.getButton('Annex')).toContainText('8 seats');
});

test('an admin renames a room', async ({ openPhone }) => {
  const admin = await openAsAdmin(openPhone, 'Rooms');

  await admin.press('ຫ້ອງປະຊຸມ B (Room B)');
  await admin.fill('Room name', 'Library');
  await admin.press('Save');

  await expect(admin.getButton('Library')).toContainText('6 seats');
});

test('an admin deletes an unused room', async ({ openPhone, connectApi }) => {
  await (await connectApi('admin')).call('POST', '/rooms', { name: 'Annex', capacity: 8 });
  const admin = await openAsAdmin(openPhone, 'Rooms');

  await admin.press('Annex');
  await admin.press('Delete room');
  await admin.press('Delete room');

  await expect(admin.page.getByText('Annex')).toHaveCount(0);
});

test('an admin adds a holiday', async ({ openPhone }) => {
  const admin = await openAsAdmin(openPhone, 'Holidays');

  await admin.press('Add holiday');
  await admin.fill('Name', 'Boat racing festival');
  await admin.openField('Date');
  await admin.fill('Date', '2040-10-21');
  await admin.press('Done');
  await admin.press('Save');

  await expect(admin.getButton('Boat racing festival')).toContainText('21 October 2040');
});

test('an admin deletes a holiday', async ({ openPhone }) => {
  const admin = await openAsAdmin(openPhone, 'Holidays');

  await admin.press('ວັນຊາດ (National Day)');
  await admin.press('Delete holiday');
  await admin.press('Delete holiday');

  await expect(admin.page.getByText('National Day')).toHaveCount(0);
});

test('an admin sets the working hours and days', async ({ openPhone, connectApi }) => {
  const adminApi = await connectApi('admin');
  const admin = await openAsAdmin(openPhone, 'Work hours');

  await admin.openField('Work starts');
  await admin.fill('Work starts', '08:30');
  await admin.press('Done');
  await admin.choose('Saturday');
  await admin.press('Save');

  await expect
    .poll(() => adminApi.call('GET', '/attendance/settings'))
    .toMatchObject({ workStart: '08:30', workingWeekdays: [1, 2, 3, 4, 5, 6] });
});

test('an admin takes the geofence from their location', async ({ openPhone, connectApi }) => {
  const adminApi = await connectApi('admin');
  const admin = await openAsAdmin(openPhone, 'Work hours', {
    ...AT_OFFICE,
    geolocation: { latitude: 19.8856, longitude: 102.1347 },
  });

  await admin.press('Use my location');
  await expect(admin.getField('Latitude')).toHaveValue('19.885600');
  await admin.press('Save');

  await expect
    .poll(() => adminApi.call('GET', '/attendance/settings'))
    .toMatchObject({ geofence: { lat: 19.8856, lng: 102.1347 } });
});

test('an admin accepts a flagged check-in', async ({ openPhone, connectApi }) => {
  const checkIn = { elapsedMs: 0, location: { status: 'denied' } };
  await (await connectApi('director')).call('POST', '/attendance/check-in', checkIn);
  const admin = await openAsAdmin(openPhone, 'Staff attendance');
  await admin.openTab('For review');
  const card = admin.getByRole('group', 'Manivanh V.');
  await expect(card).toContainText('Location access was denied');

  await admin.press('Accept', card);
  await admin.press('Accept');

  await expect(admin.getByRole('group', 'Linh N.')).toBeVisible();
  await expect(card).toHaveCount(0);
});

test('nobody is listed as absent on a day off', async ({ openPhone, connectApi }) => {
  await makeTodayDayOff(await connectApi('admin'));

  const admin = await openAsAdmin(openPhone, 'Staff attendance');

  await expect(admin.getByRole('group', 'Noy T.')).toContainText('Day off');
  await expect(admin.getText('Absent')).toHaveCount(0);
});
