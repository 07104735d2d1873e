import { and, desc, eq, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { MemberContext } from '../../context.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../pagination.ts';
import { dateSchema } from '../../schemas.ts';
import { users } from '../accounts/tables.ts';
import { isAppointmentActive } from './conditions.ts';
import type { Appointment } from './schemas.ts';
import { actingAppointments } from './tables.ts';

const principals = alias(users, 'principals');
const deputies = alias(users, 'deputies');
const dateCursorSchema = z.tuple([dateSchema, z.uuid()]);

function selectAppointments(
  { database, orgId, userId, role, today }: MemberContext,
  condition: SQL | undefined,
) {
  const { id, principalId, deputyId, startDate, endDate, revokedAt } = actingAppointments;
  return database
    .select({
      id,
      principal: { id: principals.id, displayName: principals.displayName },
      deputy: { id: deputies.id, displayName: deputies.displayName },
      startDate,
      endDate,
      status: sql<Appointment['status']>`case
        when ${revokedAt} is not null then 'revoked'
        when ${endDate} < ${today} then 'ended'
        when ${startDate} > ${today} then 'upcoming'
        else 'active'
      end`,
      canRevoke: sql<boolean>`${revokedAt} is null and ${endDate} >= ${today} and (${principalId} = ${userId} or ${role} = 'admin')`,
    })
    .from(actingAppointments)
    .innerJoin(principals, eq(principals.id, principalId))
    .innerJoin(deputies, eq(deputies.id, deputyId))
    .where(and(eq(actingAppointments.orgId, orgId), condition))
    .orderBy(desc(endDate), desc(id));
}

/** Lists the caller's own appointments or, for an admin, everyone's. The latest end date is first. */
export async function listAppointments(
  context: MemberContext,
  { cursor, limit }: PageQuery,
): Promise<Page<Appointment>> {
  const { id, principalId, deputyId, endDate } = actingAppointments;
  const before = decodeCursor(cursor, dateCursorSchema);
  const isVisible =
    context.role === 'admin'
      ? undefined
      : or(eq(principalId, context.userId), eq(deputyId, context.userId));
  const rows = await selectAppointments(
    context,
    and(isVisible, before && sql`(${endDate}, ${id}) < (${before[0]}, ${before[1]})`),
  ).limit(limit + 1);
  return buildPage(rows, limit, row => [row.endDate, row.id]);
}

/** Every member may see who acts for whom today. */
export function listActiveAppointments(context: MemberContext): Promise<Appointment[]> {
  return selectAppointments(context, isAppointmentActive(context.orgId, context.today));
}
