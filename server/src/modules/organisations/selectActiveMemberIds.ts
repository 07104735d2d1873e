import { and, inArray } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { isActiveMember } from './members.ts';
import { memberships } from './tables.ts';

/** Returns those of `userIds` who are active members of the organisation. */
export async function selectActiveMemberIds(
  { database, orgId }: Pick<MemberContext, 'database' | 'orgId'>,
  userIds: string[],
): Promise<string[]> {
  const rows = await database
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(isActiveMember(orgId), inArray(memberships.userId, userIds)));
  return rows.map(row => row.userId);
}
