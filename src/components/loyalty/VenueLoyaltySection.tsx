export function VenueLoyaltySection(_props: { venueId: string }) {
  return null;
}
