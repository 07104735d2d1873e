import type { MemberContext } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { runWithSharedHierarchyLock } from '../administration/hierarchyLock.ts';
import { grantReadAccess } from '../documents/access.ts';
import { lockDocumentForAction } from '../documents/actions.ts';
import { changeDocument } from '../documents/changeDocument.ts';
import type { DocumentRow } from '../documents/tables.ts';
import { buildSubmissionChain } from './buildApprovalChain.ts';
import { withdrawPendingApproval } from './closeApprovalStep.ts';
import { openApprovalStep } from './openApprovalStep.ts';

export function submitForApproval(
  context: MemberContext,
  documentId: string,
  comment: string | null,
): Promise<DocumentRow> {
  return runWithSharedHierarchyLock(context, async context => {
    const document = await lockDocumentForAction(context, documentId, 'submit');
    const submitterId = context.userId;
    const round = document.approvalRound + 1;
    await grantReadAccess(context, documentId, [submitterId]);
    await openApprovalStep(
      context,
      { documentId, submitterId, round, stepIndex: 0 },
      await buildSubmissionChain(context),
    );
    return changeDocument(
      context,
      document,
      { action: 'submitted', comment },
      {
        status: 'in_review',
        approvalRound: round,
        submitterId,
        submittedAt: context.clock.now(),
        completedAt: null,
      },
    );
  });
}

export function withdrawSubmission(
  context: MemberContext,
  documentId: string,
): Promise<DocumentRow> {
  return runInTransaction(context, async context => {
    const document = await lockDocumentForAction(context, documentId, 'withdraw');
    await withdrawPendingApproval(context, documentId);
    return changeDocument(context, document, { action: 'withdrawn' }, { status: 'registered' });
  });
}
