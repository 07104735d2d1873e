import { LRUCache } from 'lru-cache';
import { toAsciiDigits } from '../../text/searchKey.ts';
import { ARTICLE_NUMBER, ARTICLE_WORD, toArticleNo } from './import/articleNumbers.ts';
import { parseQuestion } from './search/parseQuestion.ts';
import { tokenise } from './search/terms.ts';
import { subjectTranslations } from './search/vocabulary.ts';

export interface ArticleReference {
  articleNo: string;
  /** The rest of the question, which usually names the law. */
  remainder: string;
}

const REFERENCE = new RegExp(`${ARTICLE_WORD}(${ARTICLE_NUMBER})`, 'iu');
/** Words that can stand in a request for any law's article. */
const GENERIC_WORDS =
  /ກົດ(?:ໝ|ຫມ)າຍ|ວ່າດ້ວຍ|ສະບັບ|ເລກທີ|ເນື້ອໃນ|ອ່ານ|ເບິ່ງ|ເວົ້າ|ບອກ|ສປປ|\b(?:laws?|act|code|no|lao|laos|pdr|says?|show|read|open|text)\b/giu;
/** A law is named if its title and number hold this share of the remainder. */
const MINIMUM_NAME_COVERAGE = 0.6;
const CACHED_NAME_COUNT = 20_000;

const translations = subjectTranslations.flatMap(([english, lao]) => [
  { source: tokenise(english), target: tokenise(lao) },
  { source: tokenise(lao), target: tokenise(english) },
]);

/** Finds "Article 12" or "ມາດຕາ 12" in a question. */
export function parseArticleReference(question: string): ArticleReference | null {
  const text = toAsciiDigits(question);
  const [match, number] = text.match(REFERENCE) ?? [];
  return match && number
    ? { articleNo: toArticleNo(number), remainder: text.replace(match, ', ') }
    : null;
}

function listNameTokens(text: string): string[] {
  return parseQuestion(text.replace(GENERIC_WORDS, ', ')).concepts.flatMap(
    concept => concept.tokens,
  );
}

/** Maps a law's name to its tokens in both languages. Every reference compares all names. */
const nameTokenCache = new LRUCache<string, Set<string>>({
  max: CACHED_NAME_COUNT,
  memoMethod(name) {
    const tokens = tokenise(name);
    const translatedTokens = translations
      .filter(({ source }) => source.every(token => tokens.includes(token)))
      .flatMap(({ target }) => target);
    return new Set([...tokens, ...translatedTokens]);
  },
});

/** Returns the laws that `remainder` names, closest name first. Without a name it returns all. */
export function findNamedLaws<Law extends { lawTitle: string; lawNo: string }>(
  laws: Law[],
  remainder: string,
): Law[] {
  const askedTokens = listNameTokens(remainder);
  if (askedTokens.length === 0) return laws;

  const matches = laws.map(law => {
    const knownTokens = nameTokenCache.memo(`${law.lawTitle}, ${law.lawNo}`);
    const sharedCount = askedTokens.filter(token => knownTokens.has(token)).length;
    return { law, coverage: sharedCount / askedTokens.length, nameLength: law.lawTitle.length };
  });
  const bestCoverage = Math.max(MINIMUM_NAME_COVERAGE, ...matches.map(match => match.coverage));
  return matches
    .filter(match => match.coverage === bestCoverage)
    .sort((a, b) => a.nameLength - b.nameLength)
    .map(match => match.law);
}
