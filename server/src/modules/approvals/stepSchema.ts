import { z } from 'zod';
import { personSchema } from '../../schemas.ts';
import { approvalDecisionEnum } from './tables.ts';

export const approvalStepSchema = z
  .object({
    approvalId: z.uuid().nullable().describe('Null for a step that has not been reached.'),
    unitName: z.string(),
    approver: personSchema.nullable().describe('Null if the step has no head to decide it.'),
    actingFor: personSchema.nullable(),
    decision: z.enum([...approvalDecisionEnum.enumValues, 'upcoming']),
    decidedAt: z.date().nullable(),
  })
  .meta({ id: 'ApprovalStep' });
export type ApprovalStep = z.infer<typeof approvalStepSchema>;
