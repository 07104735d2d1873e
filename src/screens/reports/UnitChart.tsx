import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { UnitChoice } from '../../components/UnitPicker';
import { colors, MINIMUM_TARGET_SIZE, spacing, tones } from '../../theme';
import type { Schema } from '../../types/api';
import { formatKpi, getScaleMaximum, kpiAppearances, type KpiName } from './kpiAppearances';

const BAR_HEIGHT = 8;

function UnitBar({ fraction, color }: { fraction: number; color: string }) {
  return (
    <Svg width="100%" height={BAR_HEIGHT}>
      <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.border} />
      <Rect width={`${fraction * 100}%`} height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={color} />
    </Svg>
  );
}

interface UnitChartProps {
  name: KpiName;
  units: Schema<'Report'>['units'];
  onSelect(unit: UnitChoice): void;
}

/** One KPI by unit, highest first. A row opens the report of its unit. */
export function UnitChart({ name, units, onSelect }: UnitChartProps) {
  const { t } = useTranslation();
  const maximum = getScaleMaximum(name, units);
  const { accent } = tones[kpiAppearances[name].tone];
  const sortedUnits = [...units].sort((a, b) => (b.kpis[name] ?? -1) - (a.kpis[name] ?? -1));

  return (
    <Card>
      <Text role="heading" variant="label">
        {t('reports.byUnit', { kpi: t(`reports.kpis.${name}`) })}
      </Text>
      <Column>
        {sortedUnits.map(unit => (
          <Touchable
            key={unit.id}
            disabled={!unit.includesSubunits}
            onPress={() => onSelect(unit)}
            style={styles.row}
          >
            <Column fill gap="xs">
              <Row align="flex-end">
                <Column fill>
                  <Text variant="small" color={colors.textSecondary} numberOfLines={2}>
                    {unit.includesSubunits
                      ? unit.name
                      : t('reports.withoutSubunits', { name: unit.name })}
                  </Text>
                </Column>
                <Text variant="small" weight="bold">
                  {formatKpi(name, unit.kpis) ?? t('reports.noData')}
                </Text>
              </Row>
              <UnitBar fraction={(unit.kpis[name] ?? 0) / maximum} color={accent} />
            </Column>
            <Icon
              name="chevron-right"
              color={unit.includesSubunits ? tones.neutral.accent : colors.transparent}
            />
          </Touchable>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MINIMUM_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
