import type { AppContext } from '../../context.ts';
import { afterCommit } from '../../database/transaction.ts';
import { sendPush } from './sendPush.ts';
import { notifications } from './tables.ts';

export type NewNotification = Omit<
  typeof notifications.$inferInsert,
  'id' | 'userId' | 'createdAt' | 'readAt'
>;

/**
 * Stores a notification for each user except its actor, in the caller's transaction.
 * The socket event and the push follow the commit.
 */
export async function notifyUsers(
  context: AppContext,
  userIds: string[],
  notification: NewNotification,
): Promise<void> {
  const recipientIds = [...new Set(userIds)].filter(userId => userId !== notification.actorId);
  if (recipientIds.length === 0) return;

  const createdAt = context.clock.now();
  const rows = await context.database
    .insert(notifications)
    .values(recipientIds.map(userId => ({ ...notification, userId, createdAt })))
    .onConflictDoNothing()
    .returning({ userId: notifications.userId });

  const notifiedIds = rows.map(row => row.userId);
  const { orgId, kind } = notification;
  afterCommit(context, context => {
    context.realtime.emitToUsers(notifiedIds, 'notification:changed', { orgId });
    sendPush(context, notifiedIds, 'notification', { orgId, kind });
  });
}
