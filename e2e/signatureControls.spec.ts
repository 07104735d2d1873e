import { SIGNING_TITLE } from './support/documents';
import { expect, test } from './support/fixtures';
import { getMark } from './support/signing';

const getMarkWidth = async phone => (await getMark(phone).boundingBox()).width;

async function openPlacement(signer) {
  await signer.press(SIGNING_TITLE);
  await signer.press('Sign');
  await expect(getMark(signer)).toBeVisible();
}

/** The preview simulates the biometric prompt with a dialog. */
async function enableBiometrics(phone) {
  phone.page.once('dialog', dialog => dialog.accept());
  await phone.openMenuItem('Profile and settings');
  const biometricsSwitch = phone.getByRole('switch', 'Use fingerprint or face');
  await biometricsSwitch.click();
  await expect(biometricsSwitch).toBeChecked();
  await phone.press('Back');
}

test('a tap on the page centres the mark there', async ({ openPhone }) => {
  const signer = await openPhone('cabinet');
  await openPlacement(signer);
  const pageBox = await signer.getByRole('img', 'Page 2').first().boundingBox();
  const target = { x: pageBox.x + pageBox.width * 0.6, y: pageBox.y + pageBox.height * 0.4 };

  await signer.page.mouse.click(target.x, target.y);

  await expect
    .poll(async () => {
      const { x, y, width, height } = await getMark(signer).boundingBox();
      return Math.hypot(x + width / 2 - target.x, y + height / 2 - target.y);
    })
    .toBeLessThan(2);
});

for (const { button, scale } of [
  { button: 'Larger', scale: 1.15 },
  { button: 'Smaller', scale: 1 / 1.15 },
]) {
  test(`${button} resizes the mark by one step`, async ({ openPhone }) => {
    const signer = await openPhone('cabinet');
    await openPlacement(signer);
    const initialWidth = await getMarkWidth(signer);

    await signer.press(button);

    await expect.poll(() => getMarkWidth(signer)).toBeCloseTo(initialWidth * scale, 0);
  });
}

test('biometrics confirm a signature without the PIN', async ({ openPhone }) => {
  const signer = await openPhone('cabinet');
  await enableBiometrics(signer);
  await openPlacement(signer);
  signer.page.once('dialog', dialog => dialog.accept());

  await signer.press('Confirm with PIN or biometrics');

  await expect(signer.getText('2 of 3 signed')).toBeVisible();
});

test('a cancelled biometric prompt falls back to the PIN', async ({ openPhone }) => {
  const signer = await openPhone('cabinet');
  await enableBiometrics(signer);
  await openPlacement(signer);
  signer.page.once('dialog', dialog => dialog.dismiss());

  await signer.press('Confirm with PIN or biometrics');
  await signer.enterPin();

  await expect(signer.getText('2 of 3 signed')).toBeVisible();
});

test('going back from the drawing pad returns to the saved signature', async ({ openPhone }) => {
  const signer = await openPhone('cabinet');
  await signer.openMenuItem('My signature');
  await signer.press('Draw new');

  await signer.press('Back');

  await expect(signer.getButton('Delete saved signature')).toBeVisible();
});
