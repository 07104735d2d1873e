import { createPhoto } from '../support/files';
import { defineCapture } from './capture';

defineCapture('documents', async ({ openPhone, capture }) => {
  const phone = await openPhone('secretariat');
  const { t } = phone;
  await phone.openTab(t('tabs.Documents'));
  await phone.openTab(t('documents.directions.incoming'));
  await capture(phone, 'documents');
  await phone.press(t('documents.new'));
  await phone.pickFiles(t('files.sources.camera'), await createPhoto());
  await phone.press(t('common.continue'));
  await phone.fill(t('documents.fields.title'), 'ຜູ້ຊີ້ນຳ ປຶ້ມ ຢູ່');
  await capture(phone, 'new-document');
  await phone.press(t('documents.actions.register'));
  await capture(phone, 'new-document', 'error');
  await phone.openField(t('documents.fields.access'));
  await capture(phone, 'unit-picker');
  await phone.press(t('common.done'));
  await phone.press(t('common.close'));

  await phone.openDocument('incoming', 'ໜັງສືເຊີນເຂົ້າຮ່ວມກອງປະຊຸມປະຈຳປີ');
  await capture(phone, 'document');
  await phone.press(t('common.moreActions'));
  await capture(phone, 'document-menu');
  await phone.press(t('documents.actions.submit'));
  await capture(phone, 'submit-sheet');
  await phone.press(t('common.close'));
  await phone.press(t('files.open'));
  await capture(phone, 'file-viewer');
  await phone.press(t('common.close'));
  await phone.press(t('common.back'));

  await phone.fill(t('documents.searchPlaceholder'), 'zzzz');
  await capture(phone, 'documents', 'no-results');
  await phone.setNetwork('failing');
  await phone.openTab(t('documents.directions.outgoing'));
  await capture(phone, 'documents', 'error');
  await phone.setNetwork('stalled');
  await phone.press(t('common.clear'));
  await capture(phone, 'documents', 'loading');
});

defineCapture('approvals', async ({ openPhone, capture }) => {
  const phone = await openPhone('director');
  const { t } = phone;
  await capture(phone, 'home');
  await phone.openTab(t('tabs.Approvals'));
  await capture(phone, 'approvals');
  await phone.press('Leave plan for Lao New Year');
  await capture(phone, 'document', 'in-review');
  await phone.page.mouse.wheel(0, 2000);
  await capture(phone, 'document', 'timeline');
  await phone.press(t('documents.actions.reject'));
  await capture(phone, 'reject-sheet');
  await phone.press(t('common.close'));
  await phone.press(t('common.back'));
  await phone.setNetwork('offline');
  await phone.press(t('documents.actions.approve'));
  await phone.press(t('documents.actions.approve'));
  await capture(phone, 'approvals', 'offline');
});

defineCapture('new organisation', async ({ openPhone, server, capture }) => {
  await server.run('createOrganisation', {
    name: 'New Office',
    email: 'founder@example.la',
    adminName: 'Dao P.',
  });
  const phone = await openPhone('founder');
  await capture(phone, 'home', 'empty');
  await phone.openTab(phone.t('tabs.Documents'));
  await capture(phone, 'documents', 'empty');
  await phone.openTab(phone.t('tabs.Approvals'));
  await capture(phone, 'approvals', 'empty');
});
