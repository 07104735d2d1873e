import { and, eq, isNotNull, lt, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { users } from '../accounts/tables.ts';
import { approvals } from '../approvals/tables.ts';
import { canReadDocument } from '../documents/access.ts';
import { isDocumentOpen } from '../documents/summaryColumns.ts';
import { documents } from '../documents/tables.ts';
import { units } from '../organisations/tables.ts';
import type { StuckList, StuckWork } from './schemas.ts';
import { isInScope, type ReportScope } from './scope.ts';

const ITEMS_PER_LIST = 10;

type StuckRow = StuckList['items'][number] & { canRead: boolean; totalCount: number };

function getSharedColumns(context: MemberContext) {
  return {
    unitName: units.name,
    document: { id: documents.id, refNo: documents.refNo, title: documents.title },
    canRead: sql<boolean>`${canReadDocument(context)}`,
    totalCount: sql`count(*) over ()`.mapWith(Number),
  };
}

/** An item whose document the caller may not read keeps only its unit, age and approver. */
function buildStuckList(rows: StuckRow[]): StuckList {
  return {
    totalCount: rows[0]?.totalCount ?? 0,
    items: rows.map(({ unitName, dayCount, approver, document, canRead }) => ({
      unitName,
      dayCount,
      approver,
      document: canRead ? document : null,
    })),
  };
}

export async function listOverdueDocuments(
  context: MemberContext,
  scope: ReportScope,
  limit: number,
): Promise<StuckList> {
  const { database, orgId, today } = context;
  const rows = await database
    .select({
      ...getSharedColumns(context),
      dayCount: sql<number>`${today}::date - ${documents.dueDate}`,
    })
    .from(documents)
    .innerJoin(units, eq(units.id, documents.unitId))
    .where(
      and(
        eq(documents.orgId, orgId),
        isDocumentOpen,
        lt(documents.dueDate, today),
        isNotNull(documents.registeredAt),
        isInScope(scope, documents.unitId),
      ),
    )
    .orderBy(documents.dueDate, documents.id)
    .limit(limit);
  return buildStuckList(rows.map(row => ({ ...row, approver: null })));
}

async function listWaitingSteps(
  context: MemberContext,
  scope: ReportScope,
  limit: number,
): Promise<StuckList> {
  const { database, clock, orgId } = context;
  const rows = await database
    .select({
      ...getSharedColumns(context),
      dayCount: sql<number>`extract(day from ${clock.now()}::timestamptz - ${approvals.createdAt})::int`,
      approver: { id: users.id, displayName: users.displayName },
    })
    .from(approvals)
    .innerJoin(documents, eq(documents.id, approvals.documentId))
    .innerJoin(units, eq(units.id, approvals.unitId))
    .leftJoin(users, eq(users.id, approvals.approverId))
    .where(
      and(
        eq(approvals.orgId, orgId),
        eq(approvals.decision, 'pending'),
        isInScope(scope, documents.unitId),
      ),
    )
    .orderBy(approvals.createdAt, approvals.id)
    .limit(limit);
  return buildStuckList(rows);
}

export async function getStuckWork(context: MemberContext, scope: ReportScope): Promise<StuckWork> {
  const [overdueDocuments, waitingSteps] = await Promise.all([
    listOverdueDocuments(context, scope, ITEMS_PER_LIST),
    listWaitingSteps(context, scope, ITEMS_PER_LIST),
  ]);
  return { overdueDocuments, waitingSteps };
}
