import { and, eq, gte, isNotNull, isNull, lt, ne, sql, type SQLWrapper } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { getPreparedQuery } from '../../database/queries.ts';
import { requireFound } from '../../errors.ts';
import { users } from '../accounts/tables.ts';
import { readerPlaceholders } from '../documents/access.ts';
import { isInvited } from './access.ts';
import { listAgendaFiles } from './agendaFiles.ts';
import { getDaysInterval } from './intervals.ts';
import { roomColumns } from './rooms.ts';
import type { Invitee, MeetingDetail, MeetingSummary } from './schemas.ts';
import { meetingInvitees, meetings, rooms, type MeetingResponse } from './tables.ts';

const personColumns = { id: users.id, displayName: users.displayName };

function getSummaryColumns(now: Date | SQLWrapper) {
  return {
    id: meetings.id,
    title: meetings.title,
    start: meetings.start,
    end: meetings.end,
    room: roomColumns,
    hasEnded: sql<boolean>`${meetings.end} <= ${now}`,
  };
}

/** Returns the caller's uncancelled meetings that start within `dayCount` days from `startDate`. */
export function listMeetings(
  context: MemberContext,
  startDate: string,
  dayCount: number,
): Promise<MeetingSummary[]> {
  const { database, clock, timeZone } = context;
  // A subquery probes each meeting of the period. A join can read every invitation of the user's past.
  const ownResponse = sql<MeetingResponse>`(
    select ${meetingInvitees.response} from ${meetingInvitees} where ${isInvited(readerPlaceholders)}
  )`;
  const query = getPreparedQuery(database, 'listMeetings', () =>
    database
      .select({ ...getSummaryColumns(sql.placeholder('now')), ownResponse })
      .from(meetings)
      .leftJoin(rooms, eq(rooms.id, meetings.roomId))
      .where(
        and(
          eq(meetings.orgId, readerPlaceholders.orgId),
          isNotNull(ownResponse),
          isNull(meetings.cancelledAt),
          gte(meetings.start, sql.placeholder('start')),
          lt(meetings.start, sql.placeholder('end')),
        ),
      )
      .orderBy(meetings.start, meetings.id),
  );
  return query.execute({
    ...context,
    ...getDaysInterval(startDate, dayCount, timeZone),
    now: clock.now(),
  });
}

/** Returns today's meetings, except those that the caller declined. */
export async function listTodayMeetings(context: MemberContext): Promise<MeetingSummary[]> {
  const todayMeetings = await listMeetings(context, context.today, 1);
  return todayMeetings.filter(meeting => meeting.ownResponse !== 'declined');
}

function listInvitees(
  { database }: MemberContext,
  meetingId: string,
  organiserId: string,
): Promise<Invitee[]> {
  return database
    .select({ ...personColumns, response: meetingInvitees.response })
    .from(meetingInvitees)
    .innerJoin(users, eq(users.id, meetingInvitees.userId))
    .where(and(eq(meetingInvitees.meetingId, meetingId), ne(users.id, organiserId)))
    .orderBy(meetingInvitees.response, users.displayName);
}

export async function getMeetingDetail(
  context: MemberContext,
  meetingId: string,
): Promise<MeetingDetail> {
  const { database, clock, orgId, userId } = context;
  const [row] = await database
    .select({
      ...getSummaryColumns(clock.now()),
      ownResponse: meetingInvitees.response,
      revision: meetings.revision,
      isCancelled: sql<boolean>`${meetings.cancelledAt} is not null`,
      organiser: personColumns,
    })
    .from(meetings)
    .innerJoin(meetingInvitees, isInvited(context))
    .innerJoin(users, eq(users.id, meetings.organiserId))
    .leftJoin(rooms, eq(rooms.id, meetings.roomId))
    .where(eq(meetings.id, meetingId));
  const meeting = requireFound(row);

  const isOpen = !meeting.isCancelled && !meeting.hasEnded;
  const isOrganiser = meeting.organiser.id === userId;
  const agendaFiles = await listAgendaFiles(context, meetingId);
  return {
    ...meeting,
    invitees: await listInvitees(context, meetingId, meeting.organiser.id),
    files: agendaFiles.map(file => ({
      ...file,
      fileUrl: `/orgs/${orgId}/meetings/${meetingId}/files/${file.id}`,
    })),
    canEdit: isOpen && isOrganiser,
    canRespond: isOpen && !isOrganiser,
  };
}
