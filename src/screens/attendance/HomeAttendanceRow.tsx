import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Column, Row } from '../../components/Stack';
import { useWorkDay } from '../../hooks/useAttendance';
import { useFormats } from '../../hooks/useFormats';
import { joinCaption } from '../../i18n/formats';
import { tones } from '../../theme';
import type { Schema } from '../../types/api';
import { AttendanceButton } from './AttendanceButton';
import { getRecordStatus, statusTones } from './RecordDetails';

/** Today's state, which opens Attendance, beside the check-in or check-out button. */
export function HomeAttendanceRow({ attendance }: { attendance: Schema<'TodayAttendance'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormats();
  const { phase, checkIn, checkOut, record, isWaitingToSend, isDayOff } = useWorkDay(attendance);
  const status = record && getRecordStatus(record);
  const schedule = isDayOff
    ? (attendance.holidayName ?? t('attendance.dayOff'))
    : `${attendance.workStart}–${attendance.workEnd}`;
  const times = [checkIn, checkOut]
    .filter(time => time !== null)
    .map(formatTime)
    .join(' – ');

  return (
    <>
      <Divider />
      <Row>
        <Column fill>
          <ListRow
            icon={phase === 'not_started' ? 'clock-outline' : 'clock-check-outline'}
            tone={status ? statusTones[status] : 'success'}
            title={t(`attendance.phases.${phase}`)}
            caption={joinCaption(times || schedule, status && t(`attendance.statuses.${status}`))}
            trailing={
              phase === 'finished' && <Icon name="chevron-right" color={tones.neutral.accent} />
            }
            onPress={() => navigation.navigate('Attendance')}
          />
        </Column>
        <AttendanceButton phase={phase} checkOutVariant="tinted" />
      </Row>
      {isWaitingToSend && (
        <Row role="status">
          <Chip label={t('queue.waiting')} tone="warning" icon="progress-upload" />
        </Row>
      )}
    </>
  );
}
