import type { MemberContext } from '../../context.ts';
import { AppError } from '../../errors.ts';
import { assertUnitsExist } from '../organisations/units.ts';
import { isRegistrar } from './actions.ts';
import type { DocumentFields } from './schemas.ts';
import type { DocumentRow } from './tables.ts';

/** Checks the form's fields and returns them as column values. */
export async function resolveDocumentFields(
  context: MemberContext,
  fields: DocumentFields,
  editedDocument?: DocumentRow,
) {
  const { direction, title, urgency, refNo, counterparty, dueDate, isVisibleToAllUnits } = fields;
  const isIncoming = direction === 'incoming';
  if (isIncoming && editedDocument?.direction !== 'incoming' && !isRegistrar(context))
    throw new AppError('FORBIDDEN');

  const hasAccessChoice = isVisibleToAllUnits || fields.accessUnitIds.length > 0;
  if (isIncoming && !hasAccessChoice)
    throw new AppError('ACCESS_CHOICE_REQUIRED', { field: 'accessUnitIds' });
  const chosenUnitIds = hasAccessChoice
    ? [...new Set(fields.accessUnitIds)]
    : [editedDocument?.unitId ?? context.unitId];
  await assertUnitsExist(context, chosenUnitIds, 'accessUnitIds');

  return {
    direction,
    title,
    urgency,
    refNo,
    counterparty,
    dueDate,
    isVisibleToAllUnits,
    accessUnitIds: isVisibleToAllUnits ? [] : chosenUnitIds,
    senderRefNo: isIncoming ? fields.senderRefNo : null,
    senderDate: isIncoming ? fields.senderDate : null,
    ocrText: (fields.ocrText ?? editedDocument?.ocrText) || null,
  };
}
