import type { StampCardDetail } from '@/lib/api/generated';
import { formatDateTime, formatTime } from '@/lib/formatters';
import { i18n } from '@/lib/i18n';

export interface CardStatus {
  kind: 'collecting' | 'reward' | 'redeemed' | 'inactive';
  title: string;
  detail?: string;
}

/** Describes a card at `now`, in epoch milliseconds. */
export function describeCardStatus(card: StampCardDetail, now: number): CardStatus {
  const t = i18n.getFixedT(null, 'loyalty');
  const unavailableText = i18n.t('common:unavailable');

  if (card.redeemedAt) {
    return { kind: 'redeemed', title: t('card.redeemed'), detail: formatDateTime(card.redeemedAt) };
  }
  if (card.isRedeemable) {
    const detail = card.venue.isAvailable ? t('card.showAtCounter') : unavailableText;
    return { kind: 'reward', title: t('card.rewardReady'), detail };
  }
  if (!card.venue.isAvailable) return { kind: 'inactive', title: unavailableText };
  if (!card.isVenueStamping) return { kind: 'inactive', title: t('card.paused') };

  const { nextStampAt } = card;
  const isWaiting = nextStampAt !== null && Date.parse(nextStampAt) > now;
  return {
    kind: 'collecting',
    title: t('card.remaining', { count: card.stampsRequired - card.stamps }),
    detail: isWaiting ? t('card.nextStampAt', { time: formatTime(nextStampAt) }) : undefined,
  };
}
