import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { and, eq, inArray } from 'drizzle-orm';
import type { AppContext, MemberContext } from '../../context.ts';
import { getOnlyRow } from '../../database/queries.ts';
import { AppError } from '../../errors.ts';
import type { FileProperties } from '../../workers/inspectUpload.ts';
import { files, type FileRow } from './tables.ts';

/** The storage prefix of a file's content and its cached page images. */
export function getStoragePrefix(fileId: string): string {
  return `${fileId.slice(0, 2)}/${fileId}`;
}

/** Writes the content before the row, so that no row refers to a missing object. */
export async function storeFile(
  { database, fileStorage, clock, orgId, userId }: MemberContext,
  properties: FileProperties & { name: string },
  content: Uint8Array | Readable,
): Promise<FileRow> {
  const id = randomUUID();
  await fileStorage.write(`${getStoragePrefix(id)}/content`, content, properties.sizeBytes);
  return getOnlyRow(
    await database
      .insert(files)
      .values({ ...properties, id, orgId, uploaderId: userId, createdAt: clock.now() })
      .returning(),
  );
}

export async function openFile({ fileStorage }: AppContext, fileId: string): Promise<Readable> {
  const stream = await fileStorage.read(`${getStoragePrefix(fileId)}/content`);
  if (!stream) throw new Error(`The content of file ${fileId} is missing from storage`);
  return stream;
}

export async function readFileBytes(context: AppContext, fileId: string): Promise<Buffer> {
  return buffer(await openFile(context, fileId));
}

/**
 * Marks files as in use. Throws FILE_UNKNOWN unless the caller uploaded each one, which keeps a
 * user from reading another record's file by attaching its id.
 */
export async function claimUploads(
  { database, clock, orgId, userId }: MemberContext,
  fileIds: string[],
): Promise<FileRow[]> {
  if (fileIds.length === 0) return [];
  const rows = await database
    .update(files)
    .set({ claimedAt: clock.now() })
    .where(and(inArray(files.id, fileIds), eq(files.orgId, orgId), eq(files.uploaderId, userId)))
    .returning();
  if (rows.length !== new Set(fileIds).size)
    throw new AppError('FILE_UNKNOWN', { field: 'fileIds' });
  return rows;
}
