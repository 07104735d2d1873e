import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { publishTaskRemoval } from '../appointments/deputies.ts';
import { buildRemainingChain, type ChainStep } from './buildApprovalChain.ts';
import { approvals, type ApprovalRow } from './tables.ts';

/**
 * Applies `outcome` to a pending step and returns the steps after it. A step that passed upward
 * takes the unit of the head who holds it. The caller holds the document's lock.
 */
export async function closeApprovalStep(
  context: MemberContext,
  approval: ApprovalRow,
  outcome: Pick<ApprovalRow, 'decision'> & Partial<ApprovalRow>,
): Promise<ChainStep[]> {
  const chain = await buildRemainingChain(context, approval);
  const ownStep = chain.find(step => step.head.id === approval.approverId);
  await context.database
    .update(approvals)
    .set({ ...outcome, unitId: ownStep?.unitId, decidedAt: context.clock.now() })
    .where(eq(approvals.id, approval.id));
  await publishTaskRemoval(context, [approval.approverId]);
  return chain.filter(step => step !== ownStep);
}

/** Does nothing if the document has no pending step. The caller holds the document's lock. */
export async function withdrawPendingApproval(
  context: MemberContext,
  documentId: string,
): Promise<void> {
  const [approval] = await context.database
    .select()
    .from(approvals)
    .where(and(eq(approvals.documentId, documentId), eq(approvals.decision, 'pending')));
  if (approval) await closeApprovalStep(context, approval, { decision: 'withdrawn' });
}
