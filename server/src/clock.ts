import { DateTime } from 'luxon';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Returns the calendar date (YYYY-MM-DD) of `instant` in `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  const date = DateTime.fromJSDate(instant, { zone: timeZone }).toISODate();
  if (date === null) throw new RangeError(`timeZone "${timeZone}" is not an IANA zone`);
  return date;
}
