import moment from 'moment';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';
import { Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormats } from '../../hooks/useFormats';
import type { Language } from '../../i18n';
import { getMomentLocale, joinCaption } from '../../i18n/formats';
import { colors, MINIMUM_TARGET_SIZE, radii, spacing, tones } from '../../theme';
import type { Schema } from '../../types/api';
import { getPeriod } from './periods';

const entryColors = {
  meeting: tones.primary.accent,
  deadline: tones.danger.accent,
  holiday: tones.success.accent,
};
type EntryKind = keyof typeof entryColors;
const entryKinds = Object.keys(entryColors) as EntryKind[];

const MONDAY = 1;
const DAY_SIZE = 32;
const MARKER_SIZE = 6;
const MAXIMUM_GRID_FONT_SCALE = 1.2;
const theme: CalendarProps['theme'] = { calendarBackground: colors.surface, weekVerticalMargin: 0 };

function listEntryKinds({
  meetings,
  deadlineCount,
  holidayNames,
}: Schema<'CalendarDay'>): EntryKind[] {
  const counts = {
    meeting: meetings.length,
    deadline: deadlineCount,
    holiday: holidayNames.length,
  };
  return entryKinds.filter(kind => counts[kind] > 0);
}

function Marker({ kind }: { kind: EntryKind }) {
  return <View style={[styles.marker, styles[kind], { borderColor: entryColors[kind] }]} />;
}

function DayCell({
  date,
  marking,
  onPress,
}: ComponentProps<Extract<CalendarProps['dayComponent'], (props: never) => unknown>>) {
  const { formatDate, getDate } = useFormats();
  if (!date) return null;
  const isSelected = marking?.selected === true;
  const isToday = date.dateString === getDate();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinCaption(formatDate(date.dateString, 'longDate'), marking?.accessibilityLabel)}
      onPress={() => onPress?.(date)}
      style={styles.cell}
    >
      <View style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}>
        <Text
          weight={isSelected || isToday ? 'bold' : 'regular'}
          color={isSelected ? colors.onPrimary : colors.text}
          maxFontSizeMultiplier={MAXIMUM_GRID_FONT_SCALE}
        >
          {date.day}
        </Text>
      </View>
      <View style={styles.markers}>
        {entryKinds
          .filter(kind => marking?.dots?.some(dot => dot.key === kind))
          .map(kind => (
            <Marker key={kind} kind={kind} />
          ))}
      </View>
    </Touchable>
  );
}

function WeekdayHeader() {
  const locale = moment.localeData(getMomentLocale(useTranslation().i18n.language as Language));
  const names = locale.weekdaysShort();
  return (
    <View aria-hidden style={styles.weekdays}>
      {[...names.slice(MONDAY), ...names.slice(0, MONDAY)].map(name => (
        <Caption
          key={name}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAXIMUM_GRID_FONT_SCALE}
          style={styles.weekday}
        >
          {name}
        </Caption>
      ))}
    </View>
  );
}

interface MonthGridProps {
  days: Schema<'CalendarDay'>[];
  selectedDate: string;
  onSelect(date: string): void;
}

export function MonthGrid({ days, selectedDate, onSelect }: MonthGridProps) {
  const { t } = useTranslation();
  const markedDates: NonNullable<CalendarProps['markedDates']> = {};
  for (const day of days) {
    const kinds = listEntryKinds(day);
    markedDates[day.date] = {
      dots: kinds.map(kind => ({ key: kind, color: entryColors[kind] })),
      accessibilityLabel: joinCaption(...kinds.map(kind => t(`calendar.entries.${kind}`))),
    };
  }
  markedDates[selectedDate] = { ...markedDates[selectedDate], selected: true };
  const { startDate } = getPeriod('month', selectedDate);

  return (
    <>
      <View role="radiogroup" style={styles.grid}>
        {/* The key remounts the grid, which otherwise announces each month in English. */}
        <Calendar
          key={startDate}
          current={startDate}
          firstDay={MONDAY}
          hideExtraDays
          disableMonthChange
          customHeader={WeekdayHeader}
          dayComponent={DayCell}
          markedDates={markedDates}
          onDayPress={day => onSelect(day.dateString)}
          theme={theme}
          style={styles.calendar}
        />
      </View>
      <Row aria-hidden wrap gap="lg" justify="center">
        {entryKinds.map(kind => (
          <Row key={kind} gap="xs">
            <Marker kind={kind} />
            <Caption>{t(`calendar.entries.${kind}`)}</Caption>
          </Row>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.md },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xs },
  weekday: { flex: 1 },
  cell: {
    alignSelf: 'stretch',
    minHeight: MINIMUM_TARGET_SIZE,
    alignItems: 'center',
    gap: 1,
  },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  today: { borderColor: colors.primary },
  selectedDay: { backgroundColor: colors.primary },
  markers: { flexDirection: 'row', gap: spacing.xs },
  // A disc, a diamond and a ring, so that the kinds do not differ in colour alone.
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderWidth: MARKER_SIZE / 2 },
  meeting: { borderRadius: radii.chip },
  deadline: { transform: [{ rotate: '45deg' }] },
  holiday: { borderRadius: radii.chip, borderWidth: 1.5 },
});
