import type { MemberContext } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { AppError } from '../../errors.ts';
import { lockDocumentForAction } from '../documents/actions.ts';
import { changeDocument } from '../documents/changeDocument.ts';

import type { DocumentRow } from '../documents/tables.ts';
import type { DocumentText } from './schemas.ts';

/** Unlike an edit, this is open during and after approval: the text only transcribes the files. */
export function saveDocumentText(
  context: MemberContext,
  documentId: string,
  input: DocumentText,
): Promise<DocumentRow> {
  return runInTransaction(context, async context => {
    const document = await lockDocumentForAction(context, documentId, 'edit_text');
    if (input.revision !== document.revision) throw new AppError('DOCUMENT_CHANGED');

    return changeDocument(
      context,
      document,
      { action: 'text_saved' },
      { ocrText: input.ocrText || null, revision: document.revision + 1 },
    );
  });
}
