import { listFavouritesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

/** The favourites that the server has confirmed. */
export const favouritesQuery = {
  ...listFavouritesOptions(),
  meta: { cacheGroup: 'user' as const },
};
