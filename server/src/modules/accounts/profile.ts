import { eq } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { getOnlyRow } from '../../database/queries.ts';
import { createSearchKey } from '../../text/searchKey.ts';
import { listOwnMemberships } from '../organisations/listOwnMemberships.ts';
import type { Account, ProfileUpdate, User } from './schemas.ts';
import { users } from './tables.ts';

export async function getUser({ database, userId }: UserContext): Promise<User> {
  return getOnlyRow(await database.select().from(users).where(eq(users.id, userId)));
}

export async function getAccount(context: UserContext): Promise<Account> {
  return { user: await getUser(context), memberships: await listOwnMemberships(context) };
}

export async function updateProfile(
  { database, userId }: UserContext,
  profile: ProfileUpdate,
): Promise<User> {
  const searchKey = createSearchKey(profile.displayName);
  return getOnlyRow(
    await database
      .update(users)
      .set({ ...profile, searchKey })
      .where(eq(users.id, userId))
      .returning(),
  );
}
