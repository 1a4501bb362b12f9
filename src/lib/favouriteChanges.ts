import type { FavouriteVenue } from './api/generated';

/** A toggle that the server has not confirmed. It holds the venue so that it can be listed offline. */
export interface FavouriteChange extends FavouriteVenue {
  isFavourite: boolean;
}

/** Returns `favourites`, newest first, with `changes` applied in their order. */
export function applyFavouriteChanges(
  favourites: FavouriteVenue[],
  changes: FavouriteChange[],
): FavouriteVenue[] {
  return changes.reduce((result, { isFavourite, ...favourite }) => {
    const otherFavourites = result.filter(({ venue }) => venue.id !== favourite.venue.id);
    if (!isFavourite) return otherFavourites;
    return otherFavourites.length < result.length ? result : [favourite, ...result];
  }, favourites);
}
