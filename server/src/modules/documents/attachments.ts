import { and, eq, isNull, notInArray, sql } from 'drizzle-orm';
import type { AppContext, MemberContext } from '../../context.ts';
import { requireFound } from '../../errors.ts';
import { claimUploads } from '../files/fileStore.ts';
import { files, type FileRow } from '../files/tables.ts';
import { canReadDocument } from './access.ts';
import type { Attachment } from './schemas.ts';
import { attachments, documents, type DocumentRow } from './tables.ts';

/** Returns current and superseded files. The caller has checked access to `document`. */
export async function listAttachments(
  { database }: AppContext,
  document: DocumentRow,
): Promise<Attachment[]> {
  const rows = await database
    .select()
    .from(attachments)
    .innerJoin(files, eq(files.id, attachments.fileId))
    .where(eq(attachments.documentId, document.id))
    .orderBy(attachments.position, attachments.createdAt);
  return rows.map(({ attachments: attachment, files: file }) => ({
    ...file,
    fileUrl: `/orgs/${document.orgId}/documents/${document.id}/files/${file.id}`,
    isSuperseded: attachment.supersededAt !== null,
    createdAt: attachment.createdAt,
  }));
}

export async function getAttachedFile(
  context: MemberContext,
  documentId: string,
  fileId: string,
): Promise<FileRow> {
  const [row] = await context.database
    .select({ file: files })
    .from(attachments)
    .innerJoin(files, eq(files.id, attachments.fileId))
    .innerJoin(documents, eq(documents.id, attachments.documentId))
    .where(
      and(
        eq(attachments.documentId, documentId),
        eq(attachments.fileId, fileId),
        canReadDocument(context),
      ),
    );
  return requireFound(row).file;
}

/**
 * Makes `fileIds` the document's current files, in that order. A dropped file of a registered
 * document stays as an earlier version. That of a draft is detached, so later readers never see it.
 */
export async function setAttachments(
  context: MemberContext,
  document: DocumentRow,
  fileIds: string[],
): Promise<void> {
  const { database, clock } = context;
  const uniqueFileIds = [...new Set(fileIds)];
  const attachedIds = (await listAttachments(context, document)).map(attachment => attachment.id);
  await claimUploads(
    context,
    uniqueFileIds.filter(fileId => !attachedIds.includes(fileId)),
  );

  const isDropped = and(
    eq(attachments.documentId, document.id),
    isNull(attachments.supersededAt),
    notInArray(attachments.fileId, uniqueFileIds),
  );
  if (document.registeredAt)
    await database.update(attachments).set({ supersededAt: clock.now() }).where(isDropped);
  else await database.delete(attachments).where(isDropped);

  if (uniqueFileIds.length === 0) return;
  await database
    .insert(attachments)
    .values(
      uniqueFileIds.map((fileId, position) => ({
        documentId: document.id,
        fileId,
        position,
        createdAt: clock.now(),
      })),
    )
    .onConflictDoUpdate({
      target: [attachments.documentId, attachments.fileId],
      set: { position: sql`excluded.position`, supersededAt: null },
    });
}
