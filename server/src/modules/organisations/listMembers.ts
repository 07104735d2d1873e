import { and, eq, like, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { MemberContext } from '../../context.ts';
import { buildPage, decodeCursor, nameCursorSchema, type Page } from '../../pagination.ts';
import { createContainsPattern } from '../../text/searchKey.ts';
import { users } from '../accounts/tables.ts';
import { isAppointmentActive } from '../appointments/conditions.ts';
import { actingAppointments } from '../appointments/tables.ts';
import { isActiveMember } from './members.ts';
import type { Member, MemberQuery } from './schemas.ts';
import { memberships, units } from './tables.ts';

const deputies = alias(users, 'deputies');

/** The organisation's directory, ordered by name. */
export async function listMembers(
  { database, orgId, today }: MemberContext,
  query: MemberQuery,
): Promise<Page<Member>> {
  const after = decodeCursor(query.cursor, nameCursorSchema);
  const rows = await database
    .select({
      id: users.id,
      displayName: users.displayName,
      role: memberships.role,
      position: memberships.position,
      unitId: units.id,
      unitName: units.name,
      deputy: { id: deputies.id, displayName: deputies.displayName },
      endDate: actingAppointments.endDate,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(units, eq(units.id, memberships.unitId))
    .leftJoin(
      actingAppointments,
      and(eq(actingAppointments.principalId, users.id), isAppointmentActive(orgId, today)),
    )
    .leftJoin(deputies, eq(deputies.id, actingAppointments.deputyId))
    .where(
      and(
        isActiveMember(orgId),
        query.search ? like(users.searchKey, createContainsPattern(query.search)) : undefined,
        query.unitId ? eq(memberships.unitId, query.unitId) : undefined,
        after && sql`(${users.displayName}, ${users.id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(users.displayName, users.id)
    .limit(query.limit + 1);

  const members = rows.map(({ deputy, endDate, ...member }) => ({
    ...member,
    acting: deputy && endDate ? { deputy, endDate } : null,
  }));
  return buildPage(members, query.limit, member => [member.displayName, member.id]);
}
