import { and, eq, lt } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { AppContext, UserContext } from '../../context.ts';
import { acquireTransactionLock } from '../../database/queries.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { AppError } from '../../errors.ts';
import { idempotencyKeys } from './tables.ts';

const KEY_LIFETIME = { days: 90 };

/**
 * Runs `work` unless the user has already succeeded with `key`, and returns the response body.
 * The key commits with the work, so a failed request stores nothing and can be repeated.
 */
export function runOnce<Context extends UserContext>(
  context: Context,
  { key, target }: { key: string; target: string },
  work: (context: Context) => Promise<string>,
): Promise<string> {
  return runInTransaction(context, async context => {
    const { database, userId, clock } = context;
    await acquireTransactionLock(database, `idempotency:${userId}:${key}`);

    const [stored] = await database
      .select()
      .from(idempotencyKeys)
      .where(and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key)));
    if (stored && stored.target !== target) throw new AppError('IDEMPOTENCY_KEY_REUSED');
    if (stored) return stored.responseBody;

    const responseBody = await work(context);
    await database
      .insert(idempotencyKeys)
      .values({ userId, key, target, responseBody, createdAt: clock.now() });
    return responseBody;
  });
}

export async function removeExpiredIdempotencyKeys({ database, clock }: AppContext): Promise<void> {
  const cutoff = DateTime.fromJSDate(clock.now()).minus(KEY_LIFETIME).toJSDate();
  await database.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, cutoff));
}
