import { extname } from 'node:path';
import { AppError } from '../../../errors.ts';
import { limits } from '../../../limits.ts';
import { extractText } from '../../../workers/extractText.ts';
import { mimeTypes } from '../../files/mimeTypes.ts';
import type { LawDetails } from '../schemas.ts';
import type { ArticleContent } from '../tables.ts';
import { convertRows, readCsvRows, readXlsxRows } from './readSheet.ts';
import { assertArticleCount } from './selectHeadings.ts';
import { splitArticles } from './splitArticles.ts';

export interface LawFile {
  name: string;
  /** The type that the content shows. TXT and CSV have none, so `name` tells them apart. */
  mime: string;
  bytes: Uint8Array;
}

export interface ParsedLaw {
  articles: ArticleContent[];
  details: LawDetails;
}

/** A scan can still carry a few characters a page, such as a stamp or the scanner's name. */
const MINIMUM_CHARACTERS_PER_PAGE = 40;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new AppError('LAW_ENCODING_UNSUPPORTED');
  }
}

function parseRunningText(text: string): ParsedLaw {
  const details = { lawTitle: null, lawNo: null, effectiveDate: null, unclearDate: null };
  return { articles: splitArticles(text), details };
}

async function parseByFormat({ name, mime, bytes }: LawFile): Promise<ParsedLaw> {
  if (mime.startsWith('image/')) throw new AppError('LAW_FILE_IS_SCAN');
  if (mime === mimeTypes.xlsx) return convertRows(await readXlsxRows(bytes));
  if (mime === mimeTypes.pdf || mime === mimeTypes.docx) {
    const pages = await extractText({ bytes, mime });
    const text = pages.join('\n');
    if (text.length < pages.length * MINIMUM_CHARACTERS_PER_PAGE)
      throw new AppError('LAW_FILE_IS_SCAN');
    return parseRunningText(text);
  }

  const extension = extname(name).toLowerCase();
  if (extension === '.csv' || extension === '.tsv')
    return convertRows(readCsvRows(decodeText(bytes)));
  if (extension === '.txt') return parseRunningText(decodeText(bytes));
  throw new AppError('LAW_FORMAT_UNSUPPORTED');
}

/** A worker task. */
export async function parseLaw(file: LawFile): Promise<ParsedLaw> {
  const law = await parseByFormat(file);
  if (law.articles.length === 0) throw new AppError('LAW_HAS_NO_ARTICLES');
  assertArticleCount(law.articles.length);
  const longArticle = law.articles.find(
    ({ title, section, text }) => `${section}${title}${text}`.length > limits.lawArticleLength,
  );
  if (longArticle)
    throw new AppError('LAW_ARTICLE_TOO_LONG', {
      articleNo: longArticle.articleNo,
      maximum: limits.lawArticleLength,
    });
  return law;
}
