import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '../components/Avatar';
import { Badge } from '../components/Chip';
import { Icon, type IconName } from '../components/Icon';
import { Column } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useAccount } from '../hooks/useAccount';
import { useOptionalMembership } from '../hooks/useMembership';
import { useQueueItems } from '../hooks/useQueue';
import { joinCaption } from '../i18n/formats';
import { SignOutSheet } from '../screens/settings/SignOutSheet';
import { colors, radii, spacing, tones } from '../theme';
import { menuSections, type MenuItem } from './menuSections';

const rowAppearances = {
  normal: { background: colors.overlayFaint, tile: colors.overlay, foreground: colors.onPrimary },
  active: { background: colors.surface, tile: tones.primary.tint, foreground: colors.primary },
  danger: {
    background: colors.transparent,
    tile: colors.overlayFaint,
    foreground: colors.onPrimaryDanger,
  },
};

interface MenuRowProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof rowAppearances;
  badgeCount?: number;
}

function MenuRow({ icon, label, onPress, variant = 'normal', badgeCount = 0 }: MenuRowProps) {
  const { background, tile, foreground } = rowAppearances[variant];
  return (
    <Touchable onPress={onPress} style={[styles.row, { backgroundColor: background }]}>
      <View style={[styles.tile, { backgroundColor: tile }]}>
        <Icon name={icon} color={foreground} />
      </View>
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
      <Badge count={badgeCount} />
    </Touchable>
  );
}

function SectionTitle({ title }: { title: string }) {
  return (
    <Text
      role="heading"
      variant="caption"
      weight="bold"
      color={colors.onPrimaryMuted}
      style={styles.sectionTitle}
    >
      {title}
    </Text>
  );
}

export function SideMenu({ navigation, state }: DrawerContentComponentProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const membership = useOptionalMembership();
  const displayName = useAccount().data?.user.displayName ?? '';
  const isOpen = useDrawerStatus() === 'open';
  const [isSigningOut, setIsSigningOut] = useState(false);
  const queueLength = useQueueItems().length;
  const isHomeFocused = state.routes.every(
    route => (getFocusedRouteNameFromRoute(route) ?? 'Home') === 'Home',
  );

  function openRoute(route: string, params?: object): void {
    navigation.closeDrawer();
    navigation.navigate(route, params);
  }

  const renderItems = (items: MenuItem[]) =>
    items
      .filter(item => item.isVisible(membership))
      .map(({ route, icon, label }) => (
        <MenuRow
          key={route}
          icon={icon}
          label={t(label)}
          badgeCount={route === 'Outbox' ? queueLength : 0}
          onPress={() => openRoute(route)}
        />
      ));

  return (
    <ScrollView
      role="navigation"
      aria-hidden={!isOpen}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
    >
      {isOpen && <StatusBar barStyle="light-content" />}
      <Touchable
        onPress={() => openRoute('Settings')}
        style={[styles.header, { paddingTop: insets.top + spacing.lg }]}
      >
        <Avatar name={displayName} size={52} />
        <Column fill>
          <Text variant="title" color={colors.onPrimary} numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="small" color={colors.onPrimaryMuted} numberOfLines={2}>
            {membership
              ? joinCaption(t(`roles.${membership.role}`), membership.unitName)
              : t('menu.noOrganisation')}
          </Text>
        </Column>
      </Touchable>
      <View style={styles.items}>
        <SectionTitle title={t('menu.work')} />
        {membership ? (
          <MenuRow
            variant={isHomeFocused ? 'active' : 'normal'}
            icon="home-variant"
            label={t('tabs.Home')}
            onPress={() => openRoute('Start', { screen: 'Home' })}
          />
        ) : (
          <MenuRow
            variant="active"
            icon="bank-outline"
            label={t('organisations.joinTitle')}
            onPress={navigation.closeDrawer}
          />
        )}
        {renderItems(menuSections.work)}
        {membership && <SectionTitle title={t('menu.organisation')} />}
        {renderItems(menuSections.organisation)}
        <SectionTitle title={t('menu.account')} />
        {renderItems(menuSections.account)}
        <MenuRow
          variant="danger"
          icon="logout"
          label={t('menu.signOut')}
          onPress={() => setIsSigningOut(true)}
        />
      </View>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.overlay,
    backgroundColor: colors.overlayFaint,
  },
  items: { gap: 6, paddingHorizontal: spacing.md },
  sectionTitle: { marginTop: spacing.md, marginLeft: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.overlay,
  },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  label: { flex: 1 },
});
