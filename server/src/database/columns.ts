import { timestamp, uuid } from 'drizzle-orm/pg-core';

export function idColumn() {
  return uuid().primaryKey().defaultRandom();
}

/** Has no database default: values come from the injected clock. Milliseconds match `Date`. */
export function instantColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}
