import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../components/Chip';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useForwardTaskCount } from '../hooks/useForwards';
import { useHome } from '../hooks/useHome';
import { colors, radii, spacing, tones } from '../theme';
import type { TabParams } from './routes';

const tabIcons: Record<keyof TabParams, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'home-variant', unselected: 'home-variant-outline' },
  Documents: { selected: 'file-document', unselected: 'file-document-outline' },
  Approvals: { selected: 'check-decagram', unselected: 'check-decagram-outline' },
  Calendar: { selected: 'calendar-month', unselected: 'calendar-month-outline' },
  Chat: { selected: 'message-text', unselected: 'message-text-outline' },
};

function useBadgeCounts(): Partial<Record<keyof TabParams, number>> {
  const home = useHome().data;
  const forwardCount = useForwardTaskCount();
  return {
    Approvals:
      (home?.taskGroups.find(group => group.kind === 'approve')?.count ?? 0) + forwardCount,
    Chat: home?.unreadMessageCount,
  };
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const badgeCounts = useBadgeCounts();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isSelected = index === state.index;
        const color = isSelected ? colors.primary : colors.textSecondary;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.iconPill, isSelected && styles.selectedPill]}>
              <Icon name={tabIcons[name][isSelected ? 'selected' : 'unselected']} color={color} />
              <Badge count={badgeCounts[name] ?? 0} style={styles.badge} />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? 'bold' : 'regular'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: 64, alignItems: 'center', paddingTop: spacing.sm },
  iconPill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
  },
  selectedPill: { backgroundColor: tones.primary.tint },
  badge: { position: 'absolute', top: -4, right: 2 },
});
