import { useIsOnline } from '@/hooks/shared/useIsOnline';
import { selectChanges, usePendingFavouritesStore } from '@/stores/pendingFavourites';
import { useIsSignedIn } from '@/stores/session';

/**
 * Counts the changes that are waiting for a connection, for one venue or for all. A change on its
 * first attempt is not counted, so that the pending mark does not flash after each toggle.
 */
export function useDelayedChangeCount(venueId?: string): number {
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  return usePendingFavouritesStore((state) => {
    if (!isSignedIn || (isOnline && !state.hasSendFailed)) return 0;
    return selectChanges(state).filter(({ venue }) => venueId === undefined || venue.id === venueId)
      .length;
  });
}
