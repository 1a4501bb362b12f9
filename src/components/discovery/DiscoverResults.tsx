import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { QueryView } from '@/components/shared/QueryView';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { SkeletonList } from '@/components/shared/SkeletonList';
import type { NearbyVenuesQuery } from '@/hooks/discovery/useNearbyVenues';
import type { ResolvedSearchArea } from '@/hooks/discovery/useSearchArea';
import { useBottomPadding } from '@/hooks/shared/useBottomPadding';
import { useRefreshControl } from '@/hooks/shared/useRefreshControl';
import type { NearbyVenue } from '@/lib/api/generated';
import type { VenueSearch } from '@/lib/venueSearch';
import { spacing } from '@/theme/dimensions';

import { NoVenuesState } from './NoVenuesState';
import { VenueList } from './VenueList';
import { VenueMap } from './VenueMap';

interface DiscoverResultsProps {
  query: NearbyVenuesQuery;
  search: VenueSearch;
  searchArea: ResolvedSearchArea;
  onChangeArea: () => void;
}

const VIEW_TOGGLE_CLEARANCE = 40;

export function DiscoverResults({ query, search, searchArea, onChangeArea }: DiscoverResultsProps) {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  const [view, setView] = useState<'list' | 'map'>('list');
  const tabBarPadding = useBottomPadding({ hasTabBar: true });
  const bottomInset = tabBarPadding + VIEW_TOGGLE_CLEARANCE;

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
        contentContainerStyle={{ flexGrow: 1, paddingBottom: tabBarPadding }}
      >
        <QueryView query={query} skeleton={<SkeletonList variant="card" className="p-4" />}>
          {() => <NoVenuesState search={search} onChangeArea={onChangeArea} />}
        </QueryView>
      </ScrollView>
    );
  }

  const resultProps = { venues, query, bottomInset, onVenuePress: openVenue };
  return (
    <>
      {view === 'list' ? (
        // The key resets the scroll position for each new search.
        <VenueList
          key={JSON.stringify([searchArea.area, search])}
          {...resultProps}
          onRefresh={refreshResults}
        />
      ) : (
        <VenueMap {...resultProps} center={searchArea.center} onShowList={() => setView('list')} />
      )}
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0"
        style={{ bottom: tabBarPadding - spacing[5] }}
      >
        <SegmentedControl
          variant="floating"
          label={t('view.label')}
          value={view}
          onChange={setView}
          options={[
            { value: 'list', label: t('view.list'), icon: 'list' },
            { value: 'map', label: t('view.map'), icon: 'map-outline' },
          ]}
        />
      </View>
    </>
  );
}
