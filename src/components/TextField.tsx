import { useState, type ReactNode, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, spacing, textVariants } from '../theme';
import { IconButton } from './Button';
import { Field, fieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { MAXIMUM_FONT_SCALE, useFontStyle } from './Text';

interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, icon, trailing, style, ...props }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const fontStyle = useFontStyle('regular');
  return (
    <Field label={label} hint={hint} error={error}>
      <Row
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          Boolean(trailing) && styles.withTrailing,
        ]}
      >
        {icon && (
          <Icon name={icon} size={20} color={isFocused ? colors.primary : colors.textSecondary} />
        )}
        <TextInput
          aria-label={label ?? props.placeholder}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, fontStyle, props.multiline && styles.multiline, style]}
          {...props}
        />
        {trailing}
      </Row>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  isRequired?: boolean;
  /** Returns the sentence to show for invalid `text`, or undefined. */
  getError?(text: string): string | undefined;
}

/** A `TextField` bound to a field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  isRequired,
  getError,
  ...props
}: FormTextFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name,
    rules: {
      validate: (text: string) =>
        isRequired && text.trim() === '' ? t('errors.FIELD_REQUIRED') : getError?.(text),
    },
  });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

interface SearchFieldProps {
  value: string;
  onChange(value: string): void;
  placeholder: string;
}

export function SearchField({ value, onChange, placeholder }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      icon="magnify"
      value={value}
      onChangeText={onChange}
      placeholder={placeholder}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            variant="plain"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: 84,
    maxHeight: 180,
    lineHeight: textVariants.body.lineHeight,
    textAlignVertical: 'top',
  },
  withTrailing: { paddingRight: 0 },
});
