import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { PeriodStepper } from '../../components/PeriodStepper';
import { Column, Row } from '../../components/Stack';
import { useFormats } from '../../hooks/useFormats';
import { getPeriod, stepDate, type CalendarView } from './periods';

interface PeriodHeaderProps {
  view: CalendarView;
  date: string;
  onChange(date: string): void;
}

export function PeriodHeader({ view, date, onChange }: PeriodHeaderProps) {
  const { t } = useTranslation();
  const { formatDate, getDate } = useFormats();
  const today = getDate();
  const { startDate, endDate } = getPeriod(view, date);
  const title =
    view === 'month'
      ? formatDate(startDate, 'month')
      : `${formatDate(startDate)} – ${formatDate(endDate)}`;
  return (
    <Row gap="xs">
      <Column fill>
        <PeriodStepper
          title={title}
          isLatest={false}
          onStep={direction => onChange(stepDate(view, date, direction, today))}
        />
      </Column>
      <IconButton
        icon="calendar-today-outline"
        variant="plain"
        label={t('common.today')}
        disabled={date === today}
        onPress={() => onChange(today)}
      />
    </Row>
  );
}
