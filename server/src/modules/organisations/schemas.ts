import { z } from 'zod';
import { pageQuerySchema } from '../../pagination.ts';
import {
  idSchema,
  nameSchema,
  optionalNameSchema,
  personSchema,
  searchSchema,
} from '../../schemas.ts';
import { membershipStatusEnum, roleEnum } from './tables.ts';

export const roleSchema = z.enum(roleEnum.enumValues).meta({ id: 'Role' });

export const organisationSummarySchema = z
  .object({ id: z.uuid(), name: z.string() })
  .meta({ id: 'OrganisationSummary' });
export type OrganisationSummary = z.infer<typeof organisationSummarySchema>;

export const ownMembershipSchema = z
  .object({
    id: z.uuid(),
    orgId: z.uuid(),
    orgName: z.string(),
    timeZone: z.string(),
    status: z.enum(membershipStatusEnum.enumValues),
    role: roleSchema,
    position: z.string().nullable(),
    unitId: z.uuid().nullable(),
    unitName: z.string().nullable(),
    isUnitHead: z.boolean(),
    requestedAt: z.date(),
  })
  .meta({ id: 'OwnMembership' });
export type OwnMembership = z.infer<typeof ownMembershipSchema>;

export const joinTargetSchema = z.union([
  z.object({ orgId: idSchema }),
  z.object({ joinCode: nameSchema }),
]);
export type JoinTarget = z.infer<typeof joinTargetSchema>;

export const joinRequestSchema = z
  .object({ id: z.uuid(), displayName: z.string(), contact: z.string(), requestedAt: z.date() })
  .meta({ id: 'JoinRequest' });
export type JoinRequest = z.infer<typeof joinRequestSchema>;

export const assignmentSchema = z.object({
  unitId: idSchema,
  role: roleSchema,
  position: optionalNameSchema,
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const unitSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    parentUnitId: z.uuid().nullable(),
    head: personSchema.nullable(),
  })
  .meta({ id: 'Unit' });
export type Unit = z.infer<typeof unitSchema>;

export const memberSchema = z
  .object({
    ...personSchema.shape,
    role: roleSchema,
    position: z.string().nullable(),
    unitId: z.uuid(),
    unitName: z.string(),
    acting: z
      .object({ deputy: personSchema, endDate: z.iso.date() })
      .nullable()
      .describe('The deputy who acts for this member today.'),
  })
  .meta({ id: 'Member' });
export type Member = z.infer<typeof memberSchema>;

export const memberQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  unitId: idSchema.optional(),
});
export type MemberQuery = z.infer<typeof memberQuerySchema>;
