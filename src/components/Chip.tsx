import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = 'neutral', icon }: ChipProps) {
  const { text, tint } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="caption" weight="medium" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const MAXIMUM_BADGE_COUNT = 99;

/** A red count. It renders nothing for zero. */
export function Badge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="caption"
        weight="bold"
        color={colors.onPrimary}
        maxFontSizeMultiplier={1}
        style={styles.count}
      >
        {count > MAXIMUM_BADGE_COUNT ? `${MAXIMUM_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 2,
    // A pill on one line, and a rounded box when the label wraps.
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.chip,
    backgroundColor: colors.badge,
  },
  count: { fontSize: 11, lineHeight: 18 },
});
