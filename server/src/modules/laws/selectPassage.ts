import type { Answer } from './schemas.ts';
import { parseQuestion } from './search/parseQuestion.ts';
import { locateTokens, toPairTerm } from './search/terms.ts';

interface Range {
  start: number;
  end: number;
}

const PASSAGE_LENGTH = 420;
/** A passage starts at a paragraph or a sentence, or at a comma inside a very long one. */
const CLAUSE =
  /(?:[^\n]{10,280}?\.(?= |\p{sc=Lao})|[^\n]{1,280}(?=\n|$)|[^\n]{1,280}[, ]|[^\n]{1,280}\p{Mn}*)\s*/gu;
const ELLIPSIS = '…';

/** Returns the ranges of `text` that match the question, each with the term that it matches. */
function findMatches(text: string, question: string): (Range & { term: string })[] {
  const { concepts } = parseQuestion(question);
  const terms = new Set(
    concepts.flatMap(concept => [...concept.terms, ...concept.synonymTerms.flat()]),
  );
  const tokens = locateTokens(text);
  return tokens.flatMap(({ token, start, end }, index) => {
    const next = tokens[index + 1];
    const matches = [{ term: token, start, end }];
    if (next) matches.push({ term: toPairTerm(token, next.token), start, end: next.end });
    return matches.filter(match => terms.has(match.term));
  });
}

/** Returns the earliest run of whole clauses that holds the most distinct terms and starts with one. */
function findBestWindow(text: string, matches: (Range & { term: string })[]): Range {
  const clauses = [...text.matchAll(CLAUSE)].map(({ 0: clause, index }) => ({
    start: index,
    end: index + clause.length,
  }));
  let best = { start: 0, end: 0, termCount: -1 };
  for (const { start, end: clauseEnd } of clauses) {
    const hasMatch = matches.some(match => match.start >= start && match.start < clauseEnd);
    if (start > 0 && !hasMatch) continue;
    const end = clauses.findLast(clause => clause.end - start <= PASSAGE_LENGTH)?.end ?? start;
    const termCount = new Set(
      matches.filter(match => match.start >= start && match.end <= end).map(match => match.term),
    ).size;
    if (termCount > best.termCount) best = { start, end, termCount };
  }
  return best;
}

/** Quotes the part of `text` that best matches `question`, and marks the matching words. */
export function selectPassage(text: string, question: string): Answer['passage'] {
  const matches = findMatches(text, question);
  const window = findBestWindow(text, matches);
  const segments: Answer['passage'] = [];
  function append(part: string, isMatch: boolean): void {
    const last = segments.at(-1);
    if (last?.isMatch === isMatch) last.text += part;
    else if (part) segments.push({ text: part, isMatch });
  }

  if (window.start > 0) append(`${ELLIPSIS} `, false);
  let offset = window.start;
  for (const { start, end } of matches) {
    if (start < window.start || end <= offset || end > window.end) continue;
    // The space between two matching words joins them into one highlight.
    const gap = text.slice(offset, Math.max(offset, start));
    if (gap) append(gap, gap === ' ');
    append(text.slice(Math.max(offset, start), end), true);
    offset = end;
  }
  append(text.slice(offset, window.end).trimEnd(), false);
  if (window.end < text.length) append(` ${ELLIPSIS}`, false);
  return segments;
}
