import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { MemberContext } from '../../context.ts';
import { getOnlyRow } from '../../database/queries.ts';
import {
  buildPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../pagination.ts';
import type { Person } from '../../schemas.ts';
import { users } from '../accounts/tables.ts';
import { selectPrincipalIds } from '../appointments/conditions.ts';
import { canStillReadDocument } from '../documents/access.ts';
import { documentSummaryColumns } from '../documents/summaryColumns.ts';
import { documents } from '../documents/tables.ts';
import { units } from '../organisations/tables.ts';
import { canHandleForward, isForwardOpen } from './conditions.ts';
import type { ForwardItem } from './schemas.ts';
import { forwardHandlers, forwards } from './tables.ts';

const senders = alias(users, 'senders');
const recipients = alias(users, 'recipients');

function selectForwards(context: MemberContext, condition: SQL | undefined) {
  const handler = sql`json_build_object('id', ${users.id}, 'displayName', ${users.displayName})`;
  const handlerRows = sql`${forwardHandlers} join ${users} on ${users.id} = ${forwardHandlers.userId}
    where ${forwardHandlers.forwardId} = ${forwards.id}`;
  const isOwnHandler = sql`exists (select from ${handlerRows} and ${users.id} = ${context.userId})`;
  return context.database
    .select({
      id: forwards.id,
      document: documentSummaryColumns,
      sender: { id: senders.id, displayName: senders.displayName },
      recipientName: sql<string>`coalesce(${recipients.displayName}, ${units.name})`,
      routeSnapshot: forwards.routeSnapshot,
      stepIndex: forwards.stepIndex,
      status: forwards.status,
      instruction: forwards.instruction,
      handlers: sql<
        Person[]
      >`(select coalesce(json_agg(${handler} order by ${users.displayName}), '[]') from ${handlerRows})`,
      canHandle: sql<boolean>`${canHandleForward(context)}`,
      actingFor: sql<Person | null>`case when not ${isOwnHandler} then (
        select ${handler} from ${handlerRows} and ${users.id} = any(${selectPrincipalIds(context)})
        order by ${users.id} limit 1
      ) end`,
      sentAt: forwards.sentAt,
    })
    .from(forwards)
    .innerJoin(documents, eq(documents.id, forwards.documentId))
    .innerJoin(senders, eq(senders.id, forwards.fromUserId))
    .leftJoin(recipients, eq(recipients.id, forwards.toUserId))
    .leftJoin(units, eq(units.id, forwards.toUnitId))
    .where(and(condition, canStillReadDocument(context)));
}

/** The caller has checked that the forward exists and that its document is readable. */
export async function getForward(context: MemberContext, forwardId: string): Promise<ForwardItem> {
  return getOnlyRow(await selectForwards(context, eq(forwards.id, forwardId)));
}

/** Open forwards come first, and then the newest. */
export function listDocumentForwards(
  context: MemberContext,
  documentId: string,
): Promise<ForwardItem[]> {
  return selectForwards(context, eq(forwards.documentId, documentId)).orderBy(
    desc(isForwardOpen),
    desc(forwards.sentAt),
  );
}

/** Lists the forwards that wait for the caller, oldest first. */
export async function listForwardInbox(
  context: MemberContext,
  { cursor, limit }: PageQuery,
): Promise<Page<ForwardItem>> {
  const after = decodeCursor(cursor, timeCursorSchema);
  const isAfterCursor =
    after && sql`(${forwards.sentAt}, ${forwards.id}) > (${after[0]}, ${after[1]})`;
  const rows = await selectForwards(context, and(canHandleForward(context), isAfterCursor))
    .orderBy(forwards.sentAt, forwards.id)
    .limit(limit + 1);
  return buildPage(rows, limit, row => [row.sentAt, row.id]);
}
