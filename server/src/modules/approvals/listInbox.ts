import { and, asc, desc, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { MemberContext } from '../../context.ts';
import { buildPage, decodeCursor, timeCursorSchema, type Page } from '../../pagination.ts';
import { users } from '../accounts/tables.ts';
import { isAppointmentActive } from '../appointments/conditions.ts';
import { actingAppointments } from '../appointments/tables.ts';
import { canStillReadDocument } from '../documents/access.ts';
import { documentSummaryColumns } from '../documents/summaryColumns.ts';
import { documents } from '../documents/tables.ts';
import { canDecideApproval } from './conditions.ts';
import type { ApprovalItem, InboxQuery } from './schemas.ts';
import { approvals } from './tables.ts';

const principals = alias(users, 'principals');

function selectItems(context: MemberContext, condition: SQL | undefined) {
  const { database, orgId, userId, today } = context;
  return database
    .select({
      id: approvals.id,
      document: documentSummaryColumns,
      submitter: { id: users.id, displayName: users.displayName },
      stepIndex: approvals.stepIndex,
      stepCount: approvals.stepCount,
      decision: approvals.decision,
      comment: approvals.comment,
      actingFor: { id: principals.id, displayName: principals.displayName },
      actingUntil: actingAppointments.endDate,
      createdAt: approvals.createdAt,
      decidedAt: approvals.decidedAt,
    })
    .from(approvals)
    .innerJoin(documents, eq(documents.id, approvals.documentId))
    .innerJoin(users, eq(users.id, approvals.submitterId))
    .leftJoin(
      actingAppointments,
      and(
        ne(approvals.approverId, userId),
        eq(actingAppointments.principalId, approvals.approverId),
        isAppointmentActive(orgId, today),
      ),
    )
    .leftJoin(
      principals,
      eq(principals.id, sql`coalesce(${approvals.actingForId}, ${actingAppointments.principalId})`),
    )
    .where(and(condition, canStillReadDocument(context)));
}

/** Waiting items come oldest first, and decided items newest first. */
export async function listInbox(
  context: MemberContext,
  { view, cursor, limit }: InboxQuery,
): Promise<Page<ApprovalItem>> {
  const key = decodeCursor(cursor, timeCursorSchema);

  if (view === 'waiting') {
    const isAfterCursor =
      key && sql`(${approvals.createdAt}, ${approvals.id}) > (${key[0]}, ${key[1]})`;
    const rows = await selectItems(
      context,
      and(eq(approvals.decision, 'pending'), canDecideApproval(context), isAfterCursor),
    )
      .orderBy(asc(approvals.createdAt), asc(approvals.id))
      .limit(limit + 1);
    return buildPage(rows, limit, row => [row.createdAt, row.id]);
  }

  const isBeforeCursor =
    key && sql`(${approvals.decidedAt}, ${approvals.id}) < (${key[0]}, ${key[1]})`;
  const rows = await selectItems(
    context,
    and(
      eq(approvals.approverId, context.userId),
      inArray(approvals.decision, ['approved', 'rejected']),
      isBeforeCursor,
    ),
  )
    .orderBy(desc(approvals.decidedAt), desc(approvals.id))
    .limit(limit + 1);
  return buildPage(rows, limit, row => [row.decidedAt, row.id]);
}
