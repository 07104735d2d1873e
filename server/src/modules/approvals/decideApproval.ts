import { and, eq, or, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { getOnlyRow } from '../../database/queries.ts';
import { AppError, requireFound } from '../../errors.ts';
import { runWithSharedHierarchyLock } from '../administration/hierarchyLock.ts';
import { canReadDocument, grantReadAccess } from '../documents/access.ts';
import { changeDocument, notifyReaders } from '../documents/changeDocument.ts';
import { documents, type DocumentRow } from '../documents/tables.ts';
import { closeApprovalStep } from './closeApprovalStep.ts';
import { canDecideApproval } from './conditions.ts';
import { openApprovalStep } from './openApprovalStep.ts';
import { approvals, type ApprovalRow } from './tables.ts';

export interface Decision {
  decision: 'approved' | 'rejected';
  comment: string | null;
}

/**
 * A deputy loses read access when a step closes, so the step's own deciders are admitted as well
 * as the document's readers. They then learn why a late decision is refused.
 */
async function lockDecidableStep(
  context: MemberContext,
  approvalId: string,
): Promise<{ approval: ApprovalRow; document: DocumentRow }> {
  const { database } = context;
  const [row] = await database
    .select({ document: documents })
    .from(approvals)
    .innerJoin(documents, eq(documents.id, approvals.documentId))
    .where(
      and(eq(approvals.id, approvalId), or(canDecideApproval(context), canReadDocument(context))),
    )
    .for('no key update', { of: documents });
  const { document } = requireFound(row);

  // Read after the lock is granted, to see a decision that committed while this one waited.
  const { approval, canDecide } = getOnlyRow(
    await database
      .select({ approval: approvals, canDecide: sql<boolean>`${canDecideApproval(context)}` })
      .from(approvals)
      .where(eq(approvals.id, approvalId)),
  );
  if (approval.decision === 'withdrawn') throw new AppError('APPROVAL_WITHDRAWN');
  if (approval.decision !== 'pending') throw new AppError('APPROVAL_ALREADY_DECIDED');
  if (!canDecide) throw new AppError('FORBIDDEN');
  return { approval, document };
}

export function decideApproval(
  context: MemberContext,
  approvalId: string,
  { decision, comment }: Decision,
): Promise<DocumentRow> {
  return runWithSharedHierarchyLock(context, async context => {
    const { clock, userId } = context;
    const { approval, document } = await lockDecidableStep(context, approvalId);
    const now = clock.now();
    const actingForId = approval.approverId === userId ? null : approval.approverId;
    const remainingChain = await closeApprovalStep(context, approval, {
      decision,
      comment,
      approverId: userId,
      actingForId,
    });
    await grantReadAccess(context, document.id, [userId]);

    const event = { action: decision, comment, actingForId };
    const requesterIds = [document.ownerId, approval.submitterId];
    if (decision === 'rejected') {
      await notifyReaders(context, document.id, requesterIds, 'document_rejected');
      return changeDocument(context, document, event, { status: 'rejected', rejectedAt: now });
    }

    if (remainingChain.length > 0) {
      await openApprovalStep(
        context,
        { ...approval, stepIndex: approval.stepIndex + 1 },
        remainingChain,
      );
      return changeDocument(context, document, event);
    }
    await notifyReaders(context, document.id, requesterIds, 'document_approved');
    return changeDocument(context, document, event, { status: 'approved', completedAt: now });
  });
}
