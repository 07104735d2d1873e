import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { getOnlyRow } from '../../database/queries.ts';
import { afterCommit } from '../../database/transaction.ts';
import { AppError } from '../../errors.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import type { NotificationKind } from '../notifications/tables.ts';
import { indexDocument } from '../search/indexDocument.ts';
import { listReaderIds } from './access.ts';
import { canChangeStatus } from './status.ts';
import { auditEvents, documents, type DocumentRow } from './tables.ts';

export type NewAuditEvent = Pick<
  typeof auditEvents.$inferInsert,
  'action' | 'comment' | 'actingForId' | 'params'
>;

/**
 * The only way to change a locked document: applies `changes`, writes the audit event in the same
 * transaction and, after the commit, emits `document:status` to the document's readers.
 * Change attachments before calling it: it also updates the search index.
 */
export async function changeDocument(
  context: MemberContext,
  document: DocumentRow,
  event: NewAuditEvent,
  changes: Partial<DocumentRow> = {},
): Promise<DocumentRow> {
  const { database, clock, orgId, userId, today } = context;
  const documentId = document.id;
  const newStatus = changes.status === document.status ? undefined : changes.status;
  if (newStatus && !canChangeStatus(document.status, newStatus)) {
    throw new AppError('DOCUMENT_STATUS_CONFLICT', { status: document.status });
  }

  const now = clock.now();
  const changedDocument = getOnlyRow(
    await database
      .update(documents)
      .set({ ...changes, updatedAt: now })
      .where(eq(documents.id, documentId))
      .returning(),
  );
  await database
    .insert(auditEvents)
    .values({ ...event, documentId, actorId: userId, newStatus, at: now });
  await indexDocument(context, changedDocument, document);

  afterCommit(context, async context => {
    const readerIds = await listReaderIds(context, { orgId, documentId, today });
    context.realtime.emitToUsers(readerIds, 'document:status', {
      orgId,
      documentId,
      status: changedDocument.status,
    });
  });
  return changedDocument;
}

/** Notifies those of `userIds` who may read the document, with the caller as actor. */
export async function notifyReaders(
  context: MemberContext,
  documentId: string,
  userIds: (string | null)[],
  kind: NotificationKind,
): Promise<void> {
  const { orgId, userId, today } = context;
  const readerIds = await listReaderIds(
    context,
    { orgId, documentId, today },
    userIds.filter(id => id !== null),
  );
  await notifyUsers(context, readerIds, { orgId, kind, documentId, actorId: userId });
}
