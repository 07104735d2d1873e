import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, MINIMUM_TARGET_SIZE, radii, spacing, tones } from '../../theme';

interface FilterButtonProps {
  label: string;
  value: string;
  isActive: boolean;
  onPress(): void;
}

/** A pill that shows a filter's value and opens its picker. */
export function FilterButton({ label, value, isActive, onPress }: FilterButtonProps) {
  const color = isActive ? colors.onPrimary : tones.neutral.text;
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.target}>
      <Row gap="xs" style={[styles.pill, isActive && styles.activePill]}>
        <Text variant="small" weight="medium" color={color} numberOfLines={1} style={styles.value}>
          {value}
        </Text>
        <Icon name="menu-down" size={20} color={color} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', minHeight: MINIMUM_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    paddingVertical: 6,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.chip,
  },
  activePill: { backgroundColor: colors.primary, borderColor: colors.primary },
  value: { flexShrink: 1 },
});
