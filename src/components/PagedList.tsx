import type { FlashListProps, FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { trimList } from '@/api/cache';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { createStyles, useTheme } from '@/theme';
import { getPagedItems, type PagedData } from '@/utils/getPagedItems';
import { AnimatedList } from './AnimatedList';
import { Button } from './Button';
import { QueryFallback } from './QueryView';

type PagedQuery<Item> = UseInfiniteQueryResult<PagedData<Item>, unknown>;

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'extraData' | 'getItemType' | 'onScroll' | 'onViewableItemsChanged' | 'testID'
> {
  query: PagedQuery<Item>;
  /** A stable function renders only the changed items. */
  renderItem: (item: Item, index: number) => ReactElement | null;
  getKey: (item: Item) => string;
  /** "rows" span the full width; "cards" and "grid" have a 16 pt gutter and 12 pt gaps. */
  layout?: 'rows' | 'cards' | 'grid';
  /** Defaults to 2 for "grid", otherwise 1. */
  columnCount?: number;
  /** Scrolls with the list, spans the full width and stays mounted in every state. */
  header?: ReactElement;
  empty: ReactElement;
  hasFloatingButton?: boolean;
  /** Refetches other data, such as the header's, on pull to refresh. */
  onRefresh?: () => unknown;
  ref?: Ref<FlashListRef<Item>>;
}

export function PagedList<Item>({
  query,
  renderItem,
  getKey,
  layout = 'rows',
  columnCount = layout === 'grid' ? 2 : 1,
  header,
  empty,
  hasFloatingButton = false,
  onRefresh,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));
  const hasGutter = layout !== 'rows';
  const items = useMemo(() => getPagedItems(query.data, getKey), [query.data, getKey]);
  const renderCell = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) =>
      hasGutter ? (
        <View style={styles.cell}>{renderItem(item, index)}</View>
      ) : (
        renderItem(item, index)
      ),
    [hasGutter, renderItem, styles],
  );
  const hasLoadedPage = useRef(false);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      hasLoadedPage.current = true;
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  function trimLoadedPages(): void {
    // A new list starts at its top, while a covered screen can show the same pages further down.
    if (hasLoadedPage.current) {
      trimList(query.data);
    }
  }

  return (
    <AnimatedList
      data={items}
      keyExtractor={getKey}
      numColumns={columnCount}
      renderItem={renderCell}
      contentContainerStyle={hasGutter ? styles.gutter : undefined}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={hasGutter && styles.outset}
      ListEmptyComponent={
        <View style={hasGutter && styles.outset}>
          {query.data ? empty : <QueryFallback query={query} skeleton={layout} />}
        </View>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      ListFooterComponentStyle={[
        styles.footer,
        hasFloatingButton && styles.floatingButtonClearance,
      ]}
      onStartReached={trimLoadedPages}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

export function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!query.hasNextPage || query.isPaused) {
    return null;
  }
  if (query.isFetching) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primaryText} />;
  }
  return (
    <Button
      label={query.isFetchNextPageError ? t('common.retry') : t('common.showMore')}
      variant="tinted"
      size="small"
      onPress={() => query.fetchNextPage()}
    />
  );
}

const CELL_PADDING = 6;

const useStyles = createStyles(({ sizes, spacing }) => ({
  gutter: { paddingHorizontal: spacing.lg - CELL_PADDING },
  outset: { marginHorizontal: CELL_PADDING - spacing.lg },
  cell: { padding: CELL_PADDING },
  footer: { alignItems: 'center', paddingVertical: spacing.md },
  floatingButtonClearance: { paddingBottom: sizes.floatingButtonClearance },
}));
