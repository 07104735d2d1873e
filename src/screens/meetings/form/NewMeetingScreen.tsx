import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/Toast';
import { useCreateMeeting } from '../../../hooks/useMeetings';
import { useMembership } from '../../../hooks/useMembership';
import { toZonedMoment } from '../../../i18n/formats';
import type { RootScreenProps } from '../../../navigation/routes';
import { createBlankValues, getDefaultSlot } from './formValues';
import { MeetingForm } from './MeetingForm';

export function NewMeetingScreen({ navigation, route }: RootScreenProps<'NewMeeting'>) {
  const { t } = useTranslation();
  const { orgId, timeZone } = useMembership();
  const [slot] = useState(() =>
    getDefaultSlot(toZonedMoment(Date.now(), timeZone), route.params.date),
  );
  const createMeeting = useCreateMeeting();
  return (
    <MeetingForm
      title={t('meetings.new')}
      saveLabel={t('meetings.book')}
      draftName={`newMeeting:${orgId}`}
      initialValues={createBlankValues(slot)}
      onSave={async fields => {
        const { id } = await createMeeting.mutateAsync(fields);
        navigation.replace('Meeting', { meetingId: id });
        showToast(t('meetings.booked'));
      }}
    />
  );
}
