import { useQuery } from '@tanstack/react-query';

import { useVenueEvent } from '@/hooks/liveUpdates/useLiveEvent';
import { getStampStatisticsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

export function useStampStatistics(venueId: string) {
  const query = useQuery(getStampStatisticsOptions({ path: { venueId } }));

  useVenueEvent('stamp_added', venueId, query.refetch);
  useVenueEvent('reward_redeemed', venueId, query.refetch);

  return query;
}
