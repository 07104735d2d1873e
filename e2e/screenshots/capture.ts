import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/fixtures';

const SMALL_PHONE = { width: 360, height: 640 };
const LARGE_PHONE = { width: 430, height: 932 };

const variants = [
  { name: 'en', options: { language: 'en' }, hasNetworkStates: true, runsAxe: true },
  { name: 'lo', options: { language: 'lo' }, hasNetworkStates: true },
  { name: 'th', options: { language: 'th' } },
  { name: 'vi', options: { language: 'vi' } },
  { name: 'zh', options: { language: 'zh', viewport: LARGE_PHONE } },
  { name: 'lo-360', options: { language: 'lo', viewport: SMALL_PHONE } },
  { name: 'lo-large', options: { language: 'lo', isMobile: true }, textScalePercent: 130 },
];

const ANIMATION_MS = 450;
const RETRY_CLICK_TIMEOUT_MS = 5000;

/** 120 characters, with stacked marks and few spaces to break at. */
export const LONG_LAO_TITLE =
  'ແຈ້ງການກ່ຽວກັບການກະກຽມກອງປະຊຸມສະຫຼຸບການຈັດຕັ້ງປະຕິບັດແຜນພັດທະນາເສດຖະກິດ-ສັງຄົມ ແລະ ແຜນງົບປະມານແຫ່ງລັດ ປະຈຳປີ ຂອງຜູ້ຊີ້ນຳ';

const getLoadingIndicator = phone => phone.getByRole('progressbar', phone.t('common.loading'));

/** Chromium applies `text-size-adjust` under `isMobile` only. As on a phone, icons keep their size. */
async function scaleText(page, percent) {
  const css = `html { text-size-adjust: ${percent}% !important }
    [style*="MaterialDesignIcons"] { text-size-adjust: 100% }`;
  const script = `{
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(${JSON.stringify(css)});
    document.adoptedStyleSheets.push(styleSheet);
  }`;
  // The init script applies the scale again after a reload.
  await page.addInitScript(script);
  await page.evaluate(script);
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // react-native-web removes the dialog role of a sheet while another sheet covers it.
    .exclude('[aria-modal]:not([role="dialog"])')
    // On a phone a scroll view needs no keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

function createCaptureFunctions({ name, hasNetworkStates, runsAxe }) {
  /** Saves what `phone` shows as `<screen>.<state>.<variant>.png`. */
  async function capture(phone, screen, state = 'filled') {
    const { page } = phone;
    if (state !== 'loading') await expect(getLoadingIndicator(phone).first()).not.toBeInViewport();
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({ path: `build/screenshots/${screen}.${state}.${name}.png` });
    if (runsAxe) expect.soft(await findSeriousViolations(page), `${screen}.${state}`).toEqual([]);
  }

  /** Captures the open screen without a connection, and reconnects. */
  async function captureOffline(phone, screen) {
    if (!hasNetworkStates) return;
    const banners = phone.page.getByText(phone.t('common.offline'), { exact: true });
    await phone.setNetwork('offline');
    await expect(banners.first()).toBeAttached();
    await capture(phone, screen, 'offline');
    await phone.setNetwork('online');
    await expect(banners).toHaveCount(0);
  }

  /**
   * Captures the loading, error, filled and offline states of the screen that `openScreen` opens.
   * Its data must not be in the phone's cache yet.
   */
  async function captureStates(phone, screen, openScreen) {
    if (hasNetworkStates) {
      const retryButtons = phone.getByRole('button', phone.t('common.tryAgain'));
      await phone.setNetwork('stalled');
      await openScreen();
      await expect(getLoadingIndicator(phone).first()).toBeVisible();
      await capture(phone, screen, 'loading');
      await phone.setNetwork('failing');
      await expect(retryButtons.first()).toBeVisible();
      await capture(phone, screen, 'error');
      await phone.setNetwork('online');
      // Each failed query has its own button, which a background refetch can remove at any time.
      await expect(async () => {
        if ((await retryButtons.count()) > 0)
          await retryButtons.first().click({ timeout: RETRY_CLICK_TIMEOUT_MS });
        expect(await retryButtons.count()).toBe(0);
      }).toPass();
    } else {
      await openScreen();
    }
    await capture(phone, screen);
    await captureOffline(phone, screen);
  }

  /** Captures the failure of the write that `submit` starts. The form stays open and online. */
  async function captureFailedWrite(phone, screen, submit) {
    if (!hasNetworkStates) return;
    await phone.setNetwork('failing');
    await submit();
    await expect(phone.getText(phone.t('errors.INTERNAL_ERROR'))).toBeVisible();
    await capture(phone, screen, 'error');
    await phone.setNetwork('online');
  }

  /** Captures the filled and offline states of an open form or sheet. */
  async function captureForm(phone, screen) {
    await capture(phone, screen);
    await captureOffline(phone, screen);
  }

  /** Like `captureForm`, and then captures the failure of the open sheet's last button. */
  async function capturePrompt(phone, screen) {
    await captureForm(phone, screen);
    if (!hasNetworkStates) return;
    await phone.setNetwork('failing');
    await phone.getByRole('button').last().click();
    await expect(phone.getByRole('alert').first()).toBeVisible();
    await capture(phone, screen, 'error');
    await phone.setNetwork('online');
  }

  return { capture, captureOffline, captureStates, captureFailedWrite, captureForm, capturePrompt };
}

/** Runs `visitScreens` once per language and size, as the test `<title> [<variant>]`. */
export function defineCapture(title, visitScreens) {
  for (const variant of variants) {
    test(`${title} [${variant.name}]`, ({ openPhone, server, connectApi }) =>
      visitScreens({
        server,
        connectApi,
        async openPhone(login, extraOptions) {
          const phone = await openPhone(login, { ...variant.options, ...extraOptions });
          if (variant.textScalePercent) await scaleText(phone.page, variant.textScalePercent);
          return phone;
        },
        ...createCaptureFunctions(variant),
      }));
  }
}
