import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Caption } from '../../../components/Text';
import { colors, radii, shadows, spacing } from '../../../theme';

export function getBubbleColors(isOwn: boolean) {
  return isOwn
    ? { text: colors.onPrimary, muted: colors.onPrimaryMuted, link: colors.onPrimary }
    : { text: colors.text, muted: colors.textSecondary, link: colors.primary };
}

interface BubbleProps {
  isOwn: boolean;
  /** Takes the full bubble width, whatever the length of the text. */
  isWide?: boolean;
  children: ReactNode;
}

export function Bubble({ isOwn, isWide, children }: BubbleProps) {
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.other, isWide && styles.wide]}>
      {children}
    </View>
  );
}

/** A white panel inside a bubble, for a file or a document. */
export function BubblePanel({ children }: { children: ReactNode }) {
  return <View style={styles.panel}>{children}</View>;
}

interface BubbleStatusProps {
  isOwn: boolean;
  text: string;
  mark?: { icon: IconName; label?: string };
}

export function BubbleStatus({ isOwn, text, mark }: BubbleStatusProps) {
  const { muted } = getBubbleColors(isOwn);
  return (
    <Row gap="xs" style={styles.status}>
      <Caption color={muted}>{text}</Caption>
      {mark && (
        <View
          role={mark.label ? 'img' : undefined}
          aria-label={mark.label}
          accessible={Boolean(mark.label)}
        >
          <Icon name={mark.icon} size={16} color={muted} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    marginTop: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  other: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  status: { marginLeft: 'auto' },
  wide: { width: '86%' },
  panel: {
    marginHorizontal: -6,
    marginBottom: 2,
    paddingHorizontal: 6,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
