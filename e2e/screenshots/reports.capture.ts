import { expect } from '../support/fixtures';
import { defineCapture } from './capture';

function scrollToHeading(phone, name) {
  return phone
    .getByRole('heading', name)
    .first()
    .evaluate(heading => heading.scrollIntoView({ block: 'center' }));
}

async function removeRootUnitHead(adminApi) {
  const units = await adminApi.call('GET', '/units');
  const { id, name } = units.find(unit => unit.parentUnitId === null);
  await adminApi.call('PUT', `/units/${id}`, { name, parentUnitId: null, headUserId: null });
}

defineCapture(
  'reports',
  async ({ openPhone, connectApi, capture, captureStates, captureOffline, captureFailedWrite }) => {
    const phone = await openPhone('minister');
    const { t } = phone;
    await captureStates(phone, 'reports', () => phone.openMenuItem(t('reports.title')));
    const kpi = t('reports.kpis.attendanceRate');
    await phone.press(kpi);
    await scrollToHeading(phone, t('reports.byUnit', { kpi }));
    await capture(phone, 'reports', 'charts');
    await scrollToHeading(phone, t('reports.stuck.titles.waitingSteps'));
    await capture(phone, 'reports', 'stuck-work');

    await phone.press(t('reports.export'));
    await capture(phone, 'report-export-sheet');
    await captureFailedWrite(phone, 'report-export-sheet', () => phone.press(t('common.save')));
    await captureOffline(phone, 'report-export-sheet');
    await phone.press(t('common.close'));

    await captureStates(phone, 'report-unit-picker', () => phone.openField(t('reports.unit')));
    await phone.fill(t('common.searchUnits'), 'zzz');
    await capture(phone, 'report-unit-picker', 'no-results');
    await phone.press(t('common.close'));

    await phone.openField(t('reports.month'));
    await capture(phone, 'report-month-picker');
    await removeRootUnitHead(await connectApi('admin'));
    await phone.press(t('attendance.earlier'));
    await phone.getByRole('radio').first().click();
    await expect(phone.getText(t('common.noAccess'))).toBeVisible();
    await capture(phone, 'reports', 'no-permission');
  },
);
