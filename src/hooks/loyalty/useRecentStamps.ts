import { useQuery } from '@tanstack/react-query';

import { useVenueEvent } from '@/hooks/liveUpdates/useLiveEvent';
import type { RecentStamp } from '@/lib/api/generated';
import { listRecentStampsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useServices } from '@/services/ServicesContext';

// Removes old stamps from the screen, and shows new ones while live updates are down.
const REFETCH_INTERVAL_MS = 60_000;

export function useRecentStamps(venueId: string): RecentStamp[] {
  const { haptics } = useServices();
  const { data, refetch } = useQuery({
    ...listRecentStampsOptions({ path: { venueId } }),
    gcTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  useVenueEvent('stamp_added', venueId, () => {
    haptics.playHaptic('impact');
    void refetch();
  });

  return data?.items ?? [];
}
