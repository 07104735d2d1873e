import { and, eq } from 'drizzle-orm';
import { getLocalDate } from '../../clock.ts';
import type { AppContext, MemberContext } from '../../context.ts';
import { requireFound } from '../../errors.ts';
import { isActiveMember } from './members.ts';
import { memberships, organisations, units } from './tables.ts';

export type ActiveMembership = Pick<
  MemberContext,
  'userId' | 'orgId' | 'unitId' | 'role' | 'timeZone'
>;

export function createMemberContext(
  context: AppContext,
  membership: ActiveMembership,
): MemberContext {
  return {
    ...context,
    ...membership,
    today: getLocalDate(context.clock.now(), membership.timeZone),
  };
}

/** Builds a member's context outside an HTTP request. Throws NOT_FOUND for a non-member. */
export async function loadMemberContext(
  context: AppContext,
  orgId: string,
  userId: string,
): Promise<MemberContext> {
  const [row] = await context.database
    .select({ unitId: units.id, role: memberships.role, timeZone: organisations.timeZone })
    .from(memberships)
    .innerJoin(units, eq(units.id, memberships.unitId))
    .innerJoin(organisations, eq(organisations.id, memberships.orgId))
    .where(and(isActiveMember(orgId), eq(memberships.userId, userId)));
  return createMemberContext(context, { ...requireFound(row), orgId, userId });
}
