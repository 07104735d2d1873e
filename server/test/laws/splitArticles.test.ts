import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findGaps, parseArticleNo } from '../../src/modules/laws/import/articleNumbers.ts';
import { splitArticles } from '../../src/modules/laws/import/splitArticles.ts';
import { leaveText, recordsText } from './support.ts';

const BODY = 'Every unit of the office shall keep its records in good order at all times.';
const createArticles = (...numbers) =>
  numbers.map(number => `Article ${number}. Records\n${BODY}`).join('\n');
const listNumbers = text => splitArticles(text).map(article => article.articleNo);

it('separates the number, chapter, title and text of an article', () => {
  expect(splitArticles(leaveText)[5]).toEqual({
    articleNo: '6',
    section: 'ໝວດທີ 3 ການລາພັກ',
    title: 'ການລາປ່ວຍ',
    text: 'ພະນັກງານທີ່ລາປ່ວຍເກີນສາມວັນ ຕ້ອງຍື່ນໃບຢັ້ງຢືນຈາກແພດ ພາຍໃນວັນທີ່ກັບມາເຮັດວຽກ.',
  });
});

it('keeps the next chapter heading out of an article', () => {
  expect(splitArticles(recordsText)[1].text).not.toContain('Chapter');
});

it.each([
  ['ມາດຕາ2ຂອບເຂດ', '2'],
  ['ມາດຕາ ໑໒ (ປັບປຸງ) ຂອບເຂດ', '12'],
  ['ມາດຕາສິບເອັດ:ຂອບເຂດ', '11'],
  ['ມາດຕາຊາວຫ້າ:ຂອບເຂດ', '25'],
  ['ມາດຕາໜຶ່ງຮ້ອຍສາມສິບສອງ:ຂອບເຂດ', '132'],
  ['ມາຕາ4(ໃໝ່ຂອບເຂດ', '4'],
  ['ARTICLE 7 bis (Revised) ຂອບເຂດ', '7 bis'],
  ['Article 3\nຂອບເຂດ', '3'],
])('reads the heading %j', (heading, articleNo) => {
  expect(splitArticles(`${heading}\n${BODY}\n${BODY}`)).toMatchObject([
    { articleNo, title: 'ຂອບເຂດ' },
  ]);
});

it('leaves out the articles of a promulgating decree', () => {
  const decree = 'Article 1. The law is promulgated.\nArticle 2. This decree applies from today.';

  expect(
    splitArticles(`${decree}\n${createArticles(1, 2, 3)}`).map(article => article.text),
  ).toEqual([BODY, BODY, BODY]);
});

it.each(['', ' ........ 4'])('leaves out a table of contents whose lines end in %j', leader => {
  const contents = [1, 2, 3].map(number => `Article ${number}. Records${leader}`).join('\n');

  expect(
    splitArticles(`${contents}\n${createArticles(1, 2, 3)}`).map(article => article.text),
  ).toEqual([BODY, BODY, BODY]);
});

it.each([
  'Article 2 of this Law applies.',
  'ມາດຕາ 2 ຂອງກົດໝາຍສະບັບນີ້.',
  'Article 90 Paragraph 2 applies.',
])('keeps the wrapped cross-reference %j in its article', reference => {
  expect(
    splitArticles(`${createArticles(1)}\n${reference}\n${createArticles(2, 3)}`)[0].text,
  ).toContain(reference);
});

it('joins a Lao line that wraps inside a word', () => {
  const [{ text }] = splitArticles(
    'ມາດຕາ 1 ຂອບເຂດ\nທຸກພະແນກຕ້ອງເກັບຮັກສາ ແລະ ຂຶ້ນບັນຊີເອກະ\nສານໃຫ້ເປັນລະບຽບ ຕະຫຼອດເວລາ ແລະ ທຸກບ່ອນ.',
  );

  expect(text).toContain('ເອກະສານ');
});

it('removes page headers and page numbers from inside articles', () => {
  const pages = [1, 2, 3, 4].map(
    number => `Unofficial translation\n${createArticles(number)}\n${number}`,
  );

  expect(splitArticles(pages.join('\n')).map(article => article.text)).toEqual([
    BODY,
    BODY,
    BODY,
    BODY,
  ]);
});

it('gives no titles to a law that has none', () => {
  expect(
    splitArticles(`Article 1. ${BODY}\n${BODY}\nArticle 2. ${BODY}`).map(article => article.title),
  ).toEqual([null, null]);
});

it('reports the gaps in the numbering', () => {
  expect(findGaps(listNumbers(createArticles(2, 3, 6, 7)))).toEqual([
    { from: 1, to: 1 },
    { from: 4, to: 5 },
  ]);
});

it('finds every heading when short runs of numbers are missing', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, maxLength: 40 }),
      steps => {
        const numbers = steps.map((_, index) => steps.slice(0, index + 1).reduce((a, b) => a + b));

        expect(listNumbers(createArticles(...numbers))).toEqual(numbers.map(String));
      },
    ),
    { seed: 1 },
  );
});

it.each(['12', '012', '12.0', 'Article 12', 'ມາດຕາ ໑໒'])(
  'reads the cell %j as article 12',
  cell => {
    expect(parseArticleNo(cell)).toBe('12');
  },
);
