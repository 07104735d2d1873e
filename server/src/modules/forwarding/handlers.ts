import { and, eq, inArray, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { afterCommit } from '../../database/transaction.ts';
import { listDeputyIds, publishTaskRemoval } from '../appointments/deputies.ts';
import { grantReadAccess, lockReadableDocument } from '../documents/access.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import {
  filterActiveMemberIds,
  isActiveMember,
  listUserIdsWithRole,
} from '../organisations/members.ts';
import { memberships, units } from '../organisations/tables.ts';
import { isForwardOpen } from './conditions.ts';
import { forwardHandlers, forwards, type ForwardRow } from './tables.ts';

type ForwardPosition = Pick<ForwardRow, 'routeSnapshot' | 'stepIndex' | 'toUnitId' | 'toUserId'>;

interface UnitStaff {
  /** The unit's head and its secretariat members. */
  officerIds: string[];
  memberIds: string[];
}
type StaffByUnitId = ReadonlyMap<string, UnitStaff>;

function getHoldingUnitId({ routeSnapshot, stepIndex, toUnitId }: ForwardPosition): string | null {
  return routeSnapshot[stepIndex]?.unitId ?? toUnitId;
}

async function loadStaff(
  { database, orgId }: MemberContext,
  positions: ForwardPosition[],
): Promise<StaffByUnitId> {
  const unitIds = [...new Set(positions.flatMap(position => getHoldingUnitId(position) ?? []))];
  const rows = await database
    .select({
      unitId: units.id,
      headUserId: units.headUserId,
      memberIds: sql<string[]>`array_remove(array_agg(${memberships.userId}), null)`,
      secretariatIds: sql<
        string[] | null
      >`array_agg(${memberships.userId}) filter (where ${memberships.role} = 'secretariat')`,
    })
    .from(units)
    .leftJoin(memberships, and(eq(memberships.unitId, units.id), isActiveMember(orgId)))
    .where(inArray(units.id, unitIds))
    .groupBy(units.id);
  return new Map(
    rows.map(({ unitId, headUserId, memberIds, secretariatIds }) => {
      const officerIds = new Set(secretariatIds);
      if (headUserId) officerIds.add(headUserId);
      return [unitId, { officerIds: [...officerIds], memberIds }];
    }),
  );
}

/** A route step needs officers. A recipient unit without any is represented by all its members. */
function resolveHandlerIds(position: ForwardPosition, staffByUnitId: StaffByUnitId): string[] {
  const unitId = getHoldingUnitId(position);
  if (unitId === null) return position.toUserId ? [position.toUserId] : [];
  const { officerIds = [], memberIds = [] } = staffByUnitId.get(unitId) ?? {};
  const isRouteStep = position.stepIndex < position.routeSnapshot.length;
  return isRouteStep || officerIds.length > 0 ? officerIds : memberIds;
}

/** Returns the members who would hold a forward at `position`. It is empty for an unstaffed unit. */
export async function listHandlerIds(
  context: MemberContext,
  position: ForwardPosition,
): Promise<string[]> {
  return resolveHandlerIds(position, await loadStaff(context, [position]));
}

/** Removes the handlers of the forwards `forwardIds` and returns them. */
export async function releaseHandlers(
  context: MemberContext,
  forwardIds: string[],
): Promise<string[]> {
  const rows = await context.database
    .delete(forwardHandlers)
    .where(inArray(forwardHandlers.forwardId, forwardIds))
    .returning();
  const handlerIds = rows.map(row => row.userId);
  await publishTaskRemoval(context, handlerIds);
  return handlerIds;
}

/** Stores `handlerIds`, lets them read the document, and notifies the new ones and their deputies. */
export async function assignHandlers(
  context: MemberContext,
  forward: ForwardRow,
  handlerIds: string[],
  alreadyNotifiedIds: string[] = [],
): Promise<void> {
  const { id: forwardId, orgId, documentId } = forward;
  await context.database
    .insert(forwardHandlers)
    .values(handlerIds.map(userId => ({ forwardId, userId })));
  await grantReadAccess(context, documentId, handlerIds);

  const newHandlerIds = handlerIds.filter(userId => !alreadyNotifiedIds.includes(userId));
  await notifyUsers(context, [...newHandlerIds, ...(await listDeputyIds(context, newHandlerIds))], {
    orgId,
    documentId,
    kind: forward.status === 'routing' ? 'forward_to_route' : 'forward_delivered',
    actorId: forward.fromUserId,
  });
}

async function reassignForward(
  context: MemberContext,
  forward: ForwardRow,
  handlerIds: string[],
): Promise<void> {
  const { id: documentId, orgId, status } = await lockReadableDocument(context, forward.documentId);
  // Archiving takes only the document's lock, so the forward may have been cancelled since.
  if (status === 'archived') return;
  const previousIds = await releaseHandlers(context, [forward.id]);
  await assignHandlers(context, forward, handlerIds, previousIds);
  afterCommit(context, async context => {
    const userIds = await filterActiveMemberIds({ ...context, orgId }, [
      ...previousIds,
      ...handlerIds,
    ]);
    context.realtime.emitToUsers(userIds, 'document:status', { orgId, documentId, status });
  });
}

/** Gives each open forward to the current staff of its unit or, if none is left, to the admins. */
export async function reassignOpenForwards(context: MemberContext): Promise<void> {
  const { database, orgId } = context;
  const rows = await database
    .select({ forward: forwards, previousIds: sql<string[]>`array_agg(${forwardHandlers.userId})` })
    .from(forwards)
    .innerJoin(forwardHandlers, eq(forwardHandlers.forwardId, forwards.id))
    .where(and(eq(forwards.orgId, orgId), isForwardOpen))
    .groupBy(forwards.id);
  const staffByUnitId = await loadStaff(
    context,
    rows.map(row => row.forward),
  );
  const adminIds = await listUserIdsWithRole(context, orgId, 'admin');

  for (const { forward, previousIds } of rows) {
    const staffIds = resolveHandlerIds(forward, staffByUnitId);
    const handlerIds = staffIds.length > 0 ? staffIds : adminIds;
    const isUnchanged =
      handlerIds.length === previousIds.length && handlerIds.every(id => previousIds.includes(id));
    if (!isUnchanged) await reassignForward(context, forward, handlerIds);
  }
}

/** Removes the document's open forwards from every inbox. The caller holds the document's lock. */
export async function cancelOpenForwards(
  context: MemberContext,
  documentId: string,
): Promise<void> {
  const rows = await context.database
    .update(forwards)
    .set({ status: 'cancelled' })
    .where(and(eq(forwards.documentId, documentId), isForwardOpen))
    .returning({ id: forwards.id });
  await releaseHandlers(
    context,
    rows.map(row => row.id),
  );
}
