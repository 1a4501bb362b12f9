import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/shared/EmptyState';
import { Header } from '@/components/shared/Header';
import { IconButton } from '@/components/shared/IconButton';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { SkeletonList } from '@/components/shared/SkeletonList';
import { MyVenueList } from '@/components/venueManagement/MyVenueList';
import { VenueSignInGate } from '@/components/venueManagement/VenueSignInGate';
import { useMyVenues } from '@/hooks/venueManagement/useMyVenues';
import type { RootScreenProps } from '@/lib/routeParams';

export function MyVenuesScreen({ navigation }: RootScreenProps<'MyVenues'>) {
  const { t } = useTranslation('venueManagement');
  const query = useMyVenues();
  const createAction = {
    label: t('list.create'),
    onPress: () => navigation.navigate('VenueEditor'),
  };
  const createButton = query.data?.items.length ? (
    <IconButton icon="add" variant="tinted" {...createAction} />
  ) : null;

  return (
    <VenueSignInGate title={t('list.title')}>
      <Screen header={<Header variant="list" title={t('list.title')} actions={createButton} />}>
        <QueryView
          query={query}
          skeleton={
            <View className="p-4">
              <SkeletonList variant="card" count={2} />
            </View>
          }
          isEmpty={({ items }) => items.length === 0}
          empty={
            <EmptyState
              icon="storefront-outline"
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
              action={createAction}
              secondaryAction={{
                label: t('list.join'),
                onPress: () => navigation.navigate('JoinVenue'),
              }}
            />
          }
        >
          {({ items }) => <MyVenueList venues={items} onRefresh={query.refetch} />}
        </QueryView>
      </Screen>
    </VenueSignInGate>
  );
}
