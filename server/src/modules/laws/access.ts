import { eq, isNull, or, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { loadMemberContext } from '../organisations/memberContext.ts';
import { laws } from './tables.ts';

export interface LawReaderContext extends UserContext {
  /** The condition on `laws` that every read includes. */
  canReadLaw: SQL | undefined;
}

/** Throws NOT_FOUND if `orgId` is given and the user is not an active member of it. */
export async function loadLawReaderContext(
  context: UserContext,
  orgId: string | undefined,
): Promise<LawReaderContext> {
  if (!orgId) return { ...context, canReadLaw: isNull(laws.orgId) };
  await loadMemberContext(context, orgId, context.userId);
  return { ...context, canReadLaw: or(isNull(laws.orgId), eq(laws.orgId, orgId)) };
}
