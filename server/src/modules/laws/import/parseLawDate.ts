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

/** Returns YYYY-MM-DD, or null if `text` is no date or can be read as two, as 01/02/2024 can. */
export function parseLawDate(text: string): string | null {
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
