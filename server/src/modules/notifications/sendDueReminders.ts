import { and, between, eq, isNotNull, or, sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { getLocalDate } from '../../clock.ts';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { isAppointmentActive } from '../appointments/conditions.ts';
import { actingAppointments } from '../appointments/tables.ts';
import { canReadDocument } from '../documents/access.ts';
import { isDocumentOpen } from '../documents/summaryColumns.ts';
import { documents } from '../documents/tables.ts';
import { documentTaskConditions } from '../documents/tasks.ts';
import { isActiveMember } from '../organisations/members.ts';
import { memberships, organisations } from '../organisations/tables.ts';
import { notifyUsers } from './notifyUsers.ts';

/** The local hour from which a day's reminders are sent. */
const REMINDER_HOUR = 8;
const OVERDUE_REMINDER_DAYS = 30;

/** Returns each due or overdue document with its owner and the members whom it waits for. */
function listDueDocuments({ database }: AppContext, orgId: string, today: string) {
  const { userId, unitId, role } = memberships;
  const reader = { orgId, userId, unitId, role, today };
  const deputyIds = database
    .select({ id: actingAppointments.deputyId })
    .from(actingAppointments)
    .where(isAppointmentActive(orgId, today));
  // Only these members can have a task on a registered document.
  const candidateIds = sql`${documents.readerIds} || ${documents.ownerId} || array(${deputyIds})`;
  const hasTask = or(
    ...Object.values(documentTaskConditions).map(buildCondition => buildCondition(reader)),
  );

  return database
    .select({
      id: documents.id,
      dueDate: documents.dueDate,
      userIds: sql<string[]>`array_agg(${userId})`,
    })
    .from(documents)
    .innerJoin(memberships, and(isActiveMember(orgId), sql`${userId} = any(${candidateIds})`))
    .where(
      and(
        canReadDocument(reader),
        isDocumentOpen,
        isNotNull(documents.registeredAt),
        between(documents.dueDate, sql`${today}::date - ${OVERDUE_REMINDER_DAYS}::int`, today),
        or(eq(documents.ownerId, userId), hasTask),
      ),
    )
    .groupBy(documents.id);
}

/** Runs hourly. The deduplication key limits each user to one reminder per document and day. */
export async function sendDueReminders(context: AppContext): Promise<void> {
  const now = context.clock.now();
  for (const { id: orgId, timeZone } of await context.database.select().from(organisations)) {
    if (DateTime.fromJSDate(now, { zone: timeZone }).hour < REMINDER_HOUR) continue;
    const today = getLocalDate(now, timeZone);
    for (const { id, dueDate, userIds } of await listDueDocuments(context, orgId, today)) {
      const kind = dueDate === today ? 'document_due' : 'document_overdue';
      await runInTransaction(context, context =>
        notifyUsers(context, userIds, {
          orgId,
          kind,
          documentId: id,
          deduplicationKey: `due:${id}:${today}`,
        }),
      );
    }
  }
}
