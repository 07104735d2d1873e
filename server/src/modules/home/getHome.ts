import { and, desc, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { getPreparedQuery } from '../../database/queries.ts';
import { getTodayAttendance } from '../attendance/ownAttendance.ts';
import { countUnreadMessages } from '../chat/unread.ts';
import { canReadDocument, readerPlaceholders } from '../documents/access.ts';
import { documentSummaryColumns } from '../documents/summaryColumns.ts';
import { documents } from '../documents/tables.ts';
import {
  documentTaskConditions,
  documentTaskKinds,
  type DocumentTaskKind,
} from '../documents/tasks.ts';
import { countUnreadNotifications } from '../notifications/inbox.ts';
import { listTodayMeetings } from '../meetings/readMeetings.ts';
import { countJoinRequests } from '../organisations/joinRequests.ts';
import type { Home, TaskGroup } from './schemas.ts';

const DOCUMENTS_PER_GROUP = 3;

async function getTaskGroup(context: MemberContext, kind: DocumentTaskKind): Promise<TaskGroup> {
  const { database } = context;
  const query = getPreparedQuery(database, `getTaskGroup:${kind}`, () =>
    database
      .select({ document: documentSummaryColumns, count: sql`count(*) over ()`.mapWith(Number) })
      .from(documents)
      .where(
        and(documentTaskConditions[kind](readerPlaceholders), canReadDocument(readerPlaceholders)),
      )
      .orderBy(desc(documents.urgency), documents.dueDate, documents.listedAt)
      .limit(DOCUMENTS_PER_GROUP),
  );
  const rows = await query.execute({ ...context });
  return { kind, count: rows[0]?.count ?? 0, documents: rows.map(row => row.document) };
}

export async function getHome(context: MemberContext): Promise<Home> {
  const [
    taskGroups,
    joinRequestCount,
    unreadNotificationCount,
    unreadMessageCount,
    todayMeetings,
    attendance,
  ] = await Promise.all([
    Promise.all(documentTaskKinds.map(kind => getTaskGroup(context, kind))),
    countJoinRequests(context),
    countUnreadNotifications(context),
    countUnreadMessages(context),
    listTodayMeetings(context),
    getTodayAttendance(context),
  ]);
  return {
    taskGroups,
    joinRequestCount,
    unreadNotificationCount,
    unreadMessageCount,
    todayMeetings,
    attendance,
  };
}
