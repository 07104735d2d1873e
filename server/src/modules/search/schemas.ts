import { z } from 'zod';
import { searchedFields } from './passages.ts';

const segmentSchema = z.object({ text: z.string(), isMatch: z.boolean() });
export type Segment = z.infer<typeof segmentSchema>;

export const searchMatchSchema = z
  .object({
    source: z
      .enum([...searchedFields, 'text'])
      .describe('`text` is OCR text or the text of a file.'),
    segments: z.array(segmentSchema).describe('The whole field, or an excerpt of the text.'),
  })
  .meta({ id: 'SearchMatch' });
export type SearchMatch = z.infer<typeof searchMatchSchema>;
