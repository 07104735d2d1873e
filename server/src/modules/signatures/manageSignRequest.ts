import { and, eq, inArray } from 'drizzle-orm';
import type { AppContext, MemberContext } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { lockDocumentForAction } from '../documents/actions.ts';
import { changeDocument, notifyReaders, type NewAuditEvent } from '../documents/changeDocument.ts';
import { documents, type DocumentRow } from '../documents/tables.ts';
import {
  findOpenSignRequest,
  getOpenSignRequest,
  listDueSignerIds,
  listSigners,
} from './signRequestQueries.ts';
import { signers, signRequests, type SignRequestRow } from './tables.ts';

export function remindSigners(context: MemberContext, documentId: string): Promise<DocumentRow> {
  return runInTransaction(context, async context => {
    const document = await lockDocumentForAction(context, documentId, 'remind_signers');
    const request = await getOpenSignRequest(context, documentId);
    await context.database
      .update(signRequests)
      .set({ remindedAt: context.clock.now() })
      .where(eq(signRequests.id, request.id));
    await notifyReaders(
      context,
      documentId,
      await listDueSignerIds(context, request.id),
      'signature_reminder',
    );
    return changeDocument(context, document, { action: 'signers_reminded' });
  });
}

/** Closes the document's open request, if it has one. The caller holds the document's lock. */
export async function closeOpenSignRequest(context: AppContext, documentId: string): Promise<void> {
  const request = await findOpenSignRequest(context, documentId);
  if (!request) return;
  await context.database
    .update(signRequests)
    .set({ status: 'cancelled', voidedAt: request.signedCount === 0 ? context.clock.now() : null })
    .where(eq(signRequests.id, request.id));
}

/** Signatures that were already given stay in the file, and a later request can add to them. */
async function cancelSignRequest(
  context: MemberContext,
  document: DocumentRow,
  request: SignRequestRow,
  event: NewAuditEvent,
): Promise<DocumentRow> {
  const recipientIds = [document.ownerId, ...(await listDueSignerIds(context, request.id))];
  await notifyReaders(context, document.id, recipientIds, 'signing_cancelled');
  await closeOpenSignRequest(context, document.id);
  return changeDocument(context, document, event, {
    status: request.previousStatus,
    completedAt: request.previousCompletedAt,
  });
}

export function cancelSigning(context: MemberContext, documentId: string): Promise<DocumentRow> {
  return runInTransaction(context, async context => {
    const document = await lockDocumentForAction(context, documentId, 'cancel_signing');
    return cancelSignRequest(context, document, await getOpenSignRequest(context, documentId), {
      action: 'signing_cancelled',
    });
  });
}

/**
 * Cancels each open request of the organisation that still needs the signature of `userId`, whom
 * the caller is removing. Signing is personal, so the owner is told and chooses the signers again.
 */
export function cancelSignRequestsOfMember(context: MemberContext, userId: string): Promise<void> {
  return runInTransaction(context, async context => {
    const { database, orgId } = context;
    const waitingDocumentIds = database
      .select({ documentId: signRequests.documentId })
      .from(signRequests)
      .innerJoin(signers, eq(signers.signRequestId, signRequests.id))
      .where(
        and(
          eq(signRequests.status, 'open'),
          eq(signers.userId, userId),
          eq(signers.status, 'pending'),
        ),
      );
    const lockedDocuments = await database
      .select()
      .from(documents)
      .where(and(eq(documents.orgId, orgId), inArray(documents.id, waitingDocumentIds)))
      .orderBy(documents.id)
      .for('no key update');

    for (const document of lockedDocuments) {
      // The member may have signed while this transaction waited for the lock.
      const request = await findOpenSignRequest(context, document.id);
      const signer =
        request && (await listSigners(context, request.id)).find(({ id }) => id === userId);
      if (request && signer?.status === 'pending')
        await cancelSignRequest(context, document, request, {
          action: 'signer_removed',
          params: { signerName: signer.displayName },
        });
    }
  });
}
