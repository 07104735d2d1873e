import moment from 'moment';

const VIENTIANE_UTC_OFFSET_HOURS = 7;

/** The sample ministry books no room tomorrow. */
export function getTomorrow() {
  return moment().utcOffset(VIENTIANE_UTC_OFFSET_HOURS).add(1, 'day').format('YYYY-MM-DD');
}

/** Sets a date or time field of the meeting form. */
export async function pickSlotValue(phone, name, value) {
  const label = phone.t(`meetings.fields.${name}`);
  await phone.openField(label);
  await phone.page.locator('[aria-modal] input').fill(value);
  await phone.press(phone.t('common.done'));
}

/** From Home, fills the form for one hour tomorrow and opens the room picker. */
export async function fillMeetingForm(phone, title, startTime) {
  const { t } = phone;
  await phone.press(t('meetings.bookRoom'));
  await phone.fill(t('meetings.fields.title'), title);
  await pickSlotValue(phone, 'date', getTomorrow());
  await pickSlotValue(phone, 'startTime', startTime);
  await phone.openField(t('meetings.fields.room'));
}
