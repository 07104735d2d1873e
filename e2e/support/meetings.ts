import moment from 'moment';

const VIENTIANE_UTC_OFFSET_HOURS = 7;

function getOfficeDate(dayOffset) {
  return moment().utcOffset(VIENTIANE_UTC_OFFSET_HOURS).add(dayOffset, 'days').format('YYYY-MM-DD');
}

export const getToday = () => getOfficeDate(0);

/** The sample ministry books no room tomorrow. */
export const getTomorrow = () => getOfficeDate(1);

/** Books 10:00–11:00 tomorrow unless `fields` differ, and returns the meeting. */
export function createMeeting(organiserApi, fields) {
  return organiserApi.call('POST', '/meetings', {
    date: getTomorrow(),
    startTime: '10:00',
    endTime: '11:00',
    ...fields,
  });
}

/** Creates more documents due tomorrow than the calendar lists for one day, and returns them. */
export async function createDeadlines(api, firstTitle) {
  const documents = [];
  for (const title of [firstTitle, 'ບົດລາຍງານປະຈຳເດືອນ', 'Staff list', 'Travel plan'])
    documents.push(
      await api.call('POST', '/documents', {
        direction: 'internal',
        title,
        dueDate: getTomorrow(),
        isDraft: true,
      }),
    );
  return documents;
}

export async function openAgenda(phone) {
  await phone.openTab(phone.t('tabs.Calendar'));
  await phone.openTab(phone.t('calendar.views.agenda'));
}

/** Presses the first button whose label is the translation `key` with any total. */
export function pressShowAll(phone, key) {
  return phone
    .getByRole('button', new RegExp(phone.t(key, { total: '\\d+' })))
    .first()
    .click();
}

/** Sets a date or time field of the meeting form. */
export async function pickSlotValue(phone, name, value) {
  const label = phone.t(`meetings.fields.${name}`);
  await phone.openField(label);
  await phone.page.locator('[aria-modal] input').fill(value);
  await phone.press(phone.t('common.done'));
}

/** From Home, fills the form for one hour tomorrow. */
export async function fillMeetingForm(phone, title, startTime) {
  const { t } = phone;
  await phone.press(t('meetings.bookRoom'));
  await phone.fill(t('meetings.fields.title'), title);
  await pickSlotValue(phone, 'date', getTomorrow());
  await pickSlotValue(phone, 'startTime', startTime);
}
