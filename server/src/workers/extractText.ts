import mammoth from 'mammoth';
import { AppError } from '../errors.ts';
import { mimeTypes } from '../modules/files/mimeTypes.ts';
import { cleanText } from '../text/cleanText.ts';
import { readPdf } from './pdfium.ts';

/** Returns the text of each page of a PDF, or of a DOCX file as one page. Other types have none. */
export async function extractText({
  bytes,
  mime,
}: {
  bytes: Uint8Array;
  mime: string;
}): Promise<string[]> {
  if (mime === mimeTypes.pdf)
    return readPdf(bytes, document =>
      Array.from(document.pages(), page => cleanText(page.getText())),
    );
  if (mime !== mimeTypes.docx) return [];

  const { value } = await mammoth.extractRawText({ buffer: Buffer.from(bytes) }).catch(() => {
    throw new AppError('FILE_DAMAGED');
  });
  return [cleanText(value)];
}
