import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tones } from '../theme';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
}

/** A form control with its label above and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      {label ? (
        <Text variant="small" weight="medium" color={tones.neutral.text}>
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="small" color={tones.danger.text}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </Column>
  );
}

export interface SelectFieldProps extends FieldProps {
  label: string;
  icon: IconName;
  /** The chosen value as text. */
  value: string | null | undefined;
  placeholder?: string;
  onPress(): void;
  onClear?(): void;
}

/** Looks like an input and opens a picker. */
export function SelectField({
  icon,
  value,
  placeholder,
  onPress,
  onClear,
  ...field
}: SelectFieldProps) {
  const { t } = useTranslation();
  const text = value || (placeholder ?? t('common.choose'));
  const clearValue = value ? onClear : undefined;
  return (
    <Field {...field}>
      <Row style={[fieldStyles.box, styles.select, Boolean(field.error) && fieldStyles.invalid]}>
        <Touchable
          aria-label={`${field.label}: ${text}`}
          onPress={() => onPress()}
          style={styles.value}
        >
          <Icon name={icon} size={20} />
          <Text
            numberOfLines={2}
            color={value ? colors.text : colors.textSecondary}
            style={styles.text}
          >
            {text}
          </Text>
          {!clearValue && <Icon name="chevron-down" color={colors.textSecondary} />}
        </Touchable>
        {clearValue && (
          <IconButton
            icon="close"
            variant="plain"
            label={`${t('common.clear')}: ${field.label}`}
            onPress={clearValue}
          />
        )}
      </Row>
    </Field>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 50,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: tones.danger.accent, boxShadow: `0 0 0 1px ${tones.danger.accent}` },
});

const styles = StyleSheet.create({
  select: { paddingHorizontal: 0 },
  value: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
