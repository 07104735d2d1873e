import { expect } from '../support/fixtures';
import { defineCapture } from './capture';

const EMAIL = 'newcomer@example.la';
const ORGANISATION_NAME = 'ກະຊວງຕົວຢ່າງ (Sample Ministry)';

async function captureSignIn(phone, { capture, captureFailedWrite }) {
  const { t } = phone;
  await capture(phone, 'sign-in');
  await phone.openField(t('settings.language'));
  await capture(phone, 'language-sheet');
  await phone.press(t('common.close'));
  await phone.openField(t('signIn.server'));
  await capture(phone, 'server-sheet');
  await phone.fill(t('signIn.serverAddress'), 'not an address');
  await phone.press(t('common.save'));
  await capture(phone, 'server-sheet', 'error');
  await phone.press(t('common.close'));

  await phone.fill(t('signIn.addressLabels.phone'), '020 55');
  await phone.press(t('signIn.sendCode'));
  await expect(phone.getText(t('errors.PHONE_INVALID'))).toBeVisible();
  await capture(phone, 'sign-in', 'error');
  await phone.setNetwork('offline');
  await phone.press(t('signIn.sendCode'));
  await expect(phone.getButton(t('common.tryAgain'))).toBeVisible();
  await capture(phone, 'sign-in', 'offline');
  await phone.setNetwork('online');

  await phone.requestCode(EMAIL);
  await capture(phone, 'code');
  await phone.fill(t('signIn.code'), '000000');
  await expect(phone.getByRole('alert')).toBeVisible();
  await capture(phone, 'code', 'error');
  await phone.enterCode(EMAIL);

  await phone.fill(t('settings.fullName'), 'ນາງ ຜູ້ຊີ້ນຳ ປຶ້ມ ຢູ່');
  await capture(phone, 'profile-setup');
  await captureFailedWrite(phone, 'profile-setup', () => phone.press(t('common.continue')));
  await phone.press(t('common.continue'));
}

defineCapture('entry', async ({ openPhone, ...captureFunctions }) => {
  const { capture, captureStates } = captureFunctions;
  const phone = await openPhone();
  const { t } = phone;
  await captureSignIn(phone, captureFunctions);

  await expect(phone.getText(t('pin.create'))).toBeVisible();
  await capture(phone, 'new-pin');
  await phone.enterPin();
  await phone.enterPin('000000');
  await capture(phone, 'new-pin', 'error');
  await phone.enterPin();
  await phone.enterPin();
  await capture(phone, 'biometrics-offer');
  await captureStates(phone, 'join', () => phone.press(t('common.notNow')));

  await phone.page.reload();
  await expect(phone.getText(t('pin.enter'))).toBeVisible();
  await capture(phone, 'unlock');
  await phone.enterPin('000000');
  await expect(phone.getText(t('pin.wrong', { count: 4 }))).toBeVisible();
  await capture(phone, 'unlock', 'error');
  await phone.press(t('pin.forgot'));
  await capture(phone, 'forgot-pin');
});

defineCapture('join', async ({ openPhone, capture, captureFailedWrite, captureForm }) => {
  const phone = await openPhone('newcomer', { displayName: 'Dao P.' });
  const { t } = phone;
  const sendRequest = () => phone.press(t('organisations.sendRequest'));
  await phone.fill(t('organisations.searchPlaceholder'), 'zzz');
  await expect(phone.getText(t('common.noResults'))).toBeVisible();
  await capture(phone, 'join', 'no-results');
  await phone.choose(t('organisations.joinCode'));
  await captureForm(phone, 'join-by-code');
  await phone.fill(t('organisations.joinCode'), 'ABCD2345');
  await sendRequest();
  await expect(phone.getText(t('errors.JOIN_CODE_UNKNOWN'))).toBeVisible();
  await capture(phone, 'join-by-code', 'error');

  await phone.choose(t('organisations.byName'));
  await phone.press(ORGANISATION_NAME);
  await captureForm(phone, 'join-sheet');
  await captureFailedWrite(phone, 'join-sheet', sendRequest);
  await sendRequest();
  await expect(phone.getButton(t('organisations.cancelRequest'))).toBeVisible();
  await capture(phone, 'join', 'pending');
  await phone.press(t('organisations.cancelRequest'));
  await captureForm(phone, 'cancel-request-sheet');
  await captureFailedWrite(phone, 'cancel-request-sheet', () =>
    phone.press(t('organisations.cancelRequest')),
  );
  await phone.press(t('common.close'));
  await phone.press(t('common.menu'));
  await capture(phone, 'side-menu', 'no-organisation');
});

defineCapture(
  'settings',
  async ({
    openPhone,
    connectApi,
    capture,
    captureStates,
    captureOffline,
    captureFailedWrite,
    captureForm,
  }) => {
    // This session is the second row of the device list.
    await connectApi('admin');
    const phone = await openPhone('admin');
    const { t } = phone;
    await phone.press(t('common.menu'));
    await capture(phone, 'side-menu');
    await phone.press(t('menu.switchOrganisation'));
    await capture(phone, 'organisations');
    await captureOffline(phone, 'organisations');
    await phone.press(t('common.back'));

    await phone.openMenuItem(t('settings.title'));
    await capture(phone, 'settings');
    await captureOffline(phone, 'settings');
    await phone.press(t('settings.fullName'));
    await capture(phone, 'name-sheet');
    await captureFailedWrite(phone, 'name-sheet', () => phone.press(t('common.save')));
    await captureOffline(phone, 'name-sheet');
    await phone.press(t('common.close'));
    await captureStates(phone, 'push-sheet', () => phone.press(t('notifications.push.title')));
    await phone.press(t('common.close'));
    await phone.press(t('menu.signOut'));
    await captureForm(phone, 'sign-out-sheet');
    await phone.press(t('common.close'));
    await phone.press(t('pin.change'));
    await capture(phone, 'change-pin');
    await phone.press(t('common.cancel'));

    await captureStates(phone, 'devices', () => phone.press(t('settings.devices')));
    await phone.press(t('menu.signOut'));
    await captureForm(phone, 'device-sheet');
    await captureFailedWrite(phone, 'device-sheet', () => phone.press(t('menu.signOut')));
  },
);
