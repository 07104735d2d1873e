import { z } from 'zod';
import { pageQuerySchema } from '../../pagination.ts';
import { dateSchema } from '../../schemas.ts';
import { documentSummarySchema } from '../documents/schemas.ts';
import { meetingSummarySchema } from '../meetings/schemas.ts';

const MAXIMUM_DAY_COUNT = 31;

export const calendarQuerySchema = z.object({
  startDate: dateSchema,
  dayCount: z.coerce.number().int().min(1).max(MAXIMUM_DAY_COUNT),
});
export type CalendarQuery = z.infer<typeof calendarQuerySchema>;

export const calendarDaySchema = z
  .object({
    date: z.iso.date(),
    holidayNames: z.array(z.string()),
    meetings: z.array(meetingSummarySchema),
    deadlines: z.array(documentSummarySchema).describe('The most urgent few.'),
    deadlineCount: z.number().int(),
  })
  .meta({ id: 'CalendarDay' });
export type CalendarDay = z.infer<typeof calendarDaySchema>;

export const deadlineQuerySchema = pageQuerySchema.extend({ date: dateSchema });
export type DeadlineQuery = z.infer<typeof deadlineQuerySchema>;
