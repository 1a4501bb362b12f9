import type { QueryClient } from '@tanstack/react-query';

import { getErrorMessage, getErrorStatus, getRefusal } from '@/lib/api/errors';
import { addFavourite, removeFavourite } from '@/lib/api/generated';
import { applyFavouriteChanges, type FavouriteChange } from '@/lib/favouriteChanges';
import { i18n } from '@/lib/i18n';
import { showErrorToast } from '@/lib/toast';
import { usePendingFavouritesStore } from '@/stores/pendingFavourites';
import { useSessionStore } from '@/stores/session';

import { favouritesQuery } from './favouritesQuery';

const PERMANENT_REFUSAL_STATUSES = [403, 404, 409, 422];

function isPermanentRefusal(error: unknown): boolean {
  return (
    getRefusal(error) !== null && PERMANENT_REFUSAL_STATUSES.includes(getErrorStatus(error) ?? 0)
  );
}

/** Resolves with the change as the server stored it. */
async function requestChange(change: FavouriteChange): Promise<FavouriteChange> {
  const path = { venueId: change.venue.id };
  if (change.isFavourite) return { ...change, ...(await addFavourite({ path })).data };
  await removeFavourite({ path });
  return change;
}

async function storeConfirmedChange(
  queryClient: QueryClient,
  change: FavouriteChange,
): Promise<void> {
  const { queryKey } = favouritesQuery;
  // A list request that is in progress may predate the change.
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });

  const updatedPage = queryClient.setQueryData(
    queryKey,
    (page) => page && { ...page, items: applyFavouriteChanges(page.items, [change]) },
  );
  if (!updatedPage) await queryClient.prefetchQuery(favouritesQuery);
  else if (wasFetching) void queryClient.prefetchQuery(favouritesQuery);
}

/** Sends `change` and removes it from the queue. Rejects, leaving it queued, when a retry may succeed. */
export async function sendFavouriteChange(
  queryClient: QueryClient,
  change: FavouriteChange,
): Promise<void> {
  const { userId } = useSessionStore.getState();
  try {
    const confirmedChange = await requestChange(change);
    if (useSessionStore.getState().userId === userId)
      await storeConfirmedChange(queryClient, confirmedChange);
  } catch (error) {
    if (!isPermanentRefusal(error)) throw error;
    showErrorToast(
      i18n.t('favourites:notSaved', { name: change.venue.name }),
      getErrorMessage(error),
    );
  }
  usePendingFavouritesStore.getState().removeChange(change);
}
