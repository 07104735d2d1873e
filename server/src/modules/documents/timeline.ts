import { and, desc, eq, lt } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { MemberContext } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../pagination.ts';
import { users } from '../accounts/tables.ts';
import { getReadableDocument } from './access.ts';
import { lockDocumentForAction } from './actions.ts';
import { changeDocument, notifyReaders } from './changeDocument.ts';
import type { TimelineEvent } from './schemas.ts';
import { auditEvents, type DocumentRow } from './tables.ts';

const principals = alias(users, 'principals');

/** Returns the document's audit events and comments, newest first. */
export async function listTimeline(
  context: MemberContext,
  documentId: string,
  query: PageQuery,
): Promise<Page<TimelineEvent>> {
  await getReadableDocument(context, documentId);
  const beforeId = decodeCursor(query.cursor, z.int());
  const rows = await context.database
    .select({
      id: auditEvents.id,
      action: auditEvents.action,
      actor: { id: users.id, displayName: users.displayName },
      actingFor: { id: principals.id, displayName: principals.displayName },
      comment: auditEvents.comment,
      params: auditEvents.params,
      at: auditEvents.at,
    })
    .from(auditEvents)
    .innerJoin(users, eq(users.id, auditEvents.actorId))
    .leftJoin(principals, eq(principals.id, auditEvents.actingForId))
    .where(
      and(
        eq(auditEvents.documentId, documentId),
        beforeId ? lt(auditEvents.id, beforeId) : undefined,
      ),
    )
    .orderBy(desc(auditEvents.id))
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, row => row.id);
}

/** Notifies the owner, everyone with a task on the document and everyone on its timeline. */
export function addComment(
  context: MemberContext,
  documentId: string,
  comment: string,
): Promise<DocumentRow> {
  return runInTransaction(context, async context => {
    const document = await lockDocumentForAction(context, documentId, 'comment');
    const actors = await context.database
      .selectDistinct({ id: auditEvents.actorId })
      .from(auditEvents)
      .where(eq(auditEvents.documentId, documentId));
    const participantIds = [
      document.ownerId,
      ...document.readerIds,
      ...actors.map(actor => actor.id),
    ];
    await notifyReaders(context, documentId, participantIds, 'document_commented');
    return changeDocument(context, document, { action: 'commented', comment });
  });
}
