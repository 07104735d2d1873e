import { buffer } from 'node:stream/consumers';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import type { AppContext } from '../../context.ts';
import { AppError } from '../../errors.ts';
import { getStoragePrefix, openFile, readFileBytes } from './fileStore.ts';
import { mimeTypes } from './mimeTypes.ts';
import type { PageSize } from './schemas.ts';
import type { FileRow } from './tables.ts';

const pageWidths: Record<PageSize, number> = { thumbnail: 560, reading: 1240, full: 2000 };

/** Sends `file` as a download. The caller has checked access. */
export async function sendFile(
  context: AppContext,
  reply: FastifyReply,
  file: FileRow,
): Promise<FastifyReply> {
  const content = await openFile(context, file.id);
  return reply
    .type(file.mime)
    .header('content-length', file.sizeBytes)
    .header('content-disposition', contentDisposition(file.name))
    .send(content);
}

/** Sends one page as WebP, rendered on first use and then kept in storage. The caller has checked access. */
export async function sendPageImage(
  context: AppContext,
  reply: FastifyReply,
  file: FileRow,
  { pageNumber, size }: { pageNumber: number; size: PageSize },
): Promise<FastifyReply> {
  if (pageNumber > file.pageCount) throw new AppError('NOT_FOUND');
  const key = `${getStoragePrefix(file.id)}/page-${pageNumber}-${size}.webp`;
  const cachedImage = await context.fileStorage.read(key);
  if (cachedImage) return reply.type(mimeTypes.webp).send(await buffer(cachedImage));

  const image = await context.workerPool.run('renderPage', {
    bytes: await readFileBytes(context, file.id),
    mime: file.mime,
    pageIndex: pageNumber - 1,
    width: pageWidths[size],
  });
  await context.fileStorage.write(key, image, image.length);
  return reply.type(mimeTypes.webp).send(Buffer.from(image));
}
