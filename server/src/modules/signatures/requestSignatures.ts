import { randomBytes } from 'node:crypto';
import { parse as parsePath } from 'node:path';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { getOnlyRow } from '../../database/queries.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { AppError } from '../../errors.ts';
import { grantReadAccess } from '../documents/access.ts';
import { lockDocumentForAction } from '../documents/actions.ts';
import { listAttachments } from '../documents/attachments.ts';
import { changeDocument, notifyReaders } from '../documents/changeDocument.ts';
import type { Attachment } from '../documents/schemas.ts';
import type { DocumentRow } from '../documents/tables.ts';
import { readFileBytes, storeFile } from '../files/fileStore.ts';
import { mimeTypes } from '../files/mimeTypes.ts';
import { assertFileSize } from '../files/uploadFile.ts';
import { assertMembersExist } from '../organisations/members.ts';
import { replaceAttachments } from './fileVersions.ts';
import type { NewSignRequest } from './schemas.ts';
import { listDueSignerIds, listSignRequests } from './signRequestQueries.ts';
import { signers, signRequests } from './tables.ts';

const VERIFICATION_CODE_BYTES = 16;

async function replacePhotosWithPdf(
  context: MemberContext,
  document: DocumentRow,
  photos: Attachment[],
  name: string,
): Promise<string> {
  const photoIds = photos.map(photo => photo.id);
  const { bytes, properties } = await context.workerPool.run('combinePhotos', {
    photos: await Promise.all(photoIds.map(photoId => readFileBytes(context, photoId))),
  });
  assertFileSize(properties.sizeBytes);
  const file = await storeFile(context, { ...properties, name }, bytes);
  await replaceAttachments(context, document, photoIds, file.id);
  return file.id;
}

/** Returns the id of a signable PDF for the chosen attachments, or throws why there is none. */
async function preparePdf(
  context: MemberContext,
  document: DocumentRow,
  fileIds: string[],
): Promise<string> {
  const attachments = await listAttachments(context, document);
  const chosenFiles = [...new Set(fileIds)].map(fileId => {
    const file = attachments.find(({ id, isSuperseded }) => id === fileId && !isSuperseded);
    if (!file) throw new AppError('FILE_UNKNOWN', { field: 'fileIds' });
    return file;
  });

  const [firstFile] = chosenFiles;
  if (firstFile && chosenFiles.every(file => file.mime.startsWith('image/')))
    return replacePhotosWithPdf(
      context,
      document,
      chosenFiles,
      `${parsePath(firstFile.name).name}.pdf`,
    );
  if (firstFile?.mime !== mimeTypes.pdf || chosenFiles.length > 1)
    throw new AppError('SIGNING_NEEDS_PDF', { field: 'fileIds' });
  await context.workerPool.run('assertPdfSignable', {
    bytes: await readFileBytes(context, firstFile.id),
    pageCount: firstFile.pageCount,
  });
  return firstFile.id;
}

export function requestSignatures(
  context: MemberContext,
  documentId: string,
  { fileIds, mode, ...fields }: NewSignRequest,
): Promise<DocumentRow> {
  return runInTransaction(context, async context => {
    const { database, clock } = context;
    const document = await lockDocumentForAction(context, documentId, 'request_signatures');
    const signerIds = [...new Set(fields.signerIds)];
    await assertMembersExist(context, signerIds, 'signerIds');
    const fileId = await preparePdf(context, document, fileIds);

    const earlierRequest = (await listSignRequests(context, documentId)).find(
      request => request.currentFileId === fileId,
    );
    const request = getOnlyRow(
      await database
        .insert(signRequests)
        .values({
          documentId,
          round: (await database.$count(signRequests, eq(signRequests.documentId, documentId))) + 1,
          mode,
          status: 'open',
          signerCount: signerIds.length,
          originalFileId: earlierRequest?.originalFileId ?? fileId,
          currentFileId: fileId,
          verificationCode:
            earlierRequest?.verificationCode ??
            randomBytes(VERIFICATION_CODE_BYTES).toString('base64url'),
          previousStatus: document.status,
          previousCompletedAt: document.completedAt,
          createdAt: clock.now(),
        })
        .returning(),
    );
    await database.insert(signers).values(
      signerIds.map((userId, order) => ({
        signRequestId: request.id,
        userId,
        order,
        status: 'pending' as const,
      })),
    );
    await grantReadAccess(context, documentId, signerIds);
    await notifyReaders(
      context,
      documentId,
      await listDueSignerIds(context, request.id),
      'signature_requested',
    );
    return changeDocument(
      context,
      document,
      { action: 'signatures_requested' },
      { status: 'signing', completedAt: null, revision: document.revision + 1 },
    );
  });
}
