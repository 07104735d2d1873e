import { useNavigation } from '@react-navigation/native';
import { useOptionalMembership } from '../../hooks/useMembership';
import type { QueueItem } from '../../services/queue/actionQueue';

/** Returns a function that opens the item's subject, or undefined if it is in another organisation. */
export function useOpenQueueItem({ type, orgId, subjectId }: QueueItem): (() => void) | undefined {
  const navigation = useNavigation();
  if (useOptionalMembership()?.orgId !== orgId) return undefined;

  switch (type) {
    case 'approve':
    case 'reject':
    case 'sign':
    case 'decline_signature':
      return () => navigation.navigate('Document', { documentId: subjectId });
    case 'check_in':
    case 'check_out':
      return () => navigation.navigate('Attendance');
    case 'message':
      return () => navigation.navigate('Conversation', { conversationId: subjectId });
  }
}
