import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { AppError, requireFound } from '../../errors.ts';
import {
  buildPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../pagination.ts';
import { users } from '../accounts/tables.ts';
import { changeHierarchy } from '../administration/changeHierarchy.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { publishMembershipChange } from './members.ts';
import type { Assignment, JoinRequest } from './schemas.ts';
import { memberships } from './tables.ts';
import { assertUnitsExist } from './units.ts';

function isPendingIn(orgId: string): SQL | undefined {
  return and(eq(memberships.orgId, orgId), eq(memberships.status, 'pending'));
}

export async function countJoinRequests({ database, orgId, role }: MemberContext): Promise<number> {
  return role === 'admin' ? database.$count(memberships, isPendingIn(orgId)) : 0;
}

export async function listJoinRequests(
  { database, orgId }: MemberContext,
  query: PageQuery,
): Promise<Page<JoinRequest>> {
  const after = decodeCursor(query.cursor, timeCursorSchema);
  const rows = await database
    .select({
      id: memberships.id,
      displayName: users.displayName,
      contact: sql<string>`coalesce(${users.phone}, ${users.email})`,
      requestedAt: memberships.requestedAt,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        isPendingIn(orgId),
        after && sql`(${memberships.requestedAt}, ${memberships.id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(memberships.requestedAt, memberships.id)
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, row => [row.requestedAt, row.id]);
}

/** Admits the applicant with `assignment`, or declines the request if `assignment` is null. */
export function decideJoinRequest(
  context: MemberContext,
  membershipId: string,
  assignment: Assignment | null,
): Promise<void> {
  return changeHierarchy(context, async context => {
    const { database, clock, orgId } = context;
    const isThisRequest = and(eq(memberships.id, membershipId), eq(memberships.orgId, orgId));
    const [row] = await database.select().from(memberships).where(isThisRequest).for('update');
    const { status, userId } = requireFound(row);
    if (status !== 'pending') throw new AppError('JOIN_REQUEST_CLOSED');

    if (assignment) await assertUnitsExist(context, [assignment.unitId], 'unitId');
    await database
      .update(memberships)
      .set(
        assignment
          ? { ...assignment, status: 'active', activatedAt: clock.now() }
          : { status: 'declined' },
      )
      .where(isThisRequest);
    await notifyUsers(context, [userId], {
      orgId,
      kind: assignment ? 'join_approved' : 'join_declined',
      actorId: context.userId,
    });
    await publishMembershipChange(context, orgId, userId);
  });
}
