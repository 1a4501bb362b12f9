import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import { useDebouncedValue } from '@/hooks/shared/useDebouncedValue';
import type { Location } from '@/lib/api/generated';
import { listLocationsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_DELAY_MS = 250;

function createQueryOptions(query: string) {
  return { ...listLocationsOptions({ query: { query } }), staleTime: Infinity, gcTime: 0 };
}

interface LocationSuggestions {
  locations: Location[];
  isLoading: boolean;
  /** True when the server has answered `text` with no match. */
  isNotFound: boolean;
  error: Error | null;
  /** Fetches the matches for `text` without waiting for the debounce. A failure gives no matches. */
  fetchLocations: () => Promise<Location[]>;
}

export function useLocationSuggestions(text: string, isEnabled: boolean): LocationSuggestions {
  const queryClient = useQueryClient();
  const query = text.trim();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS);
  const isActive = isEnabled && query.length >= MIN_QUERY_LENGTH;

  const { data, error, isFetching, isPlaceholderData } = useQuery({
    ...createQueryOptions(debouncedQuery),
    enabled: isActive && debouncedQuery.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
  });
  const isCurrent = isActive && query === debouncedQuery && !isPlaceholderData;

  const fetchLocations = async () => {
    if (query.length < MIN_QUERY_LENGTH) return [];
    // The observer above reports the error.
    const page = await queryClient.fetchQuery(createQueryOptions(query)).catch(() => null);
    return page?.items ?? [];
  };

  return {
    locations: isActive ? (data?.items ?? []) : [],
    isLoading: isActive && (isFetching || query !== debouncedQuery),
    isNotFound: isCurrent && data?.items.length === 0,
    error: isCurrent ? error : null,
    fetchLocations,
  };
}
