import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors, radii, shadows, spacing, tones } from '../../theme';
import type { Schema } from '../../types/api';
import { statusTones } from './RecordDetails';

export const countedStatuses = ['on_time', 'late', 'absent'] as const;

/** Three tinted counts above a bar that shows their proportions. */
export function StatusCounts({ counts }: { counts: Schema<'AttendanceCounts'> }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row align="stretch">
        {countedStatuses.map(status => {
          const { text, tint } = tones[statusTones[status]];
          return (
            <Column
              key={status}
              accessible
              fill
              align="center"
              style={[styles.tile, { backgroundColor: tint }]}
            >
              <Text variant="display" color={text}>
                {counts[status]}
              </Text>
              <Text variant="caption" weight="medium" align="center" color={text}>
                {t(`attendance.statuses.${status}`)}
              </Text>
            </Column>
          );
        })}
      </Row>
      <View aria-hidden style={styles.bar}>
        {countedStatuses.map(status => (
          <View
            key={status}
            style={{ flexGrow: counts[status], backgroundColor: tones[statusTones[status]].accent }}
          />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    padding: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  bar: {
    height: 8,
    flexDirection: 'row',
    borderRadius: radii.chip,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
});
