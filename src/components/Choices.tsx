import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, MINIMUM_TARGET_SIZE, radii, spacing, tones } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoicesProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

interface OptionsProps<Value> extends ChoicesProps<Value> {
  role: 'tab' | 'radio';
  style: ViewStyle;
  selectedStyle?: ViewStyle;
  renderLabel(label: string, isSelected: boolean): ReactNode;
}

function Options<Value>({
  options,
  value,
  onChange,
  role,
  style,
  selectedStyle,
  renderLabel,
}: OptionsProps<Value>) {
  return options.map(option => {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={option.label}
        role={role}
        aria-selected={role === 'tab' ? isSelected : undefined}
        aria-checked={role === 'radio' ? isSelected : undefined}
        onPress={() => onChange(option.value)}
        style={[style, isSelected && selectedStyle]}
      >
        {renderLabel(option.label, isSelected)}
      </Touchable>
    );
  });
}

/** The tabs at the lower edge of a header. */
export function UnderlineTabs<Value>(props: ChoicesProps<Value>) {
  return (
    <View role="tablist" style={styles.tabs}>
      <Options
        {...props}
        role="tab"
        style={styles.tab}
        selectedStyle={styles.selectedTab}
        renderLabel={(label, isSelected) => (
          <Text
            variant="label"
            align="center"
            color={isSelected ? colors.primary : colors.textSecondary}
          >
            {label}
          </Text>
        )}
      />
    </View>
  );
}

/** One of a few values in a form. */
export function SegmentedControl<Value>(props: ChoicesProps<Value>) {
  return (
    <View role="radiogroup" style={styles.segments}>
      <Options
        {...props}
        role="radio"
        style={styles.segment}
        selectedStyle={styles.selectedSegment}
        renderLabel={(label, isSelected) => (
          <Text
            variant="small"
            weight="medium"
            align="center"
            color={isSelected ? colors.primary : tones.neutral.text}
          >
            {label}
          </Text>
        )}
      />
    </View>
  );
}

/** A row of filters that scrolls sideways to the screen's edges. */
export function FilterPills<Value>(props: ChoicesProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.pillScroller}
      contentContainerStyle={styles.pills}
    >
      <Options
        {...props}
        role="radio"
        style={styles.pillTarget}
        renderLabel={(label, isSelected) => (
          <View style={[styles.pill, isSelected && styles.selectedPill]}>
            <Text
              variant="small"
              weight="medium"
              color={isSelected ? colors.onPrimary : tones.neutral.text}
            >
              {label}
            </Text>
          </View>
        )}
      />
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
    paddingHorizontal: spacing.xs,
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
