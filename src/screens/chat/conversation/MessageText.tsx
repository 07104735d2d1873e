import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { getBubbleColors } from '../../../components/chat/Bubble';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Caption, Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { splitLinks } from '../../../services/chat/splitLinks';
import { spacing } from '../../../theme';

/** Selectable text whose web addresses open in the browser. */
export function MessageText({ text, isOwn }: { text: string; isOwn: boolean }) {
  const { t } = useTranslation();
  const bubbleColors = getBubbleColors(isOwn);

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast(t('errors.UNEXPECTED'), 'error'));
  }

  return (
    <Text selectable color={bubbleColors.text} style={styles.text}>
      {splitLinks(text).map((part, index) =>
        part.isLink ? (
          <Text
            key={index}
            role="link"
            color={bubbleColors.link}
            onPress={() => openLink(part.text)}
            style={styles.link}
          >
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

export interface StatusMark {
  icon: IconName;
  /** Omitted where the status text says the same. */
  label?: string;
  color?: string;
}

interface StatusLineProps {
  isOwn: boolean;
  status: string;
  mark?: StatusMark;
  children?: ReactNode;
}

/** Shows `status` at the end of the line of `children` if it fits, and otherwise below them. */
export function StatusLine({ isOwn, status, mark, children }: StatusLineProps) {
  const { muted } = getBubbleColors(isOwn);
  return (
    <View style={styles.line}>
      {children}
      <Row gap="xs" style={styles.status}>
        <Caption color={muted}>{status}</Caption>
        {mark && (
          <View
            role={mark.label ? 'img' : undefined}
            aria-label={mark.label}
            accessible={Boolean(mark.label)}
          >
            <Icon name={mark.icon} size={16} color={mark.color ?? muted} />
          </View>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.sm },
  status: { marginLeft: 'auto' },
});
