import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import type { NearbyVenuesQuery } from '@/hooks/discovery/useNearbyVenues';
import { useIsOnline } from '@/hooks/shared/useIsOnline';

/** Fetches the next page. In the list it is also the retry for a page that failed. */
export function LoadMoreButton({ query }: { query: NearbyVenuesQuery }) {
  const { t } = useTranslation('discovery');
  const isOnline = useIsOnline();
  if (!query.hasNextPage || !query.isEnabled || !isOnline) return null;

  return (
    <Button
      variant="tinted"
      size="small"
      label={t('results.loadMore')}
      isLoading={query.isFetching}
      onPress={() => void query.fetchNextPage()}
      className="self-center"
    />
  );
}
