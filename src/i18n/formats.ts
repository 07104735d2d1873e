import moment, { type Moment } from 'moment';
import 'moment/locale/lo';
import 'moment/locale/th';
import 'moment/locale/vi';
import 'moment/locale/zh-cn';
import type { Language } from '.';

// Importing a locale also makes it moment's default.
moment.locale('en');

export const ISO_DATE = 'YYYY-MM-DD';
export const CLOCK_TIME = 'HH:mm';

const dayFirstPatterns = {
  day: 'D MMM',
  date: 'D MMM YYYY',
  longDate: 'dddd D MMMM YYYY',
  month: 'MMMM YYYY',
  weekday: 'dddd',
};
const patterns: Record<Language, typeof dayFirstPatterns> = {
  en: dayFirstPatterns,
  lo: { ...dayFirstPatterns, longDate: '[ວັນ]dddd, D MMMM YYYY', weekday: '[ວັນ]dddd' },
  th: { ...dayFirstPatterns, longDate: '[วัน]dddd D MMMM YYYY', weekday: '[วัน]dddd' },
  vi: {
    day: 'DD/MM',
    date: 'DD/MM/YYYY',
    longDate: 'dddd, DD/MM/YYYY',
    month: '[Tháng] M/YYYY',
    weekday: 'dddd',
  },
  zh: {
    day: 'M月D日',
    date: 'YYYY年M月D日',
    longDate: 'YYYY年M月D日 dddd',
    month: 'YYYY年M月',
    weekday: 'dddd',
  },
};
export type DateStyle = keyof typeof dayFirstPatterns;

const zoneFormatters = new Map<string, Intl.DateTimeFormat>();

/** Returns `instant` with the UTC offset that `timeZone` has at that instant. */
export function toZonedMoment(instant: string | number | Date, timeZone: string): Moment {
  const formatter =
    zoneFormatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  zoneFormatters.set(timeZone, formatter);

  const utcTime = moment.utc(instant);
  // Some engines write the hour after midnight as 24.
  const wallTime = moment.utc(
    formatter.format(utcTime.toDate()).replace(/\b24:/, '00:'),
    'MM/DD/YYYY HH:mm',
  );
  return utcTime.utcOffset(wallTime.diff(utcTime.clone().startOf('minute'), 'minutes'));
}

export function getMomentLocale(language: Language): string {
  return language === 'zh' ? 'zh-cn' : language;
}

/** Formats a YYYY-MM-DD date in the Gregorian calendar. */
export function formatCalendarDate(date: string, style: DateStyle, language: Language): string {
  const text = moment
    .utc(date, ISO_DATE)
    .locale(getMomentLocale(language))
    .format(patterns[language][style]);
  // moment writes Vietnamese weekdays in lower case.
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return moment.utc(endDate, ISO_DATE).diff(moment.utc(startDate, ISO_DATE), 'days');
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.max(1, Math.round(sizeBytes / 1024));
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

/** Joins the present parts of a caption with middle dots. */
export function joinCaption(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
