import { and, inArray } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { afterCommit } from '../../database/transaction.ts';
import { isAppointmentActive } from './conditions.ts';
import { actingAppointments } from './tables.ts';

/** Returns the members who act today for any of `principalIds`. */
export async function listDeputyIds(
  { database, orgId, today }: MemberContext,
  principalIds: string[],
): Promise<string[]> {
  const rows = await database
    .select({ deputyId: actingAppointments.deputyId })
    .from(actingAppointments)
    .where(
      and(inArray(actingAppointments.principalId, principalIds), isAppointmentActive(orgId, today)),
    );
  return rows.map(row => row.deputyId);
}

/**
 * Call this when a task leaves `principalIds`. Their deputies lose read access with it and so miss
 * `document:status`: `membership:changed` makes them reload instead.
 */
export async function publishTaskRemoval(
  context: MemberContext,
  principalIds: (string | null)[],
): Promise<void> {
  const { orgId } = context;
  const deputyIds = await listDeputyIds(
    context,
    principalIds.filter(id => id !== null),
  );
  afterCommit(context, ({ realtime }) =>
    realtime.emitToUsers(deputyIds, 'membership:changed', { orgId }),
  );
}
