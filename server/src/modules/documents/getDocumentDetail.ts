import { and, eq, inArray } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { requireFound } from '../../errors.ts';
import { users } from '../accounts/tables.ts';
import { listApprovalSteps } from '../approvals/listApprovalSteps.ts';
import { listDocumentForwards } from '../forwarding/listForwards.ts';
import { units } from '../organisations/tables.ts';
import { findSignRequestDetail } from '../signatures/signRequestQueries.ts';
import { canReadDocument } from './access.ts';
import { listDocumentActions } from './actions.ts';
import { listAttachments } from './attachments.ts';
import type { DocumentDetail } from './schemas.ts';
import { documentSummaryColumns } from './summaryColumns.ts';
import { documents } from './tables.ts';

export async function getDocumentDetail(
  context: MemberContext,
  documentId: string,
): Promise<DocumentDetail> {
  const { database } = context;
  const [row] = await database
    .select({
      document: documents,
      summary: documentSummaryColumns,
      owner: { id: users.id, displayName: users.displayName },
    })
    .from(documents)
    .innerJoin(users, eq(users.id, documents.ownerId))
    .where(and(eq(documents.id, documentId), canReadDocument(context)));
  const { document, summary, owner } = requireFound(row);

  const [accessUnits, attachments, approvalSteps, actions, forwards, signRequest] =
    await Promise.all([
      database
        .select({ id: units.id, name: units.name })
        .from(units)
        .where(inArray(units.id, document.accessUnitIds))
        .orderBy(units.name),
      listAttachments(context, document),
      listApprovalSteps(context, document),
      listDocumentActions(context, document),
      listDocumentForwards(context, documentId),
      findSignRequestDetail(context, document.id),
    ]);
  return {
    ...document,
    ...summary,
    owner,
    accessUnits,
    attachments,
    approvalSteps,
    actions,
    forwards,
    signRequest,
  };
}
