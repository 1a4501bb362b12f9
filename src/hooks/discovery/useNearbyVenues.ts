import { useNavigation } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { listVenues, type ListVenuesResponse, type NearbyVenue } from '@/lib/api/generated';
import type { SearchArea, VenueSearch } from '@/lib/venueSearch';
import type { Coordinates } from '@/services/types';
import { useDiscoverStore } from '@/stores/discover';

/** Results older than this are refetched when the user returns to the screen. */
const MAX_RESULT_AGE_MS = 60_000;

export type NearbyVenuesQuery = UseInfiniteQueryResult<NearbyVenue[]>;

/** A venue that is verified or moved between two requests can appear on two pages. */
function selectUniqueVenues({ pages }: InfiniteData<ListVenuesResponse>): NearbyVenue[] {
  const venues = pages.flatMap((page) => page.items);
  return [...new Map(venues.map((venue) => [venue.id, venue])).values()];
}

/** Lists the venues around `center`. Without `center` it only reads the cached results of `area`. */
export function useNearbyVenues(
  area: SearchArea | null,
  center: Coordinates | null,
  search: VenueSearch,
): NearbyVenuesQuery {
  const navigation = useNavigation();
  const setLastLoadedArea = useDiscoverStore((state) => state.setLastLoadedArea);
  const { radiusKm, sort, filters, nameQuery } = search;

  const query = useInfiniteQuery({
    // The key omits `center`, so the last results stay available offline after the device moves.
    queryKey: ['nearbyVenues', area, search],
    enabled: center !== null,
    queryFn: async ({ pageParam: cursor, signal }) => {
      if (!center) throw new Error('center is null, so the nearby venues cannot be fetched');
      const { lat, lng } = center;
      const { data } = await listVenues({
        query: { lat, lng, radiusKm, sort, ...filters, query: nameQuery || undefined, cursor },
        signal,
      });
      setLastLoadedArea(area);
      return data;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor ?? undefined,
    select: selectUniqueVenues,
    // Storing every typed name would evict the main results from the offline cache.
    ...(nameQuery ? { gcTime: 0 } : { meta: { cacheGroup: 'discover' } }),
  });
  const { refetch, dataUpdatedAt } = query;

  const position = area?.kind === 'device' ? center : null;
  const previousPositionRef = useRef(position);
  useEffect(() => {
    const previousPosition = previousPositionRef.current;
    previousPositionRef.current = position;
    if (position && previousPosition && position !== previousPosition) void refetch();
  }, [position, refetch]);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const isOutdated = Date.now() - dataUpdatedAt > MAX_RESULT_AGE_MS;
        if (center && isOutdated) void refetch({ cancelRefetch: false });
      }),
    [navigation, center, dataUpdatedAt, refetch],
  );

  return query;
}
