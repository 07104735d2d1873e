import { expect } from '@playwright/test';

/** Returns the date (YYYY-MM-DD) in Vientiane, `dayOffset` days from now. */
export function getLocalDate(dayOffset) {
  return new Date(Date.now() + dayOffset * 24 * 60 * 60 * 1000).toLocaleDateString('en-CA', {
    timeZone: 'Asia/Vientiane',
  });
}

export async function pickDate(phone, label, date) {
  await phone.openField(label);
  await phone.fill(label, date);
  await phone.press(phone.t('common.done'));
}

/** Chooses `name` in the picker behind the field `label`. */
export async function pickOption(phone, label, name) {
  await phone.openField(label);
  await phone.choose(name);
  await expect(phone.getByRole('button', `${label}:`).first()).toContainText(name);
}
