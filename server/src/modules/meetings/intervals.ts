import { DateTime } from 'luxon';
import { AppError } from '../../errors.ts';
import type { TimeSlot } from './schemas.ts';

/** Half-open: it includes `start` and excludes `end`. */
export interface Interval {
  start: Date;
  end: Date;
}

export function convertToInterval(
  { date, startTime, endTime }: TimeSlot,
  timeZone: string,
): Interval {
  const start = DateTime.fromISO(`${date}T${startTime}`, { zone: timeZone }).toJSDate();
  const end = DateTime.fromISO(`${date}T${endTime}`, { zone: timeZone }).toJSDate();
  if (end <= start) throw new AppError('MEETING_END_BEFORE_START', { field: 'endTime' });
  return { start, end };
}

/** Returns the interval of `dayCount` whole days in `timeZone`, from `startDate`. */
export function getDaysInterval(startDate: string, dayCount: number, timeZone: string): Interval {
  const start = DateTime.fromISO(startDate, { zone: timeZone });
  return { start: start.toJSDate(), end: start.plus({ days: dayCount }).toJSDate() };
}

export function formatLocalTime(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat('HH:mm');
}
