import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/Notice';
import { OnlineButton } from '../../../components/OnlineButton';
import { ConfirmPrompt } from '../../../components/Prompts';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useGroupMutations, useOpenDirectConversation } from '../../../hooks/useConversations';
import { joinCaption } from '../../../i18n/formats';
import { colors } from '../../../theme';
import type { Schema } from '../../../types/api';

interface MemberSheetProps {
  groupId: string;
  member: Schema<'ConversationMember'>;
  canRemove: boolean;
  onClose(): void;
}

export function MemberSheet({ groupId, member, canRemove, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const opening = useOpenDirectConversation();
  const { removeMember } = useGroupMutations(groupId);
  const [isRemoving, setIsRemoving] = useState(false);
  const removeLabel = t('chat.groupActions.remove');

  function openConversation(): void {
    opening.mutate(member.id, {
      onSuccess({ id }) {
        onClose();
        navigation.navigate('Conversation', { conversationId: id });
      },
    });
  }

  return (
    <Sheet title={isRemoving ? removeLabel : member.displayName} onClose={onClose}>
      {isRemoving ? (
        <ConfirmPrompt
          text={t('chat.removeText', { name: member.displayName })}
          button={{ label: removeLabel, variant: 'danger' }}
          onConfirm={() => removeMember.mutateAsync(member.id)}
          onDone={onClose}
          doneText={t('chat.removed')}
        />
      ) : (
        <>
          <Text color={colors.textSecondary}>{joinCaption(member.position, member.unitName)}</Text>
          <ErrorNotice error={opening.error} />
          <OnlineButton
            icon="message-text-outline"
            label={t('chat.sendMessage')}
            isLoading={opening.isPending}
            onPress={openConversation}
          />
          {canRemove && (
            <Button
              variant="dangerOutline"
              icon="account-minus-outline"
              label={removeLabel}
              onPress={() => setIsRemoving(true)}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
