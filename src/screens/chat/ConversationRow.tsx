import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Badge } from '../../components/Chip';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { useUnsentMessages } from '../../hooks/useMessages';
import { useAccountServices } from '../../hooks/useServices';
import { useTypingMember } from '../../hooks/useTyping';
import { colors, spacing, tones } from '../../theme';
import type { Schema } from '../../types/api';
import { ConversationAvatar } from './ConversationAvatar';

interface Preview {
  text: string;
  icon?: IconName;
  color?: string;
}

function describeContent(t: TFunction, { text, file }: Schema<'Message'>): string {
  if (text) return text.replace(/\s+/g, ' ');
  if (!file) return t('chat.document');
  return file.mime.startsWith('image/') ? t('chat.photo') : file.name;
}

function usePreview({
  id,
  isGroup,
  lastMessage,
  peerReadSequence,
}: Schema<'Conversation'>): Preview {
  const { t } = useTranslation();
  const { userId } = useAccountServices();
  const unsentMessages = useUnsentMessages(id);
  const typingMember = useTypingMember(id);

  if (unsentMessages.some(item => item.refusal))
    return { text: t('chat.notSent'), icon: 'alert-circle-outline', color: tones.danger.text };
  if (unsentMessages.length > 0)
    return { text: t('queue.waiting'), icon: 'clock-outline', color: tones.warning.text };
  if (typingMember)
    return {
      text: t('chat.typing', { name: typingMember.displayName }),
      color: tones.success.text,
    };
  if (!lastMessage) return { text: t('chat.noMessages') };

  const { sender, sequence } = lastMessage;
  const text = describeContent(t, lastMessage);
  if (sender.id === userId)
    return { text, icon: sequence <= peerReadSequence ? 'check-all' : 'check' };
  return { text: isGroup ? `${sender.displayName}: ${text}` : text };
}

export function ConversationRow({ conversation }: { conversation: Schema<'Conversation'> }) {
  const navigation = useNavigation();
  const { getDate, formatDay, formatTime } = useFormats();
  const { id, title, listedAt, unreadCount } = conversation;
  const isUnread = unreadCount > 0;
  const {
    text,
    icon,
    color = isUnread ? colors.text : colors.textSecondary,
  } = usePreview(conversation);

  return (
    <Card
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      style={styles.card}
    >
      <ConversationAvatar conversation={conversation} size={48} />
      <Column fill>
        <Row>
          <Text
            variant="label"
            weight={isUnread ? 'bold' : 'medium'}
            numberOfLines={1}
            style={styles.text}
          >
            {title}
          </Text>
          <Caption
            weight={isUnread ? 'bold' : 'regular'}
            color={isUnread ? colors.primary : colors.textSecondary}
          >
            {getDate(listedAt) === getDate() ? formatTime(listedAt) : formatDay(listedAt)}
          </Caption>
        </Row>
        <Row gap="xs">
          {icon && <Icon name={icon} size={16} color={color} />}
          <Text variant="small" color={color} numberOfLines={1} style={styles.text}>
            {text}
          </Text>
          <Badge count={unreadCount} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
