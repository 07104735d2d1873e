import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Column } from '../../components/Stack';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { joinCaption } from '../../i18n/formats';
import { radii, tones } from '../../theme';
import type { Schema } from '../../types/api';
import { DayChips, FlagList, useFormatRecordTimes } from './RecordDetails';
import { StatusCounts } from './StatusCounts';

function DayRow({ day: { date, status, holidayName, record } }: { day: Schema<'AttendanceDay'> }) {
  const { formatDate } = useFormats();
  const formatTimes = useFormatRecordTimes();
  return (
    <ListRow
      leading={
        <Column align="center" justify="center" style={styles.dayTile}>
          <Text variant="label" color={tones.neutral.text}>
            {Number(date.slice(-2))}
          </Text>
        </Column>
      }
      title={formatDate(date, 'weekday')}
      caption={joinCaption(record && formatTimes(record), holidayName)}
      trailing={<DayChips status={status} record={record} />}
    >
      {record && <FlagList record={record} />}
    </ListRow>
  );
}

export function MonthHistory({ history }: { history: Schema<'AttendanceHistory'> }) {
  const { t } = useTranslation();
  if (history.days.length === 0)
    return (
      <EmptyState
        icon="calendar-clock-outline"
        title={t('attendance.emptyTitle')}
        text={t('attendance.emptyText')}
      />
    );
  return (
    <>
      <StatusCounts counts={history.counts} />
      <ListCard>
        {history.days.map(day => (
          <DayRow key={day.date} day={day} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  dayTile: {
    minWidth: 40,
    minHeight: 40,
    borderRadius: radii.control,
    backgroundColor: tones.neutral.tint,
  },
});
