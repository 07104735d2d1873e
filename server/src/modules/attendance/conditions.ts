import { sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { memberships } from '../organisations/tables.ts';
import type { AttendanceStatus } from './schemas.ts';
import { attendanceRecords } from './tables.ts';

export const isCountedRecord = sql`${attendanceRecords.reviewStatus} is distinct from 'rejected'`;

/** Also valid for the null row of a left join, which is an absence. */
export const attendanceStatus = sql<AttendanceStatus>`case
  when ${attendanceRecords.id} is null or not (${isCountedRecord}) then 'absent'
  when ${attendanceRecords.late} then 'late'
  else 'on_time'
end`;

/** An equality on each date lets a query for one user probe the (orgId, date, userId) index. */
export function isRecordOnDates(orgId: string, dates: string[]): SQL {
  return sql`(${attendanceRecords.orgId} = ${orgId} and ${attendanceRecords.date} = any(${sql.param(dates)}::date[]))`;
}

/**
 * A subquery with the columns user_id, unit_id, first_date and last_date (inclusive, at most
 * today): one row per membership that has been active. The day on which a member is removed and
 * readmitted belongs to the later period only.
 */
export function selectMemberPeriods({ orgId, timeZone, today }: MemberContext): SQL {
  const firstDate = sql`(${memberships.activatedAt} at time zone ${timeZone})::date`;
  return sql`(
    select ${memberships.userId}, ${memberships.unitId}, ${firstDate} as first_date,
      least(
        ${today}::date,
        (${memberships.removedAt} at time zone ${timeZone})::date,
        lead(${firstDate}) over (partition by ${memberships.userId} order by ${memberships.activatedAt}) - 1
      ) as last_date
    from ${memberships}
    where ${memberships.orgId} = ${orgId} and ${memberships.activatedAt} is not null
  )`;
}
