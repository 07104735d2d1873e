import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/Button';
import { PersonField } from '../../../components/PersonField';
import { ConfirmPrompt } from '../../../components/Prompts';
import { RestoredDraftNotice } from '../../../components/RestoredDraftNotice';
import { Sheet } from '../../../components/Sheet';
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
      <SubmitButton
        draftForm={draftForm}
        icon="check"
        label={t('common.save')}
        onSubmit={submitUnit}
      />
    </>
  );
}

function DeletionPrompt({ unit, onClose }: { unit: Schema<'Unit'>; onClose(): void }) {
  const { t } = useTranslation();
  const deleteUnit = useDeleteUnit(unit.id);
  return (
    <ConfirmPrompt
      text={t('units.deleteText', { name: unit.name })}
      button={{ label: t('units.delete'), icon: 'delete-outline', variant: 'danger' }}
      doneText={t('units.deleted')}
      onConfirm={deleteUnit.mutateAsync}
      onDone={onClose}
    />
  );
}

export function UnitSheet(props: UnitSheetProps) {
  const { t } = useTranslation();
  const { unit, onClose } = props;
  const [isDeleting, setIsDeleting] = useState(false);
  const canDelete = Boolean(unit?.parentUnitId);
  return (
    <Sheet
      title={isDeleting ? t('units.delete') : (unit?.name ?? t('units.add'))}
      trailing={
        canDelete &&
        !isDeleting && (
          <IconButton
            icon="delete-outline"
            variant="plain"
            label={t('units.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      onClose={onClose}
    >
      {unit && isDeleting ? (
        <DeletionPrompt unit={unit} onClose={onClose} />
      ) : (
        <UnitForm {...props} />
      )}
    </Sheet>
  );
}
