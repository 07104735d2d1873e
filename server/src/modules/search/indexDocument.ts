import { and, eq, inArray, isNull, notInArray } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { enqueueJob } from '../../jobs.ts';
import { attachments, type DocumentRow } from '../documents/tables.ts';
import { mimeTypes } from '../files/mimeTypes.ts';
import { files } from '../files/tables.ts';
import { insertPassages } from './insertPassages.ts';
import { createFieldsPassage, splitIntoPassages, type Passage } from './passages.ts';
import { searchFiles, searchPassages } from './tables.ts';

type IndexContext = Pick<AppContext, 'database'>;

function isPassageOf(document: DocumentRow, source: 'fields' | 'ocr') {
  return and(
    eq(searchPassages.documentId, document.id),
    isNull(searchPassages.fileId),
    eq(searchPassages.source, source),
  );
}

async function replacePassages(
  { database }: IndexContext,
  document: DocumentRow,
  source: 'fields' | 'ocr',
  passages: Passage[],
): Promise<void> {
  await database.delete(searchPassages).where(isPassageOf(document, source));
  await insertPassages(database, document, { source }, passages);
}

/** Removes the text of files that are no longer current, and queues the extraction of new ones. */
async function synchroniseFiles(context: IndexContext, documentId: string): Promise<void> {
  const { database } = context;
  const currentFiles = await database
    .select({ documentId: attachments.documentId, fileId: attachments.fileId })
    .from(attachments)
    .innerJoin(files, eq(files.id, attachments.fileId))
    .where(
      and(
        eq(attachments.documentId, documentId),
        isNull(attachments.supersededAt),
        inArray(files.mime, [mimeTypes.pdf, mimeTypes.docx]),
      ),
    );
  const currentFileIds = currentFiles.map(file => file.fileId);
  await database
    .delete(searchFiles)
    .where(
      and(eq(searchFiles.documentId, documentId), notInArray(searchFiles.fileId, currentFileIds)),
    );
  if (currentFiles.length === 0) return;

  const addedFiles = await database
    .insert(searchFiles)
    .values(currentFiles)
    .onConflictDoNothing()
    .returning();
  for (const addedFile of addedFiles) await enqueueJob(context, 'indexAttachment', addedFile);
}

/**
 * Brings the search index up to date with `document` and its attachments, in the transaction that
 * locked and changed it. `previous` is the row before the change.
 */
export async function indexDocument(
  context: IndexContext,
  document: DocumentRow,
  previous?: DocumentRow,
): Promise<void> {
  const { database } = context;
  const [indexed] = await database
    .select({ searchKey: searchPassages.searchKey, listedAt: searchPassages.listedAt })
    .from(searchPassages)
    .where(isPassageOf(document, 'fields'));

  if (indexed && indexed.listedAt.getTime() !== document.listedAt.getTime()) {
    await database
      .update(searchPassages)
      .set({ listedAt: document.listedAt })
      .where(eq(searchPassages.documentId, document.id));
  }
  const fieldsPassage = createFieldsPassage(document);
  if (indexed?.searchKey !== fieldsPassage.searchKey)
    await replacePassages(context, document, 'fields', [fieldsPassage]);

  const indexedOcrText = indexed ? previous?.ocrText : null;
  if (indexedOcrText !== document.ocrText)
    await replacePassages(context, document, 'ocr', splitIntoPassages(document.ocrText ?? ''));

  await synchroniseFiles(context, document.id);
}
