import { createPhoto } from '../support/files';
import { askQuestion, createLawFile, fillLawDetails } from '../support/laws';
import { defineCapture } from './capture';

defineCapture('law assistant', async ({ openPhone, capture }) => {
  const phone = await openPhone('member');
  const { t } = phone;
  const isLao = phone.language === 'lo';
  await phone.openMenuItem(t('laws.ask.title'));
  await capture(phone, 'law-assistant', 'empty');
  await askQuestion(
    phone,
    isLao ? 'ຈະຂໍລາພັກ ຕ້ອງເຮັດແນວໃດ' : 'How soon must an incoming letter be registered?',
  );
  await capture(phone, 'law-assistant');
  await phone
    .getByRole('button', t('laws.number', { lawNo: '0' }))
    .first()
    .click();
  await capture(phone, 'law-article');
  await phone.setNetwork('failing');
  await phone.press(t('laws.navigation.next'));
  await capture(phone, 'law-article', 'error');
  await phone.press(t('common.back'));
  await askQuestion(phone, isLao ? 'ລາຄາກາເຟເທົ່າໃດ' : 'What is the price of coffee?');
  await capture(phone, 'law-assistant', 'error');
  await phone.setNetwork('online');
  await phone.press(t('common.tryAgain'));
  await capture(phone, 'law-assistant', 'no-match');
  await phone.setNetwork('stalled');
  await askQuestion(phone, isLao ? 'ລາປ່ວຍ' : 'Who applies the seal?');
  await capture(phone, 'law-assistant', 'loading');
  await phone.setNetwork('offline');
  await capture(phone, 'law-assistant', 'offline');
});

defineCapture('law library', async ({ openPhone, capture }) => {
  const phone = await openPhone('admin');
  const { t } = phone;
  await phone.openMenuItem(t('laws.ask.title'));
  await phone.press(t('laws.ask.browse'));
  await capture(phone, 'law-library');
  await phone.press('Sample Records Regulation');
  await capture(phone, 'law');
  await phone.press(t('common.back'));
  await phone.press('Sample Travel Rules');
  await phone.press(t('common.moreActions'));
  await capture(phone, 'law-menu');
  await phone.press(t('laws.actions.supersede'));
  await capture(phone, 'law-supersede-sheet');
  await phone.press(t('laws.actions.supersede'));
  await capture(phone, 'law', 'superseded');
  await phone.press(t('common.back'));
  await phone.fill(t('laws.library.search'), 'zzzz');
  await capture(phone, 'law-library', 'no-results');

  await phone.press(t('laws.import.title'));
  await capture(phone, 'import-law', 'empty');
  await phone.pickFiles(t('laws.import.chooseFile'), await createPhoto('scan.jpg'));
  await phone.getText(t('errors.LAW_FILE_IS_SCAN')).waitFor();
  await capture(phone, 'import-law', 'error');
  await phone.press(t('files.remove', { name: 'scan.jpg' }));
  await phone.pickFiles(t('laws.import.chooseFile'), createLawFile());
  await fillLawDetails(phone);
  await phone.openField(t('laws.import.replaces'));
  await capture(phone, 'law-picker');
  await phone.choose('Sample Travel Rules');
  await capture(phone, 'import-law');
  await phone.press(t('laws.import.review'));
  await capture(phone, 'law-review');
});
