import { CsvError, parse } from 'csv-parse/sync';
import readExcelFile from 'read-excel-file/node';
import { AppError } from '../../../errors.ts';
import { createSearchKey } from '../../../text/searchKey.ts';
import type { LawDetails } from '../schemas.ts';
import type { ArticleContent } from '../tables.ts';
import { getSortValue, parseArticleNo } from './articleNumbers.ts';
import { parseLawDate } from './parseLawDate.ts';
import { toLines } from './splitArticles.ts';

type Rows = string[][];

/** The accepted headings of each column, most specific first. */
const columnHeadings = {
  articleNo: [
    'article no',
    'article number',
    'ເລກມາດຕາ',
    'ມາດຕາທີ',
    'article',
    'ມາດຕາ',
    'number',
    'no',
  ],
  text: ['text', 'article text', 'content', 'body', 'ເນື້ອໃນ', 'ເນື້ອໃນມາດຕາ'],
  title: ['article title', 'title', 'heading', 'ຫົວຂໍ້', 'ຊື່ມາດຕາ'],
  section: ['chapter', 'section', 'ໝວດ'],
  lawTitle: ['law title', 'law', 'ຊື່ກົດໝາຍ', 'ກົດໝາຍ'],
  lawNo: ['law no', 'law number', 'ເລກທີ'],
  effectiveDate: ['effective date', 'date', 'ວັນທີມີຜົນສັກສິດ', 'ວັນທີ'],
};
type ColumnName = keyof typeof columnHeadings;

const CSV_DELIMITERS = [',', ';', '\t', '|'];
const MAXIMUM_HEADER_ROW_NUMBER = 30;

function toHeadingKey(text: string): string {
  return createSearchKey(text).replace(/[\s_.:*-]/g, '');
}

function findColumn(header: string[], name: ColumnName): number | undefined {
  const keys = header.map(toHeadingKey);
  return columnHeadings[name]
    .map(heading => keys.indexOf(toHeadingKey(heading)))
    .find(index => index >= 0);
}

function isHeader(row: string[]): boolean {
  return findColumn(row, 'articleNo') !== undefined && findColumn(row, 'text') !== undefined;
}

function hasHeader(rows: Rows): boolean {
  return rows.slice(0, MAXIMUM_HEADER_ROW_NUMBER).some(isHeader);
}

/** Reads with the delimiter that yields a header row. */
export function readCsvRows(text: string): Rows {
  const options = {
    relax_column_count: true,
    relax_quotes: true,
    record_delimiter: ['\r\n', '\n', '\r'],
  };
  const delimiter = CSV_DELIMITERS.find(candidate =>
    hasHeader(
      parse(text, {
        ...options,
        delimiter: candidate,
        trim: true,
        to: MAXIMUM_HEADER_ROW_NUMBER,
        skip_records_with_error: true,
      }),
    ),
  );
  if (!delimiter) throw new AppError('LAW_COLUMNS_MISSING');
  try {
    return parse(text, { ...options, delimiter, ltrim: delimiter !== '\t' });
  } catch (error) {
    if (error instanceof CsvError)
      throw new AppError('LAW_ROW_UNREADABLE', { row: Number(error.records) + 1 });
    throw error;
  }
}

/** Reads the first worksheet that has a header row. */
export async function readXlsxRows(bytes: Uint8Array): Promise<Rows> {
  const worksheets = await readExcelFile(Buffer.from(bytes)).catch(() => {
    throw new AppError('FILE_DAMAGED');
  });
  const rows = worksheets
    .map(({ data }) =>
      data.map(row =>
        row.map(cell => (cell instanceof Date ? cell.toISOString() : String(cell ?? ''))),
      ),
    )
    .find(hasHeader);
  if (!rows) throw new AppError('LAW_COLUMNS_MISSING');
  return rows;
}

/** Converts the rows under the header to articles, in the order of their numbers. */
export function convertRows(rows: Rows): { articles: ArticleContent[]; details: LawDetails } {
  const headerIndex = rows.findIndex(isHeader);
  const header = rows[headerIndex] ?? [];
  const columns = new Map(
    (Object.keys(columnHeadings) as ColumnName[]).map(name => [
      name,
      findColumn(header, name) ?? -1,
    ]),
  );
  const getCell = (row: string[], name: ColumnName) =>
    toLines(row[columns.get(name) ?? -1] ?? '').join('\n');

  const articles = new Map<string, ArticleContent>();
  const lawCells = { lawTitle: '', lawNo: '', effectiveDate: '' };
  for (const [index, cells] of rows.entries()) {
    const row = index + 1;
    const numberCell = getCell(cells, 'articleNo');
    const text = getCell(cells, 'text');
    const articleNo = parseArticleNo(numberCell);
    // A row with neither a number nor text is empty, or holds a caption or a footnote.
    if (index <= headerIndex || (!articleNo && (!text || isHeader(cells)))) continue;

    // An unquoted delimiter inside the text moves the rest of it past the last column.
    if (cells.slice(header.length).some(cell => cell.trim() !== ''))
      throw new AppError('LAW_ROW_UNREADABLE', { row });
    if (!articleNo)
      throw new AppError('LAW_ARTICLE_NO_INVALID', { row, value: numberCell.slice(0, 40) });
    if (!text) throw new AppError('LAW_ARTICLE_TEXT_MISSING', { row });
    for (const name of ['lawTitle', 'lawNo'] as const) {
      const cell = getCell(cells, name);
      lawCells[name] ||= cell;
      if (cell && createSearchKey(cell) !== createSearchKey(lawCells[name]))
        throw new AppError('LAW_SHEET_MIXED', { row });
    }
    if (articles.has(articleNo)) throw new AppError('LAW_ARTICLE_REPEATED', { row, articleNo });
    lawCells.effectiveDate ||= getCell(cells, 'effectiveDate');
    articles.set(articleNo, {
      articleNo,
      section: getCell(cells, 'section') || null,
      title: getCell(cells, 'title') || null,
      text,
    });
  }

  const effectiveDate = parseLawDate(lawCells.effectiveDate);
  return {
    articles: [...articles.values()].sort(
      (a, b) => getSortValue(a.articleNo) - getSortValue(b.articleNo),
    ),
    details: {
      lawTitle: lawCells.lawTitle || null,
      lawNo: lawCells.lawNo || null,
      effectiveDate,
      unclearDate: effectiveDate ? null : lawCells.effectiveDate || null,
    },
  };
}
