import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FilesField, getUploadedFileIds } from '../../../components/files/FilesField';
import { FormStatus } from '../../../components/FormStatus';
import { ScrollBody } from '../../../components/QueryView';
import { RestoredDraftNotice } from '../../../components/RestoredDraftNotice';
import { Screen } from '../../../components/Screen';
import { FormTextField } from '../../../components/TextField';
import { useDraftForm } from '../../../hooks/useDraftForm';
import type { MeetingFields } from '../../../hooks/useMeetings';
import { useIsOnline } from '../../../hooks/useServices';
import { convertToRequestFields, type MeetingFormValues } from './formValues';
import { InvitedPeopleField, InvitedUnitsField } from './InviteeFields';
import { ScheduleFields } from './ScheduleFields';

interface MeetingFormProps {
  title: string;
  saveLabel: string;
  draftName: string;
  initialValues: MeetingFormValues;
  meetingId?: string;
  isSaving: boolean;
  onSave(fields: MeetingFields): Promise<void>;
}

export function MeetingForm({
  title,
  saveLabel,
  draftName,
  initialValues,
  meetingId,
  isSaving,
  onSave,
}: MeetingFormProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const draftForm = useDraftForm(draftName, initialValues);
  const { form } = draftForm;
  const { control } = form;

  return (
    <Screen
      title={title}
      leading="close"
      footer={
        <>
          <FormStatus draftForm={draftForm} />
          <Button
            label={saveLabel}
            disabled={!isOnline}
            isLoading={isSaving}
            onPress={() => draftForm.submit(values => onSave(convertToRequestFields(values)))}
          />
        </>
      }
    >
      <ScrollBody>
        <RestoredDraftNotice {...draftForm} />
        <FormTextField
          control={control}
          name="title"
          isRequired
          label={t('meetings.fields.title')}
        />
        <ScheduleFields form={form} meetingId={meetingId} />
        <InvitedPeopleField control={control} />
        <InvitedUnitsField control={control} />
        <Controller
          control={control}
          name="fileIds"
          rules={{
            validate: files => getUploadedFileIds(files) !== null || t('files.uploadsUnfinished'),
          }}
          render={({ field, fieldState }) => (
            <FilesField
              label={t('meetings.fields.files')}
              hint={t('meetings.filesHint')}
              files={field.value}
              onChange={update => field.onChange(update(form.getValues('fileIds')))}
              error={fieldState.error?.message}
            />
          )}
        />
      </ScrollBody>
    </Screen>
  );
}
