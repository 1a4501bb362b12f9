import { useDebouncedValue } from '@/hooks/shared/useDebouncedValue';
import type { VenueSearch } from '@/lib/venueSearch';
import { useDiscoverStore } from '@/stores/discover';

/** Returns the current search parameters. A typed name is debounced; clearing it applies at once. */
export function useVenueSearch(): VenueSearch {
  const { radiusKm, sort, filters, nameQuery } = useDiscoverStore();
  const trimmedQuery = nameQuery.trim();
  const debouncedQuery = useDebouncedValue(trimmedQuery);
  return { radiusKm, sort, filters, nameQuery: trimmedQuery && debouncedQuery };
}
