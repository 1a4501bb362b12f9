import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ScrollView } from 'react-native';

import { QueryView } from '@/components/shared/QueryView';
import { SkeletonList } from '@/components/shared/SkeletonList';
import type { NearbyVenuesQuery } from '@/hooks/discovery/useNearbyVenues';
import type { ResolvedSearchArea } from '@/hooks/discovery/useSearchArea';
import { useBottomPadding } from '@/hooks/shared/useBottomPadding';
import { useRefreshControl } from '@/hooks/shared/useRefreshControl';
import type { NearbyVenue } from '@/lib/api/generated';
import type { VenueSearch } from '@/lib/venueSearch';
import { useDiscoverStore } from '@/stores/discover';

import { NoVenuesState } from './NoVenuesState';
import { VenueList } from './VenueList';
import { VenueMap } from './VenueMap';

interface DiscoverResultsProps {
  query: NearbyVenuesQuery;
  search: VenueSearch;
  searchArea: ResolvedSearchArea;
  onChangeArea: () => void;
}

export function DiscoverResults({ query, search, searchArea, onChangeArea }: DiscoverResultsProps) {
  const navigation = useNavigation();
  const view = useDiscoverStore((state) => state.view);
  const bottomInset = useBottomPadding({ hasTabBar: true });

  const refreshResults = () =>
    Promise.all([searchArea.refreshPosition(), query.isEnabled && query.refetch()]);
  const refreshControl = useRefreshControl(refreshResults);

  const openVenue = useCallback(
    ({ id, distanceKm }: NearbyVenue) =>
      navigation.navigate('VenueDetail', { venueId: id, distanceKm }),
    [navigation],
  );

  const venues = query.data;
  if (!venues?.length) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
      >
        <QueryView
          query={{ ...query, refetch: refreshResults }}
          skeleton={<SkeletonList variant="card" className="p-4" />}
        >
          {() => <NoVenuesState search={search} onChangeArea={onChangeArea} />}
        </QueryView>
      </ScrollView>
    );
  }

  const resultProps = { venues, query, bottomInset, onVenuePress: openVenue };
  if (view === 'map') return <VenueMap {...resultProps} center={searchArea.center} />;

  // The key resets the scroll position for each new search.
  return (
    <VenueList
      key={JSON.stringify([searchArea.area, search])}
      {...resultProps}
      onRefresh={refreshResults}
    />
  );
}
