import { and, eq, gt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { requireFound } from '../../errors.ts';
import { memberships } from '../organisations/tables.ts';
import type { MessageParams } from './schemas.ts';
import { conversationMembers, conversations, messages } from './tables.ts';

/** Matches the caller's row of `conversationMembers`, in a query that includes `conversations`. */
export function isOwnMemberRow(user: Record<'orgId' | 'userId', string | SQLWrapper>): SQL {
  return sql`(
    ${conversationMembers.conversationId} = ${conversations.id}
    and ${conversationMembers.userId} = ${user.userId}
    and ${conversations.orgId} = ${user.orgId}
  )`;
}

/** Matches the messages that the joined row of `conversationMembers` may read. */
export const isVisibleMessage = and(
  eq(messages.conversationId, conversationMembers.conversationId),
  gt(messages.sequence, conversationMembers.joinedSequence),
);

/** The members of the enclosing query's conversation who are still active in its organisation. */
export const activeMemberIds = sql<string[]>`array(
  select member.user_id from ${conversationMembers} member
  where member.conversation_id = ${conversations}.id and exists (
    select from ${memberships} membership
    where membership.user_id = member.user_id
      and membership.org_id = ${conversations}.org_id
      and membership.status = 'active'
  )
)`;

export const acceptsMessages = sql<boolean>`(${conversations.isGroup} or cardinality(${activeMemberIds}) = 2)`;

/** Throws NOT_FOUND unless the caller may read the message. */
export async function getReadableMessage(
  context: MemberContext,
  { conversationId, messageId }: MessageParams,
) {
  const [row] = await context.database
    .select({ message: messages })
    .from(conversations)
    .innerJoin(conversationMembers, isOwnMemberRow(context))
    .innerJoin(messages, isVisibleMessage)
    .where(and(eq(conversations.id, conversationId), eq(messages.id, messageId)));
  return requireFound(row).message;
}
