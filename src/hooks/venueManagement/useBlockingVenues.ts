import { useQuery } from '@tanstack/react-query';

import { useLiveEvent } from '@/hooks/liveUpdates/useLiveEvent';
import { listBlockingVenuesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useIsSignedIn } from '@/stores/session';

/** The venues that prevent account deletion, because the user is their only owner. */
export function useBlockingVenues() {
  const query = useQuery({ ...listBlockingVenuesOptions(), enabled: useIsSignedIn() });
  useLiveEvent('team_changed', () => void query.refetch());
  return query;
}
