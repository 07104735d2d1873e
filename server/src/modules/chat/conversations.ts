import { and, desc, eq, ne, not, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { MemberContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { getOnlyRow, getPreparedQuery } from '../../database/queries.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { AppError, requireFound } from '../../errors.ts';
import { buildPage, decodeCursor, timeCursorSchema, type Page } from '../../pagination.ts';
import { createContainsPattern } from '../../text/searchKey.ts';
import { users } from '../accounts/tables.ts';
import { readerPlaceholders } from '../documents/access.ts';
import { files } from '../files/tables.ts';
import { assertMembersExist } from '../organisations/members.ts';
import { acceptsMessages, isOwnMemberRow, isVisibleMessage } from './access.ts';
import { buildMessage } from './messages.ts';
import type { Conversation, ConversationQuery } from './schemas.ts';
import { conversationMembers, conversations, messages } from './tables.ts';
import { unreadCount } from './unread.ts';

const peerRows = alias(conversationMembers, 'peer_rows');
const peers = alias(users, 'peers');

const { placeholder } = sql;

/** Selects the caller's conversations that match `condition`, most recent first. */
function selectConversations(database: Database, condition: SQL | undefined) {
  const { userId } = readerPlaceholders;
  const isMemberRow = sql`member.conversation_id = ${conversations.id}`;
  return database
    .select({
      id: conversations.id,
      isGroup: conversations.isGroup,
      title: sql<string>`coalesce(${conversations.name}, ${peers.displayName})`,
      ownerId: conversations.ownerId,
      listedAt: conversations.listedAt,
      readSequence: conversationMembers.readSequence,
      unreadCount,
      canSend: acceptsMessages,
      memberCount: sql<number>`(select count(*)::int from ${conversationMembers} member where ${isMemberRow})`,
      peerReadSequence: sql<number>`(
        select coalesce(max(member.read_sequence), 0) from ${conversationMembers} member
        where ${isMemberRow} and member.user_id <> ${userId}
      )`,
      message: messages,
      senderName: users.displayName,
      file: files,
    })
    .from(conversations)
    .innerJoin(conversationMembers, isOwnMemberRow(readerPlaceholders))
    .leftJoin(
      peerRows,
      and(
        not(conversations.isGroup),
        eq(peerRows.conversationId, conversations.id),
        ne(peerRows.userId, userId),
      ),
    )
    .leftJoin(peers, eq(peers.id, peerRows.userId))
    .leftJoin(messages, and(isVisibleMessage, eq(messages.sequence, conversations.lastSequence)))
    .leftJoin(users, eq(users.id, messages.senderId))
    .leftJoin(files, eq(files.id, messages.fileId))
    .where(condition)
    .orderBy(desc(conversations.listedAt), desc(conversations.id));
}

type ConversationRow = Awaited<ReturnType<typeof selectConversations>>[number];

function buildConversation(
  orgId: string,
  { message, senderName, file, ...conversation }: ConversationRow,
): Conversation {
  const lastMessage =
    message && buildMessage(orgId, { message, senderName: senderName ?? '', file });
  return { ...conversation, lastMessage };
}

/** A one-to-one conversation is listed from its first message. */
export async function listConversations(
  { database, orgId, userId }: MemberContext,
  { cursor, limit, search }: ConversationQuery,
): Promise<Page<Conversation>> {
  const [listedAt = 'infinity', id = null] = decodeCursor(cursor, timeCursorSchema) ?? [];
  const query = getPreparedQuery(database, 'listConversations', () =>
    selectConversations(
      database,
      and(
        sql`(${conversations.isGroup} or ${conversations.lastSequence} > 0)`,
        sql`coalesce(${conversations.searchKey}, ${peers.searchKey}) like ${placeholder('pattern')}`,
        sql`(${conversations.listedAt}, ${conversations.id}) < (${placeholder('listedAt')}, ${placeholder('id')})`,
      ),
    ).limit(placeholder('limit')),
  );
  const pattern = createContainsPattern(search);
  const rows = await query.execute({ orgId, userId, pattern, listedAt, id, limit: limit + 1 });
  return buildPage(
    rows.map(row => buildConversation(orgId, row)),
    limit,
    row => [row.listedAt, row.id],
  );
}

/** Throws NOT_FOUND unless the caller is a member. */
export async function getConversation(
  { database, orgId, userId }: MemberContext,
  conversationId: string,
): Promise<Conversation> {
  const query = getPreparedQuery(database, 'getConversation', () =>
    selectConversations(database, eq(conversations.id, placeholder('conversationId'))),
  );
  const [row] = await query.execute({ orgId, userId, conversationId });
  return buildConversation(orgId, requireFound(row));
}

/** Returns the one conversation of the caller and `peerId`, creating it if necessary. */
export function openDirectConversation(
  memberContext: MemberContext,
  peerId: string,
): Promise<Conversation> {
  return runInTransaction(memberContext, async context => {
    const { database, clock, orgId, userId } = context;
    if (peerId === userId) throw new AppError('VALIDATION_FAILED', { field: 'userId' });
    await assertMembersExist(context, [peerId], 'userId');

    const memberIds = [userId, peerId].sort();
    const pairKey = memberIds.join(':');
    const { id } = getOnlyRow(
      await database
        .insert(conversations)
        .values({ orgId, pairKey, isGroup: false, listedAt: clock.now() })
        // Unlike DO NOTHING, an update returns the existing row.
        .onConflictDoUpdate({
          target: [conversations.orgId, conversations.pairKey],
          set: { pairKey },
        })
        .returning(),
    );
    await database
      .insert(conversationMembers)
      .values(memberIds.map(memberId => ({ conversationId: id, userId: memberId })))
      .onConflictDoNothing();
    return getConversation(context, id);
  });
}
