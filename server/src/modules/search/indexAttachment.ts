import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { getOnlyRow } from '../../database/queries.ts';
import { AppError } from '../../errors.ts';
import { documents } from '../documents/tables.ts';
import { readFileBytes } from '../files/fileStore.ts';
import { files } from '../files/tables.ts';
import { insertPassages } from './insertPassages.ts';
import type { Passage } from './passages.ts';
import { searchFiles } from './tables.ts';

type SearchFile = typeof searchFiles.$inferSelect;

/** Each batch locks the document, so a long file must not be a single one. */
const BATCH_PASSAGE_COUNT = 20;

function isSearchFile({ documentId, fileId }: SearchFile) {
  return and(eq(searchFiles.documentId, documentId), eq(searchFiles.fileId, fileId));
}

/** Stores nothing if the file was removed from the document in the meantime. */
function storeBatch(
  { database }: AppContext,
  searchFile: SearchFile,
  passages: Passage[],
): Promise<void> {
  return database.transaction(async database => {
    const document = getOnlyRow(
      await database
        .select({ id: documents.id, orgId: documents.orgId, listedAt: documents.listedAt })
        .from(documents)
        .where(eq(documents.id, searchFile.documentId))
        .for('share'),
    );
    if (await database.$count(searchFiles, isSearchFile(searchFile)))
      await insertPassages(
        database,
        document,
        { source: 'file', fileId: searchFile.fileId },
        passages,
      );
  });
}

/** A damaged file has no passages, because a retry of the job would fail again. */
async function readPassages(context: AppContext, fileId: string, mime: string): Promise<Passage[]> {
  const bytes = await readFileBytes(context, fileId);
  try {
    return await context.workerPool.run('extractPassages', { bytes, mime });
  } catch (error) {
    if (!(error instanceof AppError && error.code === 'FILE_DAMAGED')) throw error;
    context.log.warn({ fileId }, 'damaged attachment was not indexed');
    return [];
  }
}

/** The background job that makes the text of a PDF or DOCX attachment searchable. */
export async function indexAttachment(context: AppContext, searchFile: SearchFile): Promise<void> {
  const [file] = await context.database
    .select({ mime: files.mime })
    .from(searchFiles)
    .innerJoin(files, eq(files.id, searchFiles.fileId))
    .where(isSearchFile(searchFile));
  if (!file) return;

  const passages = await readPassages(context, searchFile.fileId, file.mime);
  for (let start = 0; start < passages.length; start += BATCH_PASSAGE_COUNT)
    await storeBatch(context, searchFile, passages.slice(start, start + BATCH_PASSAGE_COUNT));
}
