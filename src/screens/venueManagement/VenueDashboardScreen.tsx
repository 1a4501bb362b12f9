import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import { Header } from '@/components/shared/Header';
import { IconButton } from '@/components/shared/IconButton';
import { QueryView } from '@/components/shared/QueryView';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { SkeletonList } from '@/components/shared/SkeletonList';
import { OwnerDashboard } from '@/components/venueManagement/dashboard/OwnerDashboard';
import { StaffDashboard } from '@/components/venueManagement/dashboard/StaffDashboard';
import { VenueSignInGate } from '@/components/venueManagement/VenueSignInGate';
import { useMyVenues } from '@/hooks/venueManagement/useMyVenues';
import type { RootScreenProps } from '@/lib/routeParams';

export function VenueDashboardScreen({ route, navigation }: RootScreenProps<'VenueDashboard'>) {
  const { venueId } = route.params;
  const { t } = useTranslation('venueManagement');
  const queryClient = useQueryClient();
  const query = useMyVenues();
  const venue = query.data?.items.find(({ id }) => id === venueId);
  const skeleton = <SkeletonList variant="card" count={2} />;

  const previewButton = venue && (
    <IconButton
      icon="eye-outline"
      label={t('dashboard.preview')}
      onPress={() => navigation.navigate('VenueDetail', { venueId })}
    />
  );

  const renderContent = () => {
    if (venue)
      return venue.role === 'owner' ? (
        <OwnerDashboard venue={venue} />
      ) : (
        <StaffDashboard venue={venue} />
      );
    if (query.isFetching) return skeleton;
    return (
      <EmptyState
        icon="people-outline"
        title={t('dashboard.notMemberTitle')}
        message={t('dashboard.notMemberMessage')}
        action={{ label: t('list.title'), onPress: () => navigation.popTo('MyVenues') }}
      />
    );
  };

  return (
    <VenueSignInGate title={t('dashboard.title')}>
      <ScrollScreen
        header={
          <Header title={t('dashboard.title')} subtitle={venue?.name} actions={previewButton} />
        }
        onRefresh={() => queryClient.invalidateQueries()}
      >
        <QueryView query={query} skeleton={skeleton}>
          {renderContent}
        </QueryView>
      </ScrollScreen>
    </VenueSignInGate>
  );
}
