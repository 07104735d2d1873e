import { and, count, desc, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { getOnlyRow } from '../../database/queries.ts';
import { afterCommit, runInTransaction } from '../../database/transaction.ts';
import { AppError } from '../../errors.ts';
import {
  buildPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../pagination.ts';
import { users } from '../accounts/tables.ts';
import { canStillReadDocument } from '../documents/access.ts';
import { documents } from '../documents/tables.ts';
import type { Notification } from './schemas.ts';
import { notifications } from './tables.ts';

/** The app shows "99+" from here on, so counting stops. */
const MAXIMUM_UNREAD_COUNT = 100;

function isOwnNotification({ userId, orgId }: MemberContext): SQL | undefined {
  return and(eq(notifications.userId, userId), eq(notifications.orgId, orgId));
}

/** A notification about a document is hidden once the user can no longer read that document. */
function isVisible(context: MemberContext): SQL | undefined {
  return and(
    isOwnNotification(context),
    or(isNull(notifications.documentId), canStillReadDocument(context)),
  );
}

export async function listNotifications(
  context: MemberContext,
  query: PageQuery,
): Promise<Page<Notification>> {
  const before = decodeCursor(query.cursor, timeCursorSchema);
  const rows = await context.database
    .select({
      id: notifications.id,
      kind: notifications.kind,
      actor: { id: users.id, displayName: users.displayName },
      document: { id: documents.id, title: documents.title },
      subjectId: notifications.subjectId,
      params: notifications.params,
      createdAt: notifications.createdAt,
      readAt: notifications.readAt,
    })
    .from(notifications)
    .leftJoin(users, eq(users.id, notifications.actorId))
    .leftJoin(documents, eq(documents.id, notifications.documentId))
    .where(
      and(
        isVisible(context),
        before &&
          sql`(${notifications.createdAt}, ${notifications.id}) < (${before[0]}, ${before[1]})`,
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, row => [row.createdAt, row.id]);
}

export async function countUnreadNotifications(context: MemberContext): Promise<number> {
  const unreadRows = context.database
    .select({ id: notifications.id })
    .from(notifications)
    .leftJoin(documents, eq(documents.id, notifications.documentId))
    .where(and(isVisible(context), isNull(notifications.readAt)))
    .limit(MAXIMUM_UNREAD_COUNT);
  return getOnlyRow(await context.database.select({ count: count() }).from(unreadRows.as('unread')))
    .count;
}

/** Marks one notification as read or, without `notificationId`, all of them. */
export function markNotificationsRead(
  context: MemberContext,
  notificationId?: string,
): Promise<void> {
  return runInTransaction(context, async context => {
    const { database, clock, userId, orgId } = context;
    const { rowCount } = await database
      .update(notifications)
      .set({ readAt: clock.now() })
      .where(
        and(
          isOwnNotification(context),
          notificationId ? eq(notifications.id, notificationId) : isNull(notifications.readAt),
        ),
      );
    if (notificationId && rowCount === 0) throw new AppError('NOT_FOUND');
    afterCommit(context, ({ realtime }) =>
      realtime.emitToUsers([userId], 'notification:changed', { orgId }),
    );
  });
}
