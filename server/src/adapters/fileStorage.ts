import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';

/** Immutable objects under server-generated keys. */
export interface FileStorage {
  /** Resolves once the whole object is durable. A reader never sees a partial object. */
  write(key: string, content: Uint8Array | Readable, sizeBytes: number): Promise<void>;
  /** Resolves to null if `key` does not exist. */
  read(key: string): Promise<Readable | null>;
  /** Removes every object whose key starts with `${prefix}/`. */
  removeAll(prefix: string): Promise<void>;
}

export function createDirectoryStorage(rootDirectory: string): FileStorage {
  return {
    async write(key, content) {
      const path = join(rootDirectory, key);
      const temporaryPath = `${path}.${randomUUID()}.partial`;
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      try {
        await writeFile(temporaryPath, content, { mode: 0o600, flush: true });
        await rename(temporaryPath, path);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    async read(key) {
      try {
        return (await open(join(rootDirectory, key))).createReadStream();
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },

    removeAll: prefix => rm(join(rootDirectory, prefix), { recursive: true, force: true }),
  };
}
