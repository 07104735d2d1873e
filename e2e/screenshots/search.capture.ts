import { expect } from '../support/fixtures';
import { defineCapture } from './capture';

const REPORT_TITLE = 'ບົດລາຍງານການສ້ອມແປງຊົນລະປະທານຫຼັງນ້ຳຖ້ວມ';

defineCapture('search and summary', async ({ openPhone, capture }) => {
  const phone = await openPhone('secretariat');
  const { t, page } = phone;
  await phone.openTab(t('tabs.Documents'));
  await phone.openTab(t('documents.directions.incoming'));
  for (const [state, search] of [
    ['search-lao', 'ງົບປະມານ'],
    ['search-english', 'plan'],
  ]) {
    await phone.fill(t('documents.searchPlaceholder'), search);
    await page.waitForResponse(/search=/);
    await capture(phone, 'documents', state);
  }

  await phone.openDocument('incoming', REPORT_TITLE);
  await capture(phone, 'summary', 'empty');
  await phone.setNetwork('failing');
  await phone.press(t('summary.summarise'));
  await capture(phone, 'summary', 'error');
  await phone.setNetwork('online');

  // Holding back the polls keeps the card in its pending state.
  await page.route('**/summary', route =>
    route.request().method() === 'GET'
      ? route.fulfill({ json: { status: 'pending' } })
      : route.fallback(),
  );
  await phone.press(t('common.tryAgain'));
  await capture(phone, 'summary', 'loading');
  await page.unrouteAll();
  await expect(phone.getText(t('summary.methods.extractive'))).toBeVisible({ timeout: 30_000 });
  await phone.getText(t('summary.methods.extractive')).scrollIntoViewIfNeeded();
  await capture(phone, 'summary');

  await phone.press(t('common.back'));
  await phone.openDocument('incoming', 'ໜັງສືເຊີນເຂົ້າຮ່ວມກອງປະຊຸມປະຈຳປີ');
  await phone.setNetwork('offline');
  await phone.getButton(t('summary.summarise')).scrollIntoViewIfNeeded();
  await capture(phone, 'summary', 'offline');
});
