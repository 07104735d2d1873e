import {
  EncryptedPDFError,
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  type PDFDocument,
} from '@cantoo/pdf-lib';
import { AppError } from '../../errors.ts';
import { loadForUpdate, saveUpdate } from './incrementalUpdate.ts';
import { mapPlacement } from './mapPlacement.ts';

const DOC_MDP_NO_CHANGES = 1;
const WHOLE_PAGE = { pageNumber: 1, x: 0, y: 0, width: 1, height: 1 };

/** A certification signature can forbid every later change, further signatures included. */
function isCertifiedAgainstChanges({ catalog }: PDFDocument): boolean {
  const references = catalog
    .lookupMaybe(PDFName.of('Perms'), PDFDict)
    ?.lookupMaybe(PDFName.of('DocMDP'), PDFDict)
    ?.lookupMaybe(PDFName.of('Reference'), PDFArray);
  return (references?.asArray() ?? []).some(
    reference =>
      catalog.context
        .lookup(reference, PDFDict)
        .lookupMaybe(PDFName.of('TransformParams'), PDFDict)
        ?.lookupMaybe(PDFName.of('P'), PDFNumber)
        ?.asNumber() === DOC_MDP_NO_CHANGES,
  );
}

/** Throws the reason that `signPdf` could not sign this file, whose rendered pages are `pageCount`. */
export async function assertPdfSignable({
  bytes,
  pageCount,
}: {
  bytes: Uint8Array;
  pageCount: number;
}): Promise<void> {
  try {
    const pdf = await loadForUpdate(bytes);
    if (isCertifiedAgainstChanges(pdf)) throw new AppError('PDF_CERTIFIED', { field: 'fileIds' });
    if (pdf.getPageCount() !== pageCount)
      throw new AppError('PDF_NOT_SIGNABLE', { field: 'fileIds' });
    for (const page of pdf.getPages()) mapPlacement(page, WHOLE_PAGE);
    await saveUpdate(pdf);
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError(error instanceof EncryptedPDFError ? 'PDF_ENCRYPTED' : 'PDF_NOT_SIGNABLE', {
      field: 'fileIds',
    });
  }
}
