import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { applyFavouriteChanges } from '@/lib/favouriteChanges';
import { selectChanges, usePendingFavouritesStore } from '@/stores/pendingFavourites';
import { useIsSignedIn } from '@/stores/session';

import { favouritesQuery } from './favouritesQuery';

/** Returns the favourites query, with the pending changes applied to its data. */
export function useFavourites() {
  const {
    data: page,
    error,
    isFetching,
    refetch,
  } = useQuery({ ...favouritesQuery, enabled: useIsSignedIn() });
  const changes = usePendingFavouritesStore(selectChanges);

  const data = useMemo(() => {
    const favourites = applyFavouriteChanges(page?.items ?? [], changes);
    // Before the list has loaded, an empty result is unknown rather than empty.
    return page || favourites.length > 0 ? favourites : undefined;
  }, [page, changes]);

  return { data, error, isFetching, refetch };
}
