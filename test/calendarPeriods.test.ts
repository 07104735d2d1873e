import { getPeriod, stepDate } from '../src/screens/calendar/periods';

const TODAY = '2027-01-11';

it('covers all of a leap February', () => {
  expect(getPeriod('month', '2028-02-10')).toEqual({
    startDate: '2028-02-01',
    endDate: '2028-02-29',
    dayCount: 29,
  });
});

it('steps from 31 January to February', () => {
  expect(stepDate('month', '2027-01-31', 1, TODAY)).toBe('2027-02-01');
});

it('selects today on returning to the current month', () => {
  expect(stepDate('month', '2027-02-01', -1, TODAY)).toBe(TODAY);
});

it('steps the agenda by four weeks', () => {
  expect(stepDate('agenda', TODAY, 1, TODAY)).toBe('2027-02-08');
});
