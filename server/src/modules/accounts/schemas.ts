import { z } from 'zod';
import { idSchema, languageSchema, nameSchema } from '../../schemas.ts';
import { toAsciiDigits } from '../../text/searchKey.ts';
import { ownMembershipSchema } from '../organisations/schemas.ts';

export const codeRequestSchema = z
  .object({
    phone: nameSchema.optional(),
    email: nameSchema.optional(),
    language: languageSchema.default('lo'),
  })
  .refine(({ phone, email }) => (phone === undefined) !== (email === undefined));
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeVerificationSchema = z.object({
  id: idSchema,
  code: z
    .string()
    .max(20)
    .overwrite(code => toAsciiDigits(code).replace(/\s/g, '')),
  deviceId: nameSchema,
  deviceName: nameSchema,
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const userSchema = z
  .object({
    id: z.uuid(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    displayName: z.string().describe('Empty until the user completes the profile.'),
    language: languageSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const accountSchema = z
  .object({ user: userSchema, memberships: z.array(ownMembershipSchema) })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export const profileUpdateSchema = z.object({ displayName: nameSchema, language: languageSchema });
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const deviceSessionSchema = z
  .object({ id: z.uuid(), deviceName: z.string(), lastSeenAt: z.date(), isCurrent: z.boolean() })
  .meta({ id: 'DeviceSession' });
export type DeviceSession = z.infer<typeof deviceSessionSchema>;
