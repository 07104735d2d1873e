import { useNavigation } from '@react-navigation/native';
import { useMembership } from '../../hooks/useMembership';
import { useOpenTab } from '../../navigation/useOpenTab';
import type { Schema } from '../../types/api';

/** Returns a function that opens the subject of a notification. */
export function useOpenNotification(): (notification: Schema<'Notification'>) => void {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { role } = useMembership();

  return ({ kind, document, subjectId }) => {
    if (document) navigation.navigate('Document', { documentId: document.id });
    else if (kind === 'documents_handed_over') openTab('Documents');
    else if (kind.startsWith('appointment_')) navigation.navigate('Appointments');
    else if (kind === 'meeting_uninvited') openTab('Calendar');
    else if (kind.startsWith('meeting_') && subjectId)
      navigation.navigate('Meeting', { meetingId: subjectId });
    else if (kind === 'join_requested' && role === 'admin') navigation.navigate('JoinRequests');
    else navigation.navigate('Organisations');
  };
}
