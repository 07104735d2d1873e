import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PeriodStepper } from '../../components/PeriodStepper';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormats } from '../../hooks/useFormats';
import { addMonths, formatShortMonth, getMonth } from '../../i18n/months';
import { colors, radii, tones } from '../../theme';
import type { FilterSheetProps } from './reportFilter';

const MONTHS_PER_YEAR = 12;

const optionColors = {
  selected: { background: colors.primary, text: colors.onPrimary },
  available: { background: tones.primary.tint, text: colors.primary },
  disabled: { background: colors.transparent, text: tones.neutral.accent },
};

interface MonthOptionProps {
  month: string;
  state: keyof typeof optionColors;
  onPress(): void;
}

function MonthOption({ month, state, onPress }: MonthOptionProps) {
  const { i18n } = useTranslation();
  const { formatDate } = useFormats();
  const { background, text } = optionColors[state];
  return (
    <Touchable
      role="radio"
      aria-checked={state === 'selected'}
      aria-label={formatDate(`${month}-01`, 'month')}
      disabled={state === 'disabled'}
      onPress={onPress}
      style={[styles.option, { backgroundColor: background }]}
    >
      <Text variant="label" align="center" color={text}>
        {formatShortMonth(month, i18n.language)}
      </Text>
    </Touchable>
  );
}

export function MonthSheet({ filter, onChange, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const currentMonth = getMonth(useFormats().getDate());
  const [year, setYear] = useState(Number(filter.month.slice(0, 4)));
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    addMonths(`${year}-01`, index),
  );

  function getOptionState(month: string): MonthOptionProps['state'] {
    if (month === filter.month) return 'selected';
    return month > currentMonth ? 'disabled' : 'available';
  }

  return (
    <Sheet title={t('reports.month')} onClose={onClose}>
      <PeriodStepper
        title={String(year)}
        isLatest={months.includes(currentMonth)}
        onStep={direction => setYear(year + direction)}
      />
      <Row wrap role="radiogroup">
        {months.map(month => (
          <MonthOption
            key={month}
            month={month}
            state={getOptionState(month)}
            onPress={() => onChange({ month })}
          />
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 48,
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
