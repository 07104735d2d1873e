import { AppError } from '../../../errors.ts';
import { limits } from '../../../limits.ts';
import { getSortValue, parseHeading } from './articleNumbers.ts';

export interface Heading {
  lineIndex: number;
  articleNo: string;
  remainder: string;
}

interface Sequence {
  heading: Heading;
  sortValue: number;
  score: number;
  previous?: Sequence;
}

const DOT_LEADER = /\.{5,}|…{2,}|(?:\. ){5,}/;
const SENTENCE_END = /[.;:]$/;
/** A table of contents, the articles themselves and some cross-references. */
const CANDIDATES_PER_ARTICLE = 3;

const HEADING_SCORE = 1;
/** Separates an article from its entry in a table of contents. */
const BODY_SCORE = 0.5;
const PENALTY_PER_MISSING_NUMBER = 0.15;
const MAXIMUM_GAP_PENALTY = 3;
/** Prefers a law's own Articles 1 and 2 to those of the decree before it. */
const PENALTY_PER_SKIPPED_CANDIDATE = 0.001;

export function assertArticleCount(articleCount: number): void {
  if (articleCount > limits.lawArticleCount)
    throw new AppError('LAW_TOO_MANY_ARTICLES', { maximum: limits.lawArticleCount });
}

/**
 * Returns the best-scoring sequence of heading candidates with rising numbers. That leaves out a
 * promulgating decree, a table of contents and cross-references that start a line.
 */
export function selectHeadings(lines: string[]): Heading[] {
  const candidates = lines.flatMap((line, lineIndex) => {
    const heading = DOT_LEADER.test(line) ? null : parseHeading(line);
    return heading ? [{ ...heading, lineIndex }] : [];
  });
  assertArticleCount(candidates.length / CANDIDATES_PER_ARTICLE);

  const sequences: Sequence[] = [];
  let best: Sequence | undefined;
  for (const [index, heading] of candidates.entries()) {
    const ownLines = lines.slice(heading.lineIndex, candidates[index + 1]?.lineIndex);
    const hasBody = ownLines.some(line => SENTENCE_END.test(line));
    const ownScore = HEADING_SCORE + (hasBody ? BODY_SCORE : 0);
    const sequence: Sequence = {
      heading,
      sortValue: getSortValue(heading.articleNo),
      score: ownScore,
    };

    sequences.forEach((previous, previousIndex) => {
      if (previous.sortValue >= sequence.sortValue) return;
      const missingCount = Math.max(0, sequence.sortValue - previous.sortValue - 1);
      const score =
        previous.score +
        ownScore -
        Math.min(missingCount * PENALTY_PER_MISSING_NUMBER, MAXIMUM_GAP_PENALTY) -
        (index - previousIndex - 1) * PENALTY_PER_SKIPPED_CANDIDATE;
      if (score > sequence.score) Object.assign(sequence, { score, previous });
    });
    sequences.push(sequence);
    if (!best || sequence.score >= best.score) best = sequence;
  }

  const headings: Heading[] = [];
  for (let sequence = best; sequence; sequence = sequence.previous) headings.push(sequence.heading);
  return headings.reverse();
}
