import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useVenueEvent } from '@/hooks/liveUpdates/useLiveEvent';
import { getManagedVenueOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useIsSignedIn } from '@/stores/session';

/** Refetches when the screen regains focus, since menus, the stamp card and Meta sync affect it. */
export function useManagedVenue(venueId: string) {
  const query = useQuery({
    ...getManagedVenueOptions({ path: { venueId } }),
    enabled: useIsSignedIn(),
    subscribed: useIsFocused(),
  });
  useVenueEvent('venue_visibility_changed', venueId, query.refetch);
  return query;
}
