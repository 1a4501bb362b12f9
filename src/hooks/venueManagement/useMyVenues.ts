import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useLiveEvent } from '@/hooks/liveUpdates/useLiveEvent';
import { listMyVenuesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useIsSignedIn } from '@/stores/session';

/** Refetches when the screen regains focus, so it stays current without live events too. */
export function useMyVenues() {
  const query = useQuery({
    ...listMyVenuesOptions(),
    enabled: useIsSignedIn(),
    subscribed: useIsFocused(),
  });
  const refetchVenues = () => void query.refetch();
  useLiveEvent('team_changed', refetchVenues);
  useLiveEvent('verification_changed', refetchVenues);
  useLiveEvent('venue_visibility_changed', refetchVenues);
  return query;
}
