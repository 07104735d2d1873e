import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components/Button';
import { ErrorNotice, Hint } from '../../../components/Notice';
import { ConfirmPrompt } from '../../../components/Prompts';
import { Sheet } from '../../../components/Sheet';
import { showToast } from '../../../components/Toast';
import { useCancelMeeting, useRespondToMeeting } from '../../../hooks/useMeetings';
import { useIsOnline } from '../../../hooks/useServices';
import type { Schema } from '../../../types/api';

export function OrganiserControls({ meetingId }: { meetingId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancelMeeting = useCancelMeeting(meetingId);
  return (
    <>
      <ButtonRow>
        <Button
          fill
          variant="dangerOutline"
          label={t('meetings.cancel')}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          fill
          label={t('meetings.edit')}
          onPress={() => navigation.navigate('EditMeeting', { meetingId })}
        />
      </ButtonRow>
      {isConfirming && (
        <Sheet title={t('meetings.cancel')} onClose={() => setIsConfirming(false)}>
          <ConfirmPrompt
            text={t('meetings.cancelText')}
            button={{ label: t('meetings.cancel'), variant: 'danger' }}
            onConfirm={() => cancelMeeting.mutateAsync()}
            onDone={() => setIsConfirming(false)}
            doneText={t('meetings.cancelled')}
          />
        </Sheet>
      )}
    </>
  );
}

const responseButtons = [
  { response: 'declined', label: 'meetings.decline', icon: 'close', variant: 'dangerOutline' },
  { response: 'accepted', label: 'meetings.accept', icon: 'check', variant: 'success' },
] as const;

/** Offers the responses that differ from the user's current one. */
export function ResponseControls({ meeting }: { meeting: Schema<'MeetingDetail'> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const respondToMeeting = useRespondToMeeting(meeting.id);
  return (
    <>
      {!isOnline && <Hint text={t('common.needsConnection')} />}
      {isOnline && <ErrorNotice error={respondToMeeting.error} />}
      {isOnline && meeting.ownResponse !== 'pending' && (
        <Hint text={t('meetings.canChangeResponse')} />
      )}
      <ButtonRow>
        {responseButtons
          .filter(({ response }) => response !== meeting.ownResponse)
          .map(({ response, label, ...appearance }) => (
            <Button
              key={response}
              {...appearance}
              fill
              label={t(label)}
              disabled={!isOnline}
              isLoading={respondToMeeting.isPending && respondToMeeting.variables === response}
              onPress={() =>
                respondToMeeting.mutate(response, {
                  onSuccess: () => showToast(t('meetings.responseSent')),
                })
              }
            />
          ))}
      </ButtonRow>
    </>
  );
}
