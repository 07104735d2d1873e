import { z } from 'zod';
import { idSchema, nameSchema } from '../../schemas.ts';
import { roleSchema } from '../organisations/schemas.ts';

export const overviewSchema = z
  .object({
    joinCode: z.string(),
    joinRequestCount: z.number().int(),
    memberCount: z.number().int(),
    unitCount: z.number().int(),
    headedUnitCount: z.number().int(),
    routingRuleCount: z.number().int(),
    registerCount: z.number().int().describe('Registers that have been configured or used.'),
  })
  .meta({ id: 'AdministrationOverview' });
export type Overview = z.infer<typeof overviewSchema>;

export const unitFieldsSchema = z.object({
  name: nameSchema,
  parentUnitId: idSchema.nullable().describe('Null only for the root unit.'),
  headUserId: idSchema.nullable(),
});
export type UnitFields = z.infer<typeof unitFieldsSchema>;

export const memberDetailSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string(),
    contact: z.string(),
    role: roleSchema,
    position: z.string().nullable(),
    unit: z.object({ id: z.uuid(), name: z.string() }),
    headedUnitNames: z.array(z.string()),
    openDocumentCount: z.number().int().describe('Documents that need a successor on removal.'),
  })
  .meta({ id: 'MemberDetail' });
export type MemberDetail = z.infer<typeof memberDetailSchema>;

export const removalSchema = z.object({ successorId: idSchema.nullable() });
