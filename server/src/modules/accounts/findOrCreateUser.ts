import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { getOnlyRow } from '../../database/queries.ts';
import type { Recipient } from './recipient.ts';
import type { User } from './schemas.ts';
import { users } from './tables.ts';

export async function findOrCreateUser(
  { database, clock }: Pick<AppContext, 'database' | 'clock'>,
  { channel, address }: Recipient,
): Promise<User> {
  await database
    .insert(users)
    .values({ [channel]: address, createdAt: clock.now() })
    .onConflictDoNothing();
  return getOnlyRow(await database.select().from(users).where(eq(users[channel], address)));
}
