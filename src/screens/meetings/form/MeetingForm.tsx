import { useTranslation } from 'react-i18next';
import { FormFilesField } from '../../../components/files/FilesField';
import { ScrollBody } from '../../../components/QueryView';
import { RestoredDraftNotice } from '../../../components/RestoredDraftNotice';
import { Screen } from '../../../components/Screen';
import { SubmitButton } from '../../../components/SubmitButton';
import { FormTextField } from '../../../components/TextField';
import { useDraftForm } from '../../../hooks/useDraftForm';
import type { MeetingFields } from '../../../hooks/useMeetings';
import { convertToRequestFields, type MeetingFormValues } from './formValues';
import { InvitedPeopleField, InvitedUnitsField } from './InviteeFields';
import { ScheduleFields } from './ScheduleFields';

interface MeetingFormProps {
  title: string;
  saveLabel: string;
  draftName: string;
  initialValues: MeetingFormValues;
  meetingId?: string;
  onSave(fields: MeetingFields): Promise<void>;
}

export function MeetingForm({
  title,
  saveLabel,
  draftName,
  initialValues,
  meetingId,
  onSave,
}: MeetingFormProps) {
  const { t } = useTranslation();
  const draftForm = useDraftForm(draftName, initialValues);
  const { form } = draftForm;
  const { control } = form;

  return (
    <Screen
      title={title}
      leading="close"
      footer={
        <SubmitButton
          draftForm={draftForm}
          label={saveLabel}
          onSubmit={values => onSave(convertToRequestFields(values))}
        />
      }
    >
      <ScrollBody>
        <RestoredDraftNotice {...draftForm} />
        <FormTextField
          control={control}
          name="title"
          isRequired
          label={t('meetings.fields.title')}
          multiline
          submitBehavior="blurAndSubmit"
        />
        <ScheduleFields form={form} meetingId={meetingId} />
        <InvitedPeopleField control={control} />
        <InvitedUnitsField control={control} />
        <FormFilesField
          form={form}
          name="fileIds"
          label={t('meetings.fields.files')}
          hint={t('meetings.filesHint')}
        />
      </ScrollBody>
    </Screen>
  );
}
