import { z } from 'zod';
import { summaryMethods } from '../../adapters/summariser.ts';
import { errorDetailSchema } from '../../errors.ts';

export const machineSummarySchema = z
  .discriminatedUnion('status', [
    z.object({
      status: z
        .enum(['unavailable', 'none', 'pending'])
        .describe('`unavailable`: the document has no file and no OCR text.'),
    }),
    z.object({ status: z.literal('failed'), error: errorDetailSchema }),
    z.object({
      status: z.literal('ready'),
      points: z.array(z.string()),
      method: z.enum(summaryMethods),
      pageLimit: z
        .number()
        .int()
        .nullable()
        .describe('Set if pages beyond this count were left out.'),
    }),
  ])
  .meta({ id: 'MachineSummary' });
export type MachineSummary = z.infer<typeof machineSummarySchema>;
