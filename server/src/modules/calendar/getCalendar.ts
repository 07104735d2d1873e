import { DateTime } from 'luxon';
import { getLocalDate } from '../../clock.ts';
import type { MemberContext } from '../../context.ts';
import { listHolidayDates } from '../holidays/listHolidayDates.ts';
import { listMeetings } from '../meetings/readMeetings.ts';
import { listTopDeadlines } from './deadlines.ts';
import type { CalendarDay, CalendarQuery } from './schemas.ts';

/** Returns, in order, the days that have a meeting, a deadline or a holiday. */
export async function getCalendar(
  context: MemberContext,
  { startDate, dayCount }: CalendarQuery,
): Promise<CalendarDay[]> {
  const endDate = DateTime.fromISO(startDate, { zone: 'utc' })
    .plus({ days: dayCount - 1 })
    .toFormat('yyyy-MM-dd');
  const [meetings, deadlines, holidays] = await Promise.all([
    listMeetings(context, startDate, dayCount),
    listTopDeadlines(context, startDate, endDate),
    listHolidayDates(context, startDate, endDate),
  ]);

  const days = new Map<string, CalendarDay>();
  function getOrAddDay(date: string): CalendarDay {
    const day = days.get(date) ?? {
      date,
      holidayNames: [],
      meetings: [],
      deadlines: [],
      deadlineCount: 0,
    };
    days.set(date, day);
    return day;
  }

  for (const { date, name } of holidays) getOrAddDay(date).holidayNames.push(name);
  for (const meeting of meetings)
    getOrAddDay(getLocalDate(meeting.start, context.timeZone)).meetings.push(meeting);
  for (const { document, dayTotal } of deadlines) {
    if (!document.dueDate) continue;
    const day = getOrAddDay(document.dueDate);
    day.deadlines.push(document);
    day.deadlineCount = dayTotal;
  }
  return [...days.values()].sort((a, b) => a.date.localeCompare(b.date));
}
