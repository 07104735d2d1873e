import moment from 'moment';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Language } from '../../../i18n';
import { getMomentLocale } from '../../../i18n/formats';
import { colors, MINIMUM_TARGET_SIZE, radii, spacing } from '../../../theme';
import type { ScheduleValues } from './formValues';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function WeekdaysField({ control }: { control: Control<ScheduleValues> }) {
  const { t, i18n } = useTranslation();
  const locale = getMomentLocale(i18n.language as Language);
  const { field, fieldState } = useController({
    control,
    name: 'workingWeekdays',
    rules: { validate: weekdays => weekdays.length > 0 || t('attendance.schedule.noWeekdays') },
  });
  const toggleWeekday = (weekday: number): void =>
    field.onChange(
      field.value.includes(weekday)
        ? field.value.filter(other => other !== weekday)
        : [...field.value, weekday],
    );

  return (
    <Field label={t('attendance.schedule.workingDays')} error={fieldState.error?.message}>
      <View style={styles.grid}>
        {ISO_WEEKDAYS.map(weekday => {
          const isSelected = field.value.includes(weekday);
          const day = moment().isoWeekday(weekday).locale(locale);
          return (
            <View key={weekday} style={styles.cell}>
              <Touchable
                role="checkbox"
                aria-checked={isSelected}
                aria-label={day.format('dddd')}
                onPress={() => toggleWeekday(weekday)}
                style={[styles.day, isSelected && styles.selectedDay]}
              >
                {isSelected && <Icon name="check" size={14} color={colors.onPrimary} />}
                <Text
                  variant="small"
                  weight="medium"
                  color={isSelected ? colors.onPrimary : colors.textSecondary}
                >
                  {day.format('ddd')}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { minWidth: '25%', padding: spacing.xs },
  day: {
    minHeight: MINIMUM_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
  },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
});
