import { useQuery } from '@tanstack/react-query';

import { useLiveEvent } from '@/hooks/liveUpdates/useLiveEvent';
import { getVenueVerificationOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useIsSignedIn } from '@/stores/session';

export function useVenueVerification(venueId: string) {
  const query = useQuery({
    ...getVenueVerificationOptions({ path: { venueId } }),
    enabled: useIsSignedIn(),
  });

  const refetchIfAffected = (event: { venueId?: string | null }) => {
    if (event.venueId === venueId) void query.refetch();
  };
  useLiveEvent('verification_changed', refetchIfAffected);
  useLiveEvent('venue_visibility_changed', refetchIfAffected);

  return query;
}
