import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useQueueItems } from '../hooks/useQueue';
import { MINIMUM_TARGET_SIZE, radii, spacing, tones } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Stays on every screen until the user has dismissed each refused action. */
export function RefusalBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useQueueItems().filter(item => item.refusal).length;
  if (count === 0) return null;

  return (
    <Touchable onPress={() => navigation.navigate('Outbox')} style={styles.banner}>
      <Icon name="alert-circle-outline" size={20} color={tones.danger.text} />
      <Text variant="small" weight="medium" color={tones.danger.text} style={styles.text}>
        {t('queue.refusedCount', { count })}
      </Text>
      <Icon name="chevron-right" color={tones.danger.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MINIMUM_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: tones.danger.tint,
  },
  text: { flex: 1 },
});
