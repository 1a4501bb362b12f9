import { useQuery } from '@tanstack/react-query';

import { useVenueEvent } from '@/hooks/liveUpdates/useLiveEvent';
import { getVenueVerificationOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useIsSignedIn } from '@/stores/session';

export function useVenueVerification(venueId: string) {
  const query = useQuery({
    ...getVenueVerificationOptions({ path: { venueId } }),
    enabled: useIsSignedIn(),
  });

  useVenueEvent('verification_changed', venueId, query.refetch);
  useVenueEvent('venue_visibility_changed', venueId, query.refetch);

  return query;
}
