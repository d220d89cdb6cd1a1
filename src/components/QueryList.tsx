import { useState, type ReactElement, type Ref } from 'react';
import { ActivityIndicator, FlatList, RefreshControl, StyleSheet, type FlatListProps } from 'react-native';
import type { PagedQueryState } from '../hooks/usePagedQuery';
import type { QueryState } from '../offline/cache/useCachedQuery';
import { useIsOnline } from '../offline/connectivity';
import { ACTION_BUTTON_SIZE, GUTTER, useTheme } from '../theme';
import { QueryFallback } from './QueryFallback';
import { useBottomInset } from './useBottomInset';

interface QueryListProps<Row> extends Omit<FlatListProps<Row>, 'data'> {
  /** To show filtered or grouped rows, pass `{ ...query, data: rows }` and keep `data` undefined while it loads. */
  query: QueryState<Row[]> & Partial<PagedQueryState<Row>>;
  emptyState: ReactElement;
  hasActionButton?: boolean;
  ref?: Ref<FlatList<Row>>;
}

function getRowId(row: { id: string }): string {
  return row.id;
}

/** A list that pages, refreshes by pulling, shows the query's state and scrolls clear of the bars and action button. */
export function QueryList<Row extends { id: string }>({
  query,
  emptyState,
  hasActionButton,
  contentContainerStyle,
  ...listProps
}: QueryListProps<Row>) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const paddingBottom = useBottomInset() + 24 + (hasActionButton ? ACTION_BUTTON_SIZE : 0);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRows() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <FlatList
      data={query.data}
      keyExtractor={getRowId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={query.loadMore}
      onEndReachedThreshold={0.5}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshRows}
          tintColor={colors.textSecondary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={query.hasMore && isOnline ? <ActivityIndicator color={colors.textSecondary} /> : null}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: 10, paddingHorizontal: GUTTER, paddingTop: 8 } });
