import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/Button';
import { DateField } from '../../../components/DateField';
import { SwitchRow } from '../../../components/ListRow';
import { ConfirmPrompt } from '../../../components/Prompts';
import { RestoredDraftNotice } from '../../../components/RestoredDraftNotice';
import { Sheet } from '../../../components/Sheet';
import { SubmitButton } from '../../../components/SubmitButton';
import { FormTextField } from '../../../components/TextField';
import { showToast } from '../../../components/Toast';
import {
  useDeleteHoliday,
  useSaveHoliday,
  type HolidayFields,
} from '../../../hooks/useAttendanceAdmin';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useMembership } from '../../../hooks/useMembership';
import type { Schema } from '../../../types/api';

interface HolidaySheetProps {
  /** Undefined for a new holiday. */
  holiday?: Schema<'Holiday'>;
  onClose(): void;
}

function HolidayForm({ holiday, onClose }: HolidaySheetProps) {
  const { t } = useTranslation();
  const { orgId } = useMembership();
  const saveHoliday = useSaveHoliday(holiday?.id);
  const { name = '', date = '', repeatsYearly = false } = holiday ?? {};
  const draftForm = useDraftForm(`holiday:${holiday?.id ?? orgId}`, { name, date, repeatsYearly });
  const { control } = draftForm.form;

  async function saveValues(values: HolidayFields): Promise<void> {
    await saveHoliday.mutateAsync(values);
    onClose();
    showToast(t('common.saved'));
  }

  return (
    <>
      <RestoredDraftNotice {...draftForm} />
      <FormTextField control={control} name="name" label={t('holidays.name')} isRequired />
      <Controller
        control={control}
        name="date"
        rules={{ required: t('errors.FIELD_REQUIRED') }}
        render={({ field, fieldState }) => (
          <DateField
            label={t('holidays.date')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="repeatsYearly"
        render={({ field }) => (
          <SwitchRow
            icon="calendar-sync-outline"
            title={t('holidays.everyYear')}
            caption={t('holidays.everyYearText')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <SubmitButton draftForm={draftForm} label={t('common.save')} onSubmit={saveValues} />
    </>
  );
}

export function HolidaySheet({ holiday, onClose }: HolidaySheetProps) {
  const { t } = useTranslation();
  const deleteHoliday = useDeleteHoliday();
  const [isDeleting, setIsDeleting] = useState(false);
  if (holiday && isDeleting)
    return (
      <Sheet title={t('holidays.delete')} onClose={onClose}>
        <ConfirmPrompt
          text={t('holidays.deleteText', { name: holiday.name })}
          button={{ label: t('holidays.delete'), variant: 'danger' }}
          doneText={t('holidays.deleted')}
          onConfirm={() => deleteHoliday.mutateAsync(holiday.id)}
          onDone={onClose}
        />
      </Sheet>
    );

  const deleteButton = (
    <IconButton
      variant="plain"
      icon="delete-outline"
      label={t('holidays.delete')}
      onPress={() => setIsDeleting(true)}
    />
  );
  return (
    <Sheet
      title={holiday ? t('holidays.edit') : t('holidays.add')}
      trailing={holiday && deleteButton}
      onClose={onClose}
    >
      <HolidayForm holiday={holiday} onClose={onClose} />
    </Sheet>
  );
}
