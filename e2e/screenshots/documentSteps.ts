import { selectAction } from '../support/documents';
import { expect } from '../support/fixtures';

/** Captures the sheet of each action in `names` as `<name>-sheet`. */
export async function captureActionSheets(capturePrompt, phone, names) {
  for (const name of names) {
    await selectAction(phone, name);
    await capturePrompt(phone, `${name.replaceAll('_', '-')}-sheet`);
    await phone.press(phone.t('common.close'));
  }
}

/** Captures the loading and error states of the open screen, which waits for `heldRequests`. */
export async function captureHeldStates(capture, phone, screen, heldRequests) {
  const retryButton = phone.getButton(phone.t('common.tryAgain'));
  await capture(phone, screen, 'loading');
  heldRequests.fail();
  await expect(retryButton).toBeVisible();
  await capture(phone, screen, 'error');
  heldRequests.release();
  await retryButton.click();
}

export function scrollToText(phone, text) {
  return phone.getText(text).evaluate(element => element.scrollIntoView({ block: 'center' }));
}
