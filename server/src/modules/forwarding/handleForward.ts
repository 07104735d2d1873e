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
import type { ForwardCommand, ForwardItem } from './schemas.ts';
import { forwards, type ForwardRow, type ForwardStatus } from './tables.ts';

interface HandledForward {
  forward: ForwardItem;
  document: DocumentRow;
  actingForId: string | null;
}

/**
 * Locks the forward's document, releases its handlers and runs `command`. Throws unless the caller
 * holds the forward at `stepIndex`, with one of `statuses`. A deputy who does so keeps read access.
 */
function handleForward(
  context: MemberContext,
  {
    forwardId,
    stepIndex,
    statuses,
  }: { forwardId: string; stepIndex: number; statuses: ForwardStatus[] },
  command: (context: MemberContext, handled: HandledForward) => Promise<DocumentRow>,
): Promise<DocumentRow> {
  return runWithSharedHierarchyLock(context, async context => {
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
    return command(context, { forward, document, actingForId: forward.actingFor?.id ?? null });
  });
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

/** Gives the forward its final `status`, and tells its sender and the document's owner. */
async function closeForward(
  context: MemberContext,
  { forward, document }: HandledForward,
  status: 'returned' | 'done',
): Promise<void> {
  await updateForward(context, forward.id, { status });
  const recipientIds = [forward.sender.id, document.ownerId];
  await notifyReaders(context, document.id, recipientIds, `forward_${status}`);
}

/** Moves the forward to the next step of `routeSnapshot` or, after the last, to its recipient. */
export function passForwardOn(
  context: MemberContext,
  forwardId: string,
  { stepIndex, comment }: ForwardCommand,
): Promise<DocumentRow> {
  return handleForward(
    context,
    { forwardId, stepIndex, statuses: ['routing'] },
    async (context, { forward, document, actingForId }) => {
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
    },
  );
}

/** Closes the forward and tells its sender why. */
export function returnForward(
  context: MemberContext,
  forwardId: string,
  { stepIndex, comment }: ForwardCommand,
): Promise<DocumentRow> {
  return handleForward(
    context,
    { forwardId, stepIndex, statuses: ['routing', 'delivered'] },
    async (context, handled) => {
      const { forward, document, actingForId } = handled;
      await closeForward(context, handled, 'returned');
      return changeDocument(context, document, {
        action: 'forward_returned',
        comment,
        actingForId,
        params: { recipient: forward.sender.displayName },
      });
    },
  );
}

/** Completes a registered document once its last open forward is done. */
export function markForwardDone(
  context: MemberContext,
  forwardId: string,
  { stepIndex, comment }: ForwardCommand,
): Promise<DocumentRow> {
  return handleForward(
    context,
    { forwardId, stepIndex, statuses: ['delivered'] },
    async (context, handled) => {
      const { document, actingForId } = handled;
      await closeForward(context, handled, 'done');
      const openCount = await context.database.$count(
        forwards,
        and(eq(forwards.documentId, document.id), isForwardOpen),
      );
      const isComplete = openCount === 0 && document.status === 'registered';
      return changeDocument(
        context,
        document,
        { action: 'forward_done', comment, actingForId },
        isComplete ? { completedAt: context.clock.now() } : {},
      );
    },
  );
}
