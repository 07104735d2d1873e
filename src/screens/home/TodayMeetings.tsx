import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { MeetingRow } from '../../components/meetings/MeetingRow';
import { Heading } from '../../components/Text';
import { useOpenTab } from '../../navigation/useOpenTab';
import type { Schema } from '../../types/api';

export function TodayMeetings({ meetings }: { meetings: Schema<'MeetingSummary'>[] }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <>
      <Heading>{t('meetings.today')}</Heading>
      <ListCard>
        {meetings.map(meeting => (
          <MeetingRow key={meeting.id} meeting={meeting} />
        ))}
        {meetings.length === 0 && (
          <ListRow
            icon="calendar-blank-outline"
            tone="neutral"
            title={t('meetings.noneToday')}
            caption={t('meetings.openCalendar')}
            onPress={() => openTab('Calendar')}
          />
        )}
      </ListCard>
    </>
  );
}
