import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '../../components/BrandMark';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../theme';

interface EntryLayoutProps {
  /** With a title, the brand mark is shown above it. */
  title?: string;
  subtitle?: string;
  children: ReactNode;
  footer?: ReactNode;
}

/** The centred frame of the screens before the PIN. */
export function EntryLayout({ title, subtitle, children, footer }: EntryLayoutProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <Column gap="md" justify="center" style={styles.body}>
          {title ? (
            <Column align="center" style={styles.heading}>
              <View style={styles.mark}>
                <BrandMark size={66} />
              </View>
              <Text role="heading" variant="display" color={colors.primary} align="center">
                {title}
              </Text>
              <Text color={colors.textSecondary} align="center">
                {subtitle}
              </Text>
            </Column>
          ) : null}
          {children}
        </Column>
        {footer}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xl },
  body: { flexGrow: 1 },
  heading: { marginBottom: spacing.lg },
  mark: {
    marginBottom: spacing.sm,
    padding: 13,
    borderRadius: 24,
    backgroundColor: colors.primary,
  },
});
