import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { IconName } from '@/components/shared/Icon';
import { useCurrentMinute } from '@/hooks/shared/useCurrentMinute';
import type { StampCardDetail } from '@/lib/api/generated';
import { describeCardStatus, type CardStatus } from '@/lib/loyalty/cardStatus';
import { stampCardPalettes, type StampCardPalette } from '@/theme/stampCard';

import { StampCardFace } from './StampCardFace';
import { StubLabel } from './StubLabel';

const APPEARANCES: Record<CardStatus['kind'], { palette: StampCardPalette; icon: IconName }> = {
  collecting: { palette: stampCardPalettes.collecting, icon: 'leaf' },
  reward: { palette: stampCardPalettes.reward, icon: 'gift' },
  redeemed: { palette: stampCardPalettes.inactive, icon: 'checkmark-circle' },
  inactive: { palette: stampCardPalettes.inactive, icon: 'pause-circle' },
};

interface DinerStampCardProps {
  card: StampCardDetail;
  size: 'medium' | 'large';
  hasNewStamp?: boolean;
  hasPhoto?: boolean;
  onPress?: () => void;
  /** Added to the stub. */
  children?: ReactNode;
}

export function DinerStampCard({
  card,
  size,
  hasNewStamp,
  hasPhoto = true,
  onPress,
  children,
}: DinerStampCardProps) {
  const { kind, title, detail } = describeCardStatus(card, useCurrentMinute());
  const { palette, icon } = APPEARANCES[kind];

  const face = (
    <StampCardFace
      title={card.venue.name}
      rewardText={card.rewardText}
      photo={hasPhoto ? card.venue.coverPhoto : null}
      stamps={card.stamps}
      stampsRequired={card.stampsRequired}
      hasNewStamp={hasNewStamp}
      palette={palette}
      size={kind === 'reward' ? 'strip' : size}
    >
      <StubLabel
        palette={palette}
        icon={icon}
        title={title}
        detail={detail}
        hasChevron={Boolean(onPress)}
      />
      {children}
    </StampCardFace>
  );
  if (!onPress) return face;

  return (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-90">
      {face}
    </Pressable>
  );
}
