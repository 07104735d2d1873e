import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createSearchKey } from '../../src/text/searchKey.ts';

it.each([
  ['the vowel AM', 'ຈ\u0eb3', 'ຈ\u0ecd\u0eb2'],
  ['tone order around AM', 'ນ\u0ec9\u0eb3', 'ນ\u0ecd\u0ec9\u0eb2'],
  ['the ligature HO NO', 'ໜ້າ', 'ຫນ້າ'],
  ['the ligature HO MO', 'ໝວດ', 'ຫມວດ'],
  ['subscript LO', 'ຫຼັກ', 'ຫລັກ'],
  ['a doubled vowel E', 'ແຜນ', 'ເເຜນ'],
  ['a repeated tone mark', 'ທີ່', 'ທີ່່'],
  ['a space inside a word', 'ງົບປະມານ', 'ງົບ ປະມານ'],
  ['a zero-width space', 'ງົບປະມານ', 'ງົບ\u200bປະມານ'],
  ['Lao digits', '໒໐໒໗', '2027'],
  ['Thai mark order', 'ท\u0e35\u0e48', 'ท\u0e48\u0e35'],
])('unifies %s', (_name, first, second) => {
  expect(createSearchKey(first)).toBe(createSearchKey(second));
});

it('keeps Lao tone marks distinct', () => {
  expect(createSearchKey('ມ້າ')).not.toBe(createSearchKey('ມາ'));
});

it('maps a search key to itself', () => {
  const text = fc.string({ unit: fc.constantFrom(...'ກນຫໜຳໍ່້ີຼເແາ aÉ໑\u200b') });

  fc.assert(
    fc.property(text, input => {
      expect(createSearchKey(createSearchKey(input))).toBe(createSearchKey(input));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
