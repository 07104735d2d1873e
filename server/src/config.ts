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

const portSchema = z.coerce.number().int().min(0).max(65_535);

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
  PORT: portSchema.default(8443),
  TRUSTED_PROXIES: z.string().optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  TLS_CERTIFICATE_FILE: fileContentSchema,
  TLS_KEY_FILE: fileContentSchema,
  SECRET: z.string().min(32),
  PUBLIC_URL: serviceUrlSchema,
  STORAGE_DIRECTORY: z.string().optional(),
  S3_ENDPOINT: serviceUrlSchema.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  KANNEL_URL: serviceUrlSchema.optional(),
  KANNEL_USERNAME: z.string().optional(),
  KANNEL_PASSWORD: z.string().optional(),
  KANNEL_FROM: z.string().optional(),
  NTFY_URL: serviceUrlSchema.optional(),
  NTFY_TOKEN: z.string().optional(),
  LANGUAGE_MODEL_URL: serviceUrlSchema.optional(),
  LANGUAGE_MODEL_NAME: z.string().default('default'),
  LANGUAGE_MODEL_API_KEY: z.string().optional(),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(1200),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;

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
