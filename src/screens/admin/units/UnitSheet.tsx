import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditorSheet } from '../../../components/EditorSheet';
import { PersonField } from '../../../components/PersonField';
import { RestoredDraftNotice } from '../../../components/RestoredDraftNotice';
import { SubmitButton } from '../../../components/SubmitButton';
import { FormTextField } from '../../../components/TextField';
import { showToast } from '../../../components/Toast';
import { UnitField } from '../../../components/UnitPicker';
import { useDeleteUnit, useSaveUnit } from '../../../hooks/useAdministration';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useUnits } from '../../../hooks/useOrganisations';
import type { Schema } from '../../../types/api';

/** The unit to edit or, without `unit`, the parent of a new one. */
export interface UnitTarget {
  unit?: Schema<'Unit'>;
  parentUnitId: string | null;
}

type UnitValues = Omit<Schema<'Unit'>, 'id'>;
type UnitSheetProps = UnitTarget & { onClose(): void };

function UnitForm({ unit, parentUnitId, onClose }: UnitSheetProps) {
  const { t } = useTranslation();
  const units = useUnits().data;
  const saveUnit = useSaveUnit(unit?.id);
  const draftForm = useDraftForm<UnitValues>(unit ? `unit:${unit.id}` : `newUnit:${parentUnitId}`, {
    name: unit?.name ?? '',
    parentUnitId,
    head: unit?.head ?? null,
  });
  const { control } = draftForm.form;

  async function submitUnit({ head, ...fields }: UnitValues): Promise<void> {
    await saveUnit.mutateAsync({ ...fields, headUserId: head?.id ?? null });
    onClose();
    showToast(t('common.saved'));
  }

  return (
    <>
      <RestoredDraftNotice {...draftForm} />
      <FormTextField control={control} name="name" label={t('units.name')} isRequired />
      {parentUnitId !== null && (
        <Controller
          control={control}
          name="parentUnitId"
          render={({ field, fieldState }) => (
            <UnitField
              label={t('units.parent')}
              value={units?.find(({ id }) => id === field.value) ?? null}
              error={fieldState.error?.message}
              onChange={({ id }) => field.onChange(id)}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="head"
        render={({ field }) => (
          <PersonField
            label={t('units.head')}
            placeholder={t('units.noHead')}
            hint={t('units.headHint')}
            value={field.value}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <SubmitButton draftForm={draftForm} label={t('common.save')} onSubmit={submitUnit} />
    </>
  );
}

export function UnitSheet(props: UnitSheetProps) {
  const { t } = useTranslation();
  const { unit, onClose } = props;
  const deleteUnit = useDeleteUnit();
  const deletion = unit?.parentUnitId
    ? {
        label: t('units.delete'),
        text: t('units.deleteText', { name: unit.name }),
        doneText: t('units.deleted'),
        onConfirm: () => deleteUnit.mutateAsync(unit.id),
      }
    : undefined;
  return (
    <EditorSheet title={unit?.name ?? t('units.add')} deletion={deletion} onClose={onClose}>
      <UnitForm {...props} />
    </EditorSheet>
  );
}
