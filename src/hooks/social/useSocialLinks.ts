import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useVenueEvent } from '@/hooks/liveUpdates/useLiveEvent';
import type { SocialSettings } from '@/lib/api/generated';
import { getSocialLinksOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useIsSignedIn } from '@/stores/session';

// Covers a sync whose result no live event reports: a closed socket, or a job that timed out.
const PENDING_SYNC_POLL_INTERVAL_MS = 10_000;

export function useSocialLinks(venueId: string) {
  const query = useQuery({
    ...getSocialLinksOptions({ path: { venueId } }),
    enabled: useIsSignedIn(),
    refetchInterval: ({ state }) =>
      state.data?.metaConnection?.syncState === 'pending' && PENDING_SYNC_POLL_INTERVAL_MS,
  });

  useVenueEvent('meta_connection_changed', venueId, query.refetch);

  return query;
}

/** Returns a function that caches the settings with which every social mutation responds. */
export function useStoreSocialLinks(venueId: string) {
  const queryClient = useQueryClient();
  const { queryKey } = getSocialLinksOptions({ path: { venueId } });
  return (settings: SocialSettings) => void queryClient.setQueryData(queryKey, settings);
}
