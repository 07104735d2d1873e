import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { getOnlyRow } from '../../database/queries.ts';
import { AppError } from '../../errors.ts';
import { runWithSharedHierarchyLock } from '../administration/hierarchyLock.ts';
import { grantReadAccess } from '../documents/access.ts';
import { lockDocumentForAction } from '../documents/actions.ts';
import { changeDocument } from '../documents/changeDocument.ts';
import type { DocumentRow } from '../documents/tables.ts';
import { assertMembersExist } from '../organisations/members.ts';
import { assertUnitsExist } from '../organisations/units.ts';
import { isForwardOpen } from './conditions.ts';
import { assignHandlers, listHandlerIds } from './handlers.ts';
import { getForward } from './listForwards.ts';
import { getOwnRoute } from './routingRules.ts';
import type { NewForward, StepFields } from './schemas.ts';
import { forwards, type ForwardRow, type RouteStep } from './tables.ts';

/** Returns the sender's route, provided that it is staffed and is the one that they confirmed. */
async function confirmRoute(
  context: MemberContext,
  confirmedSteps: StepFields[],
): Promise<RouteStep[]> {
  const steps = await getOwnRoute(context);
  const isUnchanged =
    steps.length === confirmedSteps.length &&
    steps.every(
      ({ unitId, label }, index) =>
        unitId === confirmedSteps[index]?.unitId && label === confirmedSteps[index].label,
    );
  if (!isUnchanged) throw new AppError('ROUTE_CHANGED');

  const unstaffedStep = steps.find(step => !step.isStaffed);
  if (unstaffedStep)
    throw new AppError('ROUTE_STEP_UNSTAFFED', { unitName: unstaffedStep.unitName });
  return steps.map(({ unitId, unitName, label }) => ({ unitId, unitName, label }));
}

async function assertValidRecipient(
  context: MemberContext,
  documentId: string,
  { type, id }: NewForward['recipient'],
): Promise<void> {
  const field = 'recipient';
  if (id === context.userId) throw new AppError('FORWARD_TO_SELF', { field });
  if (type === 'unit') await assertUnitsExist(context, [id], field);
  else await assertMembersExist(context, [id], field);

  const isSameRecipient = eq(type === 'unit' ? forwards.toUnitId : forwards.toUserId, id);
  if (
    await context.database.$count(
      forwards,
      and(eq(forwards.documentId, documentId), isSameRecipient, isForwardOpen),
    )
  )
    throw new AppError('FORWARD_ALREADY_OPEN', { field });
}

/** Returns the handlers of `forward` at its `stepIndex`, or throws if nobody there can receive it. */
export async function requireHandlerIds(
  context: MemberContext,
  forward: ForwardRow,
): Promise<string[]> {
  const handlerIds = await listHandlerIds(context, forward);
  if (handlerIds.length > 0) return handlerIds;
  const step = forward.routeSnapshot[forward.stepIndex];
  throw step
    ? new AppError('ROUTE_STEP_UNSTAFFED', { unitName: step.unitName })
    : new AppError('RECIPIENT_UNIT_EMPTY', { field: 'recipient' });
}

/** Delivery to a unit lets that whole unit read the document. Delivery to a person does not. */
export function getDeliveryChanges(
  document: DocumentRow,
  { status, toUnitId }: ForwardRow,
): Partial<DocumentRow> {
  if (
    status !== 'delivered' ||
    !toUnitId ||
    document.isVisibleToAllUnits ||
    document.accessUnitIds.includes(toUnitId)
  )
    return {};
  return { accessUnitIds: [...document.accessUnitIds, toUnitId], revision: document.revision + 1 };
}

export function forwardDocument(
  context: MemberContext,
  documentId: string,
  { recipient, routeSnapshot: confirmedSteps, instruction }: NewForward,
): Promise<DocumentRow> {
  return runWithSharedHierarchyLock(context, async context => {
    const { database, clock, orgId, userId } = context;
    const document = await lockDocumentForAction(context, documentId, 'forward');
    await assertValidRecipient(context, documentId, recipient);
    const routeSnapshot = await confirmRoute(context, confirmedSteps);
    const forward = getOnlyRow(
      await database
        .insert(forwards)
        .values({
          orgId,
          documentId,
          fromUserId: userId,
          toUnitId: recipient.type === 'unit' ? recipient.id : null,
          toUserId: recipient.type === 'person' ? recipient.id : null,
          routeSnapshot,
          stepIndex: 0,
          status: routeSnapshot.length > 0 ? 'routing' : 'delivered',
          instruction,
          sentAt: clock.now(),
        })
        .returning(),
    );
    // An empty recipient unit is refused now instead of at the end of the route.
    await requireHandlerIds(context, { ...forward, stepIndex: routeSnapshot.length });
    await assignHandlers(context, forward, await requireHandlerIds(context, forward));
    await grantReadAccess(context, documentId, [userId]);

    const { recipientName } = await getForward(context, forward.id);
    // Forwarding reopens work, but an approved document keeps the time of its approval.
    const completedAt = document.status === 'registered' ? null : document.completedAt;
    return changeDocument(
      context,
      document,
      { action: 'forwarded', comment: instruction, params: { recipient: recipientName } },
      { ...getDeliveryChanges(document, forward), completedAt },
    );
  });
}
