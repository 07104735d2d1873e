import { and, count, eq, like, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { buildPage, decodeCursor, nameCursorSchema, type Page } from '../../pagination.ts';
import { createContainsPattern } from '../../text/searchKey.ts';
import { users } from '../accounts/tables.ts';
import { isActiveMember } from '../organisations/members.ts';
import { memberships, units } from '../organisations/tables.ts';
import { attendanceStatus, isRecordOnDates } from './conditions.ts';
import { isPendingReview } from './reviews.ts';
import type { RosterEntry, RosterQuery, RosterSummary } from './schemas.ts';
import { attendanceRecords } from './tables.ts';
import { getTodaySchedule } from './workCalendar.ts';

function isMemberRecordOfToday({ orgId, today }: MemberContext): SQL | undefined {
  return and(isRecordOnDates(orgId, [today]), eq(attendanceRecords.userId, memberships.userId));
}

/** Every active member with today's record, ordered by name. */
export async function listRoster(
  context: MemberContext,
  { cursor, limit, search, status }: RosterQuery,
): Promise<Page<RosterEntry>> {
  const after = decodeCursor(cursor, nameCursorSchema);
  const rows = await context.database
    .select({
      id: users.id,
      displayName: users.displayName,
      unitName: units.name,
      status: attendanceStatus,
      record: attendanceRecords,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(units, eq(units.id, memberships.unitId))
    .leftJoin(attendanceRecords, isMemberRecordOfToday(context))
    .where(
      and(
        isActiveMember(context.orgId),
        status && eq(attendanceStatus, status),
        search ? like(users.searchKey, createContainsPattern(search)) : undefined,
        after && sql`(${users.displayName}, ${users.id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(users.displayName, users.id)
    .limit(limit + 1);
  return buildPage(rows, limit, entry => [entry.displayName, entry.id]);
}

export async function getRosterSummary(context: MemberContext): Promise<RosterSummary> {
  const { database, orgId } = context;
  const [{ date, isWorkingDay }, pendingReviewCount, rows] = await Promise.all([
    getTodaySchedule(context),
    database.$count(attendanceRecords, isPendingReview(orgId)),
    database
      .select({ status: attendanceStatus, memberCount: count() })
      .from(memberships)
      .leftJoin(attendanceRecords, isMemberRecordOfToday(context))
      .where(isActiveMember(orgId))
      .groupBy(attendanceStatus),
  ]);
  const counts = { on_time: 0, late: 0, absent: 0 };
  for (const { status, memberCount } of rows) counts[status] = memberCount;
  return { date, isWorkingDay, counts, pendingReviewCount };
}
