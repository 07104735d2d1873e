import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { formatShortMonth } from '../../i18n/months';
import { colors, tones } from '../../theme';
import type { Schema } from '../../types/api';
import { formatKpi, getScaleMaximum, kpiAppearances, type KpiName } from './kpiAppearances';

const MAXIMUM_BAR_HEIGHT = 104;
const MINIMUM_BAR_HEIGHT = 3;
const BAR_WIDTH = 34;
const EARLIER_MONTH_OPACITY = 0.25;

/** Labels are `Text` rather than SVG text, so that they use the app's font and text size. */
export function TrendChart({ name, trend }: { name: KpiName; trend: Schema<'Report'>['trend'] }) {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormats();
  const maximum = getScaleMaximum(name, trend);
  const { accent } = tones[kpiAppearances[name].tone];

  return (
    <Card>
      <Column>
        <Text role="heading" variant="label">
          {t(`reports.kpis.${name}`)}
        </Text>
        <Caption>{t(`reports.definitions.${name}`)}</Caption>
      </Column>
      <Row align="flex-end" style={styles.bars}>
        {trend.map(({ month, kpis }, index) => {
          const text = formatKpi(name, kpis);
          const height = Math.max(
            MINIMUM_BAR_HEIGHT,
            ((kpis[name] ?? 0) / maximum) * MAXIMUM_BAR_HEIGHT,
          );
          return (
            <Column
              key={month}
              accessible
              role="img"
              aria-label={`${formatDate(`${month}-01`, 'month')}: ${text ?? t('reports.noData')}`}
              fill
              align="center"
            >
              <Caption weight="medium" color={colors.text}>
                {text ?? '–'}
              </Caption>
              <Svg width={BAR_WIDTH} height={height}>
                {text !== null && (
                  <Rect
                    width={BAR_WIDTH}
                    height={height}
                    rx={6}
                    fill={accent}
                    opacity={index === trend.length - 1 ? 1 : EARLIER_MONTH_OPACITY}
                  />
                )}
              </Svg>
              <Caption numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1}>
                {formatShortMonth(month, i18n.language)}
              </Caption>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ bars: { gap: 0, minHeight: MAXIMUM_BAR_HEIGHT + 40 } });
