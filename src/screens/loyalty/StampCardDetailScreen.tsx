import { useTranslation } from 'react-i18next';

import { LoyaltySignInScreen } from '@/components/loyalty/LoyaltySignInScreen';
import { StampCardDetails } from '@/components/loyalty/StampCardDetails';
import { StampCardSkeleton } from '@/components/loyalty/StampCardSkeleton';
import { ActionBar } from '@/components/shared/ActionBar';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { Header } from '@/components/shared/Header';
import { QueryView } from '@/components/shared/QueryView';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { useLiveEvent } from '@/hooks/liveUpdates/useLiveEvent';
import { useStampCards } from '@/hooks/loyalty/useStampCards';
import type { RootScreenProps } from '@/lib/routeParams';
import { showSuccessToast } from '@/lib/toast';
import { useServices } from '@/services/ServicesContext';
import { useIsSignedIn } from '@/stores/session';

export function StampCardDetailScreen({ route, navigation }: RootScreenProps<'StampCardDetail'>) {
  const { cardId, hasNewStamp } = route.params;
  const { t } = useTranslation('loyalty');
  const { haptics } = useServices();
  const isSignedIn = useIsSignedIn();
  const query = useStampCards();
  const card = query.data?.find(({ id }) => id === cardId);

  useLiveEvent('stamp_card_updated', ({ data }) => {
    if (data.cardId !== cardId || data.state !== 'redeemed') return;
    haptics.playHaptic('success');
    showSuccessToast(t('detail.enjoyReward'));
  });

  if (!isSignedIn) return <LoyaltySignInScreen title={t('detail.title')} audience="diner" />;

  const footer = card?.isVenueStamping && !card.isRedeemable && (
    <ActionBar>
      <Button
        className="flex-1"
        icon="scan"
        label={t('scanToStamp')}
        onPress={() => navigation.navigate('Scanner')}
      />
    </ActionBar>
  );

  return (
    <ScrollScreen
      header={<Header title={t('detail.title')} />}
      footer={footer}
      offlineMessage={t('list.offline')}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<StampCardSkeleton />}>
        {() =>
          card ? (
            <StampCardDetails card={card} hasNewStamp={hasNewStamp} />
          ) : (
            <EmptyState
              icon="ticket-outline"
              title={t('detail.notFound')}
              action={{
                label: t('detail.viewCards'),
                onPress: () => navigation.popTo('Tabs', { screen: 'StampCards' }),
              }}
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
