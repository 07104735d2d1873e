import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  RefreshControl,
  ScrollView,
  StyleSheet,
  type FlatListProps,
  type RefreshControlProps,
} from 'react-native';
import { isAccessDenied } from '../errors';
import type { PagedQuery } from '../hooks/useApi';
import { colors, spacing } from '../theme';
import { Button } from './Button';
import { ErrorState, Skeleton } from './States';

type Query<Data> = Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): Promise<unknown> };

/** Cached data outlives a failed refresh, unless the server has withdrawn access to it. */
export function getVisibleData<Data>({ data, error }: Query<Data>): Data | undefined {
  return isAccessDenied(error) ? undefined : data;
}

export function useRefreshControl(
  refetch: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const [isRefreshing, setIsRefreshing] = useState(false);
  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  children(data: Data): ReactNode;
  skeletonCardCount?: number;
}

/** Renders a query's data, or else its error or a skeleton. */
export function QueryView<Data>({ query, children, skeletonCardCount }: QueryViewProps<Data>) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton cardCount={skeletonCardCount} />
  );
}

/** The scrolling body of a screen, with its margins. */
export function ScrollBody({
  children,
  refreshControl,
}: {
  children?: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
}) {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      {children}
    </ScrollView>
  );
}

/** A scrolling screen body for one query, with pull to refresh. */
export function QueryBody<Data>(props: QueryViewProps<Data>) {
  const refreshControl = useRefreshControl(props.query.refetch);
  return (
    <ScrollBody refreshControl={refreshControl}>
      <QueryView {...props} />
    </ScrollBody>
  );
}

interface QueryListProps<Item> extends Pick<
  FlatListProps<Item>,
  'ListHeaderComponent' | 'contentContainerStyle' | 'extraData'
> {
  query: Query<Item[]> &
    Partial<
      Pick<
        PagedQuery<Item>,
        'hasNextPage' | 'isFetching' | 'isFetchNextPageError' | 'fetchNextPage'
      >
    >;
  renderItem(item: Item, index: number): ReactElement;
  emptyState: ReactElement | null;
}

/** A virtualised list with every state, pull to refresh and, for a paged query, endless scrolling. */
export function QueryList<Item extends { id: string | number }>({
  query,
  renderItem,
  emptyState,
  contentContainerStyle,
  ...props
}: QueryListProps<Item>) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(query.refetch);
  const { hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const loadNextPage = (): void => void fetchNextPage?.();
  const footer = isFetchNextPageError ? (
    <Button
      label={t('common.tryAgain')}
      variant="plain"
      icon="refresh"
      isLoading={isFetching}
      onPress={loadNextPage}
    />
  ) : (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
  );

  return (
    <FlatList
      data={getVisibleData(query)}
      keyExtractor={item => String(item.id)}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      ListFooterComponent={hasNextPage ? footer : null}
      onEndReached={hasNextPage && !isFetching && !isFetchNextPageError ? loadNextPage : undefined}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
});
