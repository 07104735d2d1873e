import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { AppContext, MemberContext } from '../../context.ts';
import { afterCommit } from '../../database/transaction.ts';
import { AppError } from '../../errors.ts';
import { memberships, type Role } from './tables.ts';

export function isActiveMember(orgId: string): SQL {
  return sql`(${memberships.orgId} = ${orgId} and ${memberships.status} = 'active')`;
}

export async function listUserIdsWithRole(
  { database }: AppContext,
  orgId: string,
  role: Role,
): Promise<string[]> {
  const rows = await database
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(isActiveMember(orgId), eq(memberships.role, role)));
  return rows.map(row => row.userId);
}

/** Returns those of `userIds` who are active members of the organisation. */
export async function filterActiveMemberIds(
  { database, orgId }: Pick<MemberContext, 'database' | 'orgId'>,
  userIds: string[],
): Promise<string[]> {
  const rows = await database
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(isActiveMember(orgId), inArray(memberships.userId, userIds)));
  return rows.map(row => row.userId);
}

/** Throws MEMBER_UNKNOWN, naming `field`, unless every user is an active member. */
export async function assertMembersExist(
  context: MemberContext,
  userIds: string[],
  field: string,
): Promise<void> {
  const memberIds = await filterActiveMemberIds(context, userIds);
  if (memberIds.length !== new Set(userIds).size) throw new AppError('MEMBER_UNKNOWN', { field });
}

/** Tells the user and the organisation's admins to reload memberships. */
export async function publishMembershipChange(
  context: AppContext,
  orgId: string,
  userId: string,
): Promise<void> {
  const adminIds = await listUserIdsWithRole(context, orgId, 'admin');
  afterCommit(context, ({ realtime }) =>
    realtime.emitToUsers([userId, ...adminIds], 'membership:changed', { orgId }),
  );
}
