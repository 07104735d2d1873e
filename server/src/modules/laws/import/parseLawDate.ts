import { DateTime } from 'luxon';
import { dateSchema } from '../../../schemas.ts';
import { toAsciiDigits } from '../../../text/searchKey.ts';

const dateFormats = [
  'yyyy M d',
  'yyyyMMdd',
  'd M yyyy',
  'M d yyyy',
  'd MMMM yyyy',
  'd MMM yyyy',
  'MMMM d yyyy',
  'MMM d yyyy',
];
const TIME_OF_DAY = /[T ]\d{1,2}:\d\d.*$/;
/** A spreadsheet's day count, which shows when a date cell loses its format: 1954 to 2064. */
const SPREADSHEET_SERIAL = /^[2-5]\d{4}$/;
const SPREADSHEET_EPOCH = DateTime.utc(1899, 12, 30);

/** Returns YYYY-MM-DD, or null if `text` is no date or can be read as two, as 01/02/2024 can. */
export function parseLawDate(text: string): string | null {
  if (SPREADSHEET_SERIAL.test(text))
    return SPREADSHEET_EPOCH.plus({ days: Number(text) }).toISODate();
  const fields = toAsciiDigits(text)
    .replace(TIME_OF_DAY, '')
    .replace(/ວັນທີ|ເດືອນ|ປີ|(?<=\d)(?:st|nd|rd|th)\b/g, ' ')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  const readings = new Set(
    ['en', 'lo']
      .flatMap(locale =>
        dateFormats.map(format => DateTime.fromFormat(fields, format, { locale }).toISODate()),
      )
      .filter(date => dateSchema.safeParse(date).success),
  );
  const [date = null] = readings;
  return readings.size === 1 ? date : null;
}
