import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Button } from './Button';
import { QueryList } from './QueryView';
import { Sheet, SheetFooter } from './Sheet';
import { NoResultsState } from './States';
import { SearchField } from './TextField';

interface PickerSheetProps<Item extends { id: string }> extends Omit<
  ComponentProps<typeof QueryList<Item>>,
  'emptyState'
> {
  title: string;
  search: ComponentProps<typeof SearchField>;
  /** Shows a Done button, for a picker that stays open while several items are chosen. */
  isMultiple?: boolean;
  onClose(): void;
}

/** A searchable list in a tall sheet. */
export function PickerSheet<Item extends { id: string }>({
  title,
  search,
  isMultiple,
  onClose,
  ...list
}: PickerSheetProps<Item>) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose} holdsList>
      <View style={styles.search}>
        <SearchField {...search} />
      </View>
      <QueryList emptyState={<NoResultsState />} contentContainerStyle={styles.list} {...list} />
      {isMultiple && (
        <SheetFooter>
          <Button label={t('common.done')} onPress={onClose} />
        </SheetFooter>
      )}
    </Sheet>
  );
}

/** Returns `items` with `item` added or, if it is present, removed. */
export function toggleItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.filter(({ id }) => id !== item.id)
    : [...items, item];
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
  list: { gap: 0 },
});
