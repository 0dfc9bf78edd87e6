import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, type FlatListProps, RefreshControl } from 'react-native';

import { QueryContent } from '@/components/ui/query-content';
import { useScrollProps } from '@/components/ui/screen';
import { Spinner } from '@/components/ui/spinner';
import type { PagedQuery } from '@/hooks/app/query-options';
import { useTheme } from '@/hooks/app/use-theme';

type PagedListProps<Item> = Pick<
  FlatListProps<Item>,
  | 'renderItem'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'contentContainerStyle'
  | 'initialNumToRender'
> & {
  query: PagedQuery;
  items: Item[];
  getKey: (item: Item) => string;
  skeleton: ReactNode;
  emptyState: ReactElement;
  /** The list scrolls to its top when this changes, as it should for a new filter. */
  scrollResetKey?: string;
  /** Called when a pull to refresh has ended. */
  onRefreshed?: () => void;
};

/** A virtualized list with paging, pull to refresh, and the states of QueryContent. */
export function PagedList<Item>({
  query,
  items,
  getKey,
  skeleton,
  emptyState,
  scrollResetKey,
  onRefreshed,
  renderItem,
  ListHeaderComponent,
  ListFooterComponent,
  contentContainerStyle,
  initialNumToRender = 5,
}: PagedListProps<Item>) {
  // query is a new object after every status change. The list depends only on these fields.
  const { data, hasNextPage, isFetchingNextPage, isError, fetchNextPage, refetch } = query;
  const { colors } = useTheme();
  const scrollProps = useScrollProps(contentContainerStyle);
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  const [isRefreshing, setIsRefreshing] = useState(false);
  // An item whose rank changes between two page requests can arrive twice.
  const uniqueItems = [...new Map(items.map((item) => [getKey(item), item])).values()];

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  async function refreshList() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
    onRefreshed?.();
  }

  async function loadNextPage() {
    if (!hasNextPage || isFetchingNextPage || isError) return;
    const pageCount = data?.pages.length;
    // Cancelling a running refetch would leave the loaded pages out of date. Without cancelRefetch
    // the call only joins that refetch, so a second call loads the page.
    const result = await fetchNextPage({ cancelRefetch: false });
    if (result.isSuccess && result.data.pages.length === pageCount)
      await fetchNextPage({ cancelRefetch: false });
  }

  return (
    <QueryContent query={query} skeleton={skeleton}>
      {() => (
        <FlatList
          ref={listRef}
          data={uniqueItems}
          keyExtractor={getKey}
          renderItem={renderItem}
          initialNumToRender={initialNumToRender}
          windowSize={7}
          onEndReached={() => void loadNextPage()}
          ListHeaderComponent={ListHeaderComponent}
          ListEmptyComponent={emptyState}
          ListFooterComponent={
            isFetchingNextPage ? <Spinner label="Loading more" /> : ListFooterComponent
          }
          refreshControl={
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={() => void refreshList()}
              tintColor={colors.primary}
              colors={[colors.primary]}
              progressBackgroundColor={colors.surface}
            />
          }
          {...scrollProps}
        />
      )}
    </QueryContent>
  );
}
