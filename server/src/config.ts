import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { isLoopbackUrl } from './adapters/loopback.ts';

const fileContentSchema = z.string().transform((path, context) => {
  try {
    return readFileSync(path);
  } catch {
    context.addIssue({ code: 'custom', message: `cannot read the file "${path}"` });
    return z.NEVER;
  }
});

const serviceUrlSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine(
    url => url.startsWith('https:') || isLoopbackUrl(url),
    'must use https:// unless it is on loopback',
  );

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8443),
  TLS_CERTIFICATE_FILE: fileContentSchema,
  TLS_KEY_FILE: fileContentSchema,
  SECRET: z.string().min(32),
  PUBLIC_URL: serviceUrlSchema,
  STORAGE_DIRECTORY: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  LANGUAGE_MODEL_URL: serviceUrlSchema.optional(),
  LANGUAGE_MODEL_NAME: z.string().default('default'),
  LANGUAGE_MODEL_API_KEY: z.string().optional(),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(1200),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
});

/** Reads settings from `environment`, or throws an error that names each invalid one. */
export function parseConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.infer<Schema> {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(settings, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid configuration:\n${lines.join('\n')}`);
}
