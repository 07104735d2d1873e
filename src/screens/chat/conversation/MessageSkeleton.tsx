import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/Stack';
import { colors, radii, spacing } from '../../../theme';

const placeholders = [
  { isOwn: false, width: '62%', height: 60 },
  { isOwn: false, width: '40%', height: 36 },
  { isOwn: true, width: '55%', height: 36 },
  { isOwn: false, width: '72%', height: 60 },
  { isOwn: true, width: '45%', height: 36 },
] as const;

export function MessageSkeleton() {
  const { t } = useTranslation();
  return (
    <Column
      fill
      gap="sm"
      justify="flex-end"
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.container}
    >
      {placeholders.map(({ isOwn, ...size }, index) => (
        <View key={index} style={[styles.bubble, isOwn && styles.own, size]} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.lg, overflow: 'hidden' },
  bubble: { borderRadius: radii.card, backgroundColor: colors.border },
  own: { alignSelf: 'flex-end', backgroundColor: colors.onPrimaryMuted },
});
