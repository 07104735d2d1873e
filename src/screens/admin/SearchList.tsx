import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/Button';
import { QueryList } from '../../components/QueryView';
import { Column } from '../../components/Stack';
import { NoResultsState } from '../../components/States';
import { SearchField } from '../../components/TextField';
import { colors, radii, spacing } from '../../theme';

interface SearchListProps<Item extends { id: string }> extends Pick<
  ComponentProps<typeof QueryList<Item>>,
  'query' | 'renderItem'
> {
  search: ComponentProps<typeof SearchField>;
  /** Shown under the search field. */
  filters?: ReactNode;
}

/** A search field above a virtualised list whose rows join into one card. */
export function SearchList<Item extends { id: string }>({
  search,
  filters,
  query,
  renderItem,
}: SearchListProps<Item>) {
  return (
    <>
      <Column gap="sm" style={styles.header}>
        <SearchField {...search} />
        {filters}
      </Column>
      <QueryList
        query={query}
        emptyState={<NoResultsState />}
        contentContainerStyle={styles.list}
        renderItem={(item, index) => (
          <View
            style={[
              styles.row,
              index === 0 ? styles.first : styles.divided,
              item === query.data?.at(-1) && styles.last,
            ]}
          >
            {renderItem(item, index)}
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  list: { gap: 0, paddingTop: spacing.sm, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  row: { paddingHorizontal: spacing.md, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
