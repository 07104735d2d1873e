import { and, desc, eq, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Placement } from '../../workers/signing/types.ts';
import { users } from '../accounts/tables.ts';
import { files } from '../files/tables.ts';
import { isSignerDue } from './conditions.ts';
import type { Signer, SignRequest } from './schemas.ts';
import { signers, signingCertificates, signRequests, type SignRequestRow } from './tables.ts';

export interface FileSignature {
  signRequestId: string;
  /** The name in the certificate and the mark, which a later change of name does not affect. */
  signerName: string;
  signedAt: Date;
  placement: Placement;
  rootCertificateId: string;
  /** The hash of the version that this signature produced. */
  sha256: string;
}

/** Returns the document's requests that are not void, newest first. */
export function listSignRequests(
  { database }: AppContext,
  documentId: string,
): Promise<SignRequestRow[]> {
  return database
    .select()
    .from(signRequests)
    .where(and(eq(signRequests.documentId, documentId), isNull(signRequests.voidedAt)))
    .orderBy(desc(signRequests.round));
}

export async function findOpenSignRequest(
  context: AppContext,
  documentId: string,
): Promise<SignRequestRow | undefined> {
  return (await listSignRequests(context, documentId)).find(request => request.status === 'open');
}

/** Returns the open request of a document whose status is `signing`. */
export async function getOpenSignRequest(
  context: AppContext,
  documentId: string,
): Promise<SignRequestRow> {
  const request = await findOpenSignRequest(context, documentId);
  if (!request) throw new Error(`Document ${documentId} has no open sign request`);
  return request;
}

/** Returns the signers in signing order. */
export function listSigners({ database }: AppContext, signRequestId: string): Promise<Signer[]> {
  return database
    .select({
      id: users.id,
      displayName: users.displayName,
      status: signers.status,
      signedAt: signers.signedAt,
      isDue: isSignerDue,
    })
    .from(signers)
    .innerJoin(signRequests, eq(signRequests.id, signers.signRequestId))
    .innerJoin(users, eq(users.id, signers.userId))
    .where(eq(signers.signRequestId, signRequestId))
    .orderBy(signers.order);
}

export async function listDueSignerIds(
  context: AppContext,
  signRequestId: string,
): Promise<string[]> {
  return (await listSigners(context, signRequestId))
    .filter(signer => signer.isDue)
    .map(signer => signer.id);
}

/** Returns every signature that this server added to one file, in the order of its versions. */
export async function listFileSignatures(
  { database }: AppContext,
  verificationCode: string,
): Promise<FileSignature[]> {
  const rows = await database
    .select({
      signRequestId: signers.signRequestId,
      signerName: signingCertificates.subjectName,
      signedAt: signers.signedAt,
      placement: signers.placement,
      rootCertificateId: signingCertificates.issuerId,
      sha256: files.sha256,
    })
    .from(signers)
    .innerJoin(signRequests, eq(signRequests.id, signers.signRequestId))
    .innerJoin(signingCertificates, eq(signingCertificates.id, signers.certificateId))
    .innerJoin(files, eq(files.id, signers.signedFileId))
    .where(eq(signRequests.verificationCode, verificationCode))
    // Each version extends the one before it, so size orders them even if their times are equal.
    .orderBy(files.sizeBytes);
  // The joins keep only signed rows, in which none of these columns is null.
  return rows as FileSignature[];
}

export function getVerificationUrl({ publicUrl }: AppContext, verificationCode: string): string {
  return `${publicUrl.replace(/\/+$/, '')}/verify/${verificationCode}`;
}

/** Returns the latest request for the detail of a document that the caller may read. */
export async function findSignRequestDetail(
  context: AppContext,
  documentId: string,
): Promise<SignRequest | null> {
  const [request] = await listSignRequests(context, documentId);
  if (!request) return null;
  const signatures = await listFileSignatures(context, request.verificationCode);
  return {
    ...request,
    signers: await listSigners(context, request.id),
    earlierSignatures: signatures.filter(signature => signature.signRequestId !== request.id),
    occupiedPlacements: signatures.map(signature => signature.placement),
    verificationUrl:
      signatures.length > 0 ? getVerificationUrl(context, request.verificationCode) : null,
  };
}
