export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** One formatter per time zone, because every request needs the date and building one is slow. */
const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Returns the calendar date (YYYY-MM-DD) of `instant`. Throws RangeError for an unknown `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  // Swedish writes dates in ISO 8601 order.
  const format = dateFormats.get(timeZone) ?? new Intl.DateTimeFormat('sv-SE', { timeZone });
  dateFormats.set(timeZone, format);
  return format.format(instant);
}
