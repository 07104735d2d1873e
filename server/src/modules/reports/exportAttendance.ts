import { sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { users } from '../accounts/tables.ts';
import {
  attendanceStatus,
  isRecordOnDates,
  selectMemberPeriods,
} from '../attendance/conditions.ts';
import type { AttendanceStatus } from '../attendance/schemas.ts';
import { attendanceRecords } from '../attendance/tables.ts';
import { getMonthRange, getWorkCalendar, getWorkingDates } from '../attendance/workCalendar.ts';
import { units } from '../organisations/tables.ts';
import { formatRateCell, getExportLabels, type ExportLabels } from './exportLabels.ts';
import type { ExportQuery } from './schemas.ts';
import { getReportScope, isInScope, type ReportScope } from './scope.ts';

type DayRecord = [status: AttendanceStatus, times: string, isPendingReview: boolean | null];

type MemberMonth = {
  displayName: string;
  unitName: string | null;
  firstDate: string;
  lastDate: string;
  recordsByDate: Record<string, DayRecord>;
};

/** One row per membership that was active on any of `dates`, which are consecutive. */
async function listMemberMonths(
  context: MemberContext,
  scope: ReportScope,
  dates: string[],
): Promise<MemberMonth[]> {
  const { date, checkIn, checkOut, reviewStatus, userId } = attendanceRecords;
  const { database, orgId, timeZone } = context;
  const times = sql`concat_ws('–', to_char(${checkIn} at time zone ${timeZone}, 'HH24:MI'), to_char(${checkOut} at time zone ${timeZone}, 'HH24:MI'))`;
  const { rows } = await database.execute<MemberMonth>(sql`
    select ${users.displayName} as "displayName", ${units.name} as "unitName",
      first_date as "firstDate", last_date as "lastDate",
      (
        select coalesce(json_object_agg(${date}, json_build_array(${attendanceStatus}, ${times}, ${reviewStatus} = 'pending')), '{}')
        from ${attendanceRecords}
        where ${isRecordOnDates(orgId, dates)} and ${userId} = periods.user_id
          and ${date} between first_date and last_date
      ) as "recordsByDate"
    from ${selectMemberPeriods(context)} periods
    join ${users} on ${users.id} = periods.user_id
    left join ${units} on ${units.id} = periods.unit_id
    where first_date <= ${dates.at(-1)} and last_date >= ${dates[0]} and ${isInScope(scope, sql`periods.unit_id`)}
    order by ${units.name}, ${users.displayName}, first_date`);
  return rows;
}

function formatDayCell(
  record: DayRecord | undefined,
  isExpected: boolean,
  labels: ExportLabels,
): string | null {
  if (!record) return isExpected ? labels.absent : null;
  const [status, times] = record;
  return status === 'on_time' ? times : `${times} ${labels[status]}`;
}

/** The counts cover the member's working days up to today, as the attendance rate does. */
function buildMemberRow(
  { displayName, unitName, firstDate, lastDate, recordsByDate }: MemberMonth,
  dates: string[],
  workingDates: string[],
  labels: ExportLabels,
): (string | number | null)[] {
  const expectedDates = workingDates.filter(date => date >= firstDate && date <= lastDate);
  const statuses = expectedDates.map(date => recordsByDate[date]?.[0] ?? 'absent');
  const countDays = (status: AttendanceStatus) => statuses.filter(other => other === status).length;
  return [
    displayName,
    unitName,
    expectedDates.length,
    countDays('on_time'),
    countDays('late'),
    countDays('absent'),
    Object.values(recordsByDate).filter(([, , isPendingReview]) => isPendingReview).length,
    formatRateCell(
      statuses.length === 0 ? null : 1 - countDays('absent') / statuses.length,
      labels,
    ),
    ...dates.map(date => formatDayCell(recordsByDate[date], expectedDates.includes(date), labels)),
  ];
}

/** A workbook with a row per member: the month's counts, then a column per day. */
export async function exportAttendance(
  context: MemberContext,
  { month, unitId, language }: ExportQuery,
): Promise<Uint8Array> {
  const scope = await getReportScope(context, unitId);
  const { days } = await getWorkCalendar(context, getMonthRange(month));
  const dates = days.map(day => day.date);
  const workingDates = getWorkingDates(days);
  const members = await listMemberMonths(context, scope, dates);
  const labels = getExportLabels(language);
  const countHeadings = [
    labels.workingDays,
    labels.onTime,
    labels.late,
    labels.absent,
    labels.forReview,
  ];

  return context.workerPool.run('writeWorkbook', [
    {
      name: month,
      columns: [
        ...[labels.name, labels.unit].map(heading => ({ heading, width: 32 })),
        ...countHeadings.map(heading => ({ heading, width: 14 })),
        ...[labels.attendanceRate, ...dates].map(heading => ({ heading, width: 20 })),
      ],
      rows: members.map(member => buildMemberRow(member, dates, workingDates, labels)),
    },
  ]);
}
