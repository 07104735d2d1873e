import { and, eq, inArray } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { AppError } from '../../errors.ts';
import { users } from '../accounts/tables.ts';
import type { Unit } from './schemas.ts';
import { units } from './tables.ts';

export function listUnits({ database, orgId }: MemberContext): Promise<Unit[]> {
  return database
    .select({
      id: units.id,
      name: units.name,
      parentUnitId: units.parentUnitId,
      head: { id: users.id, displayName: users.displayName },
    })
    .from(units)
    .leftJoin(users, eq(users.id, units.headUserId))
    .where(eq(units.orgId, orgId))
    .orderBy(units.name);
}

/**
 * Throws UNIT_UNKNOWN, naming `field`, unless every unit belongs to the organisation.
 * The row locks keep the units from being deleted before the transaction ends.
 */
export async function assertUnitsExist(
  { database, orgId }: MemberContext,
  unitIds: string[],
  field: string,
): Promise<void> {
  const rows = await database
    .select({ id: units.id })
    .from(units)
    .where(and(eq(units.orgId, orgId), inArray(units.id, unitIds)))
    .for('key share');
  if (rows.length !== new Set(unitIds).size) throw new AppError('UNIT_UNKNOWN', { field });
}
