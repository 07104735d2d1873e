import { sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { acquireTransactionLock } from '../../database/queries.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { loadMemberContext } from '../organisations/memberContext.ts';

// One reader-writer lock per organisation guards its units, heads, roles, routing rules and
// appointments. It must be taken before any document's row lock. `work` receives a reloaded
// context, because the caller's own membership can change while the transaction waits.

function getLockKey(orgId: string): string {
  return `hierarchy:${orgId}`;
}

/** Runs a transaction that assigns or decides work. Any number of these run concurrently. */
export function runWithSharedHierarchyLock<Result>(
  context: MemberContext,
  work: (context: MemberContext) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async context => {
    const { database, orgId, userId } = context;
    await database.execute(
      sql`select pg_advisory_xact_lock_shared(hashtextextended(${getLockKey(orgId)}, 0))`,
    );
    return work(await loadMemberContext(context, orgId, userId));
  });
}

/** Runs a transaction that changes who is responsible for work. */
export function runWithExclusiveHierarchyLock<Result>(
  context: MemberContext,
  work: (context: MemberContext) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async context => {
    const { database, orgId, userId } = context;
    await acquireTransactionLock(database, getLockKey(orgId));
    return work(await loadMemberContext(context, orgId, userId));
  });
}
