const LAO_DIGIT_ZERO = 0x0ed0;
const THAI_DIGIT_ZERO = 0x0e50;

const INVISIBLE_CHARACTERS = /[\0\u200b-\u200d\ufeff\u00ad\p{Co}]/gu;
const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
const SPACE_INSIDE_UNSPACED_SCRIPT =
  /(?<=[\p{sc=Lao}\p{sc=Thai}\p{sc=Han}])\s+(?=[\p{sc=Lao}\p{sc=Thai}\p{sc=Han}])/gu;
const COMBINING_MARK_RUN = /\p{Mn}{2,}/gu;
const TONE_MARK = /[\u0ec8-\u0ecb\u0e48-\u0e4b]/;

/** Replaces Lao and Thai digits with ASCII digits. */
export function toAsciiDigits(text: string): string {
  return text.replace(/[໐-໙๐-๙]/g, digit => {
    const codePoint = digit.charCodeAt(0);
    return String(codePoint - (codePoint >= LAO_DIGIT_ZERO ? LAO_DIGIT_ZERO : THAI_DIGIT_ZERO));
  });
}

/** Puts vowel marks before tone marks and drops repeats. */
function sortCombiningMarks(run: string): string {
  const marks = [...new Set(run)].sort();
  return [
    ...marks.filter(mark => !TONE_MARK.test(mark)),
    ...marks.filter(mark => TONE_MARK.test(mark)),
  ].join('');
}

/**
 * Maps the common spellings of a text to one string. Apply it to both stored text and queries.
 * NFKD unifies ຳ with ໍາ and ໜ with ຫນ, and separates Vietnamese diacritics for removal.
 */
export function createSearchKey(text: string): string {
  return toAsciiDigits(text.normalize('NFKD').toLowerCase())
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LATIN_DIACRITICS, '')
    .replaceAll('đ', 'd')
    .replace(SPACE_INSIDE_UNSPACED_SCRIPT, '')
    .replaceAll('ເເ', 'ແ')
    .replaceAll('เเ', 'แ')
    .replaceAll('\u0ebc', 'ລ')
    .replace(COMBINING_MARK_RUN, sortCombiningMarks)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a LIKE pattern that matches any search key containing `query`, with % and _ literal. */
export function createContainsPattern(query: string): string {
  return `%${createSearchKey(query).replace(/[\\%_]/g, '\\$&')}%`;
}
