import { expect } from '@playwright/test';
import { createInstance } from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';

export const PIN = '246810';

function createTranslator(language) {
  const directory = `src/i18n/locales/${language}`;
  const areas = readdirSync(directory)
    .filter(name => name.endsWith('.json'))
    .map(name => [
      name.replace('.json', ''),
      JSON.parse(readFileSync(`${directory}/${name}`, 'utf8')),
    ]);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: { [language]: { translation: Object.fromEntries(areas) } },
  });
  return i18n.t;
}

/** Drives the app in one page. Locators match what is visible, within the top sheet if one is open. */
export function createPhone(page, server, language) {
  const t = createTranslator(language);
  const scope = page.locator('[aria-modal], body:not(:has([aria-modal]))').last();
  const getByRole = (role, name) => scope.getByRole(role, { name }).filter({ visible: true });

  const phone = {
    page,
    t,
    language,
    getByRole,
    /** The last match is the one on the top screen of a stack. */
    getText: text => scope.getByText(text, { exact: true }).filter({ visible: true }).last(),
    getField: label => scope.getByLabel(label, { exact: true }).filter({ visible: true }).last(),

    /** Returns the button whose name is exactly `name` or, failing that, the one that contains that text. */
    getButton(name, container = scope) {
      const labelled = container.getByRole('button', { name, exact: true });
      const containing = container
        .getByRole('button')
        .filter({ has: page.getByText(name, { exact: true }) });
      return labelled.or(containing).filter({ visible: true }).first();
    },
    press: (name, container = scope) => phone.getButton(name, container).click(),
    /** Selects a radio button, a filter or a checkbox. */
    choose: name => getByRole('radio', name).or(getByRole('checkbox', name)).first().click(),
    fill: (label, text) => phone.getField(label).fill(text),
    openTab: name => getByRole('tab', name).first().click(),

    /** Opens the picker behind a select field. */
    openField: label => getByRole('button', `${label}:`).first().click(),

    async openMenuItem(name) {
      await phone.press(t('common.menu'));
      await phone.press(name, page.getByRole('navigation'));
    },

    async openAdministrationItem(name) {
      await phone.openMenuItem(t('admin.title'));
      await phone.press(name);
    },

    /** Presses `buttonName` and answers the file chooser with paths or `{ name, mimeType, buffer }`. */
    async pickFiles(buttonName, files) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        phone.press(buttonName),
      ]);
      await fileChooser.setFiles(files);
    },

    async enterPin(pin = PIN) {
      await expect(
        getByRole('img', t('pin.digitsEntered', { entered: 0, total: pin.length })),
      ).toBeVisible();
      for (const digit of pin)
        await scope.getByRole('button', { name: digit, exact: true }).click();
    },

    async requestCode(email) {
      await phone.choose(t('signIn.email'));
      await phone.fill(t('signIn.addressLabels.email'), email);
      await phone.press(t('signIn.sendCode'));
      await expect(phone.getField(t('signIn.code'))).toBeVisible();
    },

    async enterCode(email) {
      await phone.fill(t('signIn.code'), await server.run('getLatestCode', email));
    },

    async createPin() {
      await phone.enterPin();
      await phone.enterPin();
      await phone.press(t('common.notNow'));
    },

    /** Signs in as `<login>@example.la`. A new user also needs `displayName`. */
    async signIn(login, displayName = undefined) {
      const email = `${login}@example.la`;
      await phone.requestCode(email);
      await phone.enterCode(email);
      if (displayName) {
        await phone.fill(t('settings.fullName'), displayName);
        await phone.press(t('common.continue'));
      }
      await phone.createPin();
      await expect(phone.getButton(t('common.menu'))).toBeVisible();
    },

    /** Closes and reopens the app, then unlocks it. */
    async restart() {
      await page.reload();
      await phone.enterPin();
    },

    async openDocument(direction, title) {
      await phone.openTab(t('tabs.Documents'));
      await phone.openTab(t(`documents.directions.${direction}`));
      await phone.fill(t('documents.searchPlaceholder'), title);
      await phone.press(title);
      await expect(getByRole('heading', title)).toBeVisible();
    },
  };
  return phone;
}
