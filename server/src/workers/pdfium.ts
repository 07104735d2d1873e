import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import { AppError } from '../errors.ts';

let libraryPromise: Promise<PDFiumLibrary> | undefined;

/** Opens a PDF for the duration of `read`. PDFium is synchronous: call this in a worker only. */
export async function readPdf<Result>(
  bytes: Uint8Array,
  read: (document: PDFiumDocument) => Result | Promise<Result>,
): Promise<Result> {
  libraryPromise ??= PDFiumLibrary.init();
  const library = await libraryPromise;
  const document = await library.loadDocument(bytes).catch((error: Error) => {
    // The library reports PDFium's error code only as message text.
    throw new AppError(
      error.message.startsWith('Password required') ? 'PDF_PASSWORD_REQUIRED' : 'FILE_DAMAGED',
    );
  });
  try {
    return await read(document);
  } finally {
    document.destroy();
  }
}
