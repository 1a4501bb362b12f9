import { useTranslation } from 'react-i18next';

import { VenueProfile } from '@/components/discovery/VenueProfile';
import { VenueProfileSkeleton } from '@/components/discovery/VenueProfileSkeleton';
import { EmptyState } from '@/components/shared/EmptyState';
import { Header } from '@/components/shared/Header';
import { QueryView } from '@/components/shared/QueryView';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { useVenueDetail } from '@/hooks/discovery/useVenueDetail';
import { getErrorStatus } from '@/lib/api/errors';
import type { RootScreenProps } from '@/lib/routeParams';

/** 404 is a hidden or deleted venue; 422 is a malformed `venueId` in a link. */
const UNAVAILABLE_STATUSES: (number | null)[] = [404, 422];

export function VenueDetailScreen({ route, navigation }: RootScreenProps<'VenueDetail'>) {
  const { t } = useTranslation(['discovery', 'common']);
  const { venueId, distanceKm } = route.params;
  const query = useVenueDetail(venueId);
  const isUnavailable = UNAVAILABLE_STATUSES.includes(getErrorStatus(query.error));

  if (query.data && !isUnavailable) {
    return (
      <VenueProfile
        key={venueId}
        venue={query.data}
        distanceKm={distanceKm}
        hasRefreshFailed={query.isError}
        onRefresh={query.refetch}
      />
    );
  }

  return (
    <ScrollScreen header={<Header title={t('detail.title')} />}>
      {isUnavailable ? (
        <EmptyState
          icon="storefront-outline"
          tone="neutral"
          title={t('common:unavailable')}
          message={t('detail.unavailableMessage')}
          action={{
            label: t('detail.findOthers'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
          }}
        />
      ) : (
        <QueryView query={query} skeleton={<VenueProfileSkeleton />}>
          {() => null}
        </QueryView>
      )}
    </ScrollScreen>
  );
}
