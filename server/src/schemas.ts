import { z } from 'zod';
import { limits } from './limits.ts';
import { cleanText } from './text/cleanText.ts';

export const idSchema = z.uuid().toLowerCase();

const textSchema = z.string().overwrite(cleanText);
export const nameSchema = textSchema.min(1).max(limits.nameLength);
export const messageSchema = textSchema.min(1).max(limits.messageLength);
export const searchSchema = textSchema.max(limits.nameLength).default('');

/** Omitted, null and blank all parse to null. */
function createOptionalTextSchema(maximumLength: number) {
  return textSchema
    .max(maximumLength)
    .nullish()
    .transform(text => text || null);
}
export const optionalNameSchema = createOptionalTextSchema(limits.nameLength);
export const optionalMessageSchema = createOptionalTextSchema(limits.messageLength);

export const dateSchema = z.iso.date().refine(date => date >= '1900-01-01' && date < '2200-01-01');

export const languages = ['lo', 'en', 'th', 'vi', 'zh'] as const;
export const languageSchema = z.enum(languages).meta({ id: 'Language' });
export type Language = z.infer<typeof languageSchema>;

export const orgParamsSchema = z.object({ orgId: idSchema });

export const personSchema = z
  .object({ id: z.uuid(), displayName: z.string() })
  .meta({ id: 'Person' });
export type Person = z.infer<typeof personSchema>;

/** The response of a command that has nothing to return. */
export const emptySchema = z.object({}).meta({ id: 'Empty' });
