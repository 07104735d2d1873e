import { REPORT_TITLE, SCANNED_TITLE } from '../support/documents';
import { expect } from '../support/fixtures';
import { defineCapture } from './capture';
import { scrollToText } from './documentSteps';

defineCapture('search and summary', async ({ openPhone, capture }) => {
  const phone = await openPhone('secretariat');
  const { t, page } = phone;
  await phone.openTab(t('tabs.Documents'));
  await phone.openTab(t('documents.directions.incoming'));
  await phone.fill(t('documents.searchPlaceholder'), 'handbook');
  await phone.getButton(t('documents.searchAllTabs')).waitFor();
  await capture(phone, 'documents', 'no-results');
  await phone.fill(t('documents.searchPlaceholder'), 'ງົບປະມານ');
  await phone.getButton(REPORT_TITLE).waitFor();
  await capture(phone, 'documents', 'search');

  await phone.openDocument('incoming', REPORT_TITLE);
  await scrollToText(phone, t('summary.summarise'));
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
  await phone.openDocument('incoming', SCANNED_TITLE);
  await phone.setNetwork('offline');
  await phone.getButton(t('summary.summarise')).scrollIntoViewIfNeeded();
  await capture(phone, 'summary', 'offline');
});
