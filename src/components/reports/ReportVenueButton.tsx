export function ReportVenueButton(_props: { venueId: string }) {
  return null;
}
