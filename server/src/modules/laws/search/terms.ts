import { crc32 } from 'node:zlib';
import { stemmer } from 'stemmer';
import { createSearchKey } from '../../../text/searchKey.ts';

// Lao has no spaces between words, but it writes every vowel, so a pattern can find its syllables.
// Unlike dictionary words, a syllable is the same in a question and in an article.
const VOWEL_SIGN = '[\\p{Mn}ະາຳຽ]';
const FINAL_CONSONANT = '[ກງຍດນບມວ]';
const LAO_SYLLABLE = [
  '[ເ-ໄ]{0,2}',
  '(?:ຫ[ງຍນມລ]|ຫວ(?=\\p{Mn}|[ະາຽ])|[ກ-ຮໜໝ])',
  '(?:(?<![ເ-ໄ].)ວ(?=\\p{Mn}*[ະາຳ]))?',
  `${VOWEL_SIGN}*`,
  // ອ and ວ are vowels unless they start the next syllable.
  `(?:(?<![ະາຳຽ])[ອວ](?!${VOWEL_SIGN}|ອ${FINAL_CONSONANT}))?`,
  `(?:${FINAL_CONSONANT}(?!${VOWEL_SIGN}|[ອວ]${FINAL_CONSONANT}(?!${VOWEL_SIGN})))?`,
].join('');
const TOKEN = new RegExp(`${LAO_SYLLABLE}|\\p{Nd}+|(?:(?!\\p{sc=Lao})\\p{L}\\p{M}*)+`, 'gu');
const LAO_TONE_MARK = /[\u0ec8-\u0ecb]/g;

const englishStopWords = new Set(
  `a about after also am an and any anyone are as at be been before being by can could did do does for from get got had happen happens has have he her his how i if in into is it its
  long many may me much must my need needed needs of on or our over please s shall she should so some someone such t tell than that the their them then there these they this those to
  under up upon us was we were what when where whether which who whom whose why will with would you your`.split(
    /\s+/,
  ),
);

export function isLao(token: string): boolean {
  return /^\p{sc=Lao}/u.test(token);
}

/** Returns the Lao syllables and the stems of the other words of `text`, without English stop words. */
export function tokenise(text: string): string[] {
  // ຣ and ລ are alternative spellings, as in ໂຕຣນິກ and ໂຕລນິກ.
  const words = createSearchKey(text).replaceAll('ຣ', 'ລ').match(TOKEN) ?? [];
  return words
    .filter(word => !englishStopWords.has(word))
    .map(word => (isLao(word) ? word : stemmer(word)));
}

/** Returns the tokens of `text` with their ranges in it. It is slower than `tokenise`. */
export function locateTokens(text: string): { token: string; start: number; end: number }[] {
  return [...text.matchAll(TOKEN)].flatMap(({ 0: word, index }) =>
    tokenise(word).map(token => ({ token, start: index, end: index + word.length })),
  );
}

/** A pair is distinctive without its tone marks, which typists and scanners often get wrong. */
export function toPairTerm(first: string, second: string): string {
  return `${first} ${second}`.replace(LAO_TONE_MARK, '');
}

export function listPairTerms(tokens: string[]): string[] {
  return tokens.slice(1).map((token, index) => toPairTerm(tokens[index] ?? '', token));
}

/** The terms of a text are its tokens and each pair of adjacent tokens. */
export function listTerms(tokens: string[]): string[] {
  return [...tokens, ...listPairTerms(tokens)];
}

export function hashTerm(term: string): number {
  return crc32(term);
}
