import { useNavigation } from '@react-navigation/native';
import { joinCaption } from '../../i18n/formats';
import type { Schema } from '../../types/api';
import { ListRow } from '../ListRow';
import { Row } from '../Stack';
import { ResponseChip } from './ResponseChip';
import { useFormatTimeRange } from './useFormatTimeRange';

export function MeetingRow({ meeting }: { meeting: Schema<'MeetingSummary'> }) {
  const navigation = useNavigation();
  const formatTimeRange = useFormatTimeRange();
  const { id, title, room, ownResponse, hasEnded } = meeting;
  return (
    <ListRow
      icon="account-group"
      tone={hasEnded || ownResponse === 'declined' ? 'neutral' : 'primary'}
      title={title}
      caption={joinCaption(formatTimeRange(meeting), room?.name)}
      onPress={() => navigation.navigate('Meeting', { meetingId: id })}
    >
      {ownResponse !== 'accepted' && !hasEnded && (
        <Row>
          <ResponseChip response={ownResponse} />
        </Row>
      )}
    </ListRow>
  );
}
