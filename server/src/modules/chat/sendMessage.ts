import { and, eq, sql } from 'drizzle-orm';
import type { AppContext, UserContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { getDatabaseError, getPreparedQuery } from '../../database/queries.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { AppError } from '../../errors.ts';
import { users } from '../accounts/tables.ts';
import { getReadableDocument } from '../documents/access.ts';
import { claimUploads } from '../files/fileStore.ts';
import type { FileRow } from '../files/tables.ts';
import { sendPush } from '../notifications/sendPush.ts';
import { loadMemberContext } from '../organisations/memberContext.ts';
import { acceptsMessages, activeMemberIds } from './access.ts';
import { getConversation } from './conversations.ts';
import { detectLanguage } from './detectLanguage.ts';
import { buildMessage, selectMessageRows } from './messages.ts';
import type { Message, NewMessage } from './schemas.ts';
import { conversations, messages } from './tables.ts';

interface StoredMessage {
  message: Message;
  memberIds: string[];
}

const { placeholder } = sql;

/** One statement checks access, takes the next sequence, inserts and selects the recipients. */
function buildInsertQuery(database: Database) {
  const conversation = database.$with('conversation').as(
    database
      .update(conversations)
      .set({
        lastSequence: sql`${conversations.lastSequence} + 1`,
        listedAt: sql`${placeholder('sentAt')}`,
      })
      .where(
        and(
          eq(conversations.id, placeholder('conversationId')),
          eq(conversations.orgId, placeholder('orgId')),
          sql`${placeholder('senderId')}::uuid = any(${activeMemberIds})`,
          acceptsMessages,
        ),
      )
      .returning({
        id: conversations.id,
        sequence: conversations.lastSequence,
        memberIds: activeMemberIds.as('member_ids'),
      }),
  );
  // The values follow the order of the columns in `messages`.
  const insertion = database.$with('insertion').as(
    database.insert(messages).select(sql`
      select ${placeholder('id')}::uuid, ${conversation.id}, ${conversation.sequence},
        ${placeholder('senderId')}::uuid, ${placeholder('text')}::text, ${placeholder('lang')}::text,
        ${placeholder('fileId')}::uuid, ${placeholder('documentId')}::uuid, ${placeholder('sentAt')}::timestamptz
      from ${conversation}`),
  );
  return database
    .with(conversation, insertion)
    .select({
      sequence: conversation.sequence,
      memberIds: conversation.memberIds,
      senderName: users.displayName,
    })
    .from(conversation)
    .innerJoin(users, eq(users.id, placeholder('senderId')));
}

async function insertMessage(
  context: UserContext,
  newMessage: NewMessage,
  file: FileRow | null,
): Promise<StoredMessage> {
  const { database, clock, userId } = context;
  const { orgId, conversationId, clientId, text, documentId = null } = newMessage;
  const values = {
    id: clientId,
    conversationId,
    senderId: userId,
    text,
    lang: detectLanguage(text ?? ''),
    fileId: file?.id ?? null,
    documentId,
    sentAt: clock.now(),
  };
  const query = getPreparedQuery(database, 'insertMessage', () => buildInsertQuery(database));
  const [row] = await query.execute({ ...values, orgId });
  if (!row) {
    // These throw NOT_FOUND for a non-member, which leaves only one other cause.
    await getConversation(await loadMemberContext(context, orgId, userId), conversationId);
    throw new AppError('RECIPIENT_LEFT');
  }
  const { sequence, senderName, memberIds } = row;
  return {
    message: buildMessage(orgId, { message: { ...values, sequence }, senderName, file }),
    memberIds,
  };
}

async function insertMessageWithAttachment(
  userContext: UserContext,
  newMessage: NewMessage,
): Promise<StoredMessage> {
  const { orgId, fileId, documentId } = newMessage;
  return runInTransaction(
    await loadMemberContext(userContext, orgId, userContext.userId),
    async context => {
      if (documentId) await getReadableDocument(context, documentId);
      const [file = null] = await claimUploads(context, fileId ? [fileId] : []);
      return insertMessage(context, newMessage, file);
    },
  );
}

function publishMessage(
  context: AppContext,
  orgId: string,
  { message, memberIds }: StoredMessage,
): void {
  context.realtime.emitToUsers(memberIds, 'message:new', { orgId, message });
  const recipientIds = memberIds.filter(userId => userId !== message.sender.id);
  sendPush(context, recipientIds, 'message', { orgId, conversationId: message.conversationId });
}

function isDuplicateId(error: unknown): boolean {
  return getDatabaseError(error)?.constraint === 'messages_pkey';
}

async function findSentMessage(
  context: UserContext,
  { orgId, conversationId, clientId }: NewMessage,
): Promise<Message | undefined> {
  const [row] = await selectMessageRows(context).where(
    and(
      eq(messages.id, clientId),
      eq(messages.senderId, context.userId),
      eq(messages.conversationId, conversationId),
    ),
  );
  return row && buildMessage(orgId, row);
}

/** Stores the message, then broadcasts it. A resent `clientId` returns the original and emits nothing. */
export async function sendMessage(context: UserContext, newMessage: NewMessage): Promise<Message> {
  const hasAttachment = Boolean(newMessage.fileId ?? newMessage.documentId);
  if (!newMessage.text && !hasAttachment) throw new AppError('FIELD_REQUIRED', { field: 'text' });

  try {
    const stored = hasAttachment
      ? await insertMessageWithAttachment(context, newMessage)
      : await insertMessage(context, newMessage, null);
    publishMessage(context, newMessage.orgId, stored);
    return stored.message;
  } catch (error) {
    if (!isDuplicateId(error) && !(error instanceof AppError)) throw error;
    // A replay returns the original success even if the message would now be refused.
    const original = await findSentMessage(context, newMessage);
    if (original) return original;
    throw error instanceof AppError ? error : new AppError('IDEMPOTENCY_KEY_REUSED');
  }
}
