import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { isAppointmentActive } from '../appointments/conditions.ts';
import { actingAppointments } from '../appointments/tables.ts';
import type { Reader } from '../documents/access.ts';
import { approvals, type ApprovalRow } from './tables.ts';

/** Only the step's own head is looked up, so acting is not transitive. */
export function isDeputyForApproval(reader: Reader): SQL {
  return sql`(
    ${approvals.orgId} = ${reader.orgId}
    and ${approvals.submitterId} <> ${reader.userId}
    and ${approvals.approverId} in (
      select ${actingAppointments.principalId} from ${actingAppointments}
      where ${actingAppointments.deputyId} = ${reader.userId} and ${isAppointmentActive(reader.orgId, reader.today)}
    )
  )`;
}

/** The step is assigned to `reader` or to a head for whom `reader` acts today. */
export function canDecideApproval(reader: Reader): SQL {
  return sql`(
    ${approvals.orgId} = ${reader.orgId}
    and (${approvals.approverId} = ${reader.userId} or ${isDeputyForApproval(reader)})
  )`;
}

export async function findDecidableApproval(
  context: MemberContext,
  documentId: string,
): Promise<ApprovalRow | undefined> {
  const [approval] = await context.database
    .select()
    .from(approvals)
    .where(
      and(
        eq(approvals.documentId, documentId),
        eq(approvals.decision, 'pending'),
        canDecideApproval(context),
      ),
    );
  return approval;
}
