import { createHash } from 'node:crypto';
import { PDFDocument } from '@cantoo/pdf-lib';
import { ContentInfo, SignedData } from 'pkijs';
import sharp from 'sharp';
import { createSampleStrokes } from '../../dev/sample/signatureStrokes.ts';
import { requireSuccess } from '../support/client.ts';
import {
  createApprovedDocument,
  createRegisteredDocument,
  getDocument,
  uploadTestFile,
} from '../support/factories.ts';

export const strokes = createSampleStrokes();

/** Placements with different values of `slotIndex` do not overlap. */
export function createPlacement(slotIndex = 0) {
  return { pageNumber: 1, x: 0.55, y: 0.8 - 0.15 * slotIndex, width: 0.36, height: 0.127 };
}

/** A registered document of `member` with one attachment. */
export async function createDocumentToSign(
  organisation,
  { name = undefined, bytes = undefined, ...fields } = {},
) {
  const file = await uploadTestFile(organisation.member, name, bytes);
  const { id } = await createRegisteredDocument(organisation, { fileIds: [file.id], ...fields });
  return { documentId: id, fileId: file.id };
}

export function postSignRequest(owner, { documentId, fileId }, signers, fields = {}) {
  return owner.post(`/documents/${documentId}/request-signatures`, {
    fileIds: [fileId],
    signerIds: signers.map(signer => signer.userId),
    mode: 'sequential',
    ...fields,
  });
}

export async function openSignRequest(owner, document, signers, fields = {}) {
  await requireSuccess(postSignRequest(owner, document, signers, fields));
  const { signRequest } = await getDocument(owner, document.documentId);
  return { ...document, signRequestId: signRequest.id };
}

/** A document of `member` that waits for `signers`. */
export async function createSigningDocument(
  organisation,
  signers,
  { mode = 'sequential', ...fields } = {},
) {
  return openSignRequest(
    organisation.member,
    await createDocumentToSign(organisation, fields),
    signers,
    { mode },
  );
}

/** An approved document of `member` that waits for `signers`. */
export async function createApprovedSigningDocument(organisation, signers) {
  const { id: fileId } = await uploadTestFile(organisation.member);
  const { id: documentId } = await createApprovedDocument(organisation, { fileIds: [fileId] });
  return openSignRequest(organisation.member, { documentId, fileId }, signers);
}

export function postCommand(client, { documentId }, command) {
  return client.post(`/documents/${documentId}/${command}`);
}

export function postSignature(signer, { signRequestId }, fields = {}, headers = {}) {
  return signer.post(
    `/sign-requests/${signRequestId}/sign`,
    { strokes, placement: createPlacement(), ...fields },
    headers,
  );
}

export function addSignature(signer, document, slotIndex = 0) {
  return requireSuccess(postSignature(signer, document, { placement: createPlacement(slotIndex) }));
}

export function postDecline(signer, { signRequestId }, comment = 'The figures are wrong') {
  return signer.post(`/sign-requests/${signRequestId}/decline`, { comment });
}

export async function getCurrentFile(client, { documentId }) {
  return (await getDocument(client, documentId)).attachments.find(file => !file.isSuperseded);
}

export async function downloadCurrentFile(client, document) {
  return (await client.root.get((await getCurrentFile(client, document)).fileUrl)).bytes;
}

/** Returns the first page of the current file as RGBA pixels. */
export async function renderCurrentPage(client, document, size = 'reading') {
  const { fileUrl } = await getCurrentFile(client, document);
  const { bytes } = await client.root.get(`${fileUrl}/pages/1?size=${size}`);
  const { data, info } = await sharp(bytes)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function getSha256(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Checks each signature of `pdf` against the bytes that it names. */
export function verifySignatures(pdf) {
  const byteRanges = [
    ...pdf.toString('latin1').matchAll(/\/ByteRange\s*\[\s*0 (\d+) (\d+) (\d+)/g),
  ];
  return Promise.all(
    byteRanges.map(async match => {
      const [gapStart, gapEnd, tailLength] = match.slice(1).map(Number);
      const cms = Buffer.from(pdf.toString('latin1', gapStart + 1, gapEnd - 1), 'hex');
      const signedData = new SignedData({ schema: ContentInfo.fromBER(cms).content });
      const signedBytes = Buffer.concat([
        pdf.subarray(0, gapStart),
        pdf.subarray(gapEnd, gapEnd + tailLength),
      ]);
      return {
        isValid: await signedData
          .verify({ signer: 0, data: new Uint8Array(signedBytes).buffer })
          .catch(() => false),
        coversWholeFile: gapEnd + tailLength === pdf.length,
        certificates: signedData.certificates.map(certificate =>
          Buffer.from(certificate.toSchema().toBER()),
        ),
      };
    }),
  );
}

export async function buildPdf(editPdf, saveOptions = {}) {
  const pdf = await PDFDocument.create();
  editPdf(pdf.addPage([600, 800]), pdf);
  return Buffer.from(await pdf.save(saveOptions));
}
