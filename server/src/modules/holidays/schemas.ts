import { z } from 'zod';
import { dateSchema, nameSchema } from '../../schemas.ts';

export const holidayFieldsSchema = z.object({
  date: dateSchema,
  name: nameSchema,
  repeatsYearly: z.boolean(),
});
export type HolidayFields = z.infer<typeof holidayFieldsSchema>;

export const holidaySchema = z
  .object({ id: z.uuid(), date: z.iso.date(), name: z.string(), repeatsYearly: z.boolean() })
  .meta({ id: 'Holiday' });
export type Holiday = z.infer<typeof holidaySchema>;
