import { useFavourites } from './useFavourites';

export function useFavouriteCount(): number {
  return useFavourites().data?.length ?? 0;
}
