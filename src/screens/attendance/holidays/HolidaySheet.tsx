import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/DateField';
import { FormStatus } from '../../../components/FormStatus';
import { SwitchRow } from '../../../components/ListRow';
import { ConfirmPrompt } from '../../../components/Prompts';
import { RestoredDraftNotice } from '../../../components/RestoredDraftNotice';
import { Sheet } from '../../../components/Sheet';
import { FormTextField } from '../../../components/TextField';
import { showToast } from '../../../components/Toast';
import {
  useDeleteHoliday,
  useSaveHoliday,
  type HolidayFields,
} from '../../../hooks/useAttendanceAdmin';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useMembership } from '../../../hooks/useMembership';
import { useIsOnline } from '../../../hooks/useServices';
import type { Schema } from '../../../types/api';

interface HolidaySheetProps {
  /** Undefined for a new holiday. */
  holiday?: Schema<'Holiday'>;
  onClose(): void;
}

function HolidayForm({ holiday, onClose }: HolidaySheetProps) {
  const { t } = useTranslation();
  const { orgId } = useMembership();
  const isOnline = useIsOnline();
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
      <FormStatus draftForm={draftForm} />
      <Button
        label={t('common.save')}
        icon="check"
        disabled={!isOnline}
        isLoading={saveHoliday.isPending}
        onPress={() => draftForm.submit(saveValues)}
      />
    </>
  );
}

export function HolidaySheet({ holiday, onClose }: HolidaySheetProps) {
  const { t } = useTranslation();
  const deleteHoliday = useDeleteHoliday();
  const [isDeleting, setIsDeleting] = useState(false);
  const deleteButton = { label: t('holidays.delete'), icon: 'trash-can-outline' } as const;

  return (
    <Sheet title={holiday?.name ?? t('holidays.add')} onClose={onClose}>
      {holiday && isDeleting ? (
        <ConfirmPrompt
          text={t('holidays.deleteText')}
          button={{ ...deleteButton, variant: 'danger' }}
          doneText={t('holidays.deleted')}
          onConfirm={() => deleteHoliday.mutateAsync(holiday.id)}
          onDone={onClose}
        />
      ) : (
        <>
          <HolidayForm holiday={holiday} onClose={onClose} />
          {holiday && (
            <Button {...deleteButton} variant="dangerOutline" onPress={() => setIsDeleting(true)} />
          )}
        </>
      )}
    </Sheet>
  );
}
