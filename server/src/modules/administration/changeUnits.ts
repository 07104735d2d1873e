import { and, arrayContains, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { getDatabaseError, getOnlyRow } from '../../database/queries.ts';
import { AppError, requireFound } from '../../errors.ts';
import { limits } from '../../limits.ts';
import { createSearchKey } from '../../text/searchKey.ts';
import { documents } from '../documents/tables.ts';
import { isOpenForwardThroughUnit } from '../forwarding/conditions.ts';
import { forwards } from '../forwarding/tables.ts';
import {
  assertMembersExist,
  isActiveMember,
  publishMembershipChange,
} from '../organisations/members.ts';
import type { Unit } from '../organisations/schemas.ts';
import { memberships, units } from '../organisations/tables.ts';
import { listUnits } from '../organisations/units.ts';
import { changeHierarchy } from './changeHierarchy.ts';
import type { UnitFields } from './schemas.ts';
import { countSubtreeLevels, indexUnits, listUnitPath, type UnitsById } from './unitTree.ts';

const FOREIGN_KEY_VIOLATION = '23503';

/** Checks that `fields` keep the units a tree. `unit` is absent for a unit that is being created. */
function assertValidPlacement(
  unitsById: UnitsById,
  { name, parentUnitId }: UnitFields,
  unit?: Unit,
): void {
  const field = 'parentUnitId';
  const isRoot = unit?.parentUnitId === null;
  if (parentUnitId === null && !isRoot) throw new AppError('FIELD_REQUIRED', { field });
  if (parentUnitId !== null && !unitsById.has(parentUnitId))
    throw new AppError('UNIT_UNKNOWN', { field });

  const ancestors = listUnitPath(unitsById, parentUnitId);
  if (ancestors.some(ancestor => ancestor.id === unit?.id))
    throw new AppError('UNIT_CYCLE', { field });
  const levelCount = ancestors.length + (unit ? countSubtreeLevels(unitsById, unit.id) : 1);
  if (levelCount > limits.unitTreeDepth)
    throw new AppError('UNIT_TREE_TOO_DEEP', { field, maximum: limits.unitTreeDepth });

  const siblings = [...unitsById.values()].filter(
    other => other.parentUnitId === parentUnitId && other.id !== unit?.id,
  );
  if (siblings.some(sibling => createSearchKey(sibling.name) === createSearchKey(name)))
    throw new AppError('UNIT_NAME_TAKEN', { field: 'name' });
}

/** A head never has the role `member`, so such a member is promoted to `approver`. */
async function promoteHead(context: MemberContext, headUserId: string): Promise<void> {
  const { database, orgId } = context;
  await assertMembersExist(context, [headUserId], 'headUserId');
  await database
    .update(memberships)
    .set({ role: 'approver' })
    .where(
      and(
        isActiveMember(orgId),
        eq(memberships.userId, headUserId),
        eq(memberships.role, 'member'),
      ),
    );
  await publishMembershipChange(context, orgId, headUserId);
}

export function createUnit(context: MemberContext, fields: UnitFields): Promise<{ id: string }> {
  return changeHierarchy(context, async context => {
    const { database, orgId } = context;
    assertValidPlacement(indexUnits(await listUnits(context)), fields);
    if (fields.headUserId) await promoteHead(context, fields.headUserId);
    return getOnlyRow(
      await database
        .insert(units)
        .values({ ...fields, orgId })
        .returning({ id: units.id }),
    );
  });
}

/** Renames or moves a unit, or changes its head. */
export function updateUnit(
  context: MemberContext,
  unitId: string,
  fields: UnitFields,
): Promise<{ id: string }> {
  return changeHierarchy(context, async context => {
    const unitsById = indexUnits(await listUnits(context));
    const unit = requireFound(unitsById.get(unitId));
    assertValidPlacement(unitsById, fields, unit);
    if (fields.headUserId) await promoteHead(context, fields.headUserId);
    if (unit.head && unit.head.id !== fields.headUserId)
      await publishMembershipChange(context, context.orgId, unit.head.id);
    await context.database.update(units).set(fields).where(eq(units.id, unitId));
    return { id: unitId };
  });
}

function isForeignKeyViolation(error: unknown): boolean {
  return getDatabaseError(error)?.code === FOREIGN_KEY_VIOLATION;
}

/** Deletes a unit that no record refers to, together with its own routing rule. */
export function deleteUnit(context: MemberContext, unitId: string): Promise<void> {
  return changeHierarchy(context, async ({ database, orgId }) => {
    const [unit] = await database
      .delete(units)
      .where(and(eq(units.id, unitId), eq(units.orgId, orgId)))
      .returning()
      .catch(error => {
        throw isForeignKeyViolation(error) ? new AppError('UNIT_IN_USE') : error;
      });
    const isRoot = requireFound(unit).parentUnitId === null;

    // No foreign key covers these references. Counting them after the DELETE includes those
    // from any transaction whose `assertUnitsExist` lock it waited for.
    const documentCount = await database.$count(
      documents,
      and(eq(documents.orgId, orgId), arrayContains(documents.accessUnitIds, [unitId])),
    );
    const forwardCount = await database.$count(forwards, isOpenForwardThroughUnit(orgId, unitId));
    if (isRoot || documentCount + forwardCount > 0) throw new AppError('UNIT_IN_USE');
  });
}
