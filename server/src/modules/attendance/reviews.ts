import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { AppError } from '../../errors.ts';
import {
  buildPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../pagination.ts';
import { users } from '../accounts/tables.ts';
import type { FlaggedRecord, Review } from './schemas.ts';
import { attendanceRecords, type AttendanceRow } from './tables.ts';

export function isPendingReview(orgId: string): SQL {
  return sql`(${attendanceRecords.orgId} = ${orgId} and ${attendanceRecords.reviewStatus} = 'pending')`;
}

/** The records that wait for review, newest first. */
export async function listFlaggedRecords(
  { database, orgId }: MemberContext,
  { cursor, limit }: PageQuery,
): Promise<Page<FlaggedRecord>> {
  const before = decodeCursor(cursor, timeCursorSchema);
  const { id, checkIn } = attendanceRecords;
  const rows = await database
    .select({ record: attendanceRecords, person: { id: users.id, displayName: users.displayName } })
    .from(attendanceRecords)
    .innerJoin(users, eq(users.id, attendanceRecords.userId))
    .where(
      and(
        isPendingReview(orgId),
        before && sql`(${checkIn}, ${id}) < (${before[0]}, ${before[1]})`,
      ),
    )
    .orderBy(desc(checkIn), desc(id))
    .limit(limit + 1);
  const records = rows.map(({ record, person }) => ({ ...record, person }));
  return buildPage(records, limit, record => [record.checkIn, record.id]);
}

export async function reviewRecord(
  { database, clock, orgId, userId }: MemberContext,
  recordId: string,
  { decision, comment }: Review,
): Promise<AttendanceRow> {
  const isRecord = and(eq(attendanceRecords.orgId, orgId), eq(attendanceRecords.id, recordId));
  const [record] = await database
    .update(attendanceRecords)
    .set({
      reviewStatus: decision,
      reviewComment: comment,
      reviewerId: userId,
      reviewedAt: clock.now(),
    })
    .where(and(isRecord, isPendingReview(orgId)))
    .returning();
  if (record) return record;
  const recordCount = await database.$count(attendanceRecords, isRecord);
  throw new AppError(recordCount > 0 ? 'ATTENDANCE_ALREADY_REVIEWED' : 'NOT_FOUND');
}
