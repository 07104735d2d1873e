import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmPrompt } from '../../../components/Prompts';
import { Sheet } from '../../../components/Sheet';
import { useGroupMutations } from '../../../hooks/useConversations';
import { useAccountServices } from '../../../hooks/useServices';

export function LeaveGroupSheet({ groupId, onClose }: { groupId: string; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccountServices();
  const { removeMember } = useGroupMutations(groupId);
  const title = t('chat.groupActions.leave');

  return (
    <Sheet title={title} onClose={onClose}>
      <ConfirmPrompt
        text={t('chat.leaveText')}
        button={{ label: title, variant: 'danger' }}
        onConfirm={() => removeMember.mutateAsync(userId)}
        onDone={() => navigation.navigate('Main', undefined, { pop: true })}
        doneText={t('chat.left')}
      />
    </Sheet>
  );
}
