import { ParseSpeeds, PDFDocument, type DocumentSnapshot } from '@cantoo/pdf-lib';

/** Some producers write a `startxref` that is a few bytes short of its cross-reference table. */
const CROSS_REFERENCE_SEARCH_BYTES = 32;

/** Returns a `Buffer` over the same memory, whose slices are views instead of copies. */
function asBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function getSnapshot({ context }: PDFDocument): DocumentSnapshot {
  if (!context.snapshot) throw new Error('The document was not loaded with forIncrementalUpdate');
  return context.snapshot;
}

/** Viewers repair a wrong `startxref` silently, but an update must link to the exact offset. */
function findCrossReference(file: Buffer, declaredOffset: number): number {
  const text = file.toString(
    'latin1',
    declaredOffset,
    declaredOffset + CROSS_REFERENCE_SEARCH_BYTES,
  );
  const index = text.search(/\bxref\b|(?<=^\s*)\d+\s+\d+\s+obj/);
  if (index === -1)
    throw new RangeError(`No cross-reference section starts near startxref ${declaredOffset}`);
  return declaredOffset + index;
}

export async function loadForUpdate(bytes: Uint8Array): Promise<PDFDocument> {
  const file = asBuffer(bytes);
  const pdf = await PDFDocument.load(file, {
    forIncrementalUpdate: true,
    updateMetadata: false,
    parseSpeed: ParseSpeeds.Fastest,
  });
  const snapshot = getSnapshot(pdf);
  snapshot.prevStartXRef = findCrossReference(file, snapshot.prevStartXRef);
  return pdf;
}

/** Returns the bytes to append, with the same kind of cross-reference section as the file. */
export async function saveUpdate(pdf: PDFDocument): Promise<Buffer> {
  const { useObjectStreams } = pdf.context.pdfFileDetails;
  return asBuffer(
    await pdf.saveIncremental(getSnapshot(pdf), { useObjectStreams, objectsPerTick: Infinity }),
  );
}
