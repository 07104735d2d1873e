import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { AppError, requireFound } from '../../errors.ts';
import { users } from '../accounts/tables.ts';
import { revokeAppointmentsOfMember } from '../appointments/changeAppointments.ts';
import { removeFromAllGroups } from '../chat/groups.ts';
import { removeMemberFromMeetings } from '../meetings/lifecycle.ts';
import {
  isActiveMember,
  listUserIdsWithRole,
  publishMembershipChange,
} from '../organisations/members.ts';
import type { Assignment } from '../organisations/schemas.ts';
import { memberships, units } from '../organisations/tables.ts';
import { assertUnitsExist } from '../organisations/units.ts';
import { cancelSignRequestsOfMember } from '../signatures/manageSignRequest.ts';
import { changeHierarchy } from './changeHierarchy.ts';
import { countOpenDocuments, handOverDocuments } from './handover.ts';
import type { MemberDetail } from './schemas.ts';

function isMembershipOf(orgId: string, userId: string): SQL | undefined {
  return and(isActiveMember(orgId), eq(memberships.userId, userId));
}

function isUnitHeadedBy(orgId: string, userId: string): SQL | undefined {
  return and(eq(units.orgId, orgId), eq(units.headUserId, userId));
}

export async function getMemberDetail(
  context: MemberContext,
  userId: string,
): Promise<MemberDetail> {
  const { database, orgId } = context;
  const [member] = await database
    .select({
      id: users.id,
      displayName: users.displayName,
      contact: sql<string>`coalesce(${users.phone}, ${users.email})`,
      role: memberships.role,
      position: memberships.position,
      unit: { id: units.id, name: units.name },
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(units, eq(units.id, memberships.unitId))
    .where(isMembershipOf(orgId, userId));
  const headedUnits = await database
    .select({ name: units.name })
    .from(units)
    .where(isUnitHeadedBy(orgId, userId))
    .orderBy(units.name);
  return {
    ...requireFound(member),
    headedUnitNames: headedUnits.map(unit => unit.name),
    openDocumentCount: await countOpenDocuments(context, userId),
  };
}

/** Throws NOT_FOUND for a non-member, and LAST_ADMIN if `changes` would leave no admin. */
async function updateMembership(
  context: MemberContext,
  userId: string,
  changes: Partial<typeof memberships.$inferInsert>,
): Promise<void> {
  const { database, orgId } = context;
  const [membership] = await database
    .update(memberships)
    .set(changes)
    .where(isMembershipOf(orgId, userId))
    .returning({ id: memberships.id });
  requireFound(membership);
  if ((await listUserIdsWithRole(context, orgId, 'admin')).length === 0)
    throw new AppError('LAST_ADMIN');
  await publishMembershipChange(context, orgId, userId);
}

async function vacateHeadedUnits(
  { database, orgId }: MemberContext,
  userId: string,
): Promise<void> {
  await database.update(units).set({ headUserId: null }).where(isUnitHeadedBy(orgId, userId));
}

/** The role `member` can neither head a unit nor have a deputy, so a demotion to it ends both. */
export function updateMember(
  context: MemberContext,
  userId: string,
  assignment: Assignment,
): Promise<void> {
  return changeHierarchy(context, async context => {
    await assertUnitsExist(context, [assignment.unitId], 'unitId');
    await updateMembership(context, userId, assignment);
    if (assignment.role !== 'member') return;
    await vacateHeadedUnits(context, userId);
    await revokeAppointmentsOfMember(context, userId, ['principalId']);
  });
}

/**
 * Ends everything that a removed member is responsible for. Each area that assigns work to
 * members adds its clean-up here. `changeHierarchy` then reassigns approvals and route steps.
 */
async function releaseResponsibilities(
  context: MemberContext,
  userId: string,
  successorId: string | null,
): Promise<void> {
  await handOverDocuments(context, userId, successorId);
  await cancelSignRequestsOfMember(context, userId);
  await vacateHeadedUnits(context, userId);
  await revokeAppointmentsOfMember(context, userId, ['principalId', 'deputyId']);
  await removeMemberFromMeetings(context, userId, successorId);
  await removeFromAllGroups(context, context.orgId, userId);
}

/** `successorId` may be null only if the member has no open documents. */
export function removeMember(
  context: MemberContext,
  userId: string,
  successorId: string | null,
): Promise<void> {
  return changeHierarchy(context, async context => {
    await updateMembership(context, userId, { status: 'removed', removedAt: context.clock.now() });
    await releaseResponsibilities(context, userId, successorId);
  });
}
