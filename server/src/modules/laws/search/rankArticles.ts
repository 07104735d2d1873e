import { findPostings, MAXIMUM_WEIGHT, type LawIndex, type PostingRange } from './lawIndex.ts';
import type { ParsedQuestion } from './parseQuestion.ts';
import { hashTerm } from './terms.ts';

export interface Candidate {
  lawId: string;
  position: number;
  score: number;
}

export interface Ranking {
  /** Best first. */
  candidates: Candidate[];
  /** The inverse document frequency of each term, scaled so that a term in no article has 1. */
  rarities: Map<string, number>;
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function getInverseFrequency(articleCount: number, totalCount: number): number {
  return Math.log((totalCount + 1) / (articleCount + 0.5));
}

function addScores(
  scores: Float32Array,
  { positions, weights }: LawIndex,
  { start, end }: PostingRange,
  factor: number,
): void {
  for (let offset = start; offset < end; offset += 1) {
    const position = positions[offset] ?? 0;
    scores[position] = (scores[position] ?? 0) + factor * (weights[offset] ?? 0);
  }
}

/** Scores every article by BM25F. Term statistics come from `indexes` only, never from unreadable laws. */
export function rankArticles(
  indexes: Map<string, LawIndex>,
  { termWeights }: ParsedQuestion,
  candidateCount: number,
): Ranking {
  const terms = [...termWeights].map(([term, weight]) => ({
    term,
    weight,
    hash: hashTerm(term),
    articleCount: 0,
  }));
  const laws = [...indexes].map(([lawId, index]) => ({
    lawId,
    index,
    ranges: terms.map(term => {
      const range = findPostings(index, term.hash);
      term.articleCount += range.end - range.start;
      return range;
    }),
  }));

  const totalCount = sum(laws.map(({ index }) => index.articleCount));
  const rarities = new Map(
    terms.map(({ term, articleCount }) => [
      term,
      getInverseFrequency(articleCount, totalCount) / getInverseFrequency(0, totalCount),
    ]),
  );
  const factors = terms.map(
    ({ term, weight }) => (weight * (rarities.get(term) ?? 0)) / MAXIMUM_WEIGHT,
  );

  const candidates: Candidate[] = [];
  let threshold = 0;
  for (const { lawId, index, ranges } of laws) {
    const scores = new Float32Array(index.articleCount);
    ranges.forEach((range, termIndex) => addScores(scores, index, range, factors[termIndex] ?? 0));
    for (let position = 0; position < scores.length; position += 1) {
      const score = scores[position] ?? 0;
      if (score <= threshold) continue;
      candidates.splice(candidates.findLastIndex(candidate => candidate.score >= score) + 1, 0, {
        lawId,
        position,
        score,
      });
      threshold = candidates.splice(candidateCount)[0]?.score ?? threshold;
    }
  }
  return { candidates, rarities };
}
