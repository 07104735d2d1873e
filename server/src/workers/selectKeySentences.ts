import type { SummaryInput } from '../adapters/summariser.ts';
import { createSearchKey } from '../text/searchKey.ts';
import { splitIntoSentences } from '../text/sentences.ts';

type TermWeights = Map<string, number>;

interface Sentence {
  index: number;
  key: string;
  text: string;
  terms: Set<string>;
}

const POINT_COUNT_RANGE = { minimum: 3, maximum: 5 };
/** Shorter sentences are mostly headings, dates and signature lines. */
const MINIMUM_TERM_COUNT = 5;
/** A term that only one sentence uses says little about the topic. */
const SINGLE_USE_WEIGHT = 0.05;
const TITLE_TERM_FACTOR = 2;
/** Applied to the terms of a chosen sentence, so that the next one covers another topic. */
const COVERED_TERM_FACTOR = 0.3;
/** Added to a sentence's term count, so that a fragment of one frequent term does not win. */
const LENGTH_SMOOTHING = 15;
/** Official documents state their purpose first: the opening sentence scores up to this much more. */
const LEAD_BONUS = 0.6;
/** A reader most needs the sentences that ask for or decide something. */
const ACTION_FACTOR = 1.5;
const ACTION_PHRASES = [
  'ຂໍສະເໜີ',
  'ຂໍໃຫ້',
  'ຂໍເຊີນ',
  'ຂໍອະນຸມັດ',
  'ຕົກລົງ',
  'ບໍ່ເກີນວັນທີ',
  'request',
  'propose',
  'is asked',
  'are asked',
  'decide',
  'no later than',
  'ขอให้',
  'ขอเสนอ',
  'ขอเชิญ',
  'ขออนุมัติ',
  'đề nghị',
  'yêu cầu',
  'quyết định',
  '申请',
  '建议',
  '决定',
].map(createSearchKey);

/** The state name and motto that head every Lao official document, and citations of legal bases. */
const FORMULAIC_OPENINGS = [
  'ສາທາລະນະລັດ ປະຊາທິປະໄຕ',
  'ສັນຕິພາບ ເອກະລາດ',
  'ອີງຕາມ',
  'Lao People',
  'Peace Independence',
  'Peace, Independence',
  'Pursuant to',
  'Cộng hòa',
  'Căn cứ',
].map(createSearchKey);

const STOP_WORDS = new Set(
  [
    'ແລະ ຫຼື ຂອງ ໃນ ທີ່ ການ ຄວາມ ໃຫ້ ໄດ້ ມີ ເປັນ ແມ່ນ ກັບ ຕາມ ເພື່ອ ໂດຍ ຈາກ ນີ້ ນັ້ນ ຈະ ວ່າ ຕໍ່ ດ້ວຍ ແກ່ ກໍ ບັນດາ ຊຶ່ງ',
    'the a an and or of in on to for by with from at as is are was were be been it its this that which shall will has have not',
    'และ หรือ ของ ใน ที่ การ ความ ให้ ได้ มี เป็น กับ ตาม เพื่อ โดย จาก นี้ จะ ว่า',
    'và của các là được trong cho với này những để theo về',
    '的 了 和 是 在 与 及 对 为 将 等',
  ].flatMap(words => words.split(' ').map(createSearchKey)),
);

/** ICU picks its Lao, Thai or Chinese dictionary by script, whatever the locale. */
const wordSegmenter = new Intl.Segmenter('lo', { granularity: 'word' });

function listTerms(text: string): Set<string> {
  const words = Array.from(wordSegmenter.segment(text), ({ segment }) => createSearchKey(segment));
  return new Set(words.filter(word => /\p{L}/u.test(word) && !STOP_WORDS.has(word)));
}

/** Returns the distinct sentences that can carry content or, if none can, all distinct sentences. */
function listCandidates({ title, text }: SummaryInput): Sentence[] {
  const textsByKey = new Map(splitIntoSentences(text).map(text => [createSearchKey(text), text]));
  const sentences = [...textsByKey].map(([key, text], index) => ({
    key,
    text,
    index,
    terms: listTerms(text),
  }));
  const titleKey = createSearchKey(title);
  const candidates = sentences.filter(
    ({ key, terms }) =>
      terms.size >= MINIMUM_TERM_COUNT &&
      key !== titleKey &&
      !FORMULAIC_OPENINGS.some(opening => key.startsWith(opening)),
  );
  return candidates.length > 0 ? candidates : sentences;
}

/** A term weighs more as more sentences use it, and double if the title does. */
function weighTerms(sentences: Sentence[], title: string): TermWeights {
  const counts: TermWeights = new Map();
  for (const term of sentences.flatMap(sentence => [...sentence.terms]))
    counts.set(term, (counts.get(term) ?? 0) + 1);
  const titleTerms = listTerms(title);
  return new Map(
    [...counts].map(([term, count]) => [
      term,
      (SINGLE_USE_WEIGHT + Math.log(count)) * (titleTerms.has(term) ? TITLE_TERM_FACTOR : 1),
    ]),
  );
}

function scoreSentence({ index, key, terms }: Sentence, weights: TermWeights): number {
  const totalWeight = [...terms].reduce((sum, term) => sum + (weights.get(term) ?? 0), 0);
  const actionFactor = ACTION_PHRASES.some(phrase => key.includes(phrase)) ? ACTION_FACTOR : 1;
  return (
    actionFactor *
    (totalWeight / (terms.size + LENGTH_SMOOTHING)) *
    (1 + LEAD_BONUS / Math.sqrt(1 + index))
  );
}

/** Returns the sentences that best cover the text's frequent terms (after SumBasic), in text order. */
export function selectKeySentences(input: SummaryInput): string[] {
  const candidates = listCandidates(input);
  const weights = weighTerms(candidates, input.title);
  const { minimum, maximum } = POINT_COUNT_RANGE;
  const pointCount = Math.min(maximum, Math.max(minimum, Math.round(Math.sqrt(candidates.length))));

  const chosen: Sentence[] = [];
  while (chosen.length < pointCount) {
    const [best] = candidates
      .filter(sentence => !chosen.includes(sentence))
      .map(sentence => ({ sentence, score: scoreSentence(sentence, weights) }))
      .sort((a, b) => b.score - a.score);
    if (!best) break;
    chosen.push(best.sentence);
    for (const term of best.sentence.terms)
      weights.set(term, (weights.get(term) ?? 0) * COVERED_TERM_FACTOR);
  }
  return chosen.sort((a, b) => a.index - b.index).map(sentence => sentence.text);
}
