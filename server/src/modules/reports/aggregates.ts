import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { approvals } from '../approvals/tables.ts';
import { isCountedRecord, isRecordOnDates, selectMemberPeriods } from '../attendance/conditions.ts';
import { attendanceRecords } from '../attendance/tables.ts';
import { getWorkCalendar, getWorkingDates, type DateRange } from '../attendance/workCalendar.ts';
import { auditEvents, documents } from '../documents/tables.ts';
import { isInScope, type ReportScope } from './scope.ts';

/** The numerators and denominators of the KPIs. Unlike the KPIs, they can be summed. */
export interface Totals {
  processedCount: number;
  withDueDateCount: number;
  onTimeCount: number;
  decisionCount: number;
  approvalDays: number;
  attendedDayCount: number;
  expectedDayCount: number;
}

export type TotalsRow = { month: string; unitId: string | null } & Partial<Totals>;

function isWithinRange(
  instant: SQLWrapper,
  { startDate, endDate }: DateRange,
  timeZone: string,
): SQL {
  return sql`(
    ${instant} >= ${startDate}::timestamp at time zone ${timeZone}
    and ${instant} < (${endDate}::date + 1)::timestamp at time zone ${timeZone}
  )`;
}

/** Revising a document clears `rejectedAt`, so rejections are read from the audit events. */
function buildDocumentTotalsQuery(
  { orgId, timeZone }: MemberContext,
  scope: ReportScope,
  range: DateRange,
): SQL {
  const isScopedDocument = sql`${documents.orgId} = ${orgId} and ${isInScope(scope, documents.unitId)}`;
  return sql`
    select to_char(local_time, 'YYYY-MM') as month, unit_id as "unitId",
      count(distinct id)::int as "processedCount",
      count(due_date)::int as "withDueDateCount",
      (count(*) filter (where local_time::date <= due_date))::int as "onTimeCount"
    from (
      select ${documents.id}, ${documents.unitId}, ${documents.dueDate},
        ${documents.completedAt} at time zone ${timeZone} as local_time
      from ${documents}
      where ${isScopedDocument} and ${isWithinRange(documents.completedAt, range, timeZone)}
      union all
      select ${documents.id}, ${documents.unitId}, null, ${auditEvents.at} at time zone ${timeZone}
      from ${auditEvents} join ${documents} on ${documents.id} = ${auditEvents.documentId}
      where ${isScopedDocument} and ${auditEvents.newStatus} = 'rejected'
        and ${isWithinRange(auditEvents.at, range, timeZone)}
    ) outcomes
    group by 1, 2`;
}

/**
 * A round runs from the creation of its first step to the decision of its last. `completedAt`
 * cannot be used, because a signature or "Mark done" moves it past that decision.
 */
function buildApprovalTotalsQuery(
  { orgId, timeZone }: MemberContext,
  scope: ReportScope,
  range: DateRange,
): SQL {
  // The lateral aggregate forces one index probe per step. A join can instead scan every year.
  return sql`
    select to_char(${approvals.decidedAt} at time zone ${timeZone}, 'YYYY-MM') as month, rounds.unit_id as "unitId",
      count(*)::int as "decisionCount",
      (sum(extract(epoch from ${approvals.decidedAt} - rounds.submitted_at)) / 86400)::float8 as "approvalDays"
    from ${approvals}, lateral (
      select min(steps.created_at) as submitted_at, max(steps.step_index) as last_step_index,
        (select ${documents.unitId} from ${documents} where ${documents.id} = ${approvals.documentId})
      from ${approvals} steps
      where steps.document_id = ${approvals.documentId} and steps.round = ${approvals.round}
    ) rounds
    where ${approvals.orgId} = ${orgId} and ${isWithinRange(approvals.decidedAt, range, timeZone)}
      and ${approvals.decision} in ('approved', 'rejected')
      and ${approvals.stepIndex} = rounds.last_step_index
      and ${isInScope(scope, sql`rounds.unit_id`)}
    group by 1, 2`;
}

function buildAttendedDaysQuery(
  context: MemberContext,
  scope: ReportScope,
  workingDates: string[],
): SQL {
  // Counting by date first keeps to_char off the individual records.
  return sql`
    select to_char(date, 'YYYY-MM') as month, unit_id as "unitId", sum(record_count)::int as "attendedDayCount"
    from (
      select ${attendanceRecords.date}, periods.unit_id, count(*) as record_count
      from ${attendanceRecords}
      join ${selectMemberPeriods(context)} periods on periods.user_id = ${attendanceRecords.userId}
        and ${attendanceRecords.date} between periods.first_date and periods.last_date
      where ${isRecordOnDates(context.orgId, workingDates)} and ${isCountedRecord}
        and ${isInScope(scope, sql`periods.unit_id`)}
      group by 1, 2
    ) days
    group by 1, 2`;
}

function buildExpectedDaysQuery(
  context: MemberContext,
  scope: ReportScope,
  workingDates: string[],
  { startDate }: DateRange,
): SQL {
  // Most members of a unit are active throughout the range, and collapse into one group.
  return sql`
    select to_char(date, 'YYYY-MM') as month, unit_id as "unitId", sum(member_count)::int as "expectedDayCount"
    from (
      select unit_id, greatest(first_date, ${startDate}::date) as first_date, last_date, count(*) as member_count
      from ${selectMemberPeriods(context)} periods
      where last_date >= ${startDate}::date and ${isInScope(scope, sql`unit_id`)}
      group by 1, 2, 3
    ) groups
    join unnest(${sql.param(workingDates)}::date[]) date on date between first_date and last_date
    group by 1, 2`;
}

/** Runs four aggregates, whatever the size of `scope` and `range`. Each yields rows by month and unit. */
export async function listTotals(
  context: MemberContext,
  scope: ReportScope,
  range: DateRange,
): Promise<TotalsRow[]> {
  const workingDates = getWorkingDates((await getWorkCalendar(context, range)).days);
  const queries = [
    buildAttendedDaysQuery(context, scope, workingDates),
    buildExpectedDaysQuery(context, scope, workingDates, range),
    buildDocumentTotalsQuery(context, scope, range),
    buildApprovalTotalsQuery(context, scope, range),
  ];
  const results = await Promise.all(
    queries.map(query => context.database.execute<TotalsRow>(query)),
  );
  return results.flatMap(result => result.rows);
}
