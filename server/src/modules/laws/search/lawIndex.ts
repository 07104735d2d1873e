import { serialize } from 'node:v8';
import type { ArticleContent } from '../tables.ts';
import { hashTerm, listTerms, tokenise } from './terms.ts';

/**
 * The inverted index of one law. The postings of `termHashes[i]` are the entries of `positions`
 * and `weights` from `offsets[i]` up to `offsets[i + 1]`.
 */
export interface LawIndex {
  articleCount: number;
  /** Ascending. */
  termHashes: Uint32Array;
  offsets: Uint32Array;
  positions: Uint16Array;
  /** BM25F's saturated term frequency, scaled to MAXIMUM_WEIGHT. */
  weights: Uint8Array;
}

export const MAXIMUM_WEIGHT = 255;
const SATURATION = 1.2;
const LENGTH_NORMALISATION = 0.6;
/** In tokens. A constant, so that an index does not depend on the other laws. */
const TYPICAL_ARTICLE_LENGTH = 120;
const fieldWeights = { title: 3, section: 0.5, lawTitle: 2 };

function countTerms(
  lawTitleTokens: string[],
  { title, section, text }: ArticleContent,
): Map<string, number> {
  const textTokens = tokenise(text);
  const textWeight =
    1 /
    (1 -
      LENGTH_NORMALISATION +
      (LENGTH_NORMALISATION * textTokens.length) / TYPICAL_ARTICLE_LENGTH);
  const fields: [string[], number][] = [
    [textTokens, textWeight],
    [tokenise(title ?? ''), fieldWeights.title],
    [tokenise(section ?? ''), fieldWeights.section],
    [lawTitleTokens, fieldWeights.lawTitle],
  ];
  const frequencies = new Map<string, number>();
  for (const [tokens, weight] of fields)
    for (const term of listTerms(tokens))
      frequencies.set(term, (frequencies.get(term) ?? 0) + weight);
  return frequencies;
}

/** A worker task. Returns the serialised `LawIndex`. */
export function buildLawIndex({
  lawTitle,
  articles,
}: {
  lawTitle: string;
  articles: ArticleContent[];
}): Uint8Array {
  const lawTitleTokens = tokenise(lawTitle);
  const postingsByHash = new Map<number, { position: number; weight: number }[]>();
  for (const [position, article] of articles.entries()) {
    for (const [term, frequency] of countTerms(lawTitleTokens, article)) {
      const hash = hashTerm(term);
      const postings = postingsByHash.get(hash) ?? [];
      postings.push({
        position,
        weight: Math.ceil((MAXIMUM_WEIGHT * frequency) / (frequency + SATURATION)),
      });
      postingsByHash.set(hash, postings);
    }
  }

  const termHashes = Uint32Array.from(postingsByHash.keys()).sort();
  const offsets = [0];
  const allPostings = Array.from(termHashes).flatMap(hash => {
    const postings = postingsByHash.get(hash) ?? [];
    offsets.push((offsets.at(-1) ?? 0) + postings.length);
    return postings;
  });
  return serialize({
    articleCount: articles.length,
    termHashes,
    offsets: Uint32Array.from(offsets),
    positions: Uint16Array.from(allPostings, posting => posting.position),
    weights: Uint8Array.from(allPostings, posting => posting.weight),
  } satisfies LawIndex);
}

export interface PostingRange {
  start: number;
  end: number;
}

/** Finds the postings of a term by binary search. The range is empty if the law lacks the term. */
export function findPostings({ termHashes, offsets }: LawIndex, termHash: number): PostingRange {
  let low = 0;
  let high = termHashes.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((termHashes[middle] ?? 0) < termHash) low = middle + 1;
    else high = middle;
  }
  if (termHashes[low] !== termHash) return { start: 0, end: 0 };
  return { start: offsets[low] ?? 0, end: offsets[low + 1] ?? 0 };
}
