import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { Row } from '../../components/Stack';
import { Heading } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { getAdjacentPeriodStart, getPeriod, type CalendarView } from './periods';

interface PeriodHeaderProps {
  view: CalendarView;
  date: string;
  onChange(date: string): void;
}

export function PeriodHeader({ view, date, onChange }: PeriodHeaderProps) {
  const { t } = useTranslation();
  const { formatDate, getDate } = useFormats();
  const { startDate, endDate } = getPeriod(view, date);
  return (
    <Row gap="xs">
      <Heading style={styles.title}>
        {view === 'month'
          ? formatDate(startDate, 'month')
          : `${formatDate(startDate)} – ${formatDate(endDate)}`}
      </Heading>
      <IconButton
        icon="calendar-today-outline"
        variant="plain"
        label={t('common.today')}
        disabled={date === getDate()}
        onPress={() => onChange(getDate())}
      />
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={t('calendar.earlier')}
        onPress={() => onChange(getAdjacentPeriodStart(view, date, -1))}
      />
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={t('calendar.later')}
        onPress={() => onChange(getAdjacentPeriodStart(view, date, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
