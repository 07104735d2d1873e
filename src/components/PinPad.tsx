import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useErrorText } from '../hooks/useErrorText';
import { PIN_LENGTH } from '../services/session/pin';
import { colors, MINIMUM_TARGET_SIZE, radii, spacing } from '../theme';
import { BrandMark } from './BrandMark';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PinPadProps {
  title: string;
  subtitle?: string;
  error?: string;
  /** Called with six digits. The pad clears when it settles. */
  onComplete(pin: string): unknown;
  onBiometrics?(): void;
  link?: { label: string; onPress(): void };
}

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const COMPACT_HEIGHT = 720;

/** A full-screen PIN entry. */
export function PinPad({ title, subtitle, error, onComplete, onBiometrics, link }: PinPadProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const [pin, setPin] = useState('');
  const [failure, setFailure] = useState<unknown>(null);
  const failureText = useErrorText()(failure);
  const keyStyle = [styles.key, isCompact && styles.compactKey];

  async function appendDigit(digit: string): Promise<void> {
    if (pin.length >= PIN_LENGTH) return;
    setPin(pin + digit);
    if (pin.length + 1 < PIN_LENGTH) return;
    try {
      setFailure(null);
      await onComplete(pin + digit);
    } catch (cause) {
      setFailure(cause);
    }
    setPin('');
  }

  const renderDigit = (digit: string) => (
    <Touchable key={digit} onPress={() => appendDigit(digit)} style={[keyStyle, styles.digit]}>
      <Text variant="display" weight="regular" color={colors.onPrimary}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <BrandMark size={isCompact ? 44 : 64} />
      <Column align="center">
        <Text role="heading" variant="title" color={colors.onPrimary} align="center">
          {title}
        </Text>
        <Text variant="small" color={colors.onPrimaryMuted} align="center">
          {subtitle}
        </Text>
      </Column>
      <Row
        gap="lg"
        accessible
        role="img"
        aria-label={t('pin.digitsEntered', { entered: pin.length, total: PIN_LENGTH })}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
        ))}
      </Row>
      <Text aria-live="assertive" variant="small" color={colors.onPrimaryDanger} align="center">
        {failureText ?? error ?? ' '}
      </Text>
      {DIGIT_ROWS.map(digits => (
        <Row key={digits[0]} gap="xl">
          {digits.map(renderDigit)}
        </Row>
      ))}
      <Row gap="xl">
        {onBiometrics ? (
          <Touchable aria-label={t('pin.useBiometrics')} onPress={onBiometrics} style={keyStyle}>
            <Icon name="fingerprint" size={30} color={colors.onPrimary} />
          </Touchable>
        ) : (
          <View style={keyStyle} />
        )}
        {renderDigit('0')}
        <Touchable
          aria-label={t('pin.deleteDigit')}
          onPress={() => setPin(pin.slice(0, -1))}
          style={keyStyle}
        >
          <Icon name="backspace-outline" size={26} color={colors.onPrimary} />
        </Touchable>
      </Row>
      {link && (
        <Touchable onPress={link.onPress} style={styles.link}>
          <Text variant="small" weight="medium" color={colors.onPrimaryMuted}>
            {link.label}
          </Text>
        </Touchable>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.primary },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    paddingHorizontal: spacing.xl,
  },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.chip,
    borderWidth: 2,
    borderColor: colors.onPrimary,
  },
  filledDot: { backgroundColor: colors.onPrimary },
  key: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
  },
  compactKey: { width: 62, height: 62 },
  digit: { backgroundColor: colors.overlay },
  link: { minHeight: MINIMUM_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
