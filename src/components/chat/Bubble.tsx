import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme';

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
  return <View style={[bubbleStyles.inset, styles.panel]}>{children}</View>;
}

const PADDING_VERTICAL = 6;
const INSET_MARGIN = 3;

export const bubbleStyles = StyleSheet.create({
  /** Extends a panel or a photo to INSET_MARGIN from the bubble's edges. */
  inset: {
    marginHorizontal: INSET_MARGIN - spacing.md,
    marginTop: INSET_MARGIN - PADDING_VERTICAL,
    marginBottom: INSET_MARGIN,
    borderRadius: radii.card - INSET_MARGIN,
  },
});

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '90%',
    paddingHorizontal: spacing.md,
    paddingVertical: PADDING_VERTICAL,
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
  wide: { width: '90%' },
  panel: {
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
