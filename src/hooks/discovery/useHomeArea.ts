import { useQuery } from '@tanstack/react-query';

import { useCurrentUser, useProfileQuery } from '@/hooks/auth/useCurrentUser';
import { listLocationsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { findExactLocation } from '@/lib/locationMatching';
import { createNamedArea, type NamedArea } from '@/lib/venueSearch';

/** Geocodes the home postcode of the signed-in user. */
export function useHomeArea(isEnabled: boolean): { area: NamedArea | null; isLoading: boolean } {
  const userQuery = useProfileQuery();
  const homePostcode = useCurrentUser()?.homePostcode ?? '';

  const areaQuery = useQuery({
    ...listLocationsOptions({ query: { query: homePostcode } }),
    enabled: isEnabled && homePostcode !== '',
    staleTime: Infinity,
    meta: { cacheGroup: 'user' },
    select: ({ items }) => {
      const location = findExactLocation(items, homePostcode);
      return location ? createNamedArea(location) : null;
    },
  });

  return { area: areaQuery.data ?? null, isLoading: userQuery.isLoading || areaQuery.isLoading };
}
