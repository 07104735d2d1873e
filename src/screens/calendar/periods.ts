import moment from 'moment';
import { ISO_DATE } from '../../i18n/formats';

export type CalendarView = 'month' | 'agenda';

export interface Period {
  startDate: string;
  endDate: string;
  dayCount: number;
}

const AGENDA_DAY_COUNT = 28;

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date, ISO_DATE).add(dayCount, 'days').format(ISO_DATE);
}

/** Returns the month that contains `date` or, for the agenda, the four weeks from `date`. */
export function getPeriod(view: CalendarView, date: string): Period {
  const day = moment.utc(date, ISO_DATE);
  const startDate = view === 'month' ? day.startOf('month').format(ISO_DATE) : date;
  const dayCount = view === 'month' ? day.daysInMonth() : AGENDA_DAY_COUNT;
  return { startDate, dayCount, endDate: addDays(startDate, dayCount - 1) };
}

/** Returns the first date of the next (1) or previous (-1) period. */
export function getAdjacentPeriodStart(view: CalendarView, date: string, step: 1 | -1): string {
  if (view === 'agenda') return addDays(date, step * AGENDA_DAY_COUNT);
  return moment.utc(date, ISO_DATE).startOf('month').add(step, 'months').format(ISO_DATE);
}
