export const MAXIMUM_SENTENCE_LENGTH = 700;

/** A line below this fraction of the usual line width ends its paragraph. */
const FULL_LINE_FRACTION = 0.7;
/** Longer lines are whole paragraphs, as in a DOCX file, and not the result of wrapping. */
const MAXIMUM_WRAPPED_LINE_LENGTH = 160;

const LIST_ITEM_START = /^(?:[-–•*]|\(?[\d໐-໙]{1,3}[.)]\s)/;
const LIST_ITEM_MARKER = /^(?:[-–•*]|\(?[\d໐-໙]{1,3}[.)](?=\s))\s*/;
const UNSPACED_SCRIPT = /^[\p{sc=Lao}\p{sc=Thai}\p{sc=Han}，。、]{2}$/u;
const ABBREVIATION = String.raw`(?:^|[\s.(])(?:\p{Lu}|Mr|Mrs|Ms|Dr|Prof|No|Art|e\.g|i\.e|ດຣ|ປອ|ສຈ|ທ|ນ|ดร|พ\.ศ)\.`;
const SENTENCE_BOUNDARY = new RegExp(
  String.raw`(?<=[。！？；])|(?<=[.!?;])(?<!${ABBREVIATION})\s+(?!\p{Ll})`,
  'u',
);

function getUsualLineLength(lines: string[]): number {
  const lengths = lines
    .map(line => line.length)
    .filter(Boolean)
    .sort((a, b) => a - b);
  return lengths[Math.floor(lengths.length * 0.8)] ?? 0;
}

/** Rejoins the lines that a PDF or OCR wrapped. Lao, Thai and Chinese lines wrap inside words. */
function splitIntoParagraphs(text: string): string[] {
  const lines = text.split(/\r\n|[\n\r\f]/).map(line => line.replace(/\s+/g, ' ').trim());
  const fullLineLength =
    Math.min(getUsualLineLength(lines), MAXIMUM_WRAPPED_LINE_LENGTH) * FULL_LINE_FRACTION;
  const joinedLines = lines.map((line, index) => {
    const nextLine = lines[index + 1];
    const isWrapped = line.length >= fullLineLength && line.length <= MAXIMUM_WRAPPED_LINE_LENGTH;
    if (!nextLine || !isWrapped || LIST_ITEM_START.test(nextLine)) return `${line}\n`;
    return UNSPACED_SCRIPT.test(`${line.at(-1)}${nextLine[0]}`) ? line : `${line} `;
  });
  return joinedLines
    .join('')
    .split('\n')
    .map(paragraph => paragraph.replace(LIST_ITEM_MARKER, ''));
}

/** Thai has no full stop and Lao often omits it: both separate clauses with a space. */
const BOUNDED_CLAUSES = new RegExp(
  String.raw`\S.{0,${MAXIMUM_SENTENCE_LENGTH - 1}}(?=\s|$)|\S.{0,${MAXIMUM_SENTENCE_LENGTH - 1}}(?!\p{M})|.{1,${MAXIMUM_SENTENCE_LENGTH}}`,
  'gu',
);

/** Returns the sentences and headings of `text`, none longer than MAXIMUM_SENTENCE_LENGTH code points. */
export function splitIntoSentences(text: string): string[] {
  return splitIntoParagraphs(text)
    .flatMap(paragraph => paragraph.split(SENTENCE_BOUNDARY))
    .flatMap(sentence => sentence.trim().match(BOUNDED_CLAUSES) ?? []);
}
