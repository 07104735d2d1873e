import moment from 'moment';
import { getMomentLocale, ISO_DATE } from '../../i18n/formats';

export interface LetterFields {
  title?: string;
  senderRefNo?: string;
  /** YYYY-MM-DD. */
  senderDate?: string;
}

const HEADER_LINE_COUNT = 20;
const LAO_DIGIT_ZERO = 0x0ed0;

const LABELLED_SUBJECT = /^(?:ເລື່ອງ\s*[:;]?|(?:subject|re)\s*[:;])\s*(.{3,})/i;
/** The title of a decision or notice. A wrapped line of the body can start with the same words. */
const UNLABELLED_SUBJECT = /^((?:ວ່າດ້ວຍ|ກ່ຽວກັບ).{3,})/;
/** The body begins here, and the numbers and dates in it belong to other documents. */
const BODY_START = /^[-•\s]*(?:ອີງຕາມ|ອີງໃສ່|dear\b|with reference\b|further to\b)/i;
const REF_NO = /(?:ເລກທີ|\b(?:no|ref|reference)\b)[\s.:]*([a-z/-]*\d[\w-]*(?:\s*\/\s*[^\s,;]+)*)/i;
const NUMERIC_DATE = /\b(\d{1,2}) ?[/.-] ?(\d{1,2}) ?[/.-] ?(\d{4})\b/;
const LAO_DATE = /\b(\d{1,2})[\s.]*(?:ເດືອນ)?\s*([\u0e80-\u0eff]+?)[\s.,]*(?:ປີ)?\s*(\d{4})\b/;
const ENGLISH_DATE = /\b(?:\d{1,2}(?:st|nd|rd|th)? [a-z]+,?|[a-z]+ \d{1,2},) \d{4}\b/i;
const ENGLISH_DATE_FORMATS = ['D MMMM YYYY', 'Do MMMM YYYY', 'D MMM YYYY', 'MMMM D YYYY'];

function parseDate(line: string): string | undefined {
  const joinParts = (pattern: RegExp): string => line.match(pattern)?.slice(1).join(' ') ?? '';
  const englishText = line.match(ENGLISH_DATE)?.[0].replace(',', '') ?? '';
  const dayFormats = ['D', 'DD'];
  const candidates = [
    moment(
      joinParts(NUMERIC_DATE),
      dayFormats.flatMap(day => [`${day} M YYYY`, `${day} MM YYYY`]),
      'en',
      true,
    ),
    moment(
      joinParts(LAO_DATE),
      dayFormats.map(day => `${day} MMMM YYYY`),
      getMomentLocale('lo'),
      true,
    ),
    moment(englishText, [...ENGLISH_DATE_FORMATS, 'DD MMMM YYYY', 'DD MMM YYYY'], 'en', true),
  ];
  return candidates
    .find(date => date.isValid())
    ?.locale('en')
    .format(ISO_DATE);
}

function parseRefNo(line: string): string | undefined {
  return line.match(REF_NO)?.[1]?.replace(/\s|\.+$/g, '');
}

function findFirstValue(lines: string[], parse: (line: string) => string | undefined) {
  return lines.map(parse).find(Boolean);
}

function findSubject(lines: string[], pattern: RegExp): string | undefined {
  return findFirstValue(lines, line => line.match(pattern)?.[1])
    ?.replace(/\s+/g, ' ')
    .replace(/\.$/, '');
}

/** Finds the subject, number and date in the heading of a Lao or English letter. */
export function extractLetterFields(text: string): LetterFields {
  const lines = text.split('\n', HEADER_LINE_COUNT).map(line => line.trim());
  const bodyIndex = lines.findIndex(line => BODY_START.test(line));
  const headerLines = bodyIndex < 0 ? lines : lines.slice(0, bodyIndex);
  const referenceLines = headerLines
    .filter(line => !LABELLED_SUBJECT.test(line) && !UNLABELLED_SUBJECT.test(line))
    .map(line => line.replace(/[໐-໙]/g, digit => String(digit.charCodeAt(0) - LAO_DIGIT_ZERO)));
  return {
    title: findSubject(lines, LABELLED_SUBJECT) ?? findSubject(headerLines, UNLABELLED_SUBJECT),
    senderRefNo: findFirstValue(referenceLines, parseRefNo),
    senderDate: findFirstValue(referenceLines, parseDate),
  };
}
