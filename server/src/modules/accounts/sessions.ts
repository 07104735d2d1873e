import { and, desc, eq, gte, type SQL } from 'drizzle-orm';
import type { AppContext, UserContext } from '../../context.ts';
import { afterCommit, runInTransaction } from '../../database/transaction.ts';
import { AppError } from '../../errors.ts';
import { getSessionCutoff } from './credentials.ts';
import type { DeviceSession } from './schemas.ts';
import { sessions } from './tables.ts';

/** Deletes the matching sessions, disconnects their sockets and returns their count. */
export function deleteSessions(context: AppContext, condition: SQL | undefined): Promise<number> {
  return runInTransaction(context, async context => {
    const rows = await context.database
      .delete(sessions)
      .where(condition)
      .returning({ id: sessions.id });
    afterCommit(context, ({ realtime }) =>
      rows.forEach(({ id }) => realtime.disconnectSession(id)),
    );
    return rows.length;
  });
}

export async function revokeSession(context: UserContext, sessionId: string): Promise<void> {
  const deletedCount = await deleteSessions(
    context,
    and(eq(sessions.id, sessionId), eq(sessions.userId, context.userId)),
  );
  if (deletedCount === 0) throw new AppError('NOT_FOUND');
}

export async function listSessions(
  { database, clock, userId }: UserContext,
  currentSessionId: string,
): Promise<DeviceSession[]> {
  const rows = await database
    .select({ id: sessions.id, deviceName: sessions.deviceName, lastSeenAt: sessions.lastSeenAt })
    .from(sessions)
    .where(
      and(eq(sessions.userId, userId), gte(sessions.lastSeenAt, getSessionCutoff(clock.now()))),
    )
    .orderBy(desc(sessions.lastSeenAt));
  return rows.map(row => ({ ...row, isCurrent: row.id === currentSessionId }));
}
