import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Hint } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useWorkDay } from '../../hooks/useAttendance';
import { useFormats } from '../../hooks/useFormats';
import { useServices } from '../../hooks/useServices';
import { colors, radii, spacing, tones } from '../../theme';
import type { Schema } from '../../types/api';
import { AttendanceButton } from './AttendanceButton';
import { DayStatusChip, FlagList, getRecordStatus } from './RecordDetails';

const MINUTE_MS = 60_000;
const phaseColors = {
  not_started: colors.textSecondary,
  at_work: tones.success.text,
  finished: colors.primary,
};

function formatDuration(totalMinutes: number): string {
  return `${Math.floor(totalMinutes / 60)}:${String(Math.floor(totalMinutes % 60)).padStart(2, '0')}`;
}

function TimeBox({ label, value }: { label: string; value: string }) {
  return (
    <Column accessible align="center" justify="center" style={styles.timeBox}>
      <Caption align="center">{label}</Caption>
      <Text weight="bold" align="center">
        {value}
      </Text>
    </Column>
  );
}

export function TodayCard({ attendance }: { attendance: Schema<'TodayAttendance'> }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { formatTime } = useFormats();
  const { phase, checkIn, checkOut, workedMs, record, isWaitingToSend, isDayOff } =
    useWorkDay(attendance);
  const isLocationDenied = record?.flags.some(flag => flag.reason === 'location_denied');

  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between">
        <Row>
          <Icon name="circle" size={10} color={phaseColors[phase]} />
          <Text variant="label" color={phaseColors[phase]}>
            {t(`attendance.phases.${phase}`)}
          </Text>
        </Row>
        <Row wrap gap="xs" role="status" style={styles.chips}>
          {isDayOff && <Chip label={attendance.holidayName ?? t('attendance.dayOff')} />}
          {record?.isInsideGeofence && (
            <Chip label={t('attendance.atOffice')} tone="success" icon="map-marker-check-outline" />
          )}
          {record && <DayStatusChip status={getRecordStatus(record)} />}
          {isWaitingToSend && (
            <Chip label={t('queue.waiting')} tone="warning" icon="progress-upload" />
          )}
        </Row>
      </Row>
      <Column accessible align="center">
        <Text weight="bold" color={colors.primary} style={styles.timer}>
          {formatDuration(workedMs / MINUTE_MS)}
        </Text>
        <Caption>{t('attendance.hoursWorked')}</Caption>
      </Column>
      <Row wrap align="stretch">
        <TimeBox
          label={t('attendance.checkInTime')}
          value={checkIn === null ? '–' : formatTime(checkIn)}
        />
        <TimeBox
          label={t('attendance.checkOutTime')}
          value={checkOut === null ? '–' : formatTime(checkOut)}
        />
        <TimeBox
          label={t('attendance.workHours')}
          value={`${attendance.workStart}–${attendance.workEnd}`}
        />
      </Row>
      {record && <FlagList record={record} />}
      {isLocationDenied && (
        <Button
          variant="tinted"
          icon="map-marker-outline"
          label={t('attendance.allowLocation')}
          onPress={device.openSystemSettings}
        />
      )}
      <AttendanceButton phase={phase} checkOutVariant="primary" />
      {phase === 'not_started' && <Hint text={t('attendance.locationHint')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  chips: { flexShrink: 1 },
  timer: { fontSize: 42, lineHeight: 63, fontVariant: ['tabular-nums'] },
  timeBox: {
    flexGrow: 1,
    minWidth: '24%',
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
