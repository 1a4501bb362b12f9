export function StampCardsScreen() {
  return null;
}
