import { and, eq, sql } from 'drizzle-orm';
import type { AppContext, MemberContext } from '../../context.ts';
import { getOnlyRow } from '../../database/queries.ts';
import { afterCommit, runInTransaction } from '../../database/transaction.ts';
import { AppError, requireFound } from '../../errors.ts';
import { limits } from '../../limits.ts';
import { createSearchKey } from '../../text/searchKey.ts';
import { users } from '../accounts/tables.ts';
import { assertMembersExist, isActiveMember } from '../organisations/members.ts';
import { memberships, units } from '../organisations/tables.ts';
import { activeMemberIds, isOwnMemberRow } from './access.ts';
import { getConversation } from './conversations.ts';
import type { Conversation, ConversationMember, NewGroup } from './schemas.ts';
import { conversationMembers, conversations } from './tables.ts';

type Group = typeof conversations.$inferSelect;

async function listMemberIds({ database }: AppContext, group: Group): Promise<string[]> {
  const rows = await database
    .select({ memberIds: activeMemberIds })
    .from(conversations)
    .where(eq(conversations.id, group.id));
  return getOnlyRow(rows).memberIds;
}

function publishChange(context: AppContext, { id, orgId }: Group, userIds: string[]): void {
  afterCommit(context, ({ realtime }) =>
    realtime.emitToUsers(userIds, 'conversation:changed', { orgId, conversationId: id }),
  );
}

/** Locks the user's groups, or only `conversationId`, against concurrent sends and changes. */
async function lockGroups(
  { database }: AppContext,
  user: { orgId: string; userId: string },
  conversationId?: string,
): Promise<Group[]> {
  const rows = await database
    .select({ group: conversations })
    .from(conversations)
    .innerJoin(conversationMembers, isOwnMemberRow(user))
    .where(
      and(
        eq(conversations.isGroup, true),
        conversationId ? eq(conversations.id, conversationId) : undefined,
      ),
    )
    .orderBy(conversations.id)
    .for('no key update', { of: conversations });
  return rows.map(row => row.group);
}

/** Throws NOT_FOUND unless `conversationId` is a group of the caller. */
function changeGroup(
  memberContext: MemberContext,
  conversationId: string,
  change: (context: MemberContext, group: Group) => Promise<void>,
): Promise<void> {
  return runInTransaction(memberContext, async context => {
    const [group] = await lockGroups(context, context, conversationId);
    await change(context, requireFound(group));
  });
}

async function insertMembers(
  context: MemberContext,
  group: Group,
  userIds: string[],
): Promise<void> {
  await assertMembersExist(context, userIds, 'memberIds');
  await context.database
    .insert(conversationMembers)
    .values(
      userIds.map(userId => ({
        conversationId: group.id,
        userId,
        joinedSequence: group.lastSequence,
      })),
    )
    .onConflictDoNothing();
  const memberIds = await listMemberIds(context, group);
  if (memberIds.length > limits.groupMemberCount)
    throw new AppError('TOO_MANY_ITEMS', { field: 'memberIds', maximum: limits.groupMemberCount });
  publishChange(context, group, memberIds);
}

/** When the owner goes, the longest-standing member takes over. */
async function deleteMember(context: AppContext, group: Group, userId: string): Promise<void> {
  const { database } = context;
  const isInGroup = eq(conversationMembers.conversationId, group.id);
  publishChange(context, group, await listMemberIds(context, group));
  await database
    .delete(conversationMembers)
    .where(and(isInGroup, eq(conversationMembers.userId, userId)));
  if (group.ownerId !== userId) return;

  const successor = database
    .select({ userId: conversationMembers.userId })
    .from(conversationMembers)
    .where(isInGroup)
    .orderBy(conversationMembers.joinedSequence, conversationMembers.userId)
    .limit(1);
  await database
    .update(conversations)
    .set({ ownerId: sql`${successor}` })
    .where(eq(conversations.id, group.id));
}

export function createGroup(
  memberContext: MemberContext,
  { name, memberIds }: NewGroup,
): Promise<Conversation> {
  return runInTransaction(memberContext, async context => {
    const { database, clock, orgId, userId } = context;
    const group = getOnlyRow(
      await database
        .insert(conversations)
        .values({
          orgId,
          name,
          searchKey: createSearchKey(name),
          isGroup: true,
          ownerId: userId,
          listedAt: clock.now(),
        })
        .returning(),
    );
    await insertMembers(context, group, [userId, ...memberIds]);
    return getConversation(context, group.id);
  });
}

export function renameGroup(
  memberContext: MemberContext,
  conversationId: string,
  name: string,
): Promise<void> {
  return changeGroup(memberContext, conversationId, async (context, group) => {
    await context.database
      .update(conversations)
      .set({ name, searchKey: createSearchKey(name) })
      .where(eq(conversations.id, group.id));
    publishChange(context, group, await listMemberIds(context, group));
  });
}

export function addGroupMembers(
  memberContext: MemberContext,
  conversationId: string,
  memberIds: string[],
): Promise<void> {
  return changeGroup(memberContext, conversationId, (context, group) =>
    insertMembers(context, group, memberIds),
  );
}

/** Anyone may remove themselves. Only the owner may remove another member. */
export function removeGroupMember(
  memberContext: MemberContext,
  conversationId: string,
  userId: string,
): Promise<void> {
  return changeGroup(memberContext, conversationId, async (context, group) => {
    if (userId !== context.userId && group.ownerId !== context.userId)
      throw new AppError('FORBIDDEN');
    await deleteMember(context, group, userId);
  });
}

/**
 * Takes a user who leaves the organisation `orgId` out of its groups, in the caller's transaction.
 * Their messages and one-to-one conversations stay for the other members.
 */
export function removeFromAllGroups(
  appContext: AppContext,
  orgId: string,
  userId: string,
): Promise<void> {
  return runInTransaction(appContext, async context => {
    for (const group of await lockGroups(context, { orgId, userId }))
      await deleteMember(context, group, userId);
  });
}

export async function listConversationMembers(
  context: MemberContext,
  conversationId: string,
): Promise<ConversationMember[]> {
  const members = await context.database
    .select({
      id: users.id,
      displayName: users.displayName,
      position: memberships.position,
      unitName: units.name,
    })
    .from(conversationMembers)
    .innerJoin(users, eq(users.id, conversationMembers.userId))
    .innerJoin(
      conversations,
      and(
        eq(conversations.id, conversationMembers.conversationId),
        eq(conversations.orgId, context.orgId),
      ),
    )
    .innerJoin(memberships, and(eq(memberships.userId, users.id), isActiveMember(context.orgId)))
    .innerJoin(units, eq(units.id, memberships.unitId))
    .where(eq(conversations.id, conversationId))
    .orderBy(users.displayName, users.id);
  if (!members.some(member => member.id === context.userId)) throw new AppError('NOT_FOUND');
  return members;
}
