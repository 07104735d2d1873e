import type { MemberContext } from '../../context.ts';
import { getOnlyRow } from '../../database/queries.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { isRegistrar } from './actions.ts';
import { setAttachments } from './attachments.ts';
import { changeDocument } from './changeDocument.ts';
import { registerDocument, sendToSecretariat } from './drafts.ts';
import { resolveDocumentFields } from './fields.ts';
import type { NewDocument } from './schemas.ts';
import { documents, type DocumentRow } from './tables.ts';

export function createDocument(context: MemberContext, input: NewDocument): Promise<DocumentRow> {
  return runInTransaction(context, async context => {
    const { database, clock, orgId, userId, unitId } = context;
    const fields = await resolveDocumentFields(context, input);
    const now = clock.now();
    const draft = getOnlyRow(
      await database
        .insert(documents)
        .values({
          ...fields,
          orgId,
          ownerId: userId,
          unitId,
          status: 'draft',
          createdAt: now,
          updatedAt: now,
          listedAt: now,
        })
        .returning(),
    );
    await setAttachments(context, draft, input.fileIds);

    if (input.isDraft) return changeDocument(context, draft, { action: 'drafted' });
    return isRegistrar(context)
      ? registerDocument(context, draft.id)
      : sendToSecretariat(context, draft.id);
  });
}
