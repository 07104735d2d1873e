import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, MINIMUM_TARGET_SIZE, radii, shadows, spacing, tones } from '../theme';
import { Badge } from './Chip';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const appearances = {
  primary: { background: colors.primary, foreground: colors.onPrimary, border: colors.primary },
  success: {
    background: tones.success.text,
    foreground: colors.onPrimary,
    border: tones.success.text,
  },
  danger: {
    background: tones.danger.text,
    foreground: colors.onPrimary,
    border: tones.danger.text,
  },
  outline: { background: colors.surface, foreground: colors.primary, border: colors.inputBorder },
  dangerOutline: {
    background: colors.surface,
    foreground: tones.danger.text,
    border: colors.onPrimaryDanger,
  },
  tinted: {
    background: tones.primary.tint,
    foreground: colors.primary,
    border: tones.primary.tint,
  },
  plain: { background: colors.transparent, foreground: colors.primary, border: colors.transparent },
};
const disabledAppearance = {
  background: colors.border,
  foreground: colors.textSecondary,
  border: colors.border,
};

export type ButtonVariant = keyof typeof appearances;

export interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: ButtonVariant;
  disabled?: boolean;
  isLoading?: boolean;
  /** Shares the width of a row equally with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  disabled,
  isLoading,
  fill,
}: ButtonProps) {
  const { background, foreground, border } =
    disabled && variant !== 'plain' ? disabledAppearance : appearances[variant];
  const color = disabled ? colors.textSecondary : foreground;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && styles.fill,
        { backgroundColor: background, borderColor: border },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="label" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'filled' | 'outline' | 'plain';
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  badgeCount = 0,
  disabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.iconButton, variant !== 'plain' && styles[variant]]}
    >
      <Icon name={icon} color={disabled ? tones.neutral.accent : colors.primary} />
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

/** The space that a list leaves at its end so that a `FloatingButton` covers no row. */
export const FLOATING_BUTTON_CLEARANCE = 88;

export function FloatingButton(props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>) {
  return (
    <View style={styles.floating}>
      <Button {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  fill: { flex: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  iconButton: {
    width: MINIMUM_TARGET_SIZE,
    height: MINIMUM_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  filled: { backgroundColor: colors.surfaceMuted },
  outline: { width: 52, height: 48, borderWidth: 1, borderColor: colors.inputBorder },
  badge: { position: 'absolute', top: -4, right: -4 },
  floating: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.control,
    boxShadow: shadows.floating,
  },
});
