import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Column, Row } from '../../../components/Stack';
import { Caption } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { useAccountServices } from '../../../hooks/useServices';
import type { MessageRow } from '../../../services/chat/messageRows';
import { colors, radii, spacing } from '../../../theme';
import type { Schema } from '../../../types/api';
import { MessageBubble } from './MessageBubble';

const AVATAR_SIZE = 30;
const AVATAR_RING_WIDTH = 2;

function UnreadSeparator() {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.separator}>
      <View style={styles.rule} />
      <Caption weight="bold" color={colors.primary}>
        {t('chat.newMessages')}
      </Caption>
      <View style={styles.rule} />
    </Row>
  );
}

interface StoredMessageProps {
  row: MessageRow;
  conversation: Schema<'Conversation'>;
  isTranslating: boolean;
}

/** A message under its separators. In a group, a run starts with the name and ends with the avatar. */
export function StoredMessage({
  row: { message, startsDay, startsUnread, startsRun, endsRun },
  conversation,
  isTranslating,
}: StoredMessageProps) {
  const { userId } = useAccountServices();
  const { formatDay } = useFormats();
  const isOwn = message.sender.id === userId;
  const identifiesSender = conversation.isGroup && !isOwn;

  return (
    <View>
      {startsDay && (
        <Caption role="heading" weight="bold" align="center" style={styles.separator}>
          {formatDay(message.sentAt)}
        </Caption>
      )}
      {startsUnread && <UnreadSeparator />}
      <Row gap="xs" align="flex-end" style={startsRun ? styles.runStart : styles.runContinuation}>
        {identifiesSender && (
          <View style={[styles.avatar, endsRun && styles.avatarRing]}>
            {endsRun && <Avatar name={message.sender.displayName} size={AVATAR_SIZE} />}
          </View>
        )}
        <Column fill>
          <MessageBubble
            message={message}
            isOwn={isOwn}
            isRead={message.sequence <= conversation.peerReadSequence}
            showsSender={identifiesSender && startsRun}
            isTranslating={isTranslating}
          />
        </Column>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  separator: { marginTop: spacing.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.onPrimaryMuted },
  runStart: { marginTop: spacing.sm },
  runContinuation: { marginTop: 3 },
  avatar: { width: AVATAR_SIZE + 2 * AVATAR_RING_WIDTH, padding: AVATAR_RING_WIDTH },
  avatarRing: { borderRadius: radii.chip, backgroundColor: colors.surface },
});
