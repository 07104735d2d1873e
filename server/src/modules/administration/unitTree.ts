import type { Unit } from '../organisations/schemas.ts';

export type UnitsById = ReadonlyMap<string, Unit>;

export function indexUnits(units: Unit[]): UnitsById {
  return new Map(units.map(unit => [unit.id, unit]));
}

/** Returns the unit `unitId` and its ancestors, lowest first. */
export function listUnitPath(unitsById: UnitsById, unitId: string | null): Unit[] {
  const unit = unitId === null ? undefined : unitsById.get(unitId);
  return unit ? [unit, ...listUnitPath(unitsById, unit.parentUnitId)] : [];
}

/** Counts the levels of the subtree rooted at `unitId`. A leaf has 1. */
export function countSubtreeLevels(unitsById: UnitsById, unitId: string): number {
  const distances = [...unitsById.keys()].map(id =>
    listUnitPath(unitsById, id).findIndex(unit => unit.id === unitId),
  );
  return Math.max(...distances) + 1;
}
