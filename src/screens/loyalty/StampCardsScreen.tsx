import { useTranslation } from 'react-i18next';

import { LoyaltySignInScreen } from '@/components/loyalty/LoyaltySignInScreen';
import { NoStampCards } from '@/components/loyalty/NoStampCards';
import { StampCardList } from '@/components/loyalty/StampCardList';
import { StampCardSkeleton } from '@/components/loyalty/StampCardSkeleton';
import { Header } from '@/components/shared/Header';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { useStampCards } from '@/hooks/loyalty/useStampCards';
import { useIsSignedIn } from '@/stores/session';

export function StampCardsScreen() {
  const { t } = useTranslation('loyalty');
  const isSignedIn = useIsSignedIn();
  const query = useStampCards();
  const header = <Header variant="tab" title={t('list.title')} />;

  if (!isSignedIn) return <LoyaltySignInScreen title={t('list.title')} audience="diner" isTab />;

  if (query.data?.length) {
    return (
      <Screen header={header} offlineMessage={t('list.offline')}>
        <StampCardList cards={query.data} onRefresh={query.refetch} />
      </Screen>
    );
  }

  return (
    <ScrollScreen header={header} hasTabBar onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<StampCardSkeleton />}>
        {() => <NoStampCards />}
      </QueryView>
    </ScrollScreen>
  );
}
