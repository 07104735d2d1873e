import { LOCATION_DENIED, makeTodayDayOff } from '../support/attendance';
import { expect } from '../support/fixtures';
import { createDeadlines, pressShowAll } from '../support/meetings';
import { defineCapture } from './capture';

/** Creates an organisation with a geofence and no holidays, in which today is a day off. */
async function createEmptyOrganisation(server, connectApi) {
  await server.run('createOrganisation', {
    name: 'New Office',
    email: 'founder@example.la',
    adminName: 'Dao P.',
  });
  const founder = await connectApi('founder');
  for (const { id } of await founder.call('GET', '/holidays'))
    await founder.call('DELETE', `/holidays/${id}`);
  await makeTodayDayOff(founder, { geofence: { lat: 17.9707, lng: 102.6186, radiusM: 250 } });
  return founder;
}

defineCapture('empty office', async ({ openPhone, server, connectApi, capture }) => {
  const founder = await createEmptyOrganisation(server, connectApi);
  const phone = await openPhone('founder', LOCATION_DENIED);
  const { t } = phone;
  const goBack = () => phone.press(t('common.back'));

  await phone.openTab(t('tabs.Calendar'));
  await capture(phone, 'calendar', 'empty');
  await phone.press(t('meetings.new'));
  await phone.openField(t('meetings.fields.room'));
  await capture(phone, 'room-picker', 'empty');
  await phone.press(t('common.close'));
  await phone.press(t('common.close'));
  await phone.openTab(t('calendar.views.agenda'));
  await capture(phone, 'agenda', 'empty');
  const documents = await createDeadlines(founder, 'Quarterly figures');
  await pressShowAll(phone, 'calendar.allDeadlines');
  for (const { id } of documents) await founder.call('POST', `/documents/${id}/archive`);
  await expect(phone.getText(t('calendar.noDeadlines'))).toBeVisible();
  await capture(phone, 'deadlines', 'empty');
  await goBack();

  await phone.openMenuItem(t('reports.title'));
  await capture(phone, 'reports', 'empty');
  await goBack();

  await phone.openMenuItem(t('admin.title'));
  for (const screen of ['rooms', 'holidays']) {
    await phone.press(t(`${screen}.title`));
    await capture(phone, screen, 'empty');
    await goBack();
  }
  await phone.press(t('attendance.staff.title'));
  await capture(phone, 'staff-attendance', 'day-off');
  await phone.openTab(t('attendance.forReview'));
  await capture(phone, 'attendance-review', 'empty');
  await goBack();
  await goBack();

  await phone.openMenuItem(t('attendance.title'));
  await capture(phone, 'attendance', 'empty');
  await phone.press(t('queue.actions.check_in'));
  await expect(phone.getButton(t('attendance.allowLocation'))).toBeVisible();
  await capture(phone, 'attendance', 'location-denied');
});
