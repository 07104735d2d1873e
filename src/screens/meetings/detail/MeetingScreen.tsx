import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Card, Divider, ListCard } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { FileRow } from '../../../components/files/FileRow';
import { ListRow } from '../../../components/ListRow';
import { ResponseChip } from '../../../components/meetings/ResponseChip';
import { useFormatTimeRange } from '../../../components/meetings/useFormatTimeRange';
import { Notice } from '../../../components/Notice';
import { getVisibleData, QueryBody } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Column, Row } from '../../../components/Stack';
import { Heading, Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { useMeeting } from '../../../hooks/useMeetings';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Schema } from '../../../types/api';
import { InviteesSection } from './InviteesSection';
import { OrganiserControls, ResponseControls } from './MeetingControls';

interface MeetingProps {
  meeting: Schema<'MeetingDetail'>;
}

function MeetingStatusChip({ meeting }: MeetingProps) {
  const { t } = useTranslation();
  if (meeting.isCancelled)
    return <Chip tone="danger" icon="calendar-remove-outline" label={t('meetings.cancelled')} />;
  if (meeting.hasEnded) return <Chip label={t('meetings.ended')} />;
  if (meeting.canEdit) return <Chip tone="primary" label={t('meetings.youOrganise')} />;
  return <ResponseChip response={meeting.ownResponse} />;
}

function MeetingSummaryCard({ meeting }: MeetingProps) {
  const { t } = useTranslation();
  const { formatDate, getDate } = useFormats();
  const formatTimeRange = useFormatTimeRange();
  const { room, organiser, invitees } = meeting;
  const attendees = [organiser, ...invitees.filter(({ response }) => response !== 'declined')];
  const exceedsCapacity = room !== null && attendees.length > room.capacity;
  return (
    <Card>
      <Row>
        <MeetingStatusChip meeting={meeting} />
      </Row>
      <Text role="heading" variant="title" selectable>
        {meeting.title}
      </Text>
      <Divider />
      <Column>
        <ListRow
          icon="clock-outline"
          title={formatTimeRange(meeting)}
          caption={formatDate(getDate(meeting.start), 'longDate')}
        />
        <ListRow
          icon="door-open"
          title={room?.name ?? t('meetings.noRoom')}
          caption={room ? t('rooms.seats', { count: room.capacity }) : undefined}
        />
        <ListRow
          leading={<Avatar name={organiser.displayName} />}
          title={organiser.displayName}
          caption={t('meetings.organiser')}
        />
      </Column>
      {meeting.canEdit && exceedsCapacity && (
        <Notice
          tone="warning"
          icon="alert-outline"
          text={t('meetings.overCapacity', { total: attendees.length })}
        />
      )}
    </Card>
  );
}

export function MeetingScreen({ navigation, route }: RootScreenProps<'Meeting'>) {
  const { t } = useTranslation();
  const query = useMeeting(route.params.meetingId);

  function renderFooter() {
    const meeting = getVisibleData(query);
    if (meeting?.canEdit) return <OrganiserControls meetingId={meeting.id} />;
    return meeting?.canRespond ? <ResponseControls meeting={meeting} /> : null;
  }

  return (
    <Screen
      title={t('calendar.entries.meeting')}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={renderFooter()}
    >
      <QueryBody query={query} skeletonCardCount={3}>
        {meeting => (
          <>
            <MeetingSummaryCard meeting={meeting} />
            {meeting.files.length > 0 && (
              <>
                <Heading>{t('meetings.fields.files')}</Heading>
                <ListCard>
                  {meeting.files.map(file => (
                    <FileRow
                      key={file.id}
                      file={file}
                      onPress={() => navigation.navigate('FileViewer', { file })}
                    />
                  ))}
                </ListCard>
              </>
            )}
            <InviteesSection invitees={meeting.invitees} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
