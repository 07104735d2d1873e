import { lt } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { AppContext } from '../../context.ts';
import { getSessionCutoff } from './credentials.ts';
import { deleteSessions } from './sessions.ts';
import { sessions, signInCodes } from './tables.ts';

/** Codes are kept for a day because the daily request limit counts them. */
export async function removeExpiredSignInRecords(context: AppContext): Promise<void> {
  const now = context.clock.now();
  const codeCutoff = DateTime.fromJSDate(now).minus({ days: 1 }).toJSDate();
  await context.database.delete(signInCodes).where(lt(signInCodes.createdAt, codeCutoff));
  await deleteSessions(context, lt(sessions.lastSeenAt, getSessionCutoff(now)));
}
