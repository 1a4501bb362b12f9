export function VerificationStatusCard(_props: { venueId: string }) {
  return null;
}
