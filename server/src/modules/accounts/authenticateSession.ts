import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { getPreparedQuery } from '../../database/queries.ts';
import { AppError } from '../../errors.ts';
import type { ActiveMembership } from '../organisations/memberContext.ts';
import { memberships, organisations } from '../organisations/tables.ts';
import { getSessionCutoff, hashToken } from './credentials.ts';
import { sessions } from './tables.ts';

export interface AuthenticatedSession {
  id: string;
  userId: string;
  /** Null unless the user is an active member of the requested organisation. */
  membership: ActiveMembership | null;
}

const LAST_SEEN_RESOLUTION_MS = 60 * 60 * 1000;

/** Reads the session and the membership of `orgId` in one round trip. Neither is ever cached. */
export async function authenticateSession(
  { database, clock }: AppContext,
  token: string | undefined,
  orgId?: string,
): Promise<AuthenticatedSession> {
  if (!token) throw new AppError('UNAUTHENTICATED');
  const query = getPreparedQuery(database, 'authenticateSession', () =>
    database
      .select({
        id: sessions.id,
        userId: sessions.userId,
        lastSeenAt: sessions.lastSeenAt,
        unitId: memberships.unitId,
        role: memberships.role,
        timeZone: organisations.timeZone,
      })
      .from(sessions)
      .leftJoin(
        memberships,
        and(
          eq(memberships.userId, sessions.userId),
          eq(memberships.orgId, sql.placeholder('orgId')),
          eq(memberships.status, 'active'),
        ),
      )
      .leftJoin(organisations, eq(organisations.id, memberships.orgId))
      .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
  );
  const [row] = await query.execute({ tokenHash: hashToken(token), orgId: orgId ?? null });
  const now = clock.now();
  if (!row || row.lastSeenAt < getSessionCutoff(now)) throw new AppError('UNAUTHENTICATED');

  const { id, userId, unitId, role, timeZone } = row;
  if (now.getTime() - row.lastSeenAt.getTime() > LAST_SEEN_RESOLUTION_MS) {
    await database.update(sessions).set({ lastSeenAt: now }).where(eq(sessions.id, id));
  }
  const membership =
    orgId && unitId && role && timeZone ? { userId, orgId, unitId, role, timeZone } : null;
  return { id, userId, membership };
}
