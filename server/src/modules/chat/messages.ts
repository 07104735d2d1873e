import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { getPreparedQuery } from '../../database/queries.ts';
import { requireFound } from '../../errors.ts';
import { users } from '../accounts/tables.ts';
import { canReadDocument } from '../documents/access.ts';
import type { DocumentSummary } from '../documents/schemas.ts';
import { documentSummaryColumns } from '../documents/summaryColumns.ts';
import { documents } from '../documents/tables.ts';
import { files, type FileRow } from '../files/tables.ts';
import { getReadableMessage, isOwnMemberRow } from './access.ts';
import type { Message, MessagePage, MessageParams, MessageQuery } from './schemas.ts';
import { conversationMembers, conversations, messages } from './tables.ts';

export interface MessageRow {
  message: typeof messages.$inferSelect;
  senderName: string;
  file: FileRow | null;
}

/** The result is the same for every member, so it names no shared document. */
export function buildMessage(orgId: string, { message, senderName, file }: MessageRow): Message {
  const { id, conversationId, sequence, text, lang } = message;
  return {
    id,
    conversationId,
    sequence,
    text,
    lang,
    sender: { id: message.senderId, displayName: senderName },
    file: file && {
      id: file.id,
      name: file.name,
      mime: file.mime,
      sizeBytes: file.sizeBytes,
      pageCount: file.pageCount,
      hasSignatures: file.hasSignatures,
      fileUrl: `/orgs/${orgId}/conversations/${conversationId}/messages/${id}/file`,
    },
    hasDocument: message.documentId !== null,
    sentAt: message.sentAt.toISOString(),
  };
}

export function selectMessageRows({ database }: Pick<MemberContext, 'database'>) {
  return database
    .select({ message: messages, senderName: users.displayName, file: files })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .leftJoin(files, eq(files.id, messages.fileId));
}

/** Sequences have no gaps, so a page is a closed index range whatever the conversation's length. */
export async function listMessages(
  context: MemberContext,
  conversationId: string,
  { before = Infinity, limit }: MessageQuery,
): Promise<MessagePage> {
  const { database, orgId } = context;
  const [bounds] = await database
    .select({
      joinedSequence: conversationMembers.joinedSequence,
      lastSequence: conversations.lastSequence,
    })
    .from(conversations)
    .innerJoin(conversationMembers, isOwnMemberRow(context))
    .where(eq(conversations.id, conversationId));
  const { joinedSequence, lastSequence } = requireFound(bounds);
  const endSequence = Math.min(before, lastSequence + 1);
  const startSequence = Math.max(endSequence - limit, joinedSequence + 1);

  const query = getPreparedQuery(database, 'listMessages', () =>
    selectMessageRows(context)
      .where(
        and(
          eq(messages.conversationId, sql.placeholder('conversationId')),
          sql`${messages.sequence} >= ${sql.placeholder('startSequence')}`,
          lt(messages.sequence, sql.placeholder('endSequence')),
        ),
      )
      .orderBy(desc(messages.sequence)),
  );
  const rows = await query.execute({ conversationId, startSequence, endSequence });
  return {
    messages: rows.map(row => buildMessage(orgId, row)),
    hasOlder: startSequence > joinedSequence + 1,
  };
}

export async function getMessageFile(
  context: MemberContext,
  params: MessageParams,
): Promise<FileRow> {
  const { fileId } = await getReadableMessage(context, params);
  const [file] = await context.database
    .select()
    .from(files)
    .where(eq(files.id, requireFound(fileId)));
  return requireFound(file);
}

/** Sharing a document grants no access to it: a reader without access gets null. */
export async function getSharedDocument(
  context: MemberContext,
  params: MessageParams,
): Promise<{ document: DocumentSummary | null }> {
  const { documentId } = await getReadableMessage(context, params);
  const [document = null] = await context.database
    .select(documentSummaryColumns)
    .from(documents)
    .where(and(eq(documents.id, requireFound(documentId)), canReadDocument(context)));
  return { document };
}
