import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { getOnlyRow } from '../../database/queries.ts';
import { createSearchKey } from '../../text/searchKey.ts';
import { findOrCreateUser } from '../accounts/findOrCreateUser.ts';
import type { Recipient } from '../accounts/recipient.ts';
import { users } from '../accounts/tables.ts';
import { createWorkCalendar } from '../attendance/createWorkCalendar.ts';
import { generateJoinCode } from './joinCode.ts';
import { memberships, organisations, units } from './tables.ts';

export const DEFAULT_TIME_ZONE = 'Asia/Vientiane';

export interface NewOrganisation {
  name: string;
  timeZone: string;
  admin: Recipient;
  /** Applied only if the admin's account has no name yet. */
  adminName: string;
}

export interface CreatedOrganisation {
  orgId: string;
  joinCode: string;
  rootUnitId: string;
  adminId: string;
}

/** Creates an organisation with a root unit headed by its first admin. No route calls this. */
export function createOrganisation(
  { database, clock }: Pick<AppContext, 'database' | 'clock'>,
  { name, timeZone, admin, adminName }: NewOrganisation,
): Promise<CreatedOrganisation> {
  return database.transaction(async database => {
    const now = clock.now();
    const searchKey = createSearchKey(name);
    if (await database.$count(organisations, eq(organisations.searchKey, searchKey))) {
      throw new Error(`An organisation with the name "${name}" already exists`);
    }

    const { id: adminId, displayName } = await findOrCreateUser({ database, clock }, admin);
    if (!displayName) {
      await database
        .update(users)
        .set({ displayName: adminName, searchKey: createSearchKey(adminName) })
        .where(eq(users.id, adminId));
    }
    const { id: orgId, joinCode } = getOnlyRow(
      await database
        .insert(organisations)
        .values({ name, searchKey, timeZone, joinCode: generateJoinCode(), createdAt: now })
        .returning(),
    );
    const { id: rootUnitId } = getOnlyRow(
      await database.insert(units).values({ orgId, name, headUserId: adminId }).returning(),
    );
    await database.insert(memberships).values({
      userId: adminId,
      orgId,
      unitId: rootUnitId,
      role: 'admin',
      status: 'active',
      requestedAt: now,
      activatedAt: now,
    });
    await createWorkCalendar(database, orgId, now.getUTCFullYear());
    return { orgId, joinCode, rootUnitId, adminId };
  });
}
