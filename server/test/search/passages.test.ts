import fc from 'fast-check';
import { expect, it } from 'vitest';
import { limits } from '../../src/limits.ts';
import { listQueryGramHashes, listTextGramHashes } from '../../src/modules/search/gramHashes.ts';
import { createHighlighter } from '../../src/modules/search/highlighter.ts';
import { PASSAGE_STRIDE, splitIntoPassages } from '../../src/modules/search/passages.ts';
import { createSearchKey } from '../../src/text/searchKey.ts';

const text = fc.string({
  unit: fc.constantFrom(...'ກນຫໜຳໍ່້ີຼເແາเำ aÉ໑预😀\u0301\u200b'),
  maxLength: 15,
});
const textAroundQuery = fc
  .tuple(text, text, text)
  .map(parts => ({ text: parts.join(''), queryKey: createSearchKey(parts[1]) }))
  .filter(({ text, queryKey }) => queryKey !== '' && createSearchKey(text).includes(queryKey));

function assertForAll(check) {
  fc.assert(fc.property(textAroundQuery, check), { seed: 1, numRuns: 2000 });
}

function highlightTitle({ text, queryKey }) {
  return createHighlighter(queryKey)({ title: text }, null).segments;
}

it('gives a text every hash of a query that it contains', () => {
  assertForAll(({ text, queryKey }) => {
    expect(listTextGramHashes(createSearchKey(text))).toEqual(
      expect.arrayContaining(listQueryGramHashes(queryKey)),
    );
  });
});

it('keeps the hashes that existing databases store', () => {
  expect(listTextGramHashes('ນາ ab')).toMatchInlineSnapshot(`
    [
      3320,
      25135,
      -27991,
      -21901,
      -13024,
      -13591,
      -31180,
      -6206,
      15615,
      18671,
      1597,
      6782,
      -4065,
    ]
  `);
});

it('highlights text that contains the query', () => {
  assertForAll(input => {
    const match = highlightTitle(input).find(segment => segment.isMatch);

    expect(createSearchKey(match.text)).toContain(input.queryKey);
  });
});

it('keeps the original spelling of a highlighted field', () => {
  assertForAll(input => {
    expect(
      highlightTitle(input)
        .map(segment => segment.text)
        .join(''),
    ).toBe(input.text);
  });
});

it('never separates a mark from its letter', () => {
  expect(highlightTitle({ text: 'ຜູ້ຊີ້ນຳ', queryKey: 'ຊ' })[1]).toEqual({ text: 'ຊີ້', isMatch: true });
});

it.each([-limits.nameLength, -250, -1, 0, 1])(
  'keeps the longest query within one passage at offset %i from a boundary',
  offset => {
    const query = 'ກ'.repeat(limits.nameLength);
    const passages = splitIntoPassages(
      `${'ຂ'.repeat(PASSAGE_STRIDE + offset)}${query}${'ຂ'.repeat(PASSAGE_STRIDE)}`,
    );

    expect(passages.some(passage => passage.searchKey.includes(query))).toBe(true);
  },
);
