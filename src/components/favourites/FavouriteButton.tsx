export function FavouriteButton(_props: { venue: unknown; variant: 'card' | 'bar' }) {
  return null;
}
