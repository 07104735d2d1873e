import moment from 'moment';
import { ISO_DATE } from '../../i18n/formats';
import { addMonths, getMonth } from '../../i18n/months';

export type CalendarView = 'month' | 'agenda';

interface Period {
  startDate: string;
  endDate: string;
  dayCount: number;
}

const AGENDA_DAY_COUNT = 28;

function addDays(date: string, dayCount: number): string {
  return moment.utc(date, ISO_DATE).add(dayCount, 'days').format(ISO_DATE);
}

/** Returns the month that contains `date` or, for the agenda, the four weeks from `date`. */
export function getPeriod(view: CalendarView, date: string): Period {
  const day = moment.utc(date, ISO_DATE);
  const startDate = view === 'month' ? day.startOf('month').format(ISO_DATE) : date;
  const dayCount = view === 'month' ? day.daysInMonth() : AGENDA_DAY_COUNT;
  return { startDate, dayCount, endDate: addDays(startDate, dayCount - 1) };
}

/** Returns the first date of the next (1) or previous (-1) period, or `today` in its own month. */
export function stepDate(
  view: CalendarView,
  date: string,
  direction: 1 | -1,
  today: string,
): string {
  if (view === 'agenda') return addDays(date, direction * AGENDA_DAY_COUNT);
  const month = addMonths(getMonth(date), direction);
  return month === getMonth(today) ? today : `${month}-01`;
}
