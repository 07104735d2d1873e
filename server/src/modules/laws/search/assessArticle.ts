import type { ArticleContent } from '../tables.ts';
import type { Concept, ParsedQuestion } from './parseQuestion.ts';
import { sum } from './rankArticles.ts';
import { isLao, listTerms, tokenise } from './terms.ts';

export interface Assessment {
  /** The share of the question, weighted by rarity, that the article contains: the mean of its whole text and its best window. From 0 to 1. */
  coverage: number;
  /** The share of the article's title that the question contains. From 0 to 1. */
  titleCoverage: number;
}

/** A Lao syllable that matches without its neighbours may belong to an unrelated word. */
const LONE_SYLLABLE_CREDIT = 0.6;
/** In tokens. Windows are two steps long, so that they overlap. */
const WINDOW_STEP = 20;
const SYNONYM_CREDIT = 0.9;
/** Function words that start most Lao titles or join their parts. */
const titleStopTokens = new Set(tokenise('ການ, ຄວາມ, ຂອງ, ແລະ, ຫຼື, ທີ່, ໃນ, ສຳລັບ'));

function getCredit(
  { tokens, terms: ownTerms, contextTerms, synonymTerms }: Concept,
  hasTerm: (term: string) => boolean,
): number {
  const isAmbiguous =
    tokens.length === 1 &&
    tokens.every(isLao) &&
    contextTerms.length > 0 &&
    !contextTerms.some(hasTerm);
  const ownCredit =
    (ownTerms.filter(hasTerm).length / ownTerms.length) ** 2 *
    (isAmbiguous ? LONE_SYLLABLE_CREDIT : 1);
  return Math.max(
    ownCredit,
    synonymTerms.some(synonym => synonym.every(hasTerm)) ? SYNONYM_CREDIT : 0,
  );
}

export function assessArticle(
  { concepts, termWeights }: ParsedQuestion,
  rarities: Map<string, number>,
  { lawTitle, section, title, text }: ArticleContent & { lawTitle: string },
): Assessment {
  const headingTerms = new Set(
    [lawTitle, section, title].flatMap(field => listTerms(tokenise(field ?? ''))),
  );
  const getRarity = (concept: Concept) =>
    Math.max(...concept.terms.map(term => rarities.get(term) ?? 0));
  const totalRarity = sum(concepts.map(getRarity));
  function measureCoverage(tokens: string[]): number {
    const terms = new Set(listTerms(tokens));
    const hasTerm = (term: string) => terms.has(term) || headingTerms.has(term);
    return (
      sum(concepts.map(concept => getRarity(concept) * getCredit(concept, hasTerm))) / totalRarity
    );
  }

  const textTokens = tokenise(text);
  const windows = Array.from({ length: Math.ceil(textTokens.length / WINDOW_STEP) }, (_, index) =>
    textTokens.slice(index * WINDOW_STEP, (index + 2) * WINDOW_STEP),
  );
  const windowCoverage = Math.max(0, ...windows.map(measureCoverage));
  const titleTokens = tokenise(title ?? '').filter(token => !titleStopTokens.has(token));
  return {
    coverage: (measureCoverage(textTokens) + windowCoverage) / 2,
    titleCoverage:
      titleTokens.filter(token => termWeights.has(token)).length / (titleTokens.length || 1),
  };
}
