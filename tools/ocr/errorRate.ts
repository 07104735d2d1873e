import { distance } from 'fastest-levenshtein';

/** Removes whitespace and folds Lao spellings that look the same on the page. */
function foldText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u200b]/g, '')
    .replace(/\u0ecd([\u0ec8-\u0ecb]?)\u0eb2/g, '$1\u0eb3')
    .replace(/([\u0ec8-\u0ecb])([\u0eb1\u0eb4-\u0eb9\u0ebb\u0ecd])/g, '$2$1')
    .replaceAll('ຫນ', 'ໜ')
    .replaceAll('ຫມ', 'ໝ')
    .replaceAll('ເເ', 'ແ');
}

export interface ErrorCount {
  errorCount: number;
  characterCount: number;
}

export function countErrors(expected: string, actual: string): ErrorCount {
  const foldedExpected = foldText(expected);
  return {
    errorCount: distance(foldedExpected, foldText(actual)),
    characterCount: foldedExpected.length,
  };
}

export function formatErrorRate(counts: ErrorCount[]): string {
  const errorCount = counts.reduce((sum, count) => sum + count.errorCount, 0);
  const characterCount = counts.reduce((sum, count) => sum + count.characterCount, 0);
  return `${((100 * errorCount) / characterCount).toFixed(2)}% (${errorCount} of ${characterCount})`;
}
