import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AppContext, MemberContext } from '../../context.ts';
import { requireFound } from '../../errors.ts';
import { isActingDeputy } from '../appointments/conditions.ts';
import { selectDelegatedApprovalDocumentIds } from '../approvals/conditions.ts';
import { selectDelegatedForwardDocumentIds } from '../forwarding/conditions.ts';
import { isActiveMember } from '../organisations/members.ts';
import { memberships } from '../organisations/tables.ts';
import { documents, type DocumentRow } from './tables.ts';

/** An active member, as values (a `MemberContext`), placeholders or columns. */
export type Reader = Record<'orgId' | 'userId' | 'unitId' | 'role' | 'today', string | SQLWrapper>;

export const readerPlaceholders: Reader = {
  orgId: sql.placeholder('orgId'),
  userId: sql.placeholder('userId'),
  unitId: sql.placeholder('unitId'),
  role: sql.placeholder('role'),
  today: sql.placeholder('today'),
};

/**
 * The document waits for a member for whom `reader` acts today. `isActingDeputy` is implied by the
 * second term. It spares `listReaderIds` the subqueries for each member who is no deputy.
 */
function isDelegatedTo(reader: Reader): SQL {
  return sql`(
    ${isActingDeputy(reader)}
    and ${documents.id} = any(array(
      ${selectDelegatedApprovalDocumentIds(reader)}
      union all ${selectDelegatedForwardDocumentIds(reader)}
    ))
  )`;
}

/**
 * The one access predicate. Every query that reveals anything about a document includes it.
 * Each alternative of a plain member has an index, so that PostgreSQL can fetch their few documents
 * without passing over the rest. It evaluates `array(select …)` once, unlike `in (select …)`.
 */
export function canReadDocument(reader: Reader): SQL {
  return sql`(
    ${documents.orgId} = ${reader.orgId}
    and ${documents.discardedAt} is null
    and (
      ${reader.role} = 'admin'
      or (${reader.role} = 'secretariat' and ${documents.isVisibleToSecretariat})
      or ${documents.ownerId} = ${reader.userId}
      or ${documents.readerIds} @> array[${reader.userId}::uuid]
      or (${documents.registeredAt} is not null and ${documents.isVisibleToAllUnits})
      or (${documents.registeredAt} is not null and ${documents.accessUnitIds} @> array[${reader.unitId}::uuid])
      or ${isDelegatedTo(reader)}
    )
  )`;
}

/**
 * `canReadDocument` for a list of the reader's own items, nearly all of which pass. PostgreSQL
 * expects the bare predicate to reject most rows, and would fetch every item to sort one page.
 */
export function canStillReadDocument(reader: Reader): SQL {
  return sql`coalesce(${canReadDocument(reader)}, false)`;
}

function selectReadableDocument(context: MemberContext, documentId: string) {
  return context.database
    .select()
    .from(documents)
    .where(and(eq(documents.id, documentId), canReadDocument(context)));
}

/** Throws NOT_FOUND for a document that does not exist or that the caller may not read. */
export async function getReadableDocument(
  context: MemberContext,
  documentId: string,
): Promise<DocumentRow> {
  const [document] = await selectReadableDocument(context, documentId);
  return requireFound(document);
}

/** Like `getReadableDocument`, and locks the row until the transaction ends. */
export async function lockReadableDocument(
  context: MemberContext,
  documentId: string,
): Promise<DocumentRow> {
  const [document] = await selectReadableDocument(context, documentId).for('no key update');
  return requireFound(document);
}

/** Returns the members who may read a document, optionally among `candidateIds` only. */
export async function listReaderIds(
  { database }: AppContext,
  { orgId, documentId, today }: { orgId: string; documentId: string; today: string },
  candidateIds?: string[],
): Promise<string[]> {
  const { userId, unitId, role } = memberships;
  const rows = await database
    .select({ userId })
    .from(memberships)
    .innerJoin(documents, eq(documents.id, documentId))
    .where(
      and(
        isActiveMember(orgId),
        candidateIds && inArray(userId, candidateIds),
        canReadDocument({ orgId, userId, unitId, role, today }),
      ),
    );
  return rows.map(row => row.userId);
}

/** Gives users permanent read access. Whoever receives a task on a document needs it. */
export async function grantReadAccess(
  { database }: AppContext,
  documentId: string,
  userIds: string[],
): Promise<void> {
  await database
    .update(documents)
    .set({
      readerIds: sql`array(select distinct unnest(${documents.readerIds} || ${sql.param(userIds)}::uuid[]))`,
    })
    .where(eq(documents.id, documentId));
}
