export function VenueStampSummary(_props: { venueId: string; template: unknown }) {
  return null;
}
