import type { Schema } from '../types/api';

export type UnitNode = Schema<'Unit'> & { depth: number };

/** Orders units so that each follows its parent. With `search`, lists only the matches, unindented. */
export function flattenUnitTree(units: Schema<'Unit'>[], search = ''): UnitNode[] {
  const foldText = (text: string): string => text.normalize('NFKC').toLowerCase().trim();
  const searchKey = foldText(search);
  if (searchKey)
    return units
      .filter(unit => foldText(unit.name).includes(searchKey))
      .map(unit => ({ ...unit, depth: 0 }));

  const childrenByParentId = new Map<string | null, Schema<'Unit'>[]>();
  for (const unit of units)
    childrenByParentId.set(unit.parentUnitId, [
      ...(childrenByParentId.get(unit.parentUnitId) ?? []),
      unit,
    ]);

  function listDescendants(parentId: string | null, depth: number): UnitNode[] {
    return (childrenByParentId.get(parentId) ?? []).flatMap(unit => [
      { ...unit, depth },
      ...listDescendants(unit.id, depth + 1),
    ]);
  }
  return listDescendants(null, 0);
}
