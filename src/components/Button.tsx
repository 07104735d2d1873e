import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, MINIMUM_TARGET_SIZE, radii, shadows, spacing, tones } from '../theme';
import { Badge } from './Chip';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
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
  /** Shares the spare width of a `ButtonRow` with its siblings. */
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
      <Row justify="center" style={fill && styles.fillContent}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          icon && <Icon name={icon} size={20} color={color} />
        )}
        <Text variant="label" color={color} align="center" style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** Buttons side by side. A button whose label does not fit on one line moves to the next row. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Row wrap align="stretch">
      {children}
    </Row>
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
      accessibilityHint={badgeCount > 0 ? String(badgeCount) : undefined}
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
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  // Buttons with short labels start from the same width, so they end up equally wide.
  fillContent: { minWidth: 96 },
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
