import { z } from 'zod';
import { personSchema } from '../../schemas.ts';
import { forwardStatusEnum, routeLabelEnum } from './tables.ts';

export const routeLabelSchema = z.enum(routeLabelEnum.enumValues).meta({ id: 'RouteLabel' });

export const routeStepSchema = z
  .object({ unitId: z.uuid(), unitName: z.string(), label: routeLabelSchema })
  .meta({ id: 'RouteStep' });

export const forwardSchema = z
  .object({
    id: z.uuid(),
    sender: personSchema,
    recipientName: z.string(),
    routeSnapshot: z.array(routeStepSchema),
    stepIndex: z.number().int().describe('Equals the length of `routeSnapshot` once delivered.'),
    status: z.enum(forwardStatusEnum.enumValues),
    instruction: z.string().nullable(),
    handlers: z.array(personSchema).describe('The members who hold the document now.'),
    canHandle: z.boolean(),
    actingFor: personSchema.nullable().describe('The handler for whom the caller acts.'),
    sentAt: z.date(),
  })
  .meta({ id: 'Forward' });
export type Forward = z.infer<typeof forwardSchema>;
