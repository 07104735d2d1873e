import { createSearchKey } from '../../../text/searchKey.ts';
import { isLao, listPairTerms, listTerms, locateTokens, tokenise, toPairTerm } from './terms.ts';
import { laoStopPhrases, synonyms } from './vocabulary.ts';

/** One word of a question. */
export interface Concept {
  tokens: string[];
  /** An article contains the word if it has all of these: its token, or the pairs of its syllables. */
  terms: string[];
  /** The pairs that the word forms with the words beside it. */
  contextTerms: string[];
  /** The `terms` of each synonym. */
  synonymTerms: string[][];
}

export interface ParsedQuestion {
  concepts: Concept[];
  /** Every term to look up, with its weight in the score. */
  termWeights: Map<string, number>;
}

interface Word {
  tokens: string[];
  isStop: boolean;
  alternatives: string[][];
}

/** Bounds the cost of a pasted page. */
const MAXIMUM_TOKEN_COUNT = 80;
const weights = {
  word: 1,
  laoWord: 0.7,
  syllable: 0.3,
  syllablePair: 0.8,
  wordPair: 0.5,
  stopPair: 0.25,
  synonym: 0.7,
};

const segmenter = new Intl.Segmenter('lo', { granularity: 'word' });

/** Longest first. */
const phrases: Word[] = [
  ...laoStopPhrases.map(phrase => ({ tokens: tokenise(phrase), isStop: true, alternatives: [] })),
  ...synonyms.map(({ phrase, alternatives }) => ({
    tokens: tokenise(phrase),
    isStop: false,
    alternatives: alternatives.map(tokenise),
  })),
].sort((a, b) => b.tokens.length - a.tokens.length);

/** Groups the tokens into words: a listed phrase, or the word in ICU's dictionary if that is longer. */
function splitWords(question: string): Word[] {
  // The dictionary holds the composed spellings, which a search key takes apart.
  const text = createSearchKey(question)
    .replace(/\u0ecd([\u0ec8-\u0ecb]?)າ/g, '$1ຳ')
    .replaceAll('ຫນ', 'ໜ')
    .replaceAll('ຫມ', 'ໝ')
    .replaceAll('ຫລ', 'ຫຼ');
  const locatedTokens = locateTokens(text).slice(0, MAXIMUM_TOKEN_COUNT);
  const tokens = locatedTokens.map(({ token }) => token);
  const segments = segmenter.segment(text);
  const startsWord = locatedTokens.map(({ start }) => segments.containing(start)?.index === start);

  const words: Word[] = [];
  for (let start = 0; start < tokens.length; start += words.at(-1)?.tokens.length ?? 1) {
    const nextStart = startsWord.indexOf(true, start + 1);
    const wordTokens = tokens.slice(start, nextStart < 0 ? undefined : nextStart);
    const phrase = phrases.find(entry =>
      entry.tokens.every((token, offset) => tokens[start + offset] === token),
    );
    const isListed = phrase && phrase.tokens.length >= wordTokens.length;
    words.push(isListed ? phrase : { tokens: wordTokens, isStop: false, alternatives: [] });
  }
  return words;
}

function listWordTerms(tokens: string[]): string[] {
  return tokens.length > 1 ? listPairTerms(tokens) : tokens;
}

function getTermWeight(term: string, tokenCount: number): number {
  if (term.includes(' ')) return weights.syllablePair / Math.sqrt(tokenCount - 1);
  if (tokenCount > 1) return weights.syllable;
  return isLao(term) ? weights.laoWord : weights.word;
}

export function parseQuestion(question: string): ParsedQuestion {
  const words = splitWords(question);
  const termWeights = new Map<string, number>();
  const addTerm = (term: string, weight: number) =>
    termWeights.set(term, Math.max(weight, termWeights.get(term) ?? 0));
  function addWord(tokens: string[], factor: number): void {
    for (const term of listTerms(tokens))
      addTerm(term, factor * getTermWeight(term, tokens.length));
  }

  const junctions = words.slice(1).map((word, index) => {
    const previous = words[index] ?? word;
    const term = toPairTerm(previous.tokens.at(-1) ?? '', word.tokens[0] ?? '');
    const hasStop = previous.isStop || word.isStop;
    // A stop word can also be part of a compound, so its pairs keep a small weight.
    if (!previous.isStop || !word.isStop)
      addTerm(term, hasStop ? weights.stopPair : weights.wordPair);
    return hasStop ? [] : [term];
  });

  const concepts = words.flatMap(({ tokens, isStop, alternatives }, index) => {
    if (isStop) return [];
    addWord(tokens, 1);
    for (const alternative of alternatives) addWord(alternative, weights.synonym);
    const contextTerms = [...(junctions[index - 1] ?? []), ...(junctions[index] ?? [])];
    return [
      {
        tokens,
        terms: listWordTerms(tokens),
        contextTerms,
        synonymTerms: alternatives.map(listWordTerms),
      },
    ];
  });
  return { concepts, termWeights };
}
