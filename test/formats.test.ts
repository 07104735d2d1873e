import { formatCalendarDate, toZonedMoment } from '../src/i18n/formats';

it.each([
  ['2027-01-31T16:59:59Z', '2027-01-31 23:59'],
  ['2027-01-31T17:00:00Z', '2027-02-01 00:00'],
])('shows %s in Vientiane as %s', (instant, expectedTime) => {
  expect(toZonedMoment(instant, 'Asia/Vientiane').format('YYYY-MM-DD HH:mm')).toBe(expectedTime);
});

it.each([
  ['lo', '11 ມັງກອນ 2027'],
  ['th', '11 ม.ค. 2027'],
  ['zh', '2027年1月11日'],
])('writes a Gregorian date in %s', (language, expectedText) => {
  expect(formatCalendarDate('2027-01-11', 'date', language)).toBe(expectedText);
});
