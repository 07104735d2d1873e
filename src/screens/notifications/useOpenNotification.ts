import { useNavigation } from '@react-navigation/native';
import { useMembership } from '../../hooks/useMembership';
import type { Schema } from '../../types/api';

/** Returns a function that opens the subject of a notification. */
export function useOpenNotification(): (notification: Schema<'Notification'>) => void {
  const navigation = useNavigation();
  const { role } = useMembership();

  return ({ kind, document }) => {
    if (document) navigation.navigate('Document', { documentId: document.id });
    else if (kind === 'join_requested' && role === 'admin') navigation.navigate('JoinRequests');
    else navigation.navigate('Organisations');
  };
}
