import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonVariant } from '../../components/Button';
import { ConfirmPrompt } from '../../components/Prompts';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/Toast';
import { useRecordAttendance, type WorkDay } from '../../hooks/useAttendance';
import { useErrorText } from '../../hooks/useErrorText';

interface AttendanceButtonProps {
  phase: WorkDay['phase'];
  checkOutVariant: ButtonVariant;
}

/** Check-out asks first: it appears under the finger that checked in, and cannot be undone. */
export function AttendanceButton({ phase, checkOutVariant }: AttendanceButtonProps) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const recordAttendance = useRecordAttendance();
  const [isConfirming, setIsConfirming] = useState(false);
  const checkOutButton = { label: t('queue.actions.check_out'), icon: 'logout' } as const;
  const closeSheet = (): void => setIsConfirming(false);

  return (
    <>
      {phase === 'not_started' && (
        <Button
          label={t('queue.actions.check_in')}
          icon="login"
          variant="success"
          isLoading={recordAttendance.isPending}
          onPress={() =>
            recordAttendance.mutate('check_in', {
              onError: error => showToast(getErrorText(error), 'error'),
            })
          }
        />
      )}
      {phase === 'at_work' && (
        <Button
          {...checkOutButton}
          variant={checkOutVariant}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <Sheet title={checkOutButton.label} onClose={closeSheet}>
          <ConfirmPrompt
            worksOffline
            text={t('attendance.checkOutText')}
            button={checkOutButton}
            onConfirm={() => recordAttendance.mutateAsync('check_out')}
            onDone={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
