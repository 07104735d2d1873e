import { z } from 'zod';
import { pageQuerySchema } from '../../pagination.ts';
import { personSchema } from '../../schemas.ts';
import { documentSummarySchema } from '../documents/schemas.ts';
import { approvalDecisionEnum } from './tables.ts';

export const inboxQuerySchema = pageQuerySchema.extend({
  view: z.enum(['waiting', 'decided']).default('waiting'),
});
export type InboxQuery = z.infer<typeof inboxQuerySchema>;

export const approvalItemSchema = z
  .object({
    id: z.uuid(),
    document: documentSummarySchema,
    submitter: personSchema,
    stepIndex: z.number().int(),
    stepCount: z.number().int(),
    decision: z.enum(approvalDecisionEnum.enumValues),
    comment: z.string().nullable(),
    actingFor: personSchema.nullable().describe('The head for whom the caller acts or acted.'),
    actingUntil: z.iso.date().nullable(),
    createdAt: z.date(),
    decidedAt: z.date().nullable(),
  })
  .meta({ id: 'ApprovalItem' });
export type ApprovalItem = z.infer<typeof approvalItemSchema>;
