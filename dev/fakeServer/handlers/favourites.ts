import type {
  AddFavouriteData,
  AddFavouriteResponse,
  FavouriteVenue,
  ListFavouritesData,
  ListFavouritesResponse,
  RemoveFavouriteData,
  RemoveFavouriteResponse,
} from '@/lib/api/generated';

import type { HandlerContext } from '../router';
import { toVenueSummary } from '../state';

interface FavouriteRow {
  userId: string;
  venueId: string;
  createdAt: string;
}

export function registerFavouritesHandlers({ router, state }: HandlerContext) {
  // Newest first.
  let rows: FavouriteRow[] = [];

  function toFavouriteVenue({ venueId, createdAt }: FavouriteRow): FavouriteVenue {
    return { venue: toVenueSummary(state.getVenue(venueId)), createdAt };
  }

  function listFavourites(userId: string): FavouriteVenue[] {
    return rows.filter((row) => row.userId === userId).map(toFavouriteVenue);
  }

  function addFavourite(userId: string, venueId: string): FavouriteVenue {
    const existingRow = rows.find((row) => row.userId === userId && row.venueId === venueId);
    if (existingRow) return toFavouriteVenue(existingRow);

    const row = {
      userId,
      venueId: state.getVenue(venueId).id,
      createdAt: state.getNow().toISOString(),
    };
    rows.unshift(row);
    return toFavouriteVenue(row);
  }

  router.addRoute<ListFavouritesData, ListFavouritesResponse>(
    'GET',
    '/v1/me/favourites',
    ({ requireUser }) => ({
      items: listFavourites(requireUser().id),
      nextCursor: null,
    }),
  );

  router.addRoute<AddFavouriteData, AddFavouriteResponse>(
    'PUT',
    '/v1/me/favourites/{venueId}',
    ({ path, requireUser }) => addFavourite(requireUser().id, path.venueId),
  );

  router.addRoute<RemoveFavouriteData, RemoveFavouriteResponse>(
    'DELETE',
    '/v1/me/favourites/{venueId}',
    ({ path, requireUser }) => {
      const userId = requireUser().id;
      rows = rows.filter((row) => row.userId !== userId || row.venueId !== path.venueId);
    },
  );

  return { addFavourite, listFavourites };
}
