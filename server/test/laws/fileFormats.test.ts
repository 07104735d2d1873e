import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { createDocx } from '../../dev/sample/docx.ts';
import { getSampleLawPath } from '../../dev/sample/seedLaws.ts';
import { mimeTypes } from '../../src/modules/files/mimeTypes.ts';
import { parseLaw } from '../../src/modules/laws/import/parseLaw.ts';
import { parseLawDate } from '../../src/modules/laws/import/parseLawDate.ts';
import { writeWorkbook } from '../../src/spreadsheet.ts';
import { createTextPdf } from '../support/factories.ts';
import { leaveText, parkingText } from './support.ts';

const parseFile = (name, content, mime = mimeTypes.unknown) =>
  parseLaw({ name, mime, bytes: Buffer.from(content) });

const parkingArticles = [
  {
    articleNo: '1',
    section: null,
    title: 'Parking',
    text: 'Bicycles are parked behind the canteen.',
  },
  { articleNo: '2', section: null, title: 'Visitors', text: 'Visitors wear a badge.' },
];
const parkingCsv =
  'Article no,Title,Text\n1,Parking,Bicycles are parked behind the canteen.\n2,Visitors,Visitors wear a badge.\n';

describe('running text', () => {
  it.each([
    ['a byte-order mark', text => `\ufeff${text}`],
    ['CRLF', text => text.replaceAll('\n', '\r\n')],
    ['empty and padded lines', text => text.replaceAll('\n', ' \n\n\t')],
    ['U+0000 and zero-width spaces', text => text.replaceAll('ມາດຕາ', 'ມາດ\u200bຕາ\0')],
  ])('gives the same articles with %s', async (_name, change) => {
    expect(await parseFile('law.txt', change(leaveText))).toEqual(
      await parseFile('law.txt', leaveText),
    );
  });

  it('reads a DOCX file', async () => {
    expect(await parseFile('law.docx', createDocx(leaveText.split('\n')), mimeTypes.docx)).toEqual(
      await parseFile('law.txt', leaveText),
    );
  });

  it('reads a PDF with text', async () => {
    expect(
      (await parseFile('law.pdf', await createTextPdf([parkingText]), mimeTypes.pdf)).articles,
    ).toEqual(parkingArticles);
  });

  it('says that a PDF without text is a scan', async () => {
    await expect(
      parseFile('law.pdf', await createTextPdf(['']), mimeTypes.pdf),
    ).rejects.toMatchObject({ code: 'LAW_FILE_IS_SCAN' });
  });
});

describe('a sheet', () => {
  it.each([
    ['commas', parkingCsv],
    ['semicolons', parkingCsv.replaceAll(',', ';')],
    ['tabs', parkingCsv.replaceAll(',', '\t')],
    ['a byte-order mark and CRLF', `\ufeff${parkingCsv.replaceAll('\n', '\r\n')}`],
    ['a title row', `Parking Rules, as amended\n\n${parkingCsv}`],
    ['empty rows', parkingCsv.replaceAll('\n', '\n,,\n\n')],
    ['Lao headings', parkingCsv.replace('Article no,Title,Text', 'ມາດຕາ,ຫົວຂໍ້,ເນື້ອໃນ')],
  ])('is read with %s', async (_name, csv) => {
    expect((await parseFile('law.csv', csv)).articles).toEqual(parkingArticles);
  });

  it('is read from XLSX', async () => {
    const columns = ['articleNo', 'title', 'text'].map(heading => ({ heading, width: 20 }));
    const rows = parkingArticles.map(({ articleNo, title, text }) => [
      Number(articleNo),
      title,
      text,
    ]);
    const workbook = await writeWorkbook([{ name: 'Law', columns, rows }]);

    expect((await parseFile('law.xlsx', workbook, mimeTypes.xlsx)).articles).toEqual(
      parkingArticles,
    );
  });

  it("suggests the law's details from its columns", async () => {
    const { details } = await parseFile('law.csv', readFileSync(getSampleLawPath('travel.en.csv')));

    expect(details).toEqual({
      lawTitle: 'Sample Travel Rules',
      lawNo: '03/SAMPLE',
      effectiveDate: '2026-06-15',
      unclearDate: null,
    });
  });

  it('does not guess a date that has two readings', async () => {
    const { details } = await parseFile('law.csv', 'Article,Text,Date\n1,Text.,01/02/2024');

    expect(details).toMatchObject({ effectiveDate: null, unclearDate: '01/02/2024' });
  });
});

it.each([
  '2026-06-15',
  '2026/6/15',
  '46188',
  '15/06/2026',
  '6/15/2026',
  '15.06.2026',
  '15-Jun-2026',
  'June 15th, 2026',
  'ວັນທີ ໑໕ ມິຖຸນາ 2026',
  '2026-06-15T00:00:00Z',
])('reads the date %j', text => {
  expect(parseLawDate(text)).toBe('2026-06-15');
});

it.each([
  ['LAW_FORMAT_UNSUPPORTED', {}, 'law.doc', parkingText],
  ['LAW_ENCODING_UNSUPPORTED', {}, 'law.txt', Buffer.from(`\ufeff${parkingText}`, 'utf16le')],
  ['LAW_HAS_NO_ARTICLES', {}, 'law.txt', 'Minutes of the meeting.'],
  ['LAW_TOO_MANY_ARTICLES', { maximum: 3000 }, 'law.txt', 'Article 1. Text.\n'.repeat(10_000)],
  ['LAW_ARTICLE_TOO_LONG', { articleNo: '1' }, 'law.txt', `Article 1. ${'Text. '.repeat(20_000)}`],
  ['LAW_COLUMNS_MISSING', {}, 'law.csv', 'Name,Age\nNoy,30'],
  ['LAW_ROW_UNREADABLE', { row: 4 }, 'law.csv', `${parkingCsv}3,Gates,"Unclosed`],
  [
    'LAW_ROW_UNREADABLE',
    { row: 4 },
    'law.csv',
    `${parkingCsv}3,Gates,Closed at night, and on Sundays.`,
  ],
  ['LAW_ARTICLE_NO_INVALID', { row: 4, value: 'x' }, 'law.csv', `${parkingCsv}x,Gates,Text.`],
  ['LAW_ARTICLE_TEXT_MISSING', { row: 4 }, 'law.csv', `${parkingCsv}3,Gates,`],
  ['LAW_ARTICLE_REPEATED', { row: 4, articleNo: '2' }, 'law.csv', `${parkingCsv}2,Gates,Text.`],
  ['LAW_SHEET_MIXED', { row: 3 }, 'law.csv', 'Law,Article,Text\nParking,1,Text.\nTravel,1,Text.'],
])('refuses with %s %j', async (code, params, name, content) => {
  await expect(parseFile(name, content)).rejects.toMatchObject({ code, params });
});
