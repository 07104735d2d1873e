import { z } from 'zod';
import { limits } from '../../limits.ts';
import { idSchema, messageSchema, optionalMessageSchema } from '../../schemas.ts';
import { documentSummarySchema } from '../documents/schemas.ts';
import { forwardSchema, routeLabelSchema, routeStepSchema } from './forwardSchema.ts';

const stepsSchema = z
  .array(z.object({ unitId: idSchema, label: routeLabelSchema }))
  .max(limits.routeStepCount);
export type StepFields = z.infer<typeof stepsSchema>[number];

export const ruleFieldsSchema = z.object({ steps: stepsSchema.min(1) });

export const staffedStepSchema = routeStepSchema
  .extend({ isStaffed: z.boolean().describe('The unit has a head or a secretariat member.') })
  .meta({ id: 'StaffedRouteStep' });
export type StaffedStep = z.infer<typeof staffedStepSchema>;

export const routingRuleSchema = z
  .object({ fromUnitId: z.uuid(), fromUnitName: z.string(), steps: z.array(staffedStepSchema) })
  .meta({ id: 'RoutingRule' });
export type RoutingRule = z.infer<typeof routingRuleSchema>;

export const newForwardSchema = z.object({
  recipient: z.object({ type: z.enum(['unit', 'person']), id: idSchema }),
  routeSnapshot: stepsSchema.describe('The route that the sender saw.'),
  instruction: optionalMessageSchema,
});
export type NewForward = z.infer<typeof newForwardSchema>;

export const forwardCommandSchema = z.object({
  stepIndex: z.number().int().describe('The step that the handler saw.'),
  comment: optionalMessageSchema,
});
export type ForwardCommand = z.infer<typeof forwardCommandSchema>;

export const returnCommandSchema = forwardCommandSchema.extend({ comment: messageSchema });

export const forwardItemSchema = forwardSchema
  .extend({ document: documentSummarySchema })
  .meta({ id: 'ForwardItem' });
export type ForwardItem = z.infer<typeof forwardItemSchema>;
