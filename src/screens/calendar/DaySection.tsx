import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { MeetingRow } from '../../components/meetings/MeetingRow';
import { Column, Row } from '../../components/Stack';
import { Heading } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { joinCaption } from '../../i18n/formats';
import type { Schema } from '../../types/api';

function DeadlineRow({ document }: { document: Schema<'DocumentSummary'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, refNo, urgency } = document;
  return (
    <ListRow
      icon="clock-alert-outline"
      tone="danger"
      title={title}
      caption={joinCaption(
        t('calendar.entries.deadline'),
        refNo,
        urgency !== 'normal' && t(`documents.urgencies.${urgency}`),
      )}
      onPress={() => navigation.navigate('Document', { documentId: id })}
    />
  );
}

/** `day` is undefined for a date that has no entry. */
export function DaySection({ date, day }: { date: string; day?: Schema<'CalendarDay'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, getDate } = useFormats();
  return (
    <Column gap="sm">
      <Row wrap>
        <Heading>{formatDate(date, 'longDate')}</Heading>
        {date === getDate() && <Chip tone="info" label={t('common.today')} />}
      </Row>
      <ListCard>
        {!day && (
          <ListRow
            icon="calendar-blank-outline"
            tone="neutral"
            title={t('calendar.empty')}
            caption={t('calendar.emptyText')}
          />
        )}
        {day?.holidayNames.map(name => (
          <ListRow
            key={name}
            icon="flag-variant-outline"
            tone="success"
            title={name}
            caption={t('calendar.entries.holiday')}
          />
        ))}
        {day?.meetings.map(meeting => (
          <MeetingRow key={meeting.id} meeting={meeting} />
        ))}
        {day?.deadlines.map(document => (
          <DeadlineRow key={document.id} document={document} />
        ))}
        {day && day.deadlineCount > day.deadlines.length && (
          <Button
            variant="plain"
            label={t('calendar.allDeadlines', { total: day.deadlineCount })}
            onPress={() => navigation.navigate('Deadlines', { date })}
          />
        )}
      </ListCard>
    </Column>
  );
}
