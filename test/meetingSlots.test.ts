import { toZonedMoment } from '../src/i18n/formats';
import { getDefaultSlot, shiftEndTime } from '../src/screens/meetings/form/formValues';

const toVientianeTime = instant => toZonedMoment(instant, 'Asia/Vientiane');

it("proposes the next full hour in the organisation's zone", () => {
  expect(getDefaultSlot(toVientianeTime('2027-01-31T23:30:00Z'))).toEqual({
    date: '2027-02-01',
    startTime: '07:00',
    endTime: '08:00',
  });
});

it('proposes 09:00 on a later day', () => {
  expect(getDefaultSlot(toVientianeTime('2027-01-11T07:20:00Z'), '2027-01-12').startTime).toBe(
    '09:00',
  );
});

it.each([
  ['14:00', '15:30'],
  ['23:00', '23:59'],
])('ends a 90-minute meeting that moves to %s at %s', (startTime, expected) => {
  expect(
    shiftEndTime({ date: '2027-01-11', startTime: '09:00', endTime: '10:30' }, startTime),
  ).toBe(expected);
});
