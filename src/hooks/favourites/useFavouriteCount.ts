export function useFavouriteCount(): number {
  return 0;
}
