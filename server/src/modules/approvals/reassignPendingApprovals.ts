import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { MemberContext } from '../../context.ts';
import { indexUnits, listUnitPath } from '../administration/unitTree.ts';
import { publishTaskRemoval } from '../appointments/deputies.ts';
import { lockReadableDocument } from '../documents/access.ts';
import { changeDocument } from '../documents/changeDocument.ts';
import type { DocumentRow } from '../documents/tables.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { filterActiveMemberIds, listUserIdsWithRole } from '../organisations/members.ts';
import { listUnits } from '../organisations/units.ts';
import { selectChainSteps, type ChainStep } from './buildApprovalChain.ts';
import { requestDecision } from './openApprovalStep.ts';
import { approvals, type ApprovalRow } from './tables.ts';

const approvedSteps = alias(approvals, 'approved_steps');

/** Returns each pending step with the heads who have already approved in its round. */
function listPendingSteps({ database, orgId }: MemberContext) {
  const headId = sql`coalesce(${approvedSteps.actingForId}, ${approvedSteps.approverId})`;
  return database
    .select({
      approval: approvals,
      approvedHeadIds: sql<string[]>`array_remove(array_agg(${headId}), null)`,
    })
    .from(approvals)
    .leftJoin(
      approvedSteps,
      and(
        eq(approvedSteps.documentId, approvals.documentId),
        eq(approvedSteps.round, approvals.round),
        eq(approvedSteps.decision, 'approved'),
      ),
    )
    .where(and(eq(approvals.orgId, orgId), eq(approvals.decision, 'pending')))
    .groupBy(approvals.id);
}

/** The notification has no actor, so it also reaches the admin who made the change. */
async function reportStrandedStep(context: MemberContext, document: DocumentRow): Promise<void> {
  const { orgId } = context;
  const submitterIds = await filterActiveMemberIds(context, [
    document.submitterId ?? document.ownerId,
  ]);
  const adminIds = await listUserIdsWithRole(context, orgId, 'admin');
  await notifyUsers(context, [...submitterIds, ...adminIds], {
    orgId,
    kind: 'approval_stranded',
    documentId: document.id,
  });
  await changeDocument(context, document, { action: 'approval_stranded' });
}

async function reassignStep(
  context: MemberContext,
  approval: ApprovalRow,
  chain: ChainStep[],
): Promise<void> {
  const head = chain[0]?.head;
  const approverId = head?.id ?? null;
  const stepCount = approval.stepIndex + Math.max(chain.length, 1);
  if (approverId === approval.approverId && stepCount === approval.stepCount) return;

  // Withdrawing and archiving take only the document's lock, so the step may have closed since.
  const document = await lockReadableDocument(context, approval.documentId);
  const updatedRows = await context.database
    .update(approvals)
    .set({ approverId, stepCount })
    .where(and(eq(approvals.id, approval.id), eq(approvals.decision, 'pending')))
    .returning({ id: approvals.id });
  if (updatedRows.length === 0 || approverId === approval.approverId) return;

  await publishTaskRemoval(context, [approval.approverId]);
  if (!head) return reportStrandedStep(context, document);
  await requestDecision(context, approval, head.id);
  await changeDocument(context, document, {
    action: 'approval_reassigned',
    params: { approver: head.displayName },
  });
}

/**
 * Assigns every pending step to the first head of its remaining chain, or to nobody. A step keeps
 * its `unitId` when it passes upward, so it returns as soon as that unit has a head again.
 */
export async function reassignPendingApprovals(context: MemberContext): Promise<void> {
  const unitsById = indexUnits(await listUnits(context));
  for (const { approval, approvedHeadIds } of await listPendingSteps(context)) {
    const ancestors = listUnitPath(unitsById, approval.unitId).map(({ id, name, head }) => ({
      unitId: id,
      unitName: name,
      head,
    }));
    await reassignStep(
      context,
      approval,
      selectChainSteps(ancestors, [approval.submitterId, ...approvedHeadIds]),
    );
  }
}
