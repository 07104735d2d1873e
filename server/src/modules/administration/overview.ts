import { and, countDistinct, eq, isNotNull } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { getOnlyRow } from '../../database/queries.ts';
import { registers } from '../documents/tables.ts';
import { routingSteps } from '../forwarding/tables.ts';
import { generateJoinCode } from '../organisations/joinCode.ts';
import { countJoinRequests } from '../organisations/joinRequests.ts';
import { isActiveMember } from '../organisations/members.ts';
import { memberships, organisations, units } from '../organisations/tables.ts';
import type { Overview } from './schemas.ts';

export async function getOverview(context: MemberContext): Promise<Overview> {
  const { database, orgId } = context;
  const [organisationRows, ruleRows, joinRequestCount] = await Promise.all([
    database
      .select({
        joinCode: organisations.joinCode,
        memberCount: database.$count(memberships, isActiveMember(orgId)),
        unitCount: database.$count(units, eq(units.orgId, orgId)),
        headedUnitCount: database.$count(
          units,
          and(eq(units.orgId, orgId), isNotNull(units.headUserId)),
        ),
        registerCount: database.$count(registers, eq(registers.orgId, orgId)),
      })
      .from(organisations)
      .where(eq(organisations.id, orgId)),
    database
      .select({ routingRuleCount: countDistinct(routingSteps.fromUnitId) })
      .from(routingSteps)
      .where(eq(routingSteps.orgId, orgId)),
    countJoinRequests(context),
  ]);
  return { ...getOnlyRow(organisationRows), ...getOnlyRow(ruleRows), joinRequestCount };
}

/** Requests that were made with the previous code stay pending. */
export async function rotateJoinCode({
  database,
  orgId,
}: MemberContext): Promise<{ joinCode: string }> {
  const joinCode = generateJoinCode();
  await database.update(organisations).set({ joinCode }).where(eq(organisations.id, orgId));
  return { joinCode };
}
