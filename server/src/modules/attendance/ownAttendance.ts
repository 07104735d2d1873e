import { and, eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { getPreparedQuery } from '../../database/queries.ts';
import { attendanceStatus, isRecordOnDates, selectMemberPeriods } from './conditions.ts';
import type { AttendanceDay, AttendanceHistory, TodayAttendance } from './schemas.ts';
import { attendanceRecords } from './tables.ts';
import { getMonthRange, getTodaySchedule, getWorkCalendar } from './workCalendar.ts';

export async function getTodayAttendance(context: MemberContext): Promise<TodayAttendance> {
  const { database, clock, orgId, userId, today } = context;
  const query = getPreparedQuery(database, 'getTodayAttendance', () =>
    database
      .select()
      .from(attendanceRecords)
      .where(
        and(
          eq(attendanceRecords.orgId, sql.placeholder('orgId')),
          eq(attendanceRecords.date, sql.placeholder('today')),
          eq(attendanceRecords.userId, sql.placeholder('userId')),
        ),
      ),
  );
  const [schedule, [record]] = await Promise.all([
    getTodaySchedule(context),
    query.execute({ orgId, userId, today }),
  ]);
  return { ...schedule, now: clock.now(), record: record ?? null };
}

async function listOwnPeriods(context: MemberContext) {
  const { rows } = await context.database.execute<{ firstDate: string; lastDate: string }>(sql`
    select first_date as "firstDate", last_date as "lastDate"
    from ${selectMemberPeriods(context)} periods where user_id = ${context.userId}`);
  return rows;
}

/** Lists the caller's check-ins, holidays and absences. Today is not an absence until it ends. */
export async function getAttendanceHistory(
  context: MemberContext,
  month: string,
): Promise<AttendanceHistory> {
  const { database, orgId, userId, today } = context;
  const calendar = await getWorkCalendar(context, getMonthRange(month));
  const periods = await listOwnPeriods(context);
  const rows = await database
    .select({ record: attendanceRecords, status: attendanceStatus })
    .from(attendanceRecords)
    .where(
      and(
        isRecordOnDates(
          orgId,
          calendar.days.map(day => day.date),
        ),
        eq(attendanceRecords.userId, userId),
      ),
    );

  const days = calendar.days.flatMap(({ date, holidayName, isWorkingDay }): AttendanceDay[] => {
    const row = rows.find(({ record }) => record.date === date);
    if (row) return [{ date, holidayName, ...row }];
    if (!periods.some(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate))
      return [];
    if (holidayName) return [{ date, holidayName, status: 'holiday', record: null }];
    return isWorkingDay && date < today
      ? [{ date, holidayName, status: 'absent', record: null }]
      : [];
  });
  const countDays = (status: AttendanceDay['status']) =>
    days.filter(day => day.status === status).length;
  return {
    counts: { on_time: countDays('on_time'), late: countDays('late'), absent: countDays('absent') },
    days: days.reverse(),
  };
}
