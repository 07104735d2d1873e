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

  const status = (
    <BubbleStatus isOwn={isOwn} text={formatTime(sentAt)} mark={isOwn ? mark : undefined} />
  );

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
      {isTranslating && lang && lang !== i18n.language ? (
        <TranslatedText message={message} sourceLanguage={lang} isOwn={isOwn} status={status} />
      ) : (
        <>
          {text ? (
            <Text selectable color={getBubbleColors(isOwn).text}>
              {text}
            </Text>
          ) : null}
          {status}
        </>
      )}
    </Bubble>
  );
});
