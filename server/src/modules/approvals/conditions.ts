import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { selectPrincipalIds } from '../appointments/conditions.ts';
import type { Reader } from '../documents/access.ts';
import { approvals, type ApprovalRow } from './tables.ts';

function isDeputyForApproval(reader: Reader): SQL {
  return sql`(
    ${approvals.orgId} = ${reader.orgId}
    and ${approvals.submitterId} <> ${reader.userId}
    and ${approvals.approverId} = any(${selectPrincipalIds(reader)})
  )`;
}

/** Selects the documents whose pending step belongs to a head for whom `reader` acts today. */
export function selectDelegatedApprovalDocumentIds(reader: Reader): SQL {
  return sql`
    select ${approvals.documentId} from ${approvals}
    where ${approvals.decision} = 'pending' and ${isDeputyForApproval(reader)}`;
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
