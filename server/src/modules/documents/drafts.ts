import type { MemberContext } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { listUserIdsWithRole } from '../organisations/members.ts';
import { lockDocumentForAction } from './actions.ts';
import { changeDocument, notifyReaders } from './changeDocument.ts';
import { reserveRefNo } from './registerNumbers.ts';
import type { DocumentRow } from './tables.ts';

export function sendToSecretariat(
  context: MemberContext,
  documentId: string,
): Promise<DocumentRow> {
  return runInTransaction(context, async context => {
    const draft = await lockDocumentForAction(context, documentId, 'send_to_secretariat');
    const document = await changeDocument(
      context,
      draft,
      { action: 'sent_to_secretariat' },
      { sentToSecretariatAt: context.clock.now(), isVisibleToSecretariat: true },
    );

    const secretariatIds = await listUserIdsWithRole(context, context.orgId, 'secretariat');
    const registrarIds =
      secretariatIds.length > 0
        ? secretariatIds
        : await listUserIdsWithRole(context, context.orgId, 'admin');
    await notifyReaders(context, documentId, registrarIds, 'draft_received');
    return document;
  });
}

export function returnToOwner(
  context: MemberContext,
  documentId: string,
  comment: string,
): Promise<DocumentRow> {
  return runInTransaction(context, async context => {
    const draft = await lockDocumentForAction(context, documentId, 'return_to_owner');
    await notifyReaders(context, documentId, [draft.ownerId], 'draft_returned');
    return changeDocument(
      context,
      draft,
      { action: 'returned_to_owner', comment },
      { sentToSecretariatAt: null },
    );
  });
}

export function registerDocument(context: MemberContext, documentId: string): Promise<DocumentRow> {
  return runInTransaction(context, async context => {
    const draft = await lockDocumentForAction(context, documentId, 'register');
    const registerEntry = await reserveRefNo(context, draft, draft.refNo);
    const now = context.clock.now();
    await notifyReaders(context, documentId, [draft.ownerId], 'draft_registered');
    return changeDocument(
      context,
      draft,
      { action: 'registered' },
      {
        ...registerEntry,
        status: 'registered',
        isVisibleToSecretariat: draft.isVisibleToSecretariat || context.role === 'secretariat',
        sentToSecretariatAt: null,
        registeredAt: now,
        listedAt: now,
      },
    );
  });
}

export function discardDraft(context: MemberContext, documentId: string): Promise<DocumentRow> {
  return runInTransaction(context, async context => {
    const draft = await lockDocumentForAction(context, documentId, 'discard');
    return changeDocument(
      context,
      draft,
      { action: 'discarded' },
      { discardedAt: context.clock.now(), sentToSecretariatAt: null },
    );
  });
}
