import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { AppError } from '../../errors.ts';
import { getUser } from '../accounts/profile.ts';
import { isDocumentOpen } from '../documents/summaryColumns.ts';
import { auditEvents, documents, type AuditAction } from '../documents/tables.ts';
import { isForwardOpen } from '../forwarding/conditions.ts';
import { forwards } from '../forwarding/tables.ts';
import { notifyUsers } from '../notifications/notifyUsers.ts';
import { assertMembersExist, publishMembershipChange } from '../organisations/members.ts';

function isOpenForwardTo(orgId: string, userId: string): SQL | undefined {
  return and(eq(forwards.orgId, orgId), eq(forwards.toUserId, userId), isForwardOpen);
}

function isOwnedAndOpen(userId: string): SQL {
  return sql`(${documents.ownerId} = ${userId} and ${isDocumentOpen})`;
}

function isSubmittedAndInReview(userId: string): SQL {
  return sql`(${documents.submitterId} = ${userId} and ${documents.status} = 'in_review')`;
}

function isOpenDocumentOf({ database, orgId }: MemberContext, userId: string): SQL | undefined {
  const forwardedDocumentIds = database
    .select({ id: forwards.documentId })
    .from(forwards)
    .where(isOpenForwardTo(orgId, userId));
  return and(
    eq(documents.orgId, orgId),
    isNull(documents.discardedAt),
    or(
      isOwnedAndOpen(userId),
      isSubmittedAndInReview(userId),
      // Unlike `in (select …)`, an array lets PostgreSQL use an index for each alternative.
      sql`${documents.id} = any(array(${forwardedDocumentIds}))`,
    ),
  );
}

/** Counts the unfinished documents that `userId` owns, has submitted or has been forwarded. */
export async function countOpenDocuments(context: MemberContext, userId: string): Promise<number> {
  return context.database.$count(documents, isOpenDocumentOf(context, userId));
}

/**
 * A clerk can own thousands of open documents, so this updates them in bulk instead of calling
 * `changeDocument` for each. The successor can withdraw a submission that they take over.
 */
async function transferDocuments(
  context: MemberContext,
  userId: string,
  successorId: string,
): Promise<void> {
  const { database, clock, orgId } = context;
  const now = clock.now();
  const transferredRows = await database
    .update(documents)
    .set({
      ownerId: sql`case when ${isOwnedAndOpen(userId)} then ${successorId} else ${documents.ownerId} end`,
      submitterId: sql`case when ${isSubmittedAndInReview(userId)} then ${successorId} else ${documents.submitterId} end`,
      readerIds: sql`case when ${isSubmittedAndInReview(userId)} then array_append(${documents.readerIds}, ${successorId}::uuid) else ${documents.readerIds} end`,
      updatedAt: now,
    })
    .where(isOpenDocumentOf(context, userId))
    .returning({ id: documents.id });
  await database
    .update(forwards)
    .set({ toUserId: successorId })
    .where(isOpenForwardTo(orgId, userId));

  const action: AuditAction = 'handed_over';
  const params = {
    member: (await getUser({ ...context, userId })).displayName,
    successor: (await getUser({ ...context, userId: successorId })).displayName,
  };
  await database.execute(sql`
    insert into ${auditEvents} (document_id, actor_id, action, params, at)
    select id, ${context.userId}, ${action}, ${JSON.stringify(params)}, ${now}
    from unnest(${sql.param(transferredRows.map(row => row.id))}::uuid[]) id`);
  await notifyUsers(context, [successorId], {
    orgId,
    kind: 'documents_handed_over',
    actorId: context.userId,
    params: { member: params.member },
  });
  await publishMembershipChange(context, orgId, successorId);
}

/** Gives the open documents of the removed member `userId` to `successorId`. */
export async function handOverDocuments(
  context: MemberContext,
  userId: string,
  successorId: string | null,
): Promise<void> {
  if (successorId) await assertMembersExist(context, [successorId], 'successorId');
  if ((await countOpenDocuments(context, userId)) === 0) return;
  if (!successorId) throw new AppError('SUCCESSOR_REQUIRED', { field: 'successorId' });
  await transferDocuments(context, userId, successorId);
}
