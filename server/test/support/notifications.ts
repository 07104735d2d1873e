import { and, eq } from 'drizzle-orm';
import { notifications } from '../../src/modules/notifications/tables.ts';

/** Returns the stored notifications whose columns equal `values`, ordered by kind. */
export function listStoredNotifications({ database }, values) {
  const conditions = Object.entries(values).map(([name, value]) => eq(notifications[name], value));
  return database
    .select()
    .from(notifications)
    .where(and(...conditions))
    .orderBy(notifications.kind);
}

export async function countNotifications(server, { userId }, kind) {
  return (await listStoredNotifications(server, { userId, kind })).length;
}

export async function listNotifiedIds(server, { documentId }, kind) {
  return (await listStoredNotifications(server, { documentId, kind })).map(row => row.userId);
}
