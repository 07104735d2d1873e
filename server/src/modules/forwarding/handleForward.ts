import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { getOnlyRow } from '../../database/queries.ts';
import { AppError, requireFound } from '../../errors.ts';
import { runWithSharedHierarchyLock } from '../administration/hierarchyLock.ts';
import { grantReadAccess, lockReadableDocument } from '../documents/access.ts';
import { changeDocument, notifyReaders } from '../documents/changeDocument.ts';
import type { DocumentRow } from '../documents/tables.ts';
import { isForwardOpen } from './conditions.ts';
import { getDeliveryChanges, requireHandlerIds } from './forwardDocument.ts';
import { assignHandlers, releaseHandlers } from './handlers.ts';
import { getForward } from './listForwards.ts';
import type { ForwardCommand } from './schemas.ts';
import { forwards, type ForwardRow, type ForwardStatus } from './tables.ts';

/**
 * Locks the forward's document and takes the forward from its handlers. Throws unless the caller
 * holds it at `stepIndex`, with one of `statuses`. A deputy who does so keeps read access.
 */
async function takeForward(
  context: MemberContext,
  forwardId: string,
  stepIndex: number,
  statuses: ForwardStatus[],
) {
  const { database, orgId, userId } = context;
  const [row] = await database
    .select({ documentId: forwards.documentId })
    .from(forwards)
    .where(and(eq(forwards.id, forwardId), eq(forwards.orgId, orgId)));
  const document = await lockReadableDocument(context, requireFound(row).documentId);

  // Read after the lock is granted, to see a command that committed while this one waited.
  const forward = await getForward(context, forwardId);
  if (forward.stepIndex !== stepIndex || !statuses.includes(forward.status))
    throw new AppError('FORWARD_ALREADY_HANDLED');
  if (!forward.canHandle) throw new AppError('FORBIDDEN');

  await grantReadAccess(context, document.id, [userId]);
  await releaseHandlers(context, [forwardId]);
  return { forward, document, actingForId: forward.actingFor?.id ?? null };
}

async function updateForward(
  { database }: MemberContext,
  forwardId: string,
  changes: Partial<ForwardRow>,
): Promise<ForwardRow> {
  return getOnlyRow(
    await database.update(forwards).set(changes).where(eq(forwards.id, forwardId)).returning(),
  );
}

/** Moves the forward to the next step of `routeSnapshot` or, after the last, to its recipient. */
export function passForwardOn(
  context: MemberContext,
  forwardId: string,
  { stepIndex, comment }: ForwardCommand,
): Promise<DocumentRow> {
  return runWithSharedHierarchyLock(context, async context => {
    const { forward, document, actingForId } = await takeForward(context, forwardId, stepIndex, [
      'routing',
    ]);
    const nextStep = forward.routeSnapshot[stepIndex + 1];
    const movedForward = await updateForward(context, forwardId, {
      stepIndex: stepIndex + 1,
      status: nextStep ? 'routing' : 'delivered',
    });
    await assignHandlers(context, movedForward, await requireHandlerIds(context, movedForward));

    const params = { recipient: nextStep?.unitName ?? forward.recipientName };
    return changeDocument(
      context,
      document,
      { action: 'forward_passed_on', comment, actingForId, params },
      getDeliveryChanges(document, movedForward),
    );
  });
}

/** Closes the forward and tells its sender why. */
export function returnForward(
  context: MemberContext,
  forwardId: string,
  { stepIndex, comment }: ForwardCommand,
): Promise<DocumentRow> {
  return runWithSharedHierarchyLock(context, async context => {
    const { forward, document, actingForId } = await takeForward(context, forwardId, stepIndex, [
      'routing',
      'delivered',
    ]);
    await updateForward(context, forwardId, { status: 'returned' });
    await notifyReaders(
      context,
      document.id,
      [forward.sender.id, document.ownerId],
      'forward_returned',
    );
    return changeDocument(context, document, {
      action: 'forward_returned',
      comment,
      actingForId,
      params: { recipient: forward.sender.displayName },
    });
  });
}

/** Completes a registered document once its last open forward is done. */
export function markForwardDone(
  context: MemberContext,
  forwardId: string,
  { stepIndex, comment }: ForwardCommand,
): Promise<DocumentRow> {
  return runWithSharedHierarchyLock(context, async context => {
    const { database, clock } = context;
    const { forward, document, actingForId } = await takeForward(context, forwardId, stepIndex, [
      'delivered',
    ]);
    await updateForward(context, forwardId, { status: 'done' });
    await notifyReaders(
      context,
      document.id,
      [forward.sender.id, document.ownerId],
      'forward_done',
    );

    const openCount = await database.$count(
      forwards,
      and(eq(forwards.documentId, document.id), isForwardOpen),
    );
    const isComplete = openCount === 0 && document.status === 'registered';
    return changeDocument(
      context,
      document,
      { action: 'forward_done', comment, actingForId },
      isComplete ? { completedAt: clock.now() } : {},
    );
  });
}
