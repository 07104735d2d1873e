import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Reader } from '../documents/access.ts';
import { actingAppointments } from './tables.ts';

export function isAppointmentActive(orgId: string | SQLWrapper, today: string | SQLWrapper): SQL {
  return sql`(
    ${actingAppointments.orgId} = ${orgId}
    and ${actingAppointments.revokedAt} is null
    and ${today}::date between ${actingAppointments.startDate} and ${actingAppointments.endDate}
  )`;
}

/** A uuid array of the members for whom `reader` acts today. Acting is not transitive. */
export function selectPrincipalIds(reader: Reader): SQL {
  return sql`array(
    select ${actingAppointments.principalId} from ${actingAppointments}
    where ${actingAppointments.deputyId} = ${reader.userId} and ${isAppointmentActive(reader.orgId, reader.today)}
  )`;
}

export function isActingDeputy(reader: Reader): SQL {
  return sql`${reader.userId} = any(array(
    select ${actingAppointments.deputyId} from ${actingAppointments}
    where ${isAppointmentActive(reader.orgId, reader.today)}
  ))`;
}
