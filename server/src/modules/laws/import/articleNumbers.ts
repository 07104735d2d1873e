import { distance } from 'fastest-levenshtein';
import { toAsciiDigits } from '../../../text/searchKey.ts';

const laoNumberWords: Record<string, number> = {
  ໜຶ່ງ: 1,
  ຫນຶ່ງ: 1,
  ນຶ່ງ: 1,
  ເອັດ: 1,
  ສອງ: 2,
  ສາມ: 3,
  ສີ່: 4,
  ຫ້າ: 5,
  ຫົກ: 6,
  ເຈັດ: 7,
  ແປດ: 8,
  ເກົ້າ: 9,
  ສິບ: 10,
  ຊາວ: 20,
  ຮ້ອຍ: 100,
};
const NUMBER_WORD = `(?:${Object.keys(laoNumberWords).join('|')})(?![າະມ]\\p{Mn}|[າະ])`;

/** Digits with an optional suffix of an inserted article (12/1, 12 bis), or Lao number words. */
export const ARTICLE_NUMBER = `\\d{1,4}(?!\\d)(?:[/.]\\d{1,2}(?!\\d)|\\s?(?:bis|ter)\\b)?|(?:${NUMBER_WORD}){1,5}`;
export const ARTICLE_WORD = '(?:ມາດຕາ(?:ທີ່?)?|\\barticle|\\bart\\.?)\\s*(?:no\\.?\\s*)?';

const HEADING = new RegExp(`^${ARTICLE_WORD}(${ARTICLE_NUMBER})`, 'iu');
const WORD_THEN_DIGITS = /^([\p{L}\p{Mn} ]{4,9}?) ?(\d{1,4})(?!\d)/u;
const WHOLE_NUMBER = new RegExp(`^(?:${ARTICLE_WORD})?(${ARTICLE_NUMBER})[.:]?$`, 'iu');
/** What follows the number when a wrapped line starts with a cross-reference. */
const CROSS_REFERENCE =
  /^\s*(?:[,;)]|\(\d|[a-z]|ແລະ|ຫຼື|ຫລື|ວັກ|ຂໍ້\s*\d|ຂ້າງເທິງ|ເຖິງ\s*(?:ມາດຕາ|\d)|(?:ຂອງ|ແຫ່ງ)\s*(?:ກົດ|ລັດຖະ|ດ|ລະບຽບ|ຂໍ້ຕົກລົງ|$))/u;
const AMENDMENT_MARK =
  /^\(\s*(?:ປັບ\s?ປຸງ|ປ[^\s()]{3,6}(?=\))|ໃໝ່?|ໃຫມ່?|amended|revised|new|improved)\s*\)?/iu;
const SEPARATORS = /^[\s.:\-–—]+/u;

/** Converts a match of ARTICLE_NUMBER to its stored form, such as "25" for ຊາວຫ້າ. */
export function toArticleNo(text: string): string {
  if (/^\d/.test(text))
    return text
      .toLowerCase()
      .replace(/^0+(?=\d)/, '')
      .replace(/\s?(bis|ter)/, ' $1');
  let total = 0;
  for (const [word] of text.matchAll(new RegExp(NUMBER_WORD, 'gu'))) {
    const value = laoNumberWords[word] ?? 0;
    const units = total % 10;
    // ສິບ and ຮ້ອຍ multiply the unit before them.
    total += (value === 10 || value === 100) && units > 0 ? units * value - units : value;
  }
  return String(total);
}

/** Orders article numbers, with an inserted article directly after the one that it follows. */
export function getSortValue(articleNo: string): number {
  const [, whole, suffix = ''] = articleNo.match(/^(\d+)[/. ]?(.*)$/) ?? [];
  return Number(whole) + ({ bis: 2, ter: 3 }[suffix] ?? Number(suffix)) / 100;
}

/** Reads a cell such as "12", "12.0", "Article 12" or "ມາດຕາ ໑໒". */
export function parseArticleNo(text: string): string | null {
  const number = toAsciiDigits(text)
    .replace(/[.,]0+$/, '')
    .match(WHOLE_NUMBER)?.[1];
  return number ? toArticleNo(number) : null;
}

function matchMisspeltHeading(line: string): [string, string] | null {
  const [prefix, word = '', digits] = line.match(WORD_THEN_DIGITS) ?? [];
  const isArticleWord = ['ມາດຕາ', 'Article'].some(expected => distance(word, expected) <= 1);
  return prefix && digits && isArticleWord && word !== 'Articles' ? [prefix, digits] : null;
}

/** Returns the number of a line that can be an article heading, and the text after that number. */
export function parseHeading(line: string): { articleNo: string; remainder: string } | null {
  const asciiLine = toAsciiDigits(line);
  const [prefix, number] = asciiLine.match(HEADING) ?? matchMisspeltHeading(asciiLine) ?? [];
  if (!prefix || !number) return null;
  const suffix = line.slice(prefix.length);
  if (CROSS_REFERENCE.test(suffix)) return null;

  // A heading can be repeated on its own line.
  const [text = ''] = suffix.split(`${line.slice(0, prefix.length)}:`);
  const remainder = text
    .replace(SEPARATORS, '')
    .replace(AMENDMENT_MARK, '')
    .replace(SEPARATORS, '')
    .trim();
  return { articleNo: toArticleNo(number), remainder };
}

/** Returns the ranges of whole numbers, from 1 to the last article, that no article has. */
export function findGaps(articleNos: string[]): { from: number; to: number }[] {
  const numbers = articleNos.map(articleNo => parseInt(articleNo, 10)).sort((a, b) => a - b);
  return numbers
    .map((number, index) => ({ from: (numbers[index - 1] ?? 0) + 1, to: number - 1 }))
    .filter(({ from, to }) => from <= to);
}
