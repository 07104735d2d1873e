import { AT_OFFICE, getOfficeTime } from '../support/attendance';
import { expect } from '../support/fixtures';
import { defineCapture } from './capture';

defineCapture('attendance', async ({ openPhone, server, capture }) => {
  await server.run('setClock', getOfficeTime('07:56'));
  const phone = await openPhone('member', AT_OFFICE);
  const { t } = phone;
  await capture(phone, 'home', 'not-checked-in');
  await phone.openMenuItem(t('attendance.title'));
  await capture(phone, 'attendance', 'not-checked-in');
  await phone.press(t('queue.actions.check_in'));
  await expect(phone.getText(t('attendance.atOffice'))).toBeVisible();
  await server.run('setClock', getOfficeTime('14:38'));
  await phone.restart();
  await phone.press(t('attendance.phases.at_work'));
  await capture(phone, 'attendance');
  await phone.setNetwork('stalled');
  await phone.press(t('attendance.earlier'));
  await capture(phone, 'attendance', 'loading');
  await phone.setNetwork('failing');
  await phone.press(t('attendance.earlier'));
  await capture(phone, 'attendance', 'error');
  await phone.press(t('attendance.later'));
  await phone.press(t('attendance.later'));
  await phone.setNetwork('offline');
  await phone.press(t('queue.actions.check_out'));
  await capture(phone, 'check-out-sheet');
  await phone.press(t('queue.actions.check_out'));
  await capture(phone, 'attendance', 'offline');
  await phone.press(t('common.back'));
  await capture(phone, 'home', 'check-out-waiting');
});

defineCapture('attendance administration', async ({ openPhone, capture }) => {
  const phone = await openPhone('admin', { permissions: [] });
  const { t } = phone;
  await phone.openAdministrationItem(t('attendance.staff.title'));
  await capture(phone, 'staff-attendance');
  await phone.openTab(t('attendance.forReview'));
  await capture(phone, 'attendance-review');
  await phone.press(t('attendance.review.actions.rejected'));
  await capture(phone, 'attendance-review-sheet');
  await phone.press(t('common.close'));
  await phone.press(t('common.back'));

  await phone.press(t('attendance.workHours'));
  await capture(phone, 'work-hours');
  await phone.openField(t('attendance.schedule.timeZone'));
  await capture(phone, 'time-zone-picker');
  await phone.press(t('common.close'));
  await phone.press(t('attendance.schedule.useMyLocation'));
  await phone.fill(t('attendance.schedule.fields.radiusM'), '5');
  await phone.press(t('common.save'));
  await capture(phone, 'work-hours', 'error');
  await phone.press(t('common.back'));

  await phone.press(t('holidays.title'));
  await capture(phone, 'holidays');
  await phone.press('ວັນຊາດ (National Day)');
  await capture(phone, 'holiday-sheet');
});

defineCapture('reports', async ({ openPhone, capture }) => {
  const phone = await openPhone('minister');
  const { t } = phone;
  await phone.openMenuItem(t('reports.title'));
  await capture(phone, 'reports');
  await phone.press(t('reports.kpis.attendanceRate'));
  await phone.page.mouse.wheel(0, 330);
  await capture(phone, 'reports', 'charts');
  await phone.page.mouse.wheel(0, 600);
  await capture(phone, 'reports', 'stuck-work');
  await phone.press(t('reports.export'));
  await capture(phone, 'report-export-sheet');
  await phone.press(t('common.close'));
  await phone.openField(t('reports.unit'));
  await capture(phone, 'report-unit-picker');
  await phone.press(t('common.close'));
  await phone.openField(t('reports.month'));
  await capture(phone, 'report-month-picker');
  await phone.press(t('common.close'));

  for (const [mode, state, unitName] of [
    ['stalled', 'loading', 'Finance'],
    ['failing', 'error', 'Cabinet'],
    ['offline', 'offline', t('reports.allUnits')],
  ]) {
    await phone.setNetwork(mode);
    await phone.openField(t('reports.unit'));
    await phone.choose(unitName);
    await capture(phone, 'reports', state);
  }
});

defineCapture('attendance of a new organisation', async ({ openPhone, server, capture }) => {
  await server.run('createOrganisation', {
    name: 'New Office',
    email: 'founder@example.la',
    adminName: 'Dao P.',
  });
  const phone = await openPhone('founder');
  const { t } = phone;
  await phone.openMenuItem(t('attendance.title'));
  await capture(phone, 'attendance', 'empty');
  await phone.press(t('common.back'));
  await phone.openMenuItem(t('reports.title'));
  await capture(phone, 'reports', 'empty');
  await phone.press(t('common.back'));
  await phone.openAdministrationItem(t('attendance.staff.title'));
  await phone.openTab(t('attendance.forReview'));
  await capture(phone, 'attendance-review', 'empty');
});
