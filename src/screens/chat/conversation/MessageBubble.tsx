import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getNameTone } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { tones } from '../../../theme';
import type { Schema } from '../../../types/api';
import { Bubble, BubbleStatus, getBubbleColors } from './Bubble';
import { isPhoto, MessageFile, SharedDocument } from './MessageAttachments';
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
  const mark = isRead
    ? { icon: 'check-all' as const, label: t('chat.read') }
    : { icon: 'check' as const, label: t('chat.sent') };

  function renderText() {
    if (isTranslating && lang && lang !== i18n.language)
      return <TranslatedText message={message} sourceLanguage={lang} isOwn={isOwn} />;
    return text ? (
      <Text selectable color={getBubbleColors(isOwn).text}>
        {text}
      </Text>
    ) : null;
  }

  return (
    <Bubble isOwn={isOwn} isWide={hasDocument || (file !== null && !isPhoto(file))}>
      {showsSender && (
        <Text
          variant="small"
          weight="bold"
          color={tones[getNameTone(sender.displayName)].text}
          numberOfLines={1}
        >
          {sender.displayName}
        </Text>
      )}
      {file && <MessageFile file={file} />}
      {hasDocument && <SharedDocument message={message} />}
      {renderText()}
      <BubbleStatus isOwn={isOwn} text={formatTime(sentAt)} mark={isOwn ? mark : undefined} />
    </Bubble>
  );
});
