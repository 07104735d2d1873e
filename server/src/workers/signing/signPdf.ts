import { createHash, randomUUID } from 'node:crypto';
import { deflateSync } from 'node:zlib';
import {
  PDFArray,
  PDFBool,
  PDFHexString,
  PDFName,
  PDFString,
  type PDFDict,
  type PDFDocument,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { createCmsSignature } from './createCmsSignature.ts';
import { drawMark } from './drawMark.ts';
import { loadForUpdate, saveUpdate } from './incrementalUpdate.ts';
import { mapPlacement } from './mapPlacement.ts';
import type { Mark, Placement, SigningCredentials } from './types.ts';

export interface SignPdfInput {
  bytes: Uint8Array;
  mark: Mark;
  placement: Placement;
  signedAt: Date;
  credentials: SigningCredentials;
}

export interface SignPdfOutput {
  /** The incremental update. The signed file is the input followed by these bytes. */
  update: Uint8Array;
  /** The hash of the whole signed file. */
  sha256: string;
}

/** The room in `/Contents` for everything except the two certificates. */
const CMS_OVERHEAD_BYTES = 1024;
const BYTE_RANGE_PLACEHOLDER = [0, 9_999_999_999, 9_999_999_999, 9_999_999_999];
const ANNOTATION_FLAGS_PRINT_AND_LOCKED = 4 | 128;
const FORM_FLAGS_SIGNED_AND_APPEND_ONLY = 1 | 2;

/** Replaces the array instead of extending it, because several pages can share one. */
function appendToArray(dictionary: PDFDict, key: string, reference: PDFRef): void {
  const items = dictionary.lookupMaybe(PDFName.of(key), PDFArray)?.asArray() ?? [];
  dictionary.set(PDFName.of(key), dictionary.context.obj([...items, reference]));
}

/**
 * Older versions of Poppler blank a signature's appearance in a form that sets `NeedAppearances`.
 * The flag has to stay, because field values depend on it, so a stamp repeats the mark. A
 * certification signature (`Perms`) can forbid stamps.
 */
function needsStamp({ catalog }: PDFDocument): boolean {
  return (
    catalog.AcroForm()?.lookup(PDFName.of('NeedAppearances')) === PDFBool.True &&
    !catalog.has(PDFName.of('Perms'))
  );
}

/** The mark is the widget's appearance. `addAnnot` is avoided because it rewrites page content. */
function addSignatureField(
  pdf: PDFDocument,
  { mark, placement }: SignPdfInput,
  signature: PDFDict,
): void {
  const { context, catalog } = pdf;
  const page = pdf.getPage(placement.pageNumber - 1);
  const { rectangle, matrix, width, height } = mapPlacement(page, placement);
  const appearance = context.stream(deflateSync(drawMark(mark, width, height), { level: 1 }), {
    Type: 'XObject',
    Subtype: 'Form',
    Filter: 'FlateDecode',
    BBox: [0, 0, width, height],
    Matrix: matrix,
    Resources: {},
  });
  const annotation = {
    Type: 'Annot',
    F: ANNOTATION_FLAGS_PRINT_AND_LOCKED,
    P: page.ref,
    Rect: rectangle,
    AP: { N: context.register(appearance) },
  };
  const widget = context.register(
    context.obj({
      ...annotation,
      Subtype: 'Widget',
      FT: 'Sig',
      T: PDFString.of(`Signature-${randomUUID()}`),
      V: context.register(signature),
    }),
  );
  if (needsStamp(pdf)) {
    const stamp = context.register(context.obj({ ...annotation, Subtype: 'Stamp' }));
    appendToArray(page.node, 'Annots', stamp);
  }
  appendToArray(page.node, 'Annots', widget);

  const form = catalog.AcroForm() ?? catalog.getOrCreateAcroForm().dict;
  appendToArray(form, 'Fields', widget);
  form.set(PDFName.of('SigFlags'), context.obj(FORM_FLAGS_SIGNED_AND_APPEND_ONLY));
}

function findPlaceholder(update: Buffer, placeholder: string): { start: number; end: number } {
  const start = update.lastIndexOf(placeholder, undefined, 'latin1');
  if (start === -1) throw new Error(`The update lacks the placeholder ${placeholder.slice(0, 40)}`);
  return { start, end: start + placeholder.length };
}

/** Adds a visible PAdES signature by incremental update, which leaves every earlier byte in place. */
export async function signPdf(input: SignPdfInput): Promise<SignPdfOutput> {
  const { bytes, mark, signedAt, credentials } = input;
  const pdf = await loadForUpdate(bytes);
  const capacityBytes =
    credentials.certificate.length + credentials.rootCertificate.length + CMS_OVERHEAD_BYTES;
  const emptyByteRange = pdf.context.obj(BYTE_RANGE_PLACEHOLDER);
  const emptyContents = PDFHexString.of('00'.repeat(capacityBytes));
  addSignatureField(
    pdf,
    input,
    pdf.context.obj({
      Type: 'Sig',
      Filter: 'Adobe.PPKLite',
      SubFilter: 'ETSI.CAdES.detached',
      Name: PDFHexString.fromText(mark.signerName),
      M: PDFString.fromDate(signedAt),
      ByteRange: emptyByteRange,
      Contents: emptyContents,
    }),
  );
  const update = await saveUpdate(pdf);

  const contents = findPlaceholder(update, emptyContents.toString());
  const byteRange = findPlaceholder(update, emptyByteRange.toString());
  const offsets = [
    0,
    bytes.length + contents.start,
    bytes.length + contents.end,
    update.length - contents.end,
  ];
  update.write(
    `[${offsets.join(' ')}]`.padEnd(byteRange.end - byteRange.start),
    byteRange.start,
    'latin1',
  );

  // Both hashes continue from one pass over the original, which is most of the work on a large scan.
  const originalHash = createHash('sha256').update(bytes);
  const digest = originalHash
    .copy()
    .update(update.subarray(0, contents.start))
    .update(update.subarray(contents.end))
    .digest();
  const signature = createCmsSignature(digest, credentials);
  if (signature.length > capacityBytes)
    throw new RangeError(
      `Signature of ${signature.length} bytes exceeds capacityBytes ${capacityBytes}`,
    );
  update.write(signature.toString('hex'), contents.start + 1, 'latin1');
  return { update, sha256: originalHash.update(update).digest('hex') };
}
