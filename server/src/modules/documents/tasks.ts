import { sql, type SQL } from 'drizzle-orm';
import { canDecideApproval } from '../approvals/conditions.ts';
import { approvals } from '../approvals/tables.ts';
import { hasForwardTask } from '../forwarding/conditions.ts';
import { isWaitingForSignature } from '../signatures/conditions.ts';
import type { Reader } from './access.ts';
import { documents } from './tables.ts';

/** For each kind of task, the condition that a document waits for `reader`. Home keeps this order. */
export const documentTaskConditions = {
  sign: isWaitingForSignature,
  approve: reader => sql`${documents.id} in (
    select ${approvals.documentId} from ${approvals}
    where ${approvals.decision} = 'pending' and ${canDecideApproval(reader)}
  )`,
  route: reader => hasForwardTask(reader, 'routing'),
  act: reader => hasForwardTask(reader, 'delivered'),
  assign_approver: reader => sql`(${reader.role} = 'admin' and ${documents.id} in (
    select ${approvals.documentId} from ${approvals}
    where ${approvals.orgId} = ${reader.orgId} and ${approvals.decision} = 'pending' and ${approvals.approverId} is null
  ))`,
  register: reader =>
    sql`(${documents.sentToSecretariatAt} is not null and ${reader.role} in ('secretariat', 'admin'))`,
  revise: reader =>
    sql`(${documents.status} = 'rejected' and ${documents.ownerId} = ${reader.userId})`,
  draft: reader => sql`(
    ${documents.status} = 'draft'
    and ${documents.ownerId} = ${reader.userId}
    and ${documents.sentToSecretariatAt} is null
  )`,
} satisfies Record<string, (reader: Reader) => SQL>;

export type DocumentTaskKind = keyof typeof documentTaskConditions;
export const documentTaskKinds = Object.keys(documentTaskConditions) as [DocumentTaskKind];
