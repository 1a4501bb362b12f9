import { useQuery } from '@tanstack/react-query';

import { useLiveEvent } from '@/hooks/liveUpdates/useLiveEvent';
import { getStampStatisticsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { LiveEvent } from '@/lib/liveUpdates/events';

export function useStampStatistics(venueId: string) {
  const query = useQuery(getStampStatisticsOptions({ path: { venueId } }));

  function refetchForVenue(event: LiveEvent): void {
    if (event.venueId === venueId) void query.refetch();
  }
  useLiveEvent('stamp_added', refetchForVenue);
  useLiveEvent('reward_redeemed', refetchForVenue);

  return query;
}
