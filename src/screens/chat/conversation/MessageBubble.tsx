import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getNameTone } from '../../../components/Avatar';
import { Bubble } from '../../../components/chat/Bubble';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { colors, spacing, tones } from '../../../theme';
import type { Schema } from '../../../types/api';
import { isPhoto, MessageFile, SharedDocument } from './MessageAttachments';
import { MessageText, StatusLine, type StatusMark } from './MessageText';
import { TranslatedText } from './TranslatedText';

interface MessageBubbleProps {
  message: Schema<'Message'>;
  isOwn: boolean;
  isRead: boolean;
  showsSender: boolean;
  isTranslating: boolean;
}

export const MessageBubble = memo(function MessageBubble({
  message,
  isOwn,
  isRead,
  showsSender,
  isTranslating,
}: MessageBubbleProps) {
  const { t, i18n } = useTranslation();
  const { formatTime } = useFormats();
  const { sender, text, lang, file, hasDocument, sentAt } = message;
  const mark: StatusMark = isRead
    ? { icon: 'check-all', label: t('chat.read'), color: colors.gold }
    : { icon: 'check', label: t('chat.sent') };
  const statusLine = { isOwn, status: formatTime(sentAt), mark: isOwn ? mark : undefined };

  return (
    <Bubble isOwn={isOwn} isWide={hasDocument || (file !== null && !isPhoto(file))}>
      {showsSender && (
        <Text
          variant="small"
          weight="bold"
          color={tones[getNameTone(sender.displayName)].text}
          numberOfLines={1}
          style={(hasDocument || file !== null) && styles.aboveAttachment}
        >
          {sender.displayName}
        </Text>
      )}
      {file && <MessageFile file={file} />}
      {hasDocument && <SharedDocument message={message} />}
      {isTranslating && lang && lang !== i18n.language ? (
        <TranslatedText message={message} sourceLanguage={lang} {...statusLine} />
      ) : (
        <StatusLine {...statusLine}>
          {text ? <MessageText text={text} isOwn={isOwn} /> : null}
        </StatusLine>
      )}
    </Bubble>
  );
});

const styles = StyleSheet.create({ aboveAttachment: { marginBottom: spacing.xs } });
