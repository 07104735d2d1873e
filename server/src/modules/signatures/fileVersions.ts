import { and, eq, isNull } from 'drizzle-orm';
import type { AppContext, MemberContext } from '../../context.ts';
import { AppError } from '../../errors.ts';
import { listAttachments, setAttachments } from '../documents/attachments.ts';
import type { DocumentRow } from '../documents/tables.ts';
import { listSignRequests } from './signRequestQueries.ts';
import { signRequests } from './tables.ts';

async function listCurrentFileIds(context: AppContext, document: DocumentRow): Promise<string[]> {
  const attachments = await listAttachments(context, document);
  return attachments.filter(file => !file.isSuperseded).map(file => file.id);
}

/** Puts `newFileId` in the position of `replacedIds`, which stay as earlier versions. */
export async function replaceAttachments(
  context: MemberContext,
  document: DocumentRow,
  replacedIds: string[],
  newFileId: string,
): Promise<void> {
  const currentIds = await listCurrentFileIds(context, document);
  await setAttachments(
    context,
    document,
    currentIds.map(fileId => (replacedIds.includes(fileId) ? newFileId : fileId)),
  );
}

/** Throws FILES_FROZEN if `fileIds` would change the files of a document that has a signature. */
export async function assertSignedFilesUnchanged(
  context: AppContext,
  document: DocumentRow,
  fileIds: string[],
): Promise<void> {
  if ((await listSignRequests(context, document.id)).length === 0) return;
  if (fileIds.join() !== (await listCurrentFileIds(context, document)).join())
    throw new AppError('FILES_FROZEN', { field: 'fileIds' });
}

/** Returns a document under revision to its unsigned files. The signed versions are kept. */
export async function voidSignatures(context: MemberContext, document: DocumentRow): Promise<void> {
  const requests = await listSignRequests(context, document.id);
  for (const { currentFileId, originalFileId } of requests)
    await replaceAttachments(context, document, [currentFileId], originalFileId);
  await context.database
    .update(signRequests)
    .set({ voidedAt: context.clock.now() })
    .where(and(eq(signRequests.documentId, document.id), isNull(signRequests.voidedAt)));
}
