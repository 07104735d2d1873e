import { eq, sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { MemberContext } from '../../context.ts';
import { getOnlyRow, getPreparedQuery } from '../../database/queries.ts';
import { listHolidayDates } from '../holidays/listHolidayDates.ts';
import { workSchedules } from './tables.ts';

export type WorkSchedule = typeof workSchedules.$inferSelect;

export interface CalendarDay {
  date: string;
  holidayName: string | null;
  isWorkingDay: boolean;
}

export interface DateRange {
  startDate: string;
  /** Inclusive. */
  endDate: string;
}

const ISO_DATE = 'yyyy-MM-dd';

export async function getWorkSchedule({ database, orgId }: MemberContext): Promise<WorkSchedule> {
  const query = getPreparedQuery(database, 'getWorkSchedule', () =>
    database
      .select()
      .from(workSchedules)
      .where(eq(workSchedules.orgId, sql.placeholder('orgId'))),
  );
  return getOnlyRow(await query.execute({ orgId }));
}

/** `month` has the form YYYY-MM. */
export function getMonthRange(month: string): DateRange {
  const firstDay = DateTime.fromISO(month, { zone: 'utc' });
  return {
    startDate: firstDay.toFormat(ISO_DATE),
    endDate: firstDay.endOf('month').toFormat(ISO_DATE),
  };
}

/** Returns the work schedule and every day of the range, oldest first. */
export async function getWorkCalendar(
  context: MemberContext,
  { startDate, endDate }: DateRange,
): Promise<{ schedule: WorkSchedule; days: CalendarDay[] }> {
  const schedule = await getWorkSchedule(context);
  const holidays = await listHolidayDates(context, startDate, endDate);
  const holidayNames = new Map(holidays.map(({ date, name }) => [date, name]));

  const days: CalendarDay[] = [];
  const lastDay = DateTime.fromISO(endDate, { zone: 'utc' });
  for (
    let day = DateTime.fromISO(startDate, { zone: 'utc' });
    day <= lastDay;
    day = day.plus({ days: 1 })
  ) {
    const date = day.toFormat(ISO_DATE);
    const holidayName = holidayNames.get(date) ?? null;
    days.push({
      date,
      holidayName,
      isWorkingDay: holidayName === null && schedule.workingWeekdays.includes(day.weekday),
    });
  }
  return { schedule, days };
}

export async function getTodaySchedule(
  context: MemberContext,
): Promise<WorkSchedule & CalendarDay> {
  const { schedule, days } = await getWorkCalendar(context, {
    startDate: context.today,
    endDate: context.today,
  });
  return { ...schedule, ...getOnlyRow(days) };
}

export function getWorkingDates(days: CalendarDay[]): string[] {
  return days.filter(day => day.isWorkingDay).map(day => day.date);
}
