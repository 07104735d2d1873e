import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useMessageTranslation } from '../../../hooks/useMessageTranslation';
import type { Language } from '../../../i18n';
import { MINIMUM_TARGET_SIZE, spacing, textVariants } from '../../../theme';
import type { Schema } from '../../../types/api';
import { getBubbleColors } from './Bubble';

interface TranslatedTextProps {
  message: Schema<'Message'>;
  sourceLanguage: Language;
  isOwn: boolean;
  /** The time and mark, which share the line of the translation's caption. */
  status: ReactNode;
}

/** The original stays on screen until its translation arrives, and after a failure. */
export function TranslatedText({ message, sourceLanguage, isOwn, status }: TranslatedTextProps) {
  const { t } = useTranslation();
  const { data, isError, isFetching, isEnabled, refetch } = useMessageTranslation(message);
  const [showsOriginal, setShowsOriginal] = useState(false);
  const bubbleColors = getBubbleColors(isOwn);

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

  return (
    <>
      <Text selectable color={bubbleColors.text}>
        {data && !showsOriginal ? data.text : message.text}
      </Text>
      <View style={styles.footer}>
        <Caption color={bubbleColors.muted}>{caption}</Caption>
        {action && (
          <Touchable onPress={action.onPress} hitSlop={HIT_SLOP}>
            <Caption weight="bold" color={bubbleColors.link}>
              {action.label}
            </Caption>
          </Touchable>
        )}
        {status}
      </View>
    </>
  );
}

const HIT_SLOP = (MINIMUM_TARGET_SIZE - textVariants.caption.lineHeight) / 2;

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
