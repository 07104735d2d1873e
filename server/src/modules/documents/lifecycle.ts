import type { MemberContext } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { withdrawPendingApproval } from '../approvals/closeApprovalStep.ts';
import { cancelOpenForwards } from '../forwarding/handlers.ts';
import { voidSignatures } from '../signatures/fileVersions.ts';
import { closeOpenSignRequest } from '../signatures/manageSignRequest.ts';
import { lockDocumentForAction } from './actions.ts';
import { changeDocument } from './changeDocument.ts';
import type { DocumentRow } from './tables.ts';

export function reviseDocument(context: MemberContext, documentId: string): Promise<DocumentRow> {
  return runInTransaction(context, async context => {
    const document = await lockDocumentForAction(context, documentId, 'revise');
    await voidSignatures(context, document);
    return changeDocument(
      context,
      document,
      { action: 'revised' },
      { status: 'registered', completedAt: null, rejectedAt: null },
    );
  });
}

export function markDocumentSent(context: MemberContext, documentId: string): Promise<DocumentRow> {
  return runInTransaction(context, async context => {
    const document = await lockDocumentForAction(context, documentId, 'mark_sent');
    return changeDocument(context, document, { action: 'marked_sent' }, { status: 'sent' });
  });
}

/** Closes the document's open tasks, so that it leaves every inbox. */
export function archiveDocument(context: MemberContext, documentId: string): Promise<DocumentRow> {
  return runInTransaction(context, async context => {
    const document = await lockDocumentForAction(context, documentId, 'archive');
    await withdrawPendingApproval(context, documentId);
    await cancelOpenForwards(context, documentId);
    await closeOpenSignRequest(context, documentId);
    return changeDocument(
      context,
      document,
      { action: 'archived' },
      { status: 'archived', sentToSecretariatAt: null },
    );
  });
}
