import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { requireFound } from '../../errors.ts';
import { claimUploads } from '../files/fileStore.ts';
import { files, type FileRow } from '../files/tables.ts';
import { isInvited } from './access.ts';
import { meetingFiles, meetingInvitees, meetings } from './tables.ts';

/** Returns the meeting's files in order, or none if the caller is not invited. */
export async function listAgendaFiles(
  context: MemberContext,
  meetingId: string,
): Promise<FileRow[]> {
  const rows = await context.database
    .select({ file: files })
    .from(meetings)
    .innerJoin(meetingInvitees, and(isInvited(context), eq(meetings.id, meetingId)))
    .innerJoin(meetingFiles, eq(meetingFiles.meetingId, meetings.id))
    .innerJoin(files, eq(files.id, meetingFiles.fileId))
    .orderBy(meetingFiles.position);
  return rows.map(row => row.file);
}

export async function getAgendaFile(
  context: MemberContext,
  meetingId: string,
  fileId: string,
): Promise<FileRow> {
  const agendaFiles = await listAgendaFiles(context, meetingId);
  return requireFound(agendaFiles.find(file => file.id === fileId));
}

/** Makes `fileIds` the meeting's files, in that order, and returns whether they changed. */
export async function setAgendaFiles(
  context: MemberContext,
  meetingId: string,
  fileIds: string[],
): Promise<boolean> {
  const { database } = context;
  const uniqueIds = [...new Set(fileIds)];
  const currentIds = (await listAgendaFiles(context, meetingId)).map(file => file.id);
  if (uniqueIds.join() === currentIds.join()) return false;

  await claimUploads(
    context,
    uniqueIds.filter(fileId => !currentIds.includes(fileId)),
  );
  await database.delete(meetingFiles).where(eq(meetingFiles.meetingId, meetingId));
  if (uniqueIds.length > 0)
    await database
      .insert(meetingFiles)
      .values(uniqueIds.map((fileId, position) => ({ meetingId, fileId, position })));
  return true;
}
