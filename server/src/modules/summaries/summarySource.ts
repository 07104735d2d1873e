import { createHash } from 'node:crypto';
import type { AppContext } from '../../context.ts';
import { limits } from '../../limits.ts';
import { listAttachments } from '../documents/attachments.ts';
import type { Attachment } from '../documents/schemas.ts';
import type { DocumentRow } from '../documents/tables.ts';
import { readFileBytes } from '../files/fileStore.ts';
import { mimeTypes } from '../files/mimeTypes.ts';

export interface SummarySource {
  ocrText: string;
  files: Attachment[];
  hash: string;
}

/** DOCX and OCR text have no pages, so this many characters count as one. */
export const FLOWING_PAGE_LENGTH = 3000;
/** A PDF page with more text than this counts as several. */
const MAXIMUM_PDF_PAGE_LENGTH = 10_000;

export async function getSummarySource(
  context: AppContext,
  document: DocumentRow,
): Promise<SummarySource> {
  const files = (await listAttachments(context, document)).filter(file => !file.isSuperseded);
  const ocrText = document.ocrText?.trim() ?? '';
  const hash = createHash('sha256')
    .update(JSON.stringify([context.summariser.method, files.map(file => file.id), ocrText]))
    .digest('hex');
  return { ocrText, files, hash };
}

/** The last page ends with a line break, so that concatenated pages restore the text. */
function* paginateText(text: string, pageLength: number): Generator<string> {
  for (let start = 0; start < text.length; start += pageLength) {
    const end = start + pageLength;
    yield end < text.length ? text.slice(start, end) : `${text.slice(start)}\n`;
  }
}

/** Yields the pages that have text. OCR text is first, because a scan's own text layer is often noise. */
async function* readPages(
  context: AppContext,
  { ocrText, files }: SummarySource,
): AsyncGenerator<string> {
  yield* paginateText(ocrText, FLOWING_PAGE_LENGTH);
  for (const { id, mime } of files) {
    if (mime !== mimeTypes.pdf && mime !== mimeTypes.docx) continue;
    const pageLength = mime === mimeTypes.pdf ? MAXIMUM_PDF_PAGE_LENGTH : FLOWING_PAGE_LENGTH;
    const bytes = await readFileBytes(context, id);
    for (const page of await context.workerPool.run('extractText', { bytes, mime }))
      yield* paginateText(page, pageLength);
  }
}

/** Returns the text of the first `limits.summaryPageCount` pages, and whether more follow. */
export async function readCappedText(
  context: AppContext,
  source: SummarySource,
): Promise<{ text: string; isCapped: boolean }> {
  const pages: string[] = [];
  for await (const page of readPages(context, source)) {
    if (pages.length === limits.summaryPageCount)
      return { text: pages.join('').toWellFormed(), isCapped: true };
    pages.push(page);
  }
  return { text: pages.join(''), isCapped: false };
}
