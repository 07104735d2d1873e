import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSessionState } from '../hooks/useServices';
import { colors, radii, spacing } from '../theme';
import { IconButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

const SetFooterContext = createContext<((footer: ReactNode) => void) | null>(null);

/**
 * Pins `children` under the scrolling content of the enclosing `Sheet`, which has one footer.
 * Outside a sheet, and inside another footer, `children` render in place.
 */
export function SheetFooter({ children }: { children: ReactNode }) {
  const setFooter = use(SetFooterContext);
  useLayoutEffect(() => {
    setFooter?.(children);
    return () => setFooter?.(null);
  }, [setFooter, children]);
  return setFooter ? null : children;
}

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** An `IconButton` beside the close button, for a secondary action such as deleting. */
  trailing?: ReactNode;
  /** The sheet takes most of the screen and its content scrolls by itself. */
  holdsList?: boolean;
}

/**
 * A bottom sheet, shown for as long as it is mounted. iOS cannot dismiss one modal and present
 * another at once: swap the content of one sheet, or nest the second sheet inside the first.
 */
export function Sheet({ title, onClose, children, trailing, holdsList }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A modal would otherwise stay above the unlock screen.
  const isLocked = useSessionState(state => state.isLocked);
  const [footer, setFooter] = useState<ReactNode>(null);

  return (
    <Modal
      visible={!isLocked}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable
          accessible={false}
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, holdsList && styles.tall, { paddingBottom: insets.bottom }]}>
          <View style={styles.handle} />
          <Row gap="xs" style={styles.titleRow}>
            <Text
              role="heading"
              variant="title"
              color={colors.primary}
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
            {trailing}
            <IconButton icon="close" variant="plain" label={t('common.close')} onPress={onClose} />
          </Row>
          <SetFooterContext value={setFooter}>
            {holdsList ? (
              children
            ) : (
              <ScrollView
                contentContainerStyle={styles.content}
                keyboardShouldPersistTaps="handled"
                persistentScrollbar
              >
                {children}
              </ScrollView>
            )}
          </SetFooterContext>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  tall: { flex: 1 },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.inputBorder,
  },
  titleRow: { marginTop: spacing.xs, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  title: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
