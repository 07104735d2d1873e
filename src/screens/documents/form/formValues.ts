import { toFormFile } from '../../../components/files/FilesField';
import type { FormFile } from '../../../components/files/UploadRow';
import type { UnitChoice } from '../../../components/UnitPicker';
import type { Schema } from '../../../types/api';

export interface Access {
  isAllUnits: boolean;
  units: UnitChoice[];
}

/** Field names match the request's, so that a server error finds its field. */
export interface DocumentFormValues {
  direction: Schema<'Direction'>;
  title: string;
  refNo: string;
  counterparty: string;
  senderRefNo: string;
  senderDate: string | null;
  dueDate: string | null;
  urgency: Schema<'Urgency'>;
  accessUnitIds: Access;
  fileIds: FormFile[];
  ocrText: string;
}

export function getDefaultAccess(
  direction: Schema<'Direction'>,
  { unitId, unitName }: Schema<'OwnMembership'>,
): Access {
  const startsWithOwnUnit = direction !== 'incoming' && unitId !== null && unitName !== null;
  return { isAllUnits: false, units: startsWithOwnUnit ? [{ id: unitId, name: unitName }] : [] };
}

export function createBlankValues(
  direction: Schema<'Direction'>,
  membership: Schema<'OwnMembership'>,
): DocumentFormValues {
  return {
    direction,
    title: '',
    refNo: '',
    counterparty: '',
    senderRefNo: '',
    senderDate: null,
    dueDate: null,
    urgency: 'normal',
    accessUnitIds: getDefaultAccess(direction, membership),
    fileIds: [],
    ocrText: '',
  };
}

export function convertToFormValues(document: Schema<'DocumentDetail'>): DocumentFormValues {
  const { direction, title, senderDate, dueDate, urgency } = document;
  return {
    direction,
    title,
    senderDate,
    dueDate,
    urgency,
    refNo: document.refNo ?? '',
    counterparty: document.counterparty ?? '',
    senderRefNo: document.senderRefNo ?? '',
    accessUnitIds: { isAllUnits: document.isVisibleToAllUnits, units: document.accessUnits },
    fileIds: document.attachments.filter(file => !file.isSuperseded).map(toFormFile),
    ocrText: document.ocrText ?? '',
  };
}

export function convertToRequestFields({
  accessUnitIds: access,
  fileIds: files,
  ...values
}: DocumentFormValues) {
  return {
    ...values,
    counterparty: values.direction === 'internal' ? null : values.counterparty,
    isVisibleToAllUnits: access.isAllUnits,
    accessUnitIds: access.units.map(unit => unit.id),
    fileIds: files.flatMap(file => file.fileId ?? []),
  };
}

export function selectChangedValues(
  baseValues: DocumentFormValues,
  values: DocumentFormValues,
): Partial<DocumentFormValues> {
  const changedNames = (Object.keys(baseValues) as (keyof DocumentFormValues)[]).filter(
    name => JSON.stringify(values[name]) !== JSON.stringify(baseValues[name]),
  );
  return Object.fromEntries(changedNames.map(name => [name, values[name]]));
}
