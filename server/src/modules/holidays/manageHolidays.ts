import { and, desc, eq, ne, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { acquireTransactionLock, getOnlyRow } from '../../database/queries.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { AppError, requireFound } from '../../errors.ts';
import type { Holiday, HolidayFields } from './schemas.ts';
import { holidays } from './tables.ts';

/** Yearly holidays come first, in calendar order. The others follow, newest first. */
export function listHolidays({ database, orgId }: MemberContext): Promise<Holiday[]> {
  return database
    .select()
    .from(holidays)
    .where(eq(holidays.orgId, orgId))
    .orderBy(
      sql`case when ${holidays.repeatsYearly} then to_char(${holidays.date}, 'MM-DD') end nulls last`,
      desc(holidays.date),
    );
}

/** Throws HOLIDAY_DATE_TAKEN if a holiday other than `holidayId` falls on a date of `fields`. */
async function assertDateIsFree(
  { database, orgId }: MemberContext,
  { date, repeatsYearly }: HolidayFields,
  holidayId?: string,
): Promise<void> {
  await acquireTransactionLock(database, `holidays:${orgId}`);
  const others = await database
    .select()
    .from(holidays)
    .where(
      and(
        eq(holidays.orgId, orgId),
        eq(sql`to_char(${holidays.date}, 'MM-DD')`, date.slice('YYYY-'.length)),
        holidayId ? ne(holidays.id, holidayId) : undefined,
      ),
    );
  const conflict = others.find(
    other => other.date === date || (other.date < date ? other.repeatsYearly : repeatsYearly),
  );
  if (conflict) throw new AppError('HOLIDAY_DATE_TAKEN', { field: 'date', name: conflict.name });
}

export function createHoliday(context: MemberContext, fields: HolidayFields): Promise<Holiday> {
  return runInTransaction(context, async context => {
    const { database, orgId } = context;
    await assertDateIsFree(context, fields);
    return getOnlyRow(
      await database
        .insert(holidays)
        .values({ ...fields, orgId })
        .returning(),
    );
  });
}

export function updateHoliday(
  context: MemberContext,
  holidayId: string,
  fields: HolidayFields,
): Promise<Holiday> {
  return runInTransaction(context, async context => {
    await assertDateIsFree(context, fields, holidayId);
    const [holiday] = await context.database
      .update(holidays)
      .set(fields)
      .where(and(eq(holidays.orgId, context.orgId), eq(holidays.id, holidayId)))
      .returning();
    return requireFound(holiday);
  });
}

export async function deleteHoliday(
  { database, orgId }: MemberContext,
  holidayId: string,
): Promise<Holiday> {
  const [holiday] = await database
    .delete(holidays)
    .where(and(eq(holidays.orgId, orgId), eq(holidays.id, holidayId)))
    .returning();
  return requireFound(holiday);
}
