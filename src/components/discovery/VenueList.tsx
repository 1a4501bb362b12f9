import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { View } from 'react-native';

import type { NearbyVenuesQuery } from '@/hooks/discovery/useNearbyVenues';
import { useRefreshControl } from '@/hooks/shared/useRefreshControl';
import type { NearbyVenue } from '@/lib/api/generated';
import { spacing } from '@/theme/dimensions';

import { VenueCard } from './VenueCard';
import { VenueListFooter } from './VenueListFooter';

interface VenueListProps {
  venues: NearbyVenue[];
  query: NearbyVenuesQuery;
  bottomInset: number;
  onRefresh: () => Promise<unknown>;
  onVenuePress: (venue: NearbyVenue) => void;
}

export function VenueList({ venues, query, bottomInset, onRefresh, onVenuePress }: VenueListProps) {
  const listRef = useRef<FlashListRef<NearbyVenue>>(null);
  const refreshControl = useRefreshControl(onRefresh);
  useScrollToTop(listRef);

  const loadNextPage = () => {
    if (query.isEnabled && query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };

  return (
    <FlashList
      ref={listRef}
      testID="venue-list"
      data={venues}
      keyExtractor={(venue) => venue.id}
      renderItem={({ item }) => (
        <View className="px-4 pb-4">
          <VenueCard venue={item} onPress={onVenuePress} />
        </View>
      )}
      ListFooterComponent={<VenueListFooter query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // The default keeps the visible card in place, which hides a nearer venue that a refetch adds.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingTop: spacing[4], paddingBottom: bottomInset }}
    />
  );
}
