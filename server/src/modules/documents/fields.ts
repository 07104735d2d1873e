import type { MemberContext } from '../../context.ts';
import { AppError } from '../../errors.ts';
import { createSearchKey } from '../../text/searchKey.ts';
import { assertUnitsExist } from '../organisations/units.ts';
import { isRegistrar } from './actions.ts';
import type { DocumentFields } from './schemas.ts';
import type { DocumentRow } from './tables.ts';

type SearchableFields = Pick<DocumentRow, 'refNo' | 'title' | 'counterparty' | 'senderRefNo'> &
  Partial<Pick<DocumentRow, 'ocrText'>>;

/** One line per field, so that a query cannot match across two fields. */
export function createDocumentSearchKey({
  refNo,
  title,
  counterparty,
  senderRefNo,
  ocrText,
}: SearchableFields): string {
  return [refNo, title, counterparty, senderRefNo, ocrText]
    .map(text => createSearchKey(text ?? ''))
    .join('\n');
}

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

  const columns = {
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
  return { ...columns, searchKey: createDocumentSearchKey(columns) };
}
