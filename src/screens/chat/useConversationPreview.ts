import { useFocusEffect } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { getTextDraftName, useUnsentMessages } from '../../hooks/useMessages';
import { useAccountServices } from '../../hooks/useServices';
import { useTypingText } from '../../hooks/useTyping';
import { colors, tones } from '../../theme';
import type { Schema } from '../../types/api';
import { isPhoto } from './conversation/MessageAttachments';

/** The second line of a conversation's row. */
interface Preview {
  text: string;
  /** The state of the user's own message. */
  mark?: { icon: IconName; color: string };
  /** The kind of attachment. */
  icon?: IconName;
  color?: string;
}

function describeContent(t: TFunction, { text, file, hasDocument }: Schema<'Message'>): Preview {
  if (hasDocument) return { text: text || t('chat.document'), icon: 'file-document-outline' };
  if (!file) return { text: text ?? '' };
  return isPhoto(file)
    ? { text: text || t('chat.photo'), icon: 'image-outline' }
    : { text: text || file.name, icon: 'paperclip' };
}

/** The draft changes only on the conversation's screen, so it is read when the list regains focus. */
function useDraftText(conversationId: string): string {
  const { formDrafts } = useAccountServices();
  const [text, setText] = useState('');
  useFocusEffect(
    useCallback(
      () => setText(formDrafts.get<string>(getTextDraftName(conversationId))?.trim() ?? ''),
      [formDrafts, conversationId],
    ),
  );
  return text;
}

export function useConversationPreview(conversation: Schema<'Conversation'>): Preview {
  const { t } = useTranslation();
  const { userId } = useAccountServices();
  const { id, isGroup, lastMessage, peerReadSequence, unreadCount } = conversation;
  const unsentMessages = useUnsentMessages(id);
  const typingText = useTypingText(conversation);
  const draftText = useDraftText(id);

  if (unsentMessages.some(item => item.refusal))
    return { text: t('chat.notSent'), icon: 'alert-circle-outline', color: tones.danger.text };
  if (unsentMessages.length > 0)
    return { text: t('queue.waiting'), icon: 'clock-outline', color: tones.warning.text };
  if (typingText) return { text: typingText, color: tones.success.text };
  if (draftText && unreadCount === 0)
    return {
      text: t('chat.draft', { text: draftText }),
      icon: 'pencil-outline',
      color: colors.primary,
    };
  if (!lastMessage) return { text: t('chat.noMessages') };

  const { sender, sequence } = lastMessage;
  const content = describeContent(t, lastMessage);
  if (sender.id !== userId)
    return isGroup ? { ...content, text: `${sender.displayName}: ${content.text}` } : content;
  return sequence <= peerReadSequence
    ? { ...content, mark: { icon: 'check-all', color: tones.info.accent } }
    : { ...content, mark: { icon: 'check', color: colors.textSecondary } };
}
