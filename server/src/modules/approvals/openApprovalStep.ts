import type { MemberContext } from '../../context.ts';
import { listDeputyIds } from '../appointments/deputies.ts';
import { grantReadAccess } from '../documents/access.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import type { ChainStep } from './buildApprovalChain.ts';
import { approvals, type ApprovalRow } from './tables.ts';

type StepPosition = Pick<ApprovalRow, 'documentId' | 'submitterId' | 'round' | 'stepIndex'>;

/** Lets `headId` read the document, and notifies that head and today's deputy. */
export async function requestDecision(
  context: MemberContext,
  { documentId, submitterId }: StepPosition,
  headId: string,
): Promise<void> {
  await grantReadAccess(context, documentId, [headId]);
  await notifyUsers(context, [headId, ...(await listDeputyIds(context, [headId]))], {
    orgId: context.orgId,
    kind: 'approval_requested',
    documentId,
    actorId: submitterId,
  });
}

/** Creates the pending step for the first head of `remainingChain`. */
export async function openApprovalStep(
  context: MemberContext,
  position: StepPosition,
  remainingChain: ChainStep[],
): Promise<void> {
  const { documentId, submitterId, round, stepIndex } = position;
  const [step] = remainingChain;
  if (!step)
    throw new RangeError(
      `remainingChain is empty at stepIndex ${stepIndex} of document ${documentId}`,
    );

  await context.database.insert(approvals).values({
    orgId: context.orgId,
    documentId,
    submitterId,
    round,
    stepIndex,
    stepCount: stepIndex + remainingChain.length,
    unitId: step.unitId,
    approverId: step.head.id,
    createdAt: context.clock.now(),
  });
  await requestDecision(context, position, step.head.id);
}
