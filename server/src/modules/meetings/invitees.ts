import { and, eq, inArray, notInArray, sql } from 'drizzle-orm';
import type { AppContext, MemberContext } from '../../context.ts';
import { afterCommit } from '../../database/transaction.ts';
import { AppError } from '../../errors.ts';
import { limits } from '../../limits.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import type { NotificationKind } from '../notifications/tables.ts';
import { assertMembersExist, isActiveMember } from '../organisations/members.ts';
import { memberships, units } from '../organisations/tables.ts';
import { assertUnitsExist } from '../organisations/units.ts';
import type { MeetingFields } from './schemas.ts';
import { meetingInvitees, type MeetingResponse, type MeetingRow } from './tables.ts';

/** Returns the active members of `unitIds` and of every unit below them. */
async function listUnitMemberIds(context: MemberContext, unitIds: string[]): Promise<string[]> {
  if (unitIds.length === 0) return [];
  await assertUnitsExist(context, unitIds, 'unitIds');
  const isInSubtree = sql`${memberships.unitId} in (
    with recursive subtree(id) as (
      select unnest(${sql.param(unitIds)}::uuid[])
      union
      select ${units.id} from ${units} join subtree on ${units.parentUnitId} = subtree.id
    )
    select id from subtree
  )`;
  const rows = await context.database
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(isActiveMember(context.orgId), isInSubtree));
  return rows.map(row => row.userId);
}

/** Returns the caller, the chosen people and the members of the chosen units, each once. */
export async function resolveInviteeIds(
  context: MemberContext,
  { inviteeIds, unitIds }: MeetingFields,
): Promise<string[]> {
  await assertMembersExist(context, inviteeIds, 'inviteeIds');
  const userIds = new Set([
    context.userId,
    ...inviteeIds,
    ...(await listUnitMemberIds(context, unitIds)),
  ]);
  const maximum = limits.inviteesPerMeeting;
  if (userIds.size > maximum)
    throw new AppError('TOO_MANY_INVITEES', { field: 'inviteeIds', maximum });
  return [...userIds];
}

/** Returns the organiser and invitees who are active members, optionally filtered by `responses`. */
export async function listInviteeIds(
  { database }: AppContext,
  meeting: MeetingRow,
  responses?: MeetingResponse[],
): Promise<string[]> {
  const rows = await database
    .select({ userId: meetingInvitees.userId })
    .from(meetingInvitees)
    .innerJoin(
      memberships,
      and(eq(memberships.userId, meetingInvitees.userId), isActiveMember(meeting.orgId)),
    )
    .where(
      and(
        eq(meetingInvitees.meetingId, meeting.id),
        responses && inArray(meetingInvitees.response, responses),
      ),
    );
  return rows.map(row => row.userId);
}

/** Makes `userIds` the meeting's invitees. Those who stay keep their response. */
export async function setInvitees(
  { database }: AppContext,
  meeting: MeetingRow,
  userIds: string[],
): Promise<void> {
  await database
    .delete(meetingInvitees)
    .where(
      and(eq(meetingInvitees.meetingId, meeting.id), notInArray(meetingInvitees.userId, userIds)),
    );
  await database
    .insert(meetingInvitees)
    .values(
      userIds.map(userId => ({
        meetingId: meeting.id,
        userId,
        response: userId === meeting.organiserId ? ('accepted' as const) : ('pending' as const),
      })),
    )
    .onConflictDoNothing();
}

export function notifyAboutMeeting(
  context: MemberContext,
  userIds: string[],
  kind: NotificationKind,
  { id, title }: MeetingRow,
): Promise<void> {
  const { orgId, userId } = context;
  return notifyUsers(context, userIds, {
    orgId,
    kind,
    actorId: userId,
    subjectId: id,
    params: { title },
  });
}

export function publishMeetingChange(
  context: AppContext,
  userIds: string[],
  { orgId, id }: MeetingRow,
): void {
  afterCommit(context, ({ realtime }) =>
    realtime.emitToUsers(userIds, 'meeting:changed', { orgId, meetingId: id }),
  );
}
