import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getVisibleData, QueryBody } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/Toast';
import { useFormats } from '../../../hooks/useFormats';
import { useEditMeeting, useMeeting } from '../../../hooks/useMeetings';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Schema } from '../../../types/api';
import { convertToFormValues } from './formValues';
import { MeetingForm } from './MeetingForm';

function EditMeetingForm({ meeting }: { meeting: Schema<'MeetingDetail'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  // The revision that the form was filled from, which a live refresh of `meeting` must not change.
  const [revision] = useState(meeting.revision);
  const editMeeting = useEditMeeting(meeting.id);
  return (
    <MeetingForm
      title={t('meetings.edit')}
      saveLabel={t('common.save')}
      draftName={`editMeeting:${meeting.id}:${revision}`}
      initialValues={convertToFormValues(meeting, formats)}
      meetingId={meeting.id}
      onSave={async fields => {
        await editMeeting.mutateAsync({ ...fields, revision });
        navigation.goBack();
        showToast(t('common.saved'));
      }}
    />
  );
}

export function EditMeetingScreen({ route }: RootScreenProps<'EditMeeting'>) {
  const { t } = useTranslation();
  const query = useMeeting(route.params.meetingId);
  const meeting = getVisibleData(query);
  if (meeting) return <EditMeetingForm meeting={meeting} />;
  return (
    <Screen title={t('meetings.edit')} leading="close">
      <QueryBody query={query}>{() => null}</QueryBody>
    </Screen>
  );
}
