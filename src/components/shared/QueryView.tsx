import type { ReactNode } from 'react';

import { useIsOnline } from '@/hooks/shared/useIsOnline';

import { ErrorState } from './ErrorState';
import { OfflineState } from './OfflineState';
import { SkeletonList } from './SkeletonList';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the state of a query. Cached data takes precedence over the offline and error views. */
export function QueryView<Data>({
  query,
  skeleton,
  isEmpty,
  empty,
  children,
}: QueryViewProps<Data>) {
  const isOnline = useIsOnline();
  const retryQuery = () => void query.refetch();

  if (query.data !== undefined) return isEmpty?.(query.data) ? empty : children(query.data);
  if (!isOnline) return <OfflineState onRetry={retryQuery} />;
  if (query.error && !query.isFetching)
    return <ErrorState error={query.error} onRetry={retryQuery} />;
  return skeleton ?? <SkeletonList />;
}
