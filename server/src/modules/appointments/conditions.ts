import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { actingAppointments } from './tables.ts';

export function isAppointmentActive(orgId: string | SQLWrapper, today: string | SQLWrapper): SQL {
  return sql`(
    ${actingAppointments.orgId} = ${orgId}
    and ${actingAppointments.revokedAt} is null
    and ${today}::date between ${actingAppointments.startDate} and ${actingAppointments.endDate}
  )`;
}
