import { useQuery } from '@tanstack/react-query';

import { selectChanges, usePendingFavouritesStore } from '@/stores/pendingFavourites';
import { useIsSignedIn } from '@/stores/session';

import { favouritesQuery } from './favouritesQuery';

/** Subscribes to one venue's value only, so that a toggle renders no other card. */
export function useIsFavourite(venueId: string): boolean {
  const isSignedIn = useIsSignedIn();
  const { data: confirmedValue } = useQuery({
    ...favouritesQuery,
    enabled: isSignedIn,
    refetchOnMount: false,
    retryOnMount: false,
    select: ({ items }) => items.some(({ venue }) => venue.id === venueId),
  });
  const pendingValue = usePendingFavouritesStore(
    (state) => selectChanges(state).find(({ venue }) => venue.id === venueId)?.isFavourite,
  );
  return isSignedIn && (pendingValue ?? confirmedValue ?? false);
}
