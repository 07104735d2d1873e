import { Readable } from 'node:stream';
import { and, eq, type SQL } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { MemberContext } from '../../context.ts';
import { getOnlyRow } from '../../database/queries.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { AppError, requireFound } from '../../errors.ts';
import type { Placement } from '../../workers/signing/types.ts';
import { lockReadableDocument } from '../documents/access.ts';
import { lockDocumentForAction } from '../documents/actions.ts';
import { getAttachedFile } from '../documents/attachments.ts';
import { changeDocument, notifyReaders } from '../documents/changeDocument.ts';
import type { DocumentRow } from '../documents/tables.ts';
import { readFileBytes, storeFile } from '../files/fileStore.ts';
import { getSigningCredentials } from './certificateAuthority.ts';
import { replaceAttachments } from './fileVersions.ts';
import { saveSignature } from './savedSignature.ts';
import type { NewSignature, Signer } from './schemas.ts';
import {
  getVerificationUrl,
  listDueSignerIds,
  listFileSignatures,
  listSigners,
} from './signRequestQueries.ts';
import { signers, signRequests, type SignRequestRow } from './tables.ts';

const MARK_DATE_FORMAT = 'dd/MM/yyyy HH:mm';

interface SignerTask {
  document: DocumentRow;
  request: SignRequestRow;
  signer: Signer;
}

/** Locks the request's document, or throws the reason that the caller cannot answer the request. */
async function lockSignerTask(
  context: MemberContext,
  signRequestId: string,
  action: 'sign' | 'decline_signature',
): Promise<SignerTask> {
  const selectRequest = () =>
    context.database.select().from(signRequests).where(eq(signRequests.id, signRequestId));
  const { documentId } = requireFound((await selectRequest())[0]);
  await lockReadableDocument(context, documentId);

  // Read again after the lock is granted, to see a signature that committed while this one waited.
  const request = getOnlyRow(await selectRequest());
  const signer = (await listSigners(context, signRequestId)).find(
    ({ id }) => id === context.userId,
  );
  if (!signer) throw new AppError('FORBIDDEN');
  if (signer.status !== 'pending') throw new AppError('SIGN_REQUEST_ANSWERED');
  if (request.status === 'declined') throw new AppError('SIGN_REQUEST_DECLINED');
  if (request.status !== 'open') throw new AppError('SIGN_REQUEST_WITHDRAWN');
  return { request, signer, document: await lockDocumentForAction(context, documentId, action) };
}

function isSignerRow({ request, signer }: SignerTask): SQL | undefined {
  return and(eq(signers.signRequestId, request.id), eq(signers.userId, signer.id));
}

function doPlacementsOverlap(a: Placement, b: Placement): boolean {
  return (
    a.pageNumber === b.pageNumber &&
    a.x < b.x + b.width &&
    b.x < a.x + a.width &&
    a.y < b.y + b.height &&
    b.y < a.y + a.height
  );
}

/** Signs the request's latest version, stores the result as the attachment and returns its id. */
async function addSignedVersion(
  context: MemberContext,
  task: SignerTask,
  { strokes, placement }: NewSignature,
): Promise<string> {
  const { document, request, signer } = task;
  const file = await getAttachedFile(context, document.id, request.currentFileId);
  if (placement.pageNumber > file.pageCount)
    throw new AppError('VALIDATION_FAILED', { field: 'placement.pageNumber' });
  const overlappedSignature = (await listFileSignatures(context, request.verificationCode)).find(
    signature => doPlacementsOverlap(signature.placement, placement),
  );
  if (overlappedSignature)
    throw new AppError('SIGNATURE_OVERLAPS', { name: overlappedSignature.signerName });

  const signedAt = context.clock.now();
  const { certificateId, credentials } = await getSigningCredentials(context, signer.displayName);
  const bytes = await readFileBytes(context, file.id);
  const { update, sha256 } = await context.workerPool.run('signPdf', {
    bytes,
    placement,
    signedAt,
    credentials,
    mark: {
      strokes,
      signerName: signer.displayName,
      dateText: DateTime.fromJSDate(signedAt, { zone: context.timeZone }).toFormat(
        MARK_DATE_FORMAT,
      ),
      verificationUrl: getVerificationUrl(context, request.verificationCode),
    },
  });
  const { name, mime, pageCount } = file;
  const signedFile = await storeFile(
    context,
    { name, mime, pageCount, sha256, sizeBytes: bytes.length + update.length, hasSignatures: true },
    Readable.from([bytes, update]),
  );
  await replaceAttachments(context, document, [file.id], signedFile.id);
  await context.database
    .update(signers)
    .set({ status: 'signed', signedAt, placement, certificateId, signedFileId: signedFile.id })
    .where(isSignerRow(task));
  return signedFile.id;
}

export function signDocument(
  context: MemberContext,
  signRequestId: string,
  signature: NewSignature,
): Promise<DocumentRow> {
  return runInTransaction(context, async context => {
    const task = await lockSignerTask(context, signRequestId, 'sign');
    const { document, request } = task;
    const currentFileId = await addSignedVersion(context, task, signature);
    if (signature.savesDrawing) await saveSignature(context, signature.strokes);

    const signedCount = request.signedCount + 1;
    const isComplete = signedCount === request.signerCount;
    await context.database
      .update(signRequests)
      .set({ currentFileId, signedCount, status: isComplete ? 'completed' : 'open' })
      .where(eq(signRequests.id, signRequestId));

    if (isComplete) {
      await notifyReaders(context, document.id, [document.ownerId], 'document_signed');
      return changeDocument(
        context,
        document,
        { action: 'signed' },
        { status: request.previousStatus, completedAt: context.clock.now() },
      );
    }
    if (request.mode === 'sequential')
      await notifyReaders(
        context,
        document.id,
        await listDueSignerIds(context, signRequestId),
        'signature_due',
      );
    return changeDocument(context, document, { action: 'signed' });
  });
}

export function declineSignature(
  context: MemberContext,
  signRequestId: string,
  comment: string,
): Promise<DocumentRow> {
  return runInTransaction(context, async context => {
    const { database, clock } = context;
    const task = await lockSignerTask(context, signRequestId, 'decline_signature');
    const { document } = task;
    await database.update(signers).set({ status: 'declined' }).where(isSignerRow(task));
    await database
      .update(signRequests)
      .set({ status: 'declined' })
      .where(eq(signRequests.id, signRequestId));
    await notifyReaders(context, document.id, [document.ownerId], 'signature_declined');
    return changeDocument(
      context,
      document,
      { action: 'signature_declined', comment },
      { status: 'rejected', rejectedAt: clock.now() },
    );
  });
}
