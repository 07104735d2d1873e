import type { Database } from '../../database/connection.ts';
import { holidays } from '../holidays/tables.ts';
import { workSchedules } from './tables.ts';

/** The government announces the dates of the other holidays, such as Lao New Year, each year. */
const fixedLaoHolidays = [
  { monthDay: '01-01', name: 'ວັນປີໃໝ່ສາກົນ (New Year’s Day)' },
  { monthDay: '05-01', name: 'ວັນກຳມະກອນສາກົນ (Labour Day)' },
  { monthDay: '12-02', name: 'ວັນຊາດ (National Day)' },
];

/** Gives a new organisation the default work schedule and the fixed holidays from `firstYear` on. */
export async function createWorkCalendar(
  database: Database,
  orgId: string,
  firstYear: number,
): Promise<void> {
  await database.insert(workSchedules).values({ orgId });
  await database.insert(holidays).values(
    fixedLaoHolidays.map(({ monthDay, name }) => ({
      orgId,
      name,
      date: `${firstYear}-${monthDay}`,
      repeatsYearly: true,
    })),
  );
}
