import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, MINIMUM_TARGET_SIZE, radii, spacing, textVariants } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { MAXIMUM_FONT_SCALE, useFontStyle } from '../Text';
import { Touchable } from '../Touchable';

interface MessageInputProps extends TextInputProps {
  leading?: ReactNode;
  sendLabel: string;
  canSend: boolean;
  onSend(): void;
}

/** An input that grows with its text, and its send button. */
export function MessageInput({ leading, sendLabel, canSend, onSend, ...props }: MessageInputProps) {
  const fontStyle = useFontStyle('regular');
  return (
    <Row align="flex-end">
      {leading}
      <TextInput
        multiline
        aria-label={props.placeholder}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        // A grown input does not always shrink when its value is cleared.
        numberOfLines={props.value === '' ? 1 : undefined}
        style={[styles.input, fontStyle]}
        {...props}
      />
      <Touchable
        aria-label={sendLabel}
        disabled={!canSend}
        onPress={onSend}
        style={[styles.send, !canSend && styles.disabledSend]}
      >
        <Icon name="send" color={canSend ? colors.onPrimary : colors.textSecondary} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: MINIMUM_TARGET_SIZE,
    maxHeight: 140,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: MINIMUM_TARGET_SIZE / 2,
    fontSize: textVariants.body.fontSize,
    lineHeight: textVariants.body.lineHeight,
    color: colors.text,
  },
  send: {
    width: MINIMUM_TARGET_SIZE,
    height: MINIMUM_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    backgroundColor: colors.primary,
  },
  disabledSend: { backgroundColor: colors.border },
});
