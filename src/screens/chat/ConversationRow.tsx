import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Badge } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { colors, spacing } from '../../theme';
import type { Schema } from '../../types/api';
import { ConversationAvatar } from './ConversationAvatar';
import { useConversationPreview } from './useConversationPreview';

export function ConversationRow({ conversation }: { conversation: Schema<'Conversation'> }) {
  const navigation = useNavigation();
  const { getDate, formatDay, formatTime } = useFormats();
  const { id, title, listedAt, unreadCount } = conversation;
  const isUnread = unreadCount > 0;
  const {
    text,
    mark,
    icon,
    color = isUnread ? colors.text : colors.textSecondary,
  } = useConversationPreview(conversation);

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
          {mark && <Icon name={mark.icon} size={16} color={mark.color} />}
          {icon && <Icon name={icon} size={16} color={color} />}
          <Text variant="small" color={color} numberOfLines={1} style={styles.text}>
            {text.replace(/\s+/g, ' ')}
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
