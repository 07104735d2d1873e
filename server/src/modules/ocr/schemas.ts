import { z } from 'zod';
import { limits } from '../../limits.ts';
import { cleanText } from '../../text/cleanText.ts';

export const ocrTextSchema = z.string().overwrite(cleanText).max(limits.ocrTextLength);

export const documentTextSchema = z.object({
  ocrText: ocrTextSchema.describe('Blank removes the text.'),
  revision: z.number().int().describe('The revision that the editor saw.'),
});
export type DocumentText = z.infer<typeof documentTextSchema>;
