import { and, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { MemberContext } from '../../context.ts';
import { AppError, requireFound } from '../../errors.ts';
import { runWithExclusiveHierarchyLock } from '../administration/hierarchyLock.ts';
import { isActiveMember } from '../organisations/members.ts';
import { memberships, units } from '../organisations/tables.ts';
import { assertUnitsExist } from '../organisations/units.ts';
import type { RoutingRule, StaffedStep, StepFields } from './schemas.ts';
import { routingSteps } from './tables.ts';

const fromUnits = alias(units, 'from_units');

/** Lists the rules by unit name, optionally only those that match `condition`. */
export async function listRoutingRules(
  { database, orgId }: MemberContext,
  condition?: SQL,
): Promise<RoutingRule[]> {
  const rows = await database
    .select({
      fromUnitId: routingSteps.fromUnitId,
      fromUnitName: fromUnits.name,
      unitId: routingSteps.unitId,
      unitName: units.name,
      label: routingSteps.label,
      isStaffed: sql<boolean>`${units.headUserId} is not null or exists (
        select from ${memberships}
        where ${isActiveMember(orgId)} and ${memberships.unitId} = ${units.id} and ${memberships.role} = 'secretariat'
      )`,
    })
    .from(routingSteps)
    .innerJoin(fromUnits, eq(fromUnits.id, routingSteps.fromUnitId))
    .innerJoin(units, eq(units.id, routingSteps.unitId))
    .where(and(eq(routingSteps.orgId, orgId), condition))
    .orderBy(fromUnits.name, routingSteps.position);

  const rulesByUnitId = new Map<string, RoutingRule>();
  for (const { fromUnitId, fromUnitName, ...step } of rows) {
    const rule = rulesByUnitId.get(fromUnitId) ?? { fromUnitId, fromUnitName, steps: [] };
    rule.steps.push(step);
    rulesByUnitId.set(fromUnitId, rule);
  }
  return [...rulesByUnitId.values()];
}

/** Returns the steps of the rule for the caller's own unit. No steps means direct delivery. */
export async function getOwnRoute(context: MemberContext): Promise<StaffedStep[]> {
  const [rule] = await listRoutingRules(context, eq(routingSteps.fromUnitId, context.unitId));
  return rule?.steps ?? [];
}

/** Replaces the rule of `fromUnitId`. Empty `steps` delete it. */
export function saveRoutingRule(
  context: MemberContext,
  fromUnitId: string,
  steps: StepFields[],
): Promise<void> {
  return runWithExclusiveHierarchyLock(context, async context => {
    const { database, orgId } = context;
    const [fromUnit] = await database
      .select({ id: units.id })
      .from(units)
      .where(and(eq(units.id, fromUnitId), eq(units.orgId, orgId)));
    requireFound(fromUnit);
    const unitIds = steps.map(step => step.unitId);
    if (new Set(unitIds).size < unitIds.length)
      throw new AppError('ROUTE_STEP_REPEATED', { field: 'steps' });
    await assertUnitsExist(context, unitIds, 'steps');

    await database.delete(routingSteps).where(eq(routingSteps.fromUnitId, fromUnitId));
    if (steps.length > 0)
      await database
        .insert(routingSteps)
        .values(steps.map((step, position) => ({ ...step, orgId, fromUnitId, position })));
  });
}
