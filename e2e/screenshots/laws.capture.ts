import { createPhoto } from '../support/files';
import { expect } from '../support/fixtures';
import { askQuestion, createLawFile, fillLawDetails } from '../support/laws';
import { defineCapture, LONG_LAO_TITLE } from './capture';

async function importLongLaw(admin) {
  const { name, buffer } = createLawFile();
  const file = await admin.call('POST', `/files?name=${name}`, buffer);
  return admin.call('POST', '/laws', {
    fileId: file.id,
    lawTitle: LONG_LAO_TITLE,
    lawNo: '04/ຕົວຢ່າງ',
    effectiveDate: '2026-09-01',
  });
}

async function openAssistant(openPhone, login) {
  const phone = await openPhone(login);
  await phone.openMenuItem(phone.t('laws.ask.title'));
  return phone;
}

defineCapture('law assistant', async ({ openPhone, capture, captureStates }) => {
  const phone = await openAssistant(openPhone, 'member');
  const { t } = phone;
  const isLao = phone.language === 'lo';
  await capture(phone, 'law-assistant', 'empty');
  await askQuestion(
    phone,
    isLao ? 'ຈະຂໍລາພັກ ຕ້ອງເຮັດແນວໃດ' : 'How soon must an incoming letter be registered?',
  );
  await capture(phone, 'law-assistant');
  const citation = phone.getByRole('button', t('laws.number', { lawNo: '0' })).first();
  await captureStates(phone, 'law-article', () => citation.click());
  await phone.press(t('common.back'));

  await phone.setNetwork('stalled');
  await askQuestion(phone, isLao ? 'ລາຄາກາເຟເທົ່າໃດ' : 'What is the price of coffee?');
  await capture(phone, 'law-assistant', 'loading');
  await phone.setNetwork('failing');
  await capture(phone, 'law-assistant', 'error');
  await phone.setNetwork('online');
  await phone.press(t('common.tryAgain'));
  await expect(phone.getText(t('laws.ask.noMatch'))).toBeVisible();
  await capture(phone, 'law-assistant', 'no-match');
  await phone.setNetwork('offline');
  await expect(phone.getText(t('laws.ask.offline'))).toBeVisible();
  await capture(phone, 'law-assistant', 'offline');
});

defineCapture('law library', async tools => {
  const {
    openPhone,
    connectApi,
    capture,
    captureStates,
    captureOffline,
    captureFailedWrite,
    capturePrompt,
  } = tools;
  await importLongLaw(await connectApi('admin'));
  const phone = await openPhone('admin');
  const { t } = phone;
  await phone.openMenuItem(t('admin.title'));
  await expect(phone.getButton(t('laws.library.title'))).toBeVisible();
  await captureStates(phone, 'law-library', () => phone.press(t('laws.library.title')));
  await captureStates(phone, 'law', () => phone.press('Sample Records Regulation'));
  await phone.press(t('common.back'));

  await phone.press(LONG_LAO_TITLE);
  await phone.press(t('common.moreActions'));
  await capture(phone, 'law-menu');
  await phone.press(t('common.close'));
  for (const action of ['remove', 'supersede']) {
    const screen = `law-${action}-sheet`;
    const label = t(`laws.actions.${action}`);
    await phone.press(t('common.moreActions'));
    await phone.press(label);
    await capture(phone, screen);
    await captureOffline(phone, screen);
    await captureFailedWrite(phone, screen, () => phone.press(label));
    await phone.press(action === 'remove' ? t('common.close') : label);
  }
  await expect(phone.getText(t('laws.supersededNotice'))).toBeVisible();
  await expect(phone.getText(t('common.saved'))).toBeHidden();
  await capture(phone, 'law', 'superseded');
  await phone.getByRole('button', 'Bicycles').click();
  await capture(phone, 'law-article', 'superseded');
  await phone.press(t('common.back'));
  await phone.press(t('common.moreActions'));
  await phone.press(t('laws.actions.restore'));
  await capturePrompt(phone, 'law-restore-sheet');
});

defineCapture('missing laws', async ({ openPhone, connectApi, capture }) => {
  const admin = await connectApi('admin');
  const law = await importLongLaw(admin);
  const member = await openAssistant(openPhone, 'member');
  const { t } = member;
  await member.press(t('laws.library.title'));
  await expect(member.getButton(LONG_LAO_TITLE)).toBeVisible();
  await admin.call('DELETE', `/laws/${law.id}`);
  await member.press(LONG_LAO_TITLE);
  await capture(member, 'law', 'no-permission');
  await member.press(t('common.back'));
  await member.fill(t('laws.library.search'), 'zzzz');
  await expect(member.getText(t('common.noResults'))).toBeVisible();
  await capture(member, 'law-library', 'no-results');

  // The sample server has a national library, so an empty one is simulated.
  const phone = await openPhone('admin');
  await phone.page.route(
    url => url.pathname === '/api/laws',
    route => route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await phone.openMenuItem(t('laws.ask.title'));
  await expect(phone.getText(t('laws.library.empty'))).toBeVisible();
  await capture(phone, 'law-assistant', 'no-laws');
  await phone.press(t('laws.library.title'));
  await capture(phone, 'law-library', 'empty');
});

defineCapture(
  'law import',
  async ({ openPhone, capture, captureOffline, captureFailedWrite, captureForm }) => {
    const phone = await openAssistant(openPhone, 'admin');
    const { t } = phone;
    await phone.press(t('laws.library.title'));
    await phone.press(t('laws.import.title'));
    await capture(phone, 'import-law', 'empty');
    await phone.pickFiles(t('laws.import.chooseFile'), await createPhoto('scan.jpg'));
    await expect(phone.getText(t('errors.LAW_FILE_IS_SCAN'))).toBeVisible();
    await capture(phone, 'import-law', 'error');
    await phone.press(t('files.remove', { name: 'scan.jpg' }));
    await phone.press(t('laws.import.review'));
    await capture(phone, 'import-law', 'invalid');

    await phone.pickFiles(t('laws.import.chooseFile'), createLawFile());
    await expect(phone.getText(t('laws.import.found', { count: 3 }))).toBeVisible();
    await fillLawDetails(phone);
    await phone.fill(t('laws.import.lawTitle'), LONG_LAO_TITLE);
    await phone.openField(t('laws.import.replaces'));
    await captureForm(phone, 'law-picker');
    await phone.choose('Sample Travel Rules');
    await capture(phone, 'import-law');
    await captureOffline(phone, 'import-law');
    await phone.press(t('laws.import.review'));
    await capture(phone, 'law-review');
    await captureOffline(phone, 'law-review');
    await captureFailedWrite(phone, 'law-review', () => phone.press(t('common.save')));
  },
);
