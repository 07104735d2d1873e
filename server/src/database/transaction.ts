import type { AppContext, CommitCallback } from '../context.ts';

/**
 * Runs `work` in a transaction, then its `afterCommit` callbacks. A nested call joins the outer
 * transaction, so an operation commits together with the idempotency key of its request.
 */
export async function runInTransaction<Context extends AppContext, Result>(
  context: Context,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  if (context.commitCallbacks) return work(context);

  const commitCallbacks: CommitCallback[] = [];
  const result = await context.database.transaction(database =>
    work({ ...context, database, commitCallbacks }),
  );
  for (const callback of commitCallbacks) {
    try {
      await callback(context);
    } catch (error) {
      context.log.error({ err: error }, 'afterCommit callback failed');
    }
  }
  return result;
}

/** Defers `callback` until the transaction commits. Its failure is logged and not propagated. */
export function afterCommit(context: AppContext, callback: CommitCallback): void {
  if (!context.commitCallbacks)
    throw new Error('afterCommit requires a context from runInTransaction');
  context.commitCallbacks.push(callback);
}
