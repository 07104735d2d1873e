import { and, eq, like } from 'drizzle-orm';
import type { UserContext } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { AppError, requireFound } from '../../errors.ts';
import { createContainsPattern } from '../../text/searchKey.ts';
import { getUser } from '../accounts/profile.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { normaliseJoinCode } from './joinCode.ts';
import { isActiveMember, listUserIdsWithRole, publishMembershipChange } from './members.ts';
import type { JoinTarget, OrganisationSummary } from './schemas.ts';
import { memberships, organisations } from './tables.ts';

const SEARCH_RESULT_COUNT = 20;
const summaryColumns = { id: organisations.id, name: organisations.name };

export function searchOrganisations(
  { database }: UserContext,
  search: string,
): Promise<OrganisationSummary[]> {
  return database
    .select(summaryColumns)
    .from(organisations)
    .where(like(organisations.searchKey, createContainsPattern(search)))
    .orderBy(organisations.name)
    .limit(SEARCH_RESULT_COUNT);
}

async function findOrganisation(
  { database }: UserContext,
  target: JoinTarget,
): Promise<OrganisationSummary> {
  const [organisation] = await database
    .select(summaryColumns)
    .from(organisations)
    .where(
      'orgId' in target
        ? eq(organisations.id, target.orgId)
        : eq(organisations.joinCode, normaliseJoinCode(target.joinCode)),
    );
  if (!organisation && 'joinCode' in target)
    throw new AppError('JOIN_CODE_UNKNOWN', { field: 'joinCode' });
  return requireFound(organisation);
}

/** Repeating a pending request changes nothing. */
export function requestToJoin(
  context: UserContext,
  target: JoinTarget,
): Promise<OrganisationSummary> {
  return runInTransaction(context, async context => {
    const { database, clock, userId } = context;
    if (!(await getUser(context)).displayName) throw new AppError('PROFILE_INCOMPLETE');
    const organisation = await findOrganisation(context, target);
    const orgId = organisation.id;
    if (
      await database.$count(memberships, and(isActiveMember(orgId), eq(memberships.userId, userId)))
    ) {
      throw new AppError('ALREADY_MEMBER');
    }

    const insertedRows = await database
      .insert(memberships)
      .values({ userId, orgId, status: 'pending', requestedAt: clock.now() })
      .onConflictDoNothing()
      .returning({ id: memberships.id });
    if (insertedRows.length > 0) {
      const adminIds = await listUserIdsWithRole(context, orgId, 'admin');
      await notifyUsers(context, adminIds, { orgId, kind: 'join_requested', actorId: userId });
      await publishMembershipChange(context, orgId, userId);
    }
    return organisation;
  });
}

export function cancelJoinRequest(context: UserContext, membershipId: string): Promise<void> {
  return runInTransaction(context, async context => {
    const [membership] = await context.database
      .delete(memberships)
      .where(
        and(
          eq(memberships.id, membershipId),
          eq(memberships.userId, context.userId),
          eq(memberships.status, 'pending'),
        ),
      )
      .returning();
    await publishMembershipChange(context, requireFound(membership).orgId, context.userId);
  });
}
