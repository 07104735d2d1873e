import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colors, spacing, tones, type Tone } from '../theme';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  caption?: string;
  /** A `Chip` on the title's line, which leaves the caption its full width. */
  chip?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  /** Shown under the caption. */
  children?: ReactNode;
  onPress?(): void;
  disabled?: boolean;
}

function RowContent({
  title,
  caption,
  chip,
  icon,
  tone,
  leading,
  trailing,
  children,
  disabled,
}: ListRowProps) {
  return (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={disabled ? 'neutral' : tone} />)}
      <Column fill>
        <Row align="flex-start">
          <Text
            variant="label"
            numberOfLines={3}
            color={disabled ? colors.textSecondary : colors.text}
            style={styles.title}
          >
            {title}
          </Text>
          {chip}
        </Row>
        {caption ? <Caption>{caption}</Caption> : null}
        {children}
      </Column>
      {trailing}
    </>
  );
}

export function ListRow({ onPress, ...props }: ListRowProps) {
  if (!onPress)
    return (
      <View style={styles.row}>
        <RowContent {...props} />
      </View>
    );
  const chevron = <Icon name="chevron-right" color={tones.neutral.accent} />;
  return (
    <Touchable onPress={() => onPress()} disabled={props.disabled} style={styles.row}>
      <RowContent trailing={chevron} {...props} />
    </Touchable>
  );
}

interface OptionRowProps extends ListRowProps {
  onPress(): void;
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
}

const optionIcons = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

export function OptionRow({ onPress, isSelected, role = 'radio', ...props }: OptionRowProps) {
  const mark = isSelected ? (
    <Icon name={optionIcons[role].selected} />
  ) : (
    <Icon name={optionIcons[role].unselected} color={tones.neutral.accent} />
  );
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      disabled={props.disabled}
      style={styles.row}
    >
      <RowContent trailing={mark} {...props} />
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  const trackColor = { true: colors.primary, false: tones.neutral.accent };
  return (
    <ListRow
      {...props}
      trailing={
        <Switch
          aria-label={props.title}
          value={value}
          onValueChange={onChange}
          disabled={props.disabled}
          trackColor={trackColor}
          thumbColor={colors.surface}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
