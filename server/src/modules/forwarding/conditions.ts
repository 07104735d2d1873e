import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { selectPrincipalIds } from '../appointments/conditions.ts';
import type { Reader } from '../documents/access.ts';
import { documents, type DocumentRow } from '../documents/tables.ts';
import { forwardHandlers, forwards, type ForwardStatus } from './tables.ts';

export const isForwardOpen = sql`${forwards.status} in ('routing', 'delivered')`;

export function isOpenForwardThroughUnit(orgId: string, unitId: string): SQL | undefined {
  return and(
    eq(forwards.orgId, orgId),
    isForwardOpen,
    sql`${forwards.routeSnapshot} @> ${JSON.stringify([{ unitId }])}::jsonb`,
  );
}

/** `reader`, or a member for whom `reader` acts today, holds the forward. */
export function canHandleForward(reader: Reader): SQL {
  return sql`(
    ${forwards.orgId} = ${reader.orgId}
    and ${forwards.id} in (
      select ${forwardHandlers.forwardId} from ${forwardHandlers}
      where ${forwardHandlers.userId} = any(${selectPrincipalIds(reader)} || ${reader.userId}::uuid)
    )
  )`;
}

/** The document has a forward with `status` that waits for `reader`. */
export function hasForwardTask(reader: Reader, status: ForwardStatus): SQL {
  return sql`${documents.id} in (
    select ${forwards.documentId} from ${forwards}
    where ${forwards.status} = ${status} and ${canHandleForward(reader)}
  )`;
}

/** Selects the documents with a forward that waits for a member for whom `reader` acts today. */
export function selectDelegatedForwardDocumentIds(reader: Reader): SQL {
  return sql`
    select ${forwards.documentId} from ${forwardHandlers}
    join ${forwards} on ${forwards.id} = ${forwardHandlers.forwardId}
    where ${forwardHandlers.userId} = any(${selectPrincipalIds(reader)})`;
}

/** Whether the caller holds a forward of `document`, optionally one with `status`. */
export async function isForwardHandler(
  context: MemberContext,
  document: DocumentRow,
  status?: ForwardStatus,
): Promise<boolean> {
  const forwardCount = await context.database.$count(
    forwards,
    and(
      eq(forwards.documentId, document.id),
      status && eq(forwards.status, status),
      canHandleForward(context),
    ),
  );
  return forwardCount > 0;
}

/** Forwarding grants access, so a plain member who reads only through their unit may not forward. */
export function canForwardDocument(
  { userId, role }: MemberContext,
  document: DocumentRow,
): boolean {
  return (
    role !== 'member' ||
    document.isVisibleToAllUnits ||
    document.ownerId === userId ||
    document.readerIds.includes(userId)
  );
}
