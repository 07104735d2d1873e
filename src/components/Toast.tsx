import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, radii, shadows, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

type ToastType = 'success' | 'error' | 'info';

const ERROR_VISIBILITY_MS = 6000;
const VISIBILITY_MS = 2500;

function ToastCard({ icon, text }: { icon: IconName; text?: string }) {
  if (!text) return null;
  return (
    <Row role="alert" justify="center" style={styles.toast}>
      <Icon name={icon} color={colors.onPrimary} />
      <Text variant="label" color={colors.onPrimary} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard icon="check-circle" text={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard icon="alert-circle" text={text1} />,
  info: ({ text1, isVisible }) => isVisible && <ToastCard icon="information" text={text1} />,
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={top + spacing.sm} />;
}

export function showToast(text: string | undefined, type: ToastType = 'success'): void {
  if (text) AccessibilityInfo.announceForAccessibility(text);
  Toast.show({
    type,
    text1: text,
    visibilityTime: type === 'error' ? ERROR_VISIBILITY_MS : VISIBILITY_MS,
  });
}

const styles = StyleSheet.create({
  toast: {
    // The header's buttons stay usable under a toast.
    pointerEvents: 'none',
    // Wide enough to cover the whole of the header's title.
    minWidth: '64%',
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  text: { flexShrink: 1 },
});
