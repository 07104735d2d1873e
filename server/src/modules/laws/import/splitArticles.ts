import { cleanText } from '../../../text/cleanText.ts';
import type { ArticleContent } from '../tables.ts';
import { selectHeadings } from './selectHeadings.ts';

const PAGE_NUMBER = /^(?:-\s*|page\s*|ໜ້າ\s*)?\d{1,4}(?:\s*-|\s*(?:of|\/)\s*\d+)?$/i;
const SECTION_HEADING =
  /^(?:(?:ພາກ|ໝວດ|ຫມວດ)\s*(?:ທີ່?(?!\s*\p{sc=Lao}{20})|[\dIVX])|(?:Part|PART|Chapter|CHAPTER|Section|SECTION) (?:\d+|[IVXL]+)\b(?! [a-z])|[A-H]\. [A-Z])/u;
const SIGNATURE = /^(?:ປະທານສະພາແຫ່ງຊາດ|President of the National Assembly)$/i;
const LIST_ITEM = /^(?:\(?(?:\d{1,2}|[a-z]|[ກ-ຮ])[.)]|[-•–] ?)/u;
const SENTENCE_END = /[.;:]$/;
const LAO_JUNCTION = /\p{sc=Lao}\n\p{sc=Lao}/u;

const FIRST_PAGE_LINE_COUNT = 15;
const MINIMUM_HEADER_REPEAT_COUNT = 4;
const MAXIMUM_TRAILER_LINE_COUNT = 8;
const MAXIMUM_TITLE_LENGTH = 200;
/** Fractions of the line width. A line under SHORT_LINE ends where its writer ended it. */
const SHORT_LINE = 0.65;
const FULL_LINE = 0.8;
/** The width assumed for text that is not wrapped, where a line is a whole paragraph. */
const MAXIMUM_LINE_WIDTH = 120;

export function toLines(text: string): string[] {
  return cleanText(text)
    .replace(/[\u200b\u200c\ufeff\u00ad]/g, '')
    .split(/[\n\r\f\v\u2028]/)
    .map(line => line.replace(/\s+/g, ' ').trim())
    .filter(line => line !== '');
}

/** A page header is a line of the first page that recurs and is not a sentence. */
function removePageHeaders(lines: string[]): string[] {
  const headers = lines
    .slice(0, FIRST_PAGE_LINE_COUNT)
    .filter(line => !SENTENCE_END.test(line) && !SECTION_HEADING.test(line))
    .filter(header => lines.filter(line => line === header).length >= MINIMUM_HEADER_REPEAT_COUNT);
  return lines.filter(line => !headers.includes(line) && !PAGE_NUMBER.test(line));
}

function getLengthPercentile(lines: string[], fraction: number): number {
  const lengths = lines.map(line => line.length).sort((a, b) => a - b);
  return lengths[Math.floor((lengths.length - 1) * fraction)] ?? 0;
}

/** Lao lines wrap inside words, so they are joined without a space. */
function getJoiner(line: string, nextLine: string): string {
  return LAO_JUNCTION.test(`${line.at(-1)}\n${nextLine[0]}`) ? '' : ' ';
}

function joinWrappedLines(lines: string[], lineWidth: number): string {
  return lines
    .map((line, index) => {
      const nextLine = lines[index + 1];
      if (nextLine === undefined) return line;
      const isWrapped =
        !SENTENCE_END.test(line) &&
        !LIST_ITEM.test(nextLine) &&
        (line.length >= lineWidth * SHORT_LINE || /^[a-z]/.test(nextLine));
      return line + (isWrapped ? getJoiner(line, nextLine) : '\n');
    })
    .join('');
}

/** Separates the part and chapter headings or the signature block that follow an article's text. */
function splitTrailer(lines: string[]): { ownLines: string[]; section: string | null } {
  const trailerIndex = lines.findIndex((line, index) => {
    if (lines.length - index > MAXIMUM_TRAILER_LINE_COUNT) return false;
    if (SIGNATURE.test(line)) return true;
    return (
      SECTION_HEADING.test(line) &&
      !lines.slice(index + 1).some(next => SENTENCE_END.test(next) && !SECTION_HEADING.test(next))
    );
  });
  if (trailerIndex < 0) return { ownLines: lines, section: null };
  const sectionIndex = lines.findLastIndex(line => SECTION_HEADING.test(line));
  return {
    ownLines: lines.slice(0, trailerIndex),
    section:
      sectionIndex < trailerIndex
        ? null
        : lines.slice(sectionIndex).join(' ').slice(0, MAXIMUM_TITLE_LENGTH),
  };
}

function countTitleLines(headingLine: string, ownLines: string[], lineWidth: number): number {
  const [firstLine = '', secondLine = ''] = ownLines;
  if (ownLines.length < 2 || firstLine.length > MAXIMUM_TITLE_LENGTH) return 0;
  const isContinuation =
    /^[a-z]+\b(?![.)])/.test(secondLine) ||
    (headingLine.length >= lineWidth * FULL_LINE &&
      secondLine.length < lineWidth * SHORT_LINE &&
      !SENTENCE_END.test(secondLine));
  return isContinuation && ownLines.length > 2 ? 2 : 1;
}

/** Splits the running text of a law at its article headings. */
export function splitArticles(text: string): ArticleContent[] {
  const lines = removePageHeaders(toLines(text));
  const headings = selectHeadings(lines);
  const firstLineIndex = headings[0]?.lineIndex ?? 0;
  const lineWidth = Math.min(
    getLengthPercentile(lines.slice(firstLineIndex), 0.9),
    MAXIMUM_LINE_WIDTH,
  );

  const blocks = headings.map((heading, index) => {
    const { ownLines, section } = splitTrailer(
      lines.slice(heading.lineIndex + 1, headings[index + 1]?.lineIndex),
    );
    return {
      heading,
      nextSection: section,
      ownLines: heading.remainder ? [heading.remainder, ...ownLines] : ownLines,
    };
  });
  // In a law without article titles, the first line of most articles is a full line of text.
  const hasTitles =
    getLengthPercentile(
      blocks.map(block => block.ownLines[0] ?? ''),
      0.5,
    ) <
    lineWidth * SHORT_LINE;

  let { section } = splitTrailer(lines.slice(0, firstLineIndex));
  return blocks.map(({ heading, ownLines, nextSection }) => {
    const titleLineCount = hasTitles
      ? countTitleLines(lines[heading.lineIndex] ?? '', ownLines, lineWidth)
      : 0;
    const article = {
      articleNo: heading.articleNo,
      section,
      title:
        joinWrappedLines(ownLines.slice(0, titleLineCount), 0)
          .replace(/\s+/g, ' ')
          .replace(/[.:]$/, '') || null,
      text: joinWrappedLines(ownLines.slice(titleLineCount), lineWidth),
    };
    section = nextSection ?? section;
    return article;
  });
}
