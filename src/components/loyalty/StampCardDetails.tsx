import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { useIsShortScreen } from '@/hooks/loyalty/useIsShortScreen';
import type { StampCardDetail } from '@/lib/api/generated';

import { DinerStampCard } from './DinerStampCard';
import { RewardCodePanel } from './RewardCodePanel';
import { StampHistory } from './StampHistory';

function getNoticeKey({ state, venue, isRedeemable, isVenueStamping }: StampCardDetail) {
  if (state === 'redeemed') return null;
  if (isRedeemable) return venue.isAvailable ? null : 'detail.hiddenVenueReward';
  if (!venue.isAvailable) return 'detail.unavailableVenue';
  return isVenueStamping ? null : 'detail.pausedCard';
}

interface StampCardDetailsProps {
  card: StampCardDetail;
  hasNewStamp?: boolean;
}

export function StampCardDetails({ card, hasNewStamp }: StampCardDetailsProps) {
  const { t } = useTranslation('loyalty');
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const noticeKey = getNoticeKey(card);

  return (
    <>
      <DinerStampCard
        card={card}
        size={isShortScreen ? 'medium' : 'large'}
        hasPhoto={!(isShortScreen && card.isRedeemable)}
        hasNewStamp={hasNewStamp && !card.redeemedAt}
      >
        {card.isRedeemable && card.rewardCode ? (
          <RewardCodePanel rewardCode={card.rewardCode} />
        ) : null}
      </DinerStampCard>
      {noticeKey && <Notice message={t(noticeKey)} />}
      {card.venue.isAvailable && (
        <ListGroup>
          <ListRow
            icon="storefront-outline"
            title={t('detail.viewVenue')}
            subtitle={t('detail.viewVenueHint')}
            onPress={() => navigation.navigate('VenueDetail', { venueId: card.venueId })}
          />
        </ListGroup>
      )}
      <StampHistory card={card} />
    </>
  );
}
