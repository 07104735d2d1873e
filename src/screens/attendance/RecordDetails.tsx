import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Caption } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { tones, type Tone } from '../../theme';
import type { Schema } from '../../types/api';

type AttendanceRecord = Schema<'AttendanceRecord'>;
type DayStatus = Schema<'AttendanceDay'>['status'];

export const statusTones: Record<DayStatus, Tone> = {
  on_time: 'success',
  late: 'warning',
  absent: 'danger',
  holiday: 'neutral',
};

export function getRecordStatus({ late, reviewStatus }: AttendanceRecord): DayStatus {
  if (reviewStatus === 'rejected') return 'absent';
  return late ? 'late' : 'on_time';
}

export function DayStatusChip({ status }: { status: DayStatus }) {
  const { t } = useTranslation();
  return <Chip label={t(`attendance.statuses.${status}`)} tone={statusTones[status]} />;
}

export function DayChips({
  status,
  record,
}: {
  status: DayStatus;
  record: AttendanceRecord | null;
}) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" align="flex-end">
      <DayStatusChip status={status} />
      {record?.reviewStatus === 'pending' && (
        <Chip label={t('attendance.forReview')} icon="flag-outline" />
      )}
    </Column>
  );
}

/** Returns a function that gives "07:58 – 16:05", or only the first time before check-out. */
export function useFormatRecordTimes(): (record: AttendanceRecord) => string {
  const { formatTime } = useFormats();
  return ({ checkIn, checkOut }) =>
    checkOut ? `${formatTime(checkIn)} – ${formatTime(checkOut)}` : formatTime(checkIn);
}

/** The reason for each flag, and the outcome of the review once there is one. */
export function FlagList({ record }: { record: AttendanceRecord }) {
  const { t } = useTranslation();
  const { flags, reviewStatus, reviewComment } = record;
  const formatDistance = (distanceM: number): string =>
    distanceM < 1000
      ? t('attendance.metres', { distance: distanceM })
      : t('attendance.kilometres', { distance: (distanceM / 1000).toFixed(1) });
  const formatDelay = (minutes: number): string =>
    minutes < 60
      ? t('attendance.minutes', { minutes })
      : t('attendance.hoursAndMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
  const lines: string[] = flags.map(({ reason, distanceM = 0, delayMinutes = 0 }) =>
    t(`attendance.flags.${reason}`, {
      distance: formatDistance(distanceM),
      delay: formatDelay(delayMinutes),
    }),
  );
  const isReviewed = reviewStatus === 'accepted' || reviewStatus === 'rejected';

  return (
    <>
      {lines.map(line => (
        <Row key={line} gap="xs">
          <Icon name="flag-outline" size={14} color={tones.warning.text} />
          <Column fill>
            <Caption color={tones.warning.text}>{line}</Caption>
          </Column>
        </Row>
      ))}
      {isReviewed && <Caption>{t(`attendance.review.outcomes.${reviewStatus}`)}</Caption>}
      {isReviewed && reviewComment ? <Caption>{reviewComment}</Caption> : null}
    </>
  );
}
