import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { getBubbleColors } from '../../../components/chat/Bubble';
import { Caption } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useMessageTranslation } from '../../../hooks/useMessageTranslation';
import type { Language } from '../../../i18n';
import { MINIMUM_TARGET_SIZE, textVariants } from '../../../theme';
import type { Schema } from '../../../types/api';
import { MessageText, StatusLine } from './MessageText';

const HIT_SLOP = (MINIMUM_TARGET_SIZE - textVariants.caption.lineHeight) / 2;

interface TranslatedTextProps extends ComponentProps<typeof StatusLine> {
  message: Schema<'Message'>;
  sourceLanguage: Language;
}

/** The original stays on screen until its translation arrives, and after a failure. */
export function TranslatedText({ message, sourceLanguage, ...statusLine }: TranslatedTextProps) {
  const { t } = useTranslation();
  const { data, isError, isFetching, isEnabled, refetch } = useMessageTranslation(message);
  const [showsOriginal, setShowsOriginal] = useState(false);
  const bubbleColors = getBubbleColors(statusLine.isOwn);

  function describeState(): { caption: string; action?: { label: string; onPress(): void } } {
    if (data && showsOriginal)
      return {
        caption: t('chat.original'),
        action: { label: t('chat.showTranslation'), onPress: () => setShowsOriginal(false) },
      };
    if (data)
      return {
        caption: t('chat.translatedFrom', { language: t(`chat.languages.${sourceLanguage}`) }),
        action: { label: t('chat.showOriginal'), onPress: () => setShowsOriginal(true) },
      };
    if (!isEnabled) return { caption: t('chat.notTranslated') };
    if (isError && !isFetching)
      return {
        caption: t('chat.notTranslated'),
        action: { label: t('chat.retry'), onPress: () => void refetch() },
      };
    return { caption: t('chat.translating') };
  }
  const { caption, action } = describeState();
  const text = data && !showsOriginal ? data.text : message.text;

  return (
    <>
      <MessageText text={text ?? ''} isOwn={statusLine.isOwn} />
      <StatusLine {...statusLine}>
        <Caption color={bubbleColors.muted}>{caption}</Caption>
        {action && (
          <Touchable onPress={action.onPress} hitSlop={HIT_SLOP}>
            <Caption weight="bold" color={bubbleColors.link}>
              {action.label}
            </Caption>
          </Touchable>
        )}
      </StatusLine>
    </>
  );
}
