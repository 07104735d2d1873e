import { and, eq, gt, isNull, lte } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { organisations } from '../organisations/tables.ts';
import { formatLocalTime } from './intervals.ts';
import { listInviteeIds } from './invitees.ts';
import { meetings } from './tables.ts';

const REMINDER_LEAD_TIME = { minutes: 15 };

/**
 * Reminds everyone who has not declined a meeting that starts within 15 minutes. Each run covers
 * that whole window, so a missed run is made up and the deduplication key drops the repeats.
 */
export async function sendMeetingReminders(context: AppContext): Promise<void> {
  const now = context.clock.now();
  const windowEnd = DateTime.fromJSDate(now).plus(REMINDER_LEAD_TIME).toJSDate();
  const rows = await context.database
    .select({ meeting: meetings, timeZone: organisations.timeZone })
    .from(meetings)
    .innerJoin(organisations, eq(organisations.id, meetings.orgId))
    .where(
      and(isNull(meetings.cancelledAt), gt(meetings.start, now), lte(meetings.start, windowEnd)),
    );

  for (const { meeting, timeZone } of rows) {
    await runInTransaction(context, async context =>
      notifyUsers(context, await listInviteeIds(context, meeting, ['accepted', 'pending']), {
        orgId: meeting.orgId,
        kind: 'meeting_reminder',
        subjectId: meeting.id,
        params: { title: meeting.title, time: formatLocalTime(meeting.start, timeZone) },
        deduplicationKey: `meeting_reminder:${meeting.id}:${meeting.rescheduleCount}`,
      }),
    );
  }
}
