import { and, between, eq, ne, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { getOnlyRow, getPreparedQuery } from '../../database/queries.ts';
import { afterCommit, runInTransaction } from '../../database/transaction.ts';
import { requireFound } from '../../errors.ts';
import { readerPlaceholders } from '../documents/access.ts';
import { activeMemberIds, isOwnMemberRow } from './access.ts';
import { conversationMembers, conversations, messages } from './tables.ts';

/** Only this many of a conversation's newest messages are examined. A badge shows at most 99+. */
const UNREAD_WINDOW = 100;

const { readSequence, joinedSequence } = conversationMembers;

/** Counts others' unread messages for the joined rows of `conversations` and `conversationMembers`. */
export const unreadCount = sql<number>`(
  select count(*)::int from ${messages} unread
  where unread.conversation_id = ${conversations.id}
    and unread.sequence > greatest(${readSequence}, ${joinedSequence}, ${conversations.lastSequence} - ${sql.raw(String(UNREAD_WINDOW))})
    and unread.sequence <= ${conversations.lastSequence}
    and unread.sender_id <> ${conversationMembers.userId}
)`;

export async function countUnreadMessages({
  database,
  orgId,
  userId,
}: MemberContext): Promise<number> {
  const query = getPreparedQuery(database, 'countUnreadMessages', () =>
    database
      .select({ count: sql<number>`coalesce(sum(${unreadCount}), 0)::int` })
      .from(conversations)
      .innerJoin(conversationMembers, isOwnMemberRow(readerPlaceholders))
      .where(sql`${conversations.lastSequence} > ${readSequence}`),
  );
  return getOnlyRow(await query.execute({ orgId, userId })).count;
}

/** Moves the caller's read position forward, and tells the senders of the newly read messages. */
export function markAsRead(
  memberContext: MemberContext,
  conversationId: string,
  requestedSequence: number,
): Promise<void> {
  return runInTransaction(memberContext, async context => {
    const { database, orgId, userId } = context;
    const [row] = await database
      .select({
        previousSequence: readSequence,
        lastSequence: conversations.lastSequence,
        memberIds: activeMemberIds,
      })
      .from(conversations)
      .innerJoin(conversationMembers, isOwnMemberRow(context))
      .where(eq(conversations.id, conversationId))
      .for('no key update', { of: conversationMembers });
    const { previousSequence, lastSequence, memberIds } = requireFound(row);
    const sequence = Math.max(previousSequence, Math.min(requestedSequence, lastSequence));

    await database
      .update(conversationMembers)
      .set({ readSequence: sequence })
      .where(
        and(
          eq(conversationMembers.conversationId, conversationId),
          eq(conversationMembers.userId, userId),
        ),
      );
    const senders = await database
      .selectDistinct({ id: messages.senderId })
      .from(messages)
      .where(
        and(
          eq(messages.conversationId, conversationId),
          between(
            messages.sequence,
            Math.max(previousSequence, sequence - UNREAD_WINDOW) + 1,
            sequence,
          ),
          ne(messages.senderId, userId),
        ),
      );
    const senderIds = senders.map(sender => sender.id).filter(id => memberIds.includes(id));
    const unreadMessageCount = await countUnreadMessages(context);

    afterCommit(context, ({ realtime }) => {
      const event = { orgId, conversationId, sequence };
      realtime.emitToUsers(senderIds, 'message:read', event);
      realtime.emitToUsers([userId], 'conversation:read', { ...event, unreadMessageCount });
    });
  });
}
