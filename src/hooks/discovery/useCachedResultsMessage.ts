import { useTranslation } from 'react-i18next';

import { useCurrentMinute } from '@/hooks/shared/useCurrentMinute';
import { useIsOnline } from '@/hooks/shared/useIsOnline';
import { formatRelativeTime } from '@/lib/formatters';
import type { SearchArea } from '@/lib/venueSearch';

import type { NearbyVenuesQuery } from './useNearbyVenues';

/** Names the area and age of results that cannot be refreshed. Returns undefined for current results. */
export function useCachedResultsMessage(
  area: SearchArea | null,
  query: NearbyVenuesQuery,
): string | undefined {
  const { t } = useTranslation('discovery');
  const isOnline = useIsOnline();
  // Re-renders each minute to keep the age current.
  useCurrentMinute();

  if (!area || query.data === undefined || (isOnline && !query.isError)) return undefined;

  return t(isOnline ? 'cache.refreshFailed' : 'cache.offline', {
    area: area.kind === 'named' ? area.label : t('cache.deviceArea'),
    age: formatRelativeTime(query.dataUpdatedAt),
  });
}
