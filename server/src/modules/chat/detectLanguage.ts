import type { Language } from '../../schemas.ts';

const ADDRESS = /^https?:|^www\.|@/;
const LATIN_WORD = /\p{sc=Latin}+/gu;

/** A weight is the number of Latin letters that one letter of the script stands for. */
const scripts = [
  { language: 'lo', letter: /(?!\p{N})\p{sc=Lao}/gu, weight: 1.5 },
  { language: 'th', letter: /(?!\p{N})\p{sc=Thai}/gu, weight: 1.5 },
  { language: 'zh', letter: /\p{sc=Han}/gu, weight: 4 },
] as const;

const VIETNAMESE_LETTER = /[àáâãèéêìíòóôõùúýăđĩũơư\u1ea1-\u1ef9]/;
/** Vietnamese is often typed without diacritics. None of these is a common English word. */
const PLAIN_VIETNAMESE_WORDS = new Set(
  'anh bao cac cao chao chi cho chua chung cua da den duoc em gio gui khong la luc minh ngay nhe nhieu oi roi se toi trong va vang viec voi xin'.split(
    ' ',
  ),
);
const ENGLISH_WORDS = new Set(
  'and are ask at for from has have hello i is it of please thank thanks that the this was we will with you'.split(
    ' ',
  ),
);
const MINIMUM_VIETNAMESE_SHARE = 0.3;

function detectLatinLanguage(words: string[]): Language {
  const vietnameseCount = words.filter(
    word => VIETNAMESE_LETTER.test(word) || PLAIN_VIETNAMESE_WORDS.has(word),
  ).length;
  const englishCount = words.filter(word => ENGLISH_WORDS.has(word)).length;
  const isVietnamese =
    vietnameseCount > englishCount && vietnameseCount >= words.length * MINIMUM_VIETNAMESE_SHARE;
  return isVietnamese ? 'vi' : 'en';
}

/** Returns the dominant language of `text`, or null if it has no words in a supported script. */
export function detectLanguage(text: string): Language | null {
  const prose = text
    .normalize('NFC')
    .toLowerCase()
    .split(/\s+/)
    .filter(token => !ADDRESS.test(token))
    .join(' ');
  const latinWords = prose.match(LATIN_WORD) ?? [];
  const candidates = [
    ...scripts.map(({ language, letter, weight }) => ({
      language,
      score: (prose.match(letter)?.length ?? 0) * weight,
    })),
    { language: detectLatinLanguage(latinWords), score: latinWords.join('').length },
  ];
  const best = candidates.reduce((a, b) => (b.score > a.score ? b : a));
  return best.score > 0 ? best.language : null;
}
