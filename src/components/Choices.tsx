import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, MINIMUM_TARGET_SIZE, radii, spacing, tones } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoicesProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** The tabs at the lower edge of a header. */
export function UnderlineTabs<Value>({ options, value, onChange }: ChoicesProps<Value>) {
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              variant="label"
              align="center"
              color={isSelected ? colors.primary : colors.textSecondary}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** One of a few values in a form. */
export function SegmentedControl<Value>({ options, value, onChange }: ChoicesProps<Value>) {
  return (
    <View role="radiogroup" style={styles.segments}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="small"
              weight="medium"
              align="center"
              color={isSelected ? colors.primary : tones.neutral.text}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A row of filters that scrolls sideways to the screen's edges. */
export function FilterPills<Value>({ options, value, onChange }: ChoicesProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.pillScroller}
      contentContainerStyle={styles.pills}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.pillTarget}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text
                variant="small"
                weight="medium"
                color={isSelected ? colors.onPrimary : tones.neutral.text}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.lg },
  tab: {
    flex: 1,
    minHeight: MINIMUM_TARGET_SIZE,
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.primary },
  segments: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.border },
  segment: {
    flex: 1,
    minHeight: 48,
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 4,
    borderColor: colors.border,
  },
  selectedSegment: { backgroundColor: colors.surface },
  pillScroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  pills: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  pillTarget: { minHeight: MINIMUM_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.primary },
});
