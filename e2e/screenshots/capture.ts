import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/fixtures';

const variants = [
  ...['en', 'lo', 'th', 'vi', 'zh'].map(language => ({ name: language, options: { language } })),
  { name: 'lo-360', options: { language: 'lo', viewport: { width: 360, height: 640 } } },
];

const ANIMATION_MS = 450;
const LOADING_LABEL = /^(Loading|ກຳລັງໂຫຼດ|กำลังโหลด|Đang tải|加载中)$/;

/** Returns `capture(phone, screen, state)`, which saves a screenshot and, in English, runs axe-core. */
function createCapture(variantName) {
  return async function capture({ page }, screen, state = 'filled') {
    if (state !== 'loading')
      await expect(
        page.getByRole('progressbar', { name: LOADING_LABEL }).first(),
      ).not.toBeInViewport();
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({ path: `build/screenshots/${screen}.${state}.${variantName}.png` });
    if (variantName !== 'en') return;

    // On a phone a scroll view needs no keyboard focus.
    const { violations } = await new AxeBuilder({ page })
      .disableRules(['scrollable-region-focusable'])
      .analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
    expect.soft(seriousViolations, `${screen}.${state}`).toEqual([]);
  };
}

/** Runs `visitScreens` once per language and size, as the test `<title> [<variant>]`. */
export function defineCapture(title, visitScreens) {
  for (const { name, options } of variants) {
    test(`${title} [${name}]`, ({ openPhone, server, connectApi }) =>
      visitScreens({
        server,
        connectApi,
        openPhone: (login, extraOptions) => openPhone(login, { ...options, ...extraOptions }),
        capture: createCapture(name),
      }));
  }
}
