import type { MemberContext } from '../../context.ts';
import { AppError } from '../../errors.ts';
import { reassignPendingApprovals } from '../approvals/reassignPendingApprovals.ts';
import { reassignOpenForwards } from '../forwarding/handlers.ts';
import { runWithExclusiveHierarchyLock } from './hierarchyLock.ts';

/**
 * The only way to change units, heads or memberships: applies an admin's `change` and, in the
 * same transaction, moves waiting work to whoever is now responsible for it.
 */
export function changeHierarchy<Result>(
  context: MemberContext,
  change: (context: MemberContext) => Promise<Result>,
): Promise<Result> {
  return runWithExclusiveHierarchyLock(context, async context => {
    if (context.role !== 'admin') throw new AppError('FORBIDDEN');
    const result = await change(context);
    await reassignPendingApprovals(context);
    await reassignOpenForwards(context);
    return result;
  });
}
