import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { DrawerActions, useNavigation } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MINIMUM_TARGET_SIZE, radii, shadows, spacing } from '../theme';
import { IconButton } from './Button';
import { ConnectionBanner } from './ConnectionBanner';
import { RefusalBanner } from './RefusalBanner';
import { Column, Row } from './Stack';
import { Caption, Text } from './Text';

export interface ScreenProps {
  title: string;
  /** Text or a control under the title. */
  subtitle?: ReactNode;
  leading?: 'back' | 'close' | 'menu';
  trailing?: ReactNode;
  /** `UnderlineTabs` at the lower edge of the header. */
  tabs?: ReactNode;
  /** The primary action, pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** When the data on screen was loaded, which the offline banner shows. */
  dataUpdatedAt?: number;
  /** The screen shows refused actions itself. */
  hidesRefusals?: boolean;
  children: ReactNode;
}

const leadingIcons = { back: 'arrow-left', close: 'close', menu: 'menu' } as const;

/** The frame of every screen behind the PIN: header, connection banner, body and footer. */
export function Screen({
  title,
  subtitle,
  leading = 'back',
  trailing,
  tabs,
  footer,
  dataUpdatedAt,
  hidesRefusals,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <Row style={styles.titleRow}>
          <IconButton
            icon={leadingIcons[leading]}
            label={t(`common.${leading}`)}
            onPress={() =>
              leading === 'menu'
                ? navigation.dispatch(DrawerActions.openDrawer())
                : navigation.goBack()
            }
          />
          <Column fill align="center">
            <Text
              role="heading"
              variant="title"
              color={colors.primary}
              align="center"
              numberOfLines={subtitle ? 1 : 2}
            >
              {title}
            </Text>
            {typeof subtitle === 'string' ? (
              <Caption numberOfLines={1}>{subtitle}</Caption>
            ) : (
              subtitle
            )}
          </Column>
          <Row justify="flex-end" style={styles.trailing}>
            {trailing}
          </Row>
        </Row>
        {tabs}
      </View>
      <ConnectionBanner dataUpdatedAt={dataUpdatedAt} />
      {!hidesRefusals && <RefusalBanner />}
      <View style={[styles.body, !footer && { marginBottom: bottomInset }]}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    zIndex: 1,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.surface,
    boxShadow: shadows.header,
  },
  titleRow: { minHeight: 64, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  trailing: { minWidth: MINIMUM_TARGET_SIZE },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
