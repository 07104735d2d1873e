import { limits } from '../../limits.ts';
import { createSearchKey } from '../../text/searchKey.ts';
import { splitIntoClusters } from './clusters.ts';
import { listTextGramHashes } from './gramHashes.ts';

export const searchedFields = ['title', 'refNo', 'counterparty', 'senderRefNo'] as const;
export type SearchedFields = Record<(typeof searchedFields)[number], string | null>;

export interface Passage {
  position: number;
  text: string;
  searchKey: string;
  gramHashes: number[];
}

/** Both in clusters. The overlap is the longest query, so every match lies within one passage. */
export const PASSAGE_STRIDE = 2500;
const PASSAGE_OVERLAP = limits.nameLength;

function createPassage(position: number, text: string, searchKey: string): Passage {
  return { position, text, searchKey, gramHashes: listTextGramHashes(searchKey) };
}

/** One line per field. A query's key has no line break, so it cannot match across two fields. */
export function createFieldsPassage(fields: SearchedFields): Passage {
  const lines = searchedFields.map(name => fields[name] ?? '');
  return createPassage(0, lines.join('\n'), lines.map(createSearchKey).join('\n'));
}

/** Splits `text` into overlapping passages, which bounds the size of a row and of its excerpt source. */
export function splitIntoPassages(text: string): Passage[] {
  const clusters = splitIntoClusters(text.replace(/[^\S\ufeff]+/g, ' ').trim());
  const passages: Passage[] = [];
  for (let start = 0; start < clusters.length; start += PASSAGE_STRIDE) {
    const end = start + PASSAGE_STRIDE + PASSAGE_OVERLAP;
    const passageText = clusters.slice(start, end).join('');
    passages.push(createPassage(passages.length, passageText, createSearchKey(passageText)));
    if (end >= clusters.length) break;
  }
  return passages;
}
