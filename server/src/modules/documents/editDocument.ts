import type { MemberContext } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { AppError } from '../../errors.ts';
import { assertSignedFilesUnchanged } from '../signatures/fileVersions.ts';
import { isRegistrar, lockDocumentForAction } from './actions.ts';
import { setAttachments } from './attachments.ts';
import { changeDocument } from './changeDocument.ts';
import { resolveDocumentFields } from './fields.ts';
import { reserveRefNo } from './registerNumbers.ts';
import type { DocumentEdit } from './schemas.ts';
import type { DocumentRow } from './tables.ts';

/** A registered document keeps its number unless the secretariat or an admin types another. */
async function resolveRegisterEntry(
  context: MemberContext,
  document: DocumentRow,
  edit: DocumentEdit,
): Promise<Partial<DocumentRow>> {
  if (edit.direction !== document.direction)
    throw new AppError('DOCUMENT_DIRECTION_FIXED', { field: 'direction' });
  if (!edit.refNo || edit.refNo === document.refNo) return { refNo: document.refNo };
  if (!isRegistrar(context)) throw new AppError('FORBIDDEN', { field: 'refNo' });
  return reserveRefNo(context, document, edit.refNo);
}

export function editDocument(
  context: MemberContext,
  documentId: string,
  edit: DocumentEdit,
): Promise<DocumentRow> {
  return runInTransaction(context, async context => {
    const document = await lockDocumentForAction(context, documentId, 'edit');
    if (edit.revision !== document.revision) throw new AppError('DOCUMENT_CHANGED');
    await assertSignedFilesUnchanged(context, document, edit.fileIds);

    const registerEntry = document.registeredAt
      ? await resolveRegisterEntry(context, document, edit)
      : {};
    const fields = { ...(await resolveDocumentFields(context, edit, document)), ...registerEntry };
    await setAttachments(context, document, edit.fileIds);
    return changeDocument(
      context,
      document,
      { action: 'edited' },
      { ...fields, revision: document.revision + 1 },
    );
  });
}
