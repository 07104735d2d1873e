import { z } from 'zod';
import { limits } from '../../limits.ts';
import { dateSchema } from '../../schemas.ts';
import { cleanText } from '../../text/cleanText.ts';
import { directionSchema } from '../documents/schemas.ts';

export const numberingFieldsSchema = z.object({
  suffix: z.string().overwrite(cleanText).max(limits.registerSuffixLength),
  nextNumber: z.number().int().min(1).max(limits.registerNumber),
});
export type NumberingFields = z.infer<typeof numberingFieldsSchema>;

export const numberingSchema = z
  .object({
    direction: directionSchema,
    year: z.number().int(),
    suffix: z.string(),
    nextNumber: z.number().int(),
    nextRefNo: z.string(),
  })
  .meta({ id: 'RegisterNumbering' });
export type Numbering = z.infer<typeof numberingSchema>;

/** Both dates are inclusive registration dates, in the organisation's time zone. */
export const registerBookQuerySchema = z.object({
  direction: directionSchema,
  startDate: dateSchema,
  endDate: dateSchema,
});
export type RegisterBookQuery = z.infer<typeof registerBookQuerySchema>;
