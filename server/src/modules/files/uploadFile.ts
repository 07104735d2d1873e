import { createReadStream } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import type { MemberContext } from '../../context.ts';
import { AppError } from '../../errors.ts';
import { limits, toMegabytes } from '../../limits.ts';
import { storeFile } from './fileStore.ts';
import type { FileRow } from './tables.ts';

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > limits.fileBytes)
    throw new AppError('FILE_TOO_LARGE', { megabytes: toMegabytes(limits.fileBytes) });
}

async function* limitSize(content: Readable): AsyncIterable<Buffer> {
  let sizeBytes = 0;
  // The request stream must survive a refusal, so that the error response can be sent.
  for await (const chunk of content.iterator({ destroyOnReturn: false })) {
    sizeBytes += chunk.length;
    assertFileSize(sizeBytes);
    yield chunk;
  }
}

/** Spools `content` to disk, so that concurrent uploads do not accumulate in memory. */
export async function uploadFile(
  context: MemberContext,
  name: string,
  content: Readable,
): Promise<FileRow> {
  const directory = await mkdtemp(join(tmpdir(), 'champa-upload-'));
  const path = join(directory, 'content');
  try {
    await writeFile(path, limitSize(content));
    const properties = await context.workerPool.run('inspectUpload', { path, name });
    const safeName = name.replace(/[\\/\p{Cc}]/gu, '_');
    const stream = createReadStream(path);
    // A storage that fails before it reads the stream would leave the file descriptor open.
    return await storeFile(context, { ...properties, name: safeName }, stream).finally(() =>
      stream.destroy(),
    );
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
