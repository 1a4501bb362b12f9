import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { VenueDetail } from '@/lib/api/generated';
import { getVenueOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

export function useVenueDetail(venueId: string): UseQueryResult<VenueDetail> {
  return useQuery({
    ...getVenueOptions({ path: { venueId } }),
    meta: { cacheGroup: 'venueDetail' },
  });
}
