import { desc, eq, sql } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import type { OwnMembership } from './schemas.ts';
import { memberships, organisations, units } from './tables.ts';

/** Returns one membership per organisation: the open one or, failing that, the latest. */
export function listOwnMemberships({ database, userId }: UserContext): Promise<OwnMembership[]> {
  return database
    .selectDistinctOn([organisations.name, memberships.orgId], {
      id: memberships.id,
      orgId: memberships.orgId,
      orgName: organisations.name,
      timeZone: organisations.timeZone,
      status: memberships.status,
      role: memberships.role,
      position: memberships.position,
      unitId: memberships.unitId,
      unitName: units.name,
      isUnitHead: sql<boolean>`exists (select from ${units} headed where headed.org_id = ${memberships.orgId} and headed.head_user_id = ${memberships.userId})`,
      requestedAt: memberships.requestedAt,
    })
    .from(memberships)
    .innerJoin(organisations, eq(organisations.id, memberships.orgId))
    .leftJoin(units, eq(units.id, memberships.unitId))
    .where(eq(memberships.userId, userId))
    .orderBy(
      organisations.name,
      memberships.orgId,
      desc(sql`${memberships.status} in ('pending', 'active')`),
      desc(memberships.requestedAt),
    );
}
