import { and, eq, gte, lte, or } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { MemberContext } from '../../context.ts';
import { holidays } from './tables.ts';

export interface HolidayDate {
  date: string;
  name: string;
}

/** Returns each holiday from `startDate` to `endDate` inclusive, with yearly ones expanded. */
export async function listHolidayDates(
  { database, orgId }: MemberContext,
  startDate: string,
  endDate: string,
): Promise<HolidayDate[]> {
  const rows = await database
    .select()
    .from(holidays)
    .where(
      and(
        eq(holidays.orgId, orgId),
        lte(holidays.date, endDate),
        or(eq(holidays.repeatsYearly, true), gte(holidays.date, startDate)),
      ),
    );

  const firstYear = Number(startDate.slice(0, 4));
  const years = Array.from(
    { length: Number(endDate.slice(0, 4)) - firstYear + 1 },
    (_, index) => firstYear + index,
  );
  return rows
    .flatMap(({ date: firstDate, name, repeatsYearly }) => {
      const dates = repeatsYearly ? years.map(year => `${year}${firstDate.slice(4)}`) : [firstDate];
      return dates
        .filter(date => date >= firstDate && DateTime.fromISO(date).isValid)
        .map(date => ({ date, name }));
    })
    .filter(({ date }) => date >= startDate && date <= endDate)
    .sort((a, b) => a.date.localeCompare(b.date));
}
