import { useQueryClient } from '@tanstack/react-query';

import type { ManagedVenue } from '@/lib/api/generated';
import {
  getManagedVenueQueryKey,
  listMyVenuesQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';

/**
 * Returns the function to call after a venue or a membership changes. Discover, favourites, stamp
 * cards and the user's roles all depend on those, so it invalidates every query. It resolves when
 * the user's venue list is current.
 */
export function useRefreshVenues(): (savedVenue?: ManagedVenue) => Promise<void> {
  const queryClient = useQueryClient();

  return async (savedVenue) => {
    if (savedVenue) {
      queryClient.setQueryData(
        getManagedVenueQueryKey({ path: { venueId: savedVenue.id } }),
        savedVenue,
      );
    }
    void queryClient.invalidateQueries();
    await queryClient.refetchQueries(
      { queryKey: listMyVenuesQueryKey() },
      { cancelRefetch: false },
    );
  };
}
