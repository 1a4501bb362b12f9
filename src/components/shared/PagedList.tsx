import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useBottomPadding } from '@/hooks/shared/useBottomPadding';
import type { PagedQuery } from '@/hooks/shared/usePagedQuery';
import { useRefreshControl } from '@/hooks/shared/useRefreshControl';

import { ErrorState } from './ErrorState';
import { QueryView } from './QueryView';
import { SkeletonList } from './SkeletonList';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
}

/** A list of cards that loads its next page at the end, with every state of its query. */
export function PagedList<Item>({ query, getKey, renderItem, empty }: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useBottomPadding();

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };

  function renderFooter() {
    if (query.isFetchingNextPage) return <SkeletonList count={1} className="px-4 pt-3" />;
    if (query.isFetchNextPageError)
      return <ErrorState error={query.error} onRetry={loadNextPage} />;
    return null;
  }

  return (
    <QueryView
      query={query}
      skeleton={<SkeletonList className="px-4 pt-3" />}
      isEmpty={({ pages }) => pages.every((page) => page.items.length === 0)}
      empty={
        <ScrollView refreshControl={refreshControl} contentContainerClassName="grow">
          {empty}
        </ScrollView>
      }
    >
      {({ pages }) => (
        <FlashList
          data={pages.flatMap((page) => page.items)}
          keyExtractor={getKey}
          renderItem={({ item }) => <View className="px-4 pt-3">{renderItem(item)}</View>}
          ListFooterComponent={renderFooter()}
          onEndReached={loadNextPage}
          refreshControl={refreshControl}
          contentContainerStyle={{ paddingBottom }}
        />
      )}
    </QueryView>
  );
}
