import { eq, sql } from 'drizzle-orm';
import { IANAZone } from 'luxon';
import type { AppContext, MemberContext } from '../../context.ts';
import { afterCommit, runInTransaction } from '../../database/transaction.ts';
import { AppError } from '../../errors.ts';
import { isActiveMember } from '../organisations/members.ts';
import { memberships, organisations } from '../organisations/tables.ts';
import type { AttendanceSettings, TimeZone } from './schemas.ts';
import { workSchedules } from './tables.ts';
import { getWorkSchedule } from './workCalendar.ts';

/** Reports convert instants in SQL, so the choices are the zones that PostgreSQL knows. */
export async function listTimeZones({ database }: AppContext): Promise<TimeZone[]> {
  const { rows } = await database.execute<TimeZone>(sql`
    select name as id, (extract(epoch from utc_offset) / 60)::int as "offsetMinutes"
    from pg_timezone_names
    where name ~ '^(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)/' or name = 'UTC'
    order by name`);
  return rows;
}

export async function getAttendanceSettings(context: MemberContext): Promise<AttendanceSettings> {
  return { ...(await getWorkSchedule(context)), timeZone: context.timeZone };
}

async function changeTimeZone(context: MemberContext, timeZone: string): Promise<void> {
  const { database, orgId } = context;
  const isListed = (await listTimeZones(context)).some(zone => zone.id === timeZone);
  if (!isListed || !IANAZone.isValidZone(timeZone))
    throw new AppError('VALIDATION_FAILED', { field: 'timeZone' });

  await database.update(organisations).set({ timeZone }).where(eq(organisations.id, orgId));
  // The app formats every time with the timeZone of its cached membership.
  const members = await database
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(isActiveMember(orgId));
  afterCommit(context, ({ realtime }) =>
    realtime.emitToUsers(
      members.map(member => member.userId),
      'membership:changed',
      { orgId },
    ),
  );
}

/** Existing records keep their date, `late` and flags. */
export function saveAttendanceSettings(
  context: MemberContext,
  settings: AttendanceSettings,
): Promise<AttendanceSettings> {
  return runInTransaction(context, async context => {
    const { timeZone, ...schedule } = settings;
    if (schedule.workEnd <= schedule.workStart)
      throw new AppError('WORK_END_NOT_AFTER_START', { field: 'workEnd' });
    await context.database
      .update(workSchedules)
      .set(schedule)
      .where(eq(workSchedules.orgId, context.orgId));
    if (timeZone !== context.timeZone) await changeTimeZone(context, timeZone);
    return settings;
  });
}
