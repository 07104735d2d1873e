import { limits } from '../limits.ts';
import { splitIntoPassages, type Passage } from '../modules/search/passages.ts';
import { cleanText } from '../text/cleanText.ts';
import { extractText } from './extractText.ts';

/** Returns the search passages of a file. Pages are joined, so a phrase can span a page break. */
export async function extractPassages(file: {
  bytes: Uint8Array;
  mime: string;
}): Promise<Passage[]> {
  const pages = await extractText(file);
  return splitIntoPassages(cleanText(pages.join('\n').slice(0, limits.indexedTextLength)));
}
