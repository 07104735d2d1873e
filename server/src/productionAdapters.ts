import { createDirectoryStorage, type FileStorage } from './adapters/fileStorage.ts';
import { createKannelSmsSender } from './adapters/kannelSmsSender.ts';
import { createNtfyPushSender } from './adapters/ntfyPushSender.ts';
import type { PushSender, SmsSender } from './adapters/senders.ts';
import type { ServerConfig } from './config.ts';

/** Returns the setting `name`, which becomes required once `cause` holds. */
function requireSetting(config: ServerConfig, name: keyof ServerConfig, cause: string): string {
  const value = config[name];
  if (value === undefined)
    throw new Error(`Invalid configuration:\n  ${name}: is required ${cause}`);
  return String(value);
}

export async function createFileStorage(config: ServerConfig): Promise<FileStorage> {
  if (!config.S3_ENDPOINT)
    return createDirectoryStorage(
      requireSetting(config, 'STORAGE_DIRECTORY', 'without S3_ENDPOINT'),
    );

  // The SDK is large, so a server that stores files in a directory does not load it.
  const { createS3Storage } = await import('./adapters/s3Storage.ts');
  return createS3Storage({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    bucket: requireSetting(config, 'S3_BUCKET', 'with S3_ENDPOINT'),
    accessKeyId: requireSetting(config, 'S3_ACCESS_KEY_ID', 'with S3_ENDPOINT'),
    secretAccessKey: requireSetting(config, 'S3_SECRET_ACCESS_KEY', 'with S3_ENDPOINT'),
  });
}

export function createSmsSender(config: ServerConfig): SmsSender | null {
  if (!config.KANNEL_URL) return null;
  return createKannelSmsSender({
    url: config.KANNEL_URL,
    username: requireSetting(config, 'KANNEL_USERNAME', 'with KANNEL_URL'),
    password: requireSetting(config, 'KANNEL_PASSWORD', 'with KANNEL_URL'),
    from: config.KANNEL_FROM,
  });
}

export function createPushSender(config: ServerConfig): PushSender | null {
  if (!config.NTFY_URL) return null;
  return createNtfyPushSender({
    url: config.NTFY_URL,
    token: config.NTFY_TOKEN,
    secret: config.SECRET,
  });
}
