import { useTranslation } from 'react-i18next';

import { LoyaltySignInScreen } from '@/components/loyalty/LoyaltySignInScreen';
import { RecentStamps } from '@/components/loyalty/RecentStamps';
import { StampCardSkeleton } from '@/components/loyalty/StampCardSkeleton';
import { StampCodePanel } from '@/components/loyalty/StampCodePanel';
import { StampCodeRefusal } from '@/components/loyalty/StampCodeRefusal';
import { ActionBar } from '@/components/shared/ActionBar';
import { Button } from '@/components/shared/Button';
import { Header } from '@/components/shared/Header';
import { QueryView } from '@/components/shared/QueryView';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { useBrightScreen } from '@/hooks/loyalty/useBrightScreen';
import { useRotatingStampCode } from '@/hooks/loyalty/useRotatingStampCode';
import { getRefusal } from '@/lib/api/errors';
import type { RootScreenProps } from '@/lib/routeParams';
import { useIsSignedIn } from '@/stores/session';

export function StampCodeScreen({ route, navigation }: RootScreenProps<'StampCode'>) {
  const { venueId } = route.params;
  const { t } = useTranslation('loyalty');
  const isSignedIn = useIsSignedIn();
  const query = useRotatingStampCode(venueId);
  const refusalCode = getRefusal(query.error)?.code;
  useBrightScreen();

  if (!isSignedIn) return <LoyaltySignInScreen title={t('counter.title')} audience="member" />;

  return (
    <ScrollScreen
      header={
        <Header
          title={query.venueName ?? t('counter.title')}
          subtitle={query.data && t('counter.subtitle')}
        />
      }
      offlineMessage={t('counter.offline')}
      footer={
        <ActionBar>
          <Button
            className="flex-1"
            variant="accent"
            icon="gift-outline"
            label={t('scanReward')}
            onPress={() => navigation.navigate('RewardScanner', { venueId })}
          />
        </ActionBar>
      }
    >
      {refusalCode === 'stamp_card_inactive' || refusalCode === 'venue_not_stamping' ? (
        <StampCodeRefusal venueId={venueId} code={refusalCode} onRetry={query.refetch} />
      ) : (
        <QueryView query={query} skeleton={<StampCardSkeleton />}>
          {(code) => (
            <>
              <StampCodePanel code={code} />
              <RecentStamps venueId={venueId} />
            </>
          )}
        </QueryView>
      )}
    </ScrollScreen>
  );
}
