import { AT_OFFICE, getOfficeTime, LOCATION_DENIED } from '../support/attendance';
import { expect } from '../support/fixtures';
import { defineCapture, LONG_LAO_TITLE } from './capture';

defineCapture(
  'own attendance',
  async ({ openPhone, server, capture, captureStates, captureForm }) => {
    await server.run('setClock', getOfficeTime('07:56'));
    const phone = await openPhone('member', AT_OFFICE);
    const { t } = phone;
    await phone.press(t('queue.actions.check_in'));
    await expect(phone.getText(`07:56 · ${t('attendance.statuses.on_time')}`)).toBeVisible();
    await server.run('setClock', getOfficeTime('14:38'));
    await phone.restart();
    await capture(phone, 'home', 'checked-in');
    await captureStates(phone, 'attendance', () => phone.press(t('attendance.phases.at_work')));
    await phone.press(t('queue.actions.check_out'));
    await captureForm(phone, 'check-out-sheet');
    await phone.setNetwork('offline');
    await phone.press(t('queue.actions.check_out'));
    await capture(phone, 'attendance', 'waiting');
    await phone.press(t('common.back'));
    await capture(phone, 'home', 'check-out-waiting');
  },
);

defineCapture(
  'staff attendance',
  async ({ openPhone, capture, captureStates, captureOffline, captureFailedWrite }) => {
    const phone = await openPhone('admin');
    const { t } = phone;
    const rejectRecord = () => phone.press(t('attendance.review.actions.rejected'));
    await phone.openMenuItem(t('admin.title'));
    await captureStates(phone, 'staff-attendance', () => phone.press(t('attendance.staff.title')));
    await phone.fill(t('common.searchPeople'), 'zzz');
    await expect(phone.getText(t('common.noResults'))).toBeVisible();
    await capture(phone, 'staff-attendance', 'no-results');

    await captureStates(phone, 'attendance-review', () => phone.openTab(t('attendance.forReview')));
    await rejectRecord();
    await capture(phone, 'attendance-review-sheet');
    await captureOffline(phone, 'attendance-review-sheet');
    await captureFailedWrite(phone, 'attendance-review-sheet', rejectRecord);
  },
);

defineCapture(
  'work hours and holidays',
  async ({
    openPhone,
    connectApi,
    capture,
    captureStates,
    captureOffline,
    captureFailedWrite,
    captureForm,
  }) => {
    const admin = await connectApi('admin');
    const holiday = { name: LONG_LAO_TITLE, date: '2040-10-21', repeatsYearly: false };
    await admin.call('POST', '/holidays', holiday);
    const phone = await openPhone('admin', LOCATION_DENIED);
    const { t } = phone;
    await phone.openMenuItem(t('admin.title'));
    await captureStates(phone, 'work-hours', () => phone.press(t('attendance.workHours')));
    await captureStates(phone, 'time-zone-picker', () =>
      phone.openField(t('attendance.schedule.timeZone')),
    );
    await phone.fill(t('attendance.schedule.searchCities'), 'zzz');
    await capture(phone, 'time-zone-picker', 'no-results');
    await phone.press(t('common.close'));
    await phone.press(t('attendance.schedule.useMyLocation'));
    await expect(phone.getButton(t('common.openSettings'))).toBeVisible();
    await phone.fill(t('attendance.schedule.fields.radiusM'), '5');
    await phone.press(t('common.save'));
    await phone.getByRole('alert').filter({ hasText: '50000' }).scrollIntoViewIfNeeded();
    await capture(phone, 'work-hours', 'invalid');
    await phone.press(t('common.back'));

    await captureStates(phone, 'holidays', () => phone.press(t('holidays.title')));
    await phone.press(holiday.name);
    await capture(phone, 'holiday-sheet');
    await captureOffline(phone, 'holiday-sheet');
    await captureFailedWrite(phone, 'holiday-sheet', () => phone.press(t('common.save')));
    await phone.press(t('holidays.delete'));
    await captureForm(phone, 'delete-holiday-sheet');
    await captureFailedWrite(phone, 'delete-holiday-sheet', () =>
      phone.press(t('holidays.delete')),
    );
  },
);
