import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../hooks/useFormats';
import { useIsOnline } from '../hooks/useServices';
import { colors, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function ConnectionBanner({ dataUpdatedAt }: { dataUpdatedAt?: number }) {
  const { t } = useTranslation();
  const { getDate, formatTime, formatDateTime } = useFormats();
  if (useIsOnline()) return null;

  const formatSavedAt = (instant: number) =>
    getDate(instant) === getDate() ? formatTime(instant) : formatDateTime(instant);
  return (
    <Row role="status" justify="center" gap="xs" wrap style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} color={colors.onPrimary} />
      <Text variant="small" weight="medium" color={colors.onPrimary}>
        {t('common.offline')}
      </Text>
      {dataUpdatedAt ? (
        <Text variant="small" color={colors.onPrimary}>
          · {t('common.savedAt', { time: formatSavedAt(dataUpdatedAt) })}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The banner starts behind the header's rounded corners.
  banner: {
    marginTop: -radii.header,
    paddingTop: radii.header + spacing.xs,
    paddingBottom: spacing.xs,
    backgroundColor: colors.banner,
  },
});
