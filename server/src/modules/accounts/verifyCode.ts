import { randomBytes, timingSafeEqual } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { AppError } from '../../errors.ts';
import { hashCode, hashToken } from './credentials.ts';
import { findOrCreateUser } from './findOrCreateUser.ts';
import type { CodeVerification, User } from './schemas.ts';
import { deleteSessions } from './sessions.ts';
import { sessions, signInCodes } from './tables.ts';

const MAXIMUM_FAILURE_COUNT = 5;

/** Replaces the user's earlier session on the same device, and returns the new token. */
export function createSession(
  context: AppContext,
  userId: string,
  { deviceId, deviceName }: { deviceId: string; deviceName: string },
): Promise<string> {
  return runInTransaction(context, async context => {
    const token = randomBytes(32).toString('base64url');
    const now = context.clock.now();
    await deleteSessions(
      context,
      and(eq(sessions.userId, userId), eq(sessions.deviceId, deviceId)),
    );
    await context.database.insert(sessions).values({
      userId,
      tokenHash: hashToken(token),
      deviceId,
      deviceName,
      createdAt: now,
      lastSeenAt: now,
    });
    return token;
  });
}

export async function verifyCode(
  context: AppContext,
  input: CodeVerification,
): Promise<{ token: string; user: User }> {
  // A wrong code is returned instead of thrown, so that the incremented failureCount commits.
  const result = await runInTransaction(context, async context => {
    const { database, clock, secret } = context;
    const isThisRequest = eq(signInCodes.id, input.id);
    const [request] = await database.select().from(signInCodes).where(isThisRequest).for('update');
    if (!request || request.usedAt || request.expiresAt <= clock.now())
      throw new AppError('CODE_EXPIRED');
    if (request.failureCount >= MAXIMUM_FAILURE_COUNT) throw new AppError('CODE_LOCKED');

    if (
      !timingSafeEqual(
        Buffer.from(request.codeHash),
        Buffer.from(hashCode(secret, input.id, input.code)),
      )
    ) {
      const failureCount = request.failureCount + 1;
      await database.update(signInCodes).set({ failureCount }).where(isThisRequest);
      const remainingCount = MAXIMUM_FAILURE_COUNT - failureCount;
      return remainingCount > 0
        ? new AppError('CODE_INCORRECT', { remainingCount })
        : new AppError('CODE_LOCKED');
    }

    await database.update(signInCodes).set({ usedAt: clock.now() }).where(isThisRequest);
    const user = await findOrCreateUser(context, request);
    return { token: await createSession(context, user.id, input), user };
  });
  if (result instanceof AppError) throw result;
  return result;
}
