import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { AppError, requireFound } from '../../errors.ts';
import type { Unit } from '../organisations/schemas.ts';
import { listUnits } from '../organisations/units.ts';

export interface ReportScope {
  /** One or more whole subtrees. The root of each has a `parentUnitId` of null. */
  units: Unit[];
  isWholeOrganisation: boolean;
}

/** Returns the units among `roots` and below them, each once. */
export function listSubtrees(units: Unit[], roots: Unit[]): Unit[] {
  const subtree = new Set(roots);
  // Iteration also visits the children that are added during it.
  for (const parent of subtree) {
    for (const unit of units) if (unit.parentUnitId === parent.id) subtree.add(unit);
  }
  return units.filter(unit => subtree.has(unit));
}

/**
 * An admin sees the organisation, and a head their units and those below. Throws FORBIDDEN for
 * anyone else, and NOT_FOUND for a `unitId` that the caller may not see.
 */
export async function getReportScope(
  context: MemberContext,
  unitId?: string,
): Promise<ReportScope> {
  const allUnits = await listUnits(context);
  const visibleUnits =
    context.role === 'admin'
      ? allUnits
      : listSubtrees(
          allUnits,
          allUnits.filter(unit => unit.head?.id === context.userId),
        );
  if (visibleUnits.length === 0) throw new AppError('FORBIDDEN');

  const units = unitId
    ? listSubtrees(visibleUnits, [requireFound(visibleUnits.find(unit => unit.id === unitId))])
    : visibleUnits;
  const unitIds = new Set<string | null>(units.map(unit => unit.id));
  return {
    units: units.map(unit =>
      unitIds.has(unit.parentUnitId) ? unit : { ...unit, parentUnitId: null },
    ),
    isWholeOrganisation: units.length === allUnits.length,
  };
}

/** The whole organisation includes former members who no longer have a unit. */
export function isInScope({ units, isWholeOrganisation }: ReportScope, unitId: SQLWrapper): SQL {
  if (isWholeOrganisation) return sql`true`;
  return sql`${unitId} = any(${sql.param(units.map(unit => unit.id))}::uuid[])`;
}
