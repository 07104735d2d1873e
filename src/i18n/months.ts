import moment from 'moment';
import type { Language } from '.';
import { getMomentLocale } from './formats';

const ISO_MONTH = 'YYYY-MM';

/** Returns the month (YYYY-MM) of a YYYY-MM-DD date. */
export function getMonth(date: string): string {
  return date.slice(0, ISO_MONTH.length);
}

export function addMonths(month: string, monthCount: number): string {
  return moment.utc(month, ISO_MONTH).add(monthCount, 'months').format(ISO_MONTH);
}

export function formatShortMonth(month: string, language: string): string {
  return moment
    .utc(month, ISO_MONTH)
    .locale(getMomentLocale(language as Language))
    .format('MMM');
}
