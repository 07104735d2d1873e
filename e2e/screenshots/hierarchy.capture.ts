import { expect } from '../support/fixtures';
import { getLocalDate, pickDate, pickOption } from '../support/hierarchy';
import { defineCapture, LONG_LAO_TITLE } from './capture';

const PLANNING_UNIT_NAME = 'ກົມແຜນການ (Planning)';

async function searchWithoutResults(phone, placeholderKey) {
  await phone.fill(phone.t(placeholderKey), 'zzz');
  await expect(phone.getText(phone.t('common.noResults'))).toBeVisible();
}

defineCapture(
  'administration',
  async ({ openPhone, capture, captureStates, captureFailedWrite, captureForm }) => {
    const phone = await openPhone();
    const { t, page } = phone;
    // Home would otherwise put the overview in the cache.
    await page.route('**/administration', route => route.fulfill({ status: 500 }));
    await phone.signIn('admin');
    await captureStates(phone, 'administration', async () => {
      await page.unroute('**/administration');
      await phone.openMenuItem(t('admin.title'));
    });
    await phone.press(t('admin.joinCode.rotate'));
    await captureForm(phone, 'join-code-sheet');
    await captureFailedWrite(phone, 'join-code-sheet', () =>
      phone.press(t('admin.joinCode.rotate')),
    );
    await phone.press(t('common.close'));
    await capture(phone, 'administration', 'scrolled');

    await captureStates(phone, 'join-requests', () => phone.press(t('joinRequests.title')));
    await phone.press(t('joinRequests.decline'));
    await captureForm(phone, 'decline-request-sheet');
    await captureFailedWrite(phone, 'decline-request-sheet', () =>
      phone.press(t('joinRequests.decline')),
    );
    await phone.press(t('common.close'));
    await phone.press(t('documents.actions.approve'));
    await captureForm(phone, 'join-request-sheet');
    await phone.press(t('documents.actions.approve'));
    await capture(phone, 'join-request-sheet', 'error');
    await captureStates(phone, 'unit-picker', () => phone.openField(t('joinRequests.unit')));
    await searchWithoutResults(phone, 'common.searchUnits');
    await capture(phone, 'unit-picker', 'no-results');
  },
);

defineCapture(
  'members',
  async ({ openPhone, capture, captureStates, captureFailedWrite, captureForm }) => {
    const phone = await openPhone('admin');
    const { t } = phone;
    await phone.openMenuItem(t('admin.title'));
    await captureStates(phone, 'members', () => phone.press(t('members.title')));
    await phone.press(t('members.invite'));
    await captureForm(phone, 'invitation-sheet');
    await phone.press(t('common.close'));
    await captureStates(phone, 'member-sheet', () => phone.press('Somchai K.'));
    await phone.press(t('common.close'));
    await phone.press('Manivanh V.');
    await phone.press(t('members.remove'));
    await captureForm(phone, 'member-removal-sheet');
    await phone.press(t('common.close'));
    await phone.press('Noy T.');
    await phone.press(t('members.remove'));
    await pickOption(phone, t('members.successor'), 'Linh N.');
    await captureFailedWrite(phone, 'member-removal-sheet', () => phone.press(t('members.remove')));
    await phone.press(t('common.close'));
    await searchWithoutResults(phone, 'common.searchPeople');
    await capture(phone, 'members', 'no-results');
  },
);

defineCapture(
  'units and routing',
  async ({
    openPhone,
    connectApi,
    capture,
    captureStates,
    captureOffline,
    captureForm,
    capturePrompt,
  }) => {
    const admin = await connectApi('admin');
    const { id: parentUnitId } = (await admin.call('GET', '/units')).find(
      unit => unit.name === PLANNING_UNIT_NAME,
    );
    await admin.call('POST', '/units', { name: LONG_LAO_TITLE, parentUnitId, headUserId: null });
    const phone = await openPhone('admin');
    const { t } = phone;
    await phone.openMenuItem(t('admin.title'));
    await captureStates(phone, 'units', () => phone.press(t('units.title')));
    await phone.press(PLANNING_UNIT_NAME);
    await captureForm(phone, 'unit-sheet');
    await pickOption(phone, t('units.parent'), 'Statistics');
    await phone.press(t('common.save'));
    await expect(phone.getText(t('errors.UNIT_CYCLE'))).toBeVisible();
    await capture(phone, 'unit-sheet', 'error');
    await phone.press(t('units.delete'));
    await captureForm(phone, 'unit-deletion-sheet');
    await phone.press(t('units.delete'));
    await expect(phone.getText(t('errors.UNIT_IN_USE'))).toBeVisible();
    await capture(phone, 'unit-deletion-sheet', 'error');
    await phone.press(t('common.close'));
    await searchWithoutResults(phone, 'common.searchUnits');
    await capture(phone, 'units', 'no-results');
    await phone.press(t('common.back'));

    await captureStates(phone, 'routing-rules', () => phone.press(t('routing.title')));
    await phone.press(PLANNING_UNIT_NAME);
    await capture(phone, 'routing-rule');
    await captureOffline(phone, 'routing-rule');
    await phone.press(t('routing.delete'));
    await capturePrompt(phone, 'rule-deletion-sheet');
    await phone.press(t('common.close'));
    await phone.press(t('routing.removeStep'));
    await phone.press(t('routing.removeStep'));
    await phone.press(t('common.save'));
    await capture(phone, 'routing-rule', 'error');
  },
);

defineCapture('registers', async ({ openPhone, capture, captureStates, captureOffline }) => {
  const phone = await openPhone('admin');
  const { t } = phone;
  await captureStates(phone, 'register-book', () => phone.openMenuItem(t('registers.bookTitle')));
  await phone.press(t('common.back'));
  await phone.openMenuItem(t('admin.title'));
  await captureStates(phone, 'numbering', () => phone.press(t('registers.numberingTitle')));
  await phone.press(t('documents.directions.outgoing'));
  await capture(phone, 'numbering-sheet');
  await captureOffline(phone, 'numbering-sheet');
  await phone.fill(t('registers.nextNumber'), '0');
  await phone.press(t('common.save'));
  await expect(phone.getText(t('common.checkFields'))).toBeVisible();
  await capture(phone, 'numbering-sheet', 'error');
});

defineCapture('set-up', async ({ openPhone, server, capture }) => {
  await server.run('createOrganisation', {
    name: LONG_LAO_TITLE,
    email: 'founder@example.la',
    adminName: 'Dao P.',
  });
  const phone = await openPhone('founder');
  const { t } = phone;
  await capture(phone, 'home', 'set-up');
  const emptyScreens = {
    notifications: () => phone.press(t('notifications.title')),
    'register-book': () => phone.openMenuItem(t('registers.bookTitle')),
    appointments: () => phone.openMenuItem(t('appointments.title')),
    'routing-rules': () => phone.press(t('admin.setup.routing')),
    'join-requests': () => phone.press(t('admin.setup.members')),
  };
  for (const [screen, openScreen] of Object.entries(emptyScreens)) {
    await openScreen();
    await capture(phone, screen, 'empty');
    await phone.press(t('common.back'));
  }
});

defineCapture(
  'appointments',
  async ({
    openPhone,
    capture,
    captureStates,
    captureOffline,
    captureFailedWrite,
    captureForm,
  }) => {
    const phone = await openPhone('finance');
    const { t } = phone;
    await phone.openTab(t('tabs.Approvals'));
    await capture(phone, 'approvals', 'acting');
    await phone.openMenuItem(t('settings.title'));
    await capture(phone, 'settings', 'acting');
    await phone.press(t('common.back'));
    await captureStates(phone, 'appointments', () => phone.openMenuItem(t('appointments.title')));
    await phone.press(t('appointments.revoke'));
    await captureForm(phone, 'revocation-sheet');
    await captureFailedWrite(phone, 'revocation-sheet', () =>
      phone.press(t('appointments.revoke')),
    );
    await phone.press(t('common.close'));

    await phone.press(t('appointments.new'));
    await captureStates(phone, 'people-picker', () => phone.openField(t('appointments.deputy')));
    await phone.choose('Noy T.');
    await pickDate(phone, t('appointments.endDate'), getLocalDate(2));
    await capture(phone, 'new-appointment');
    await captureOffline(phone, 'new-appointment');
    await phone.press(t('appointments.appoint'));
    await expect(phone.getText(t('errors.APPOINTMENT_OVERLAP'))).toBeVisible();
    await capture(phone, 'new-appointment', 'error');
  },
);
