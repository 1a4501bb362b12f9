import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { VenueSummary } from '@/lib/api/generated';
import { MAX_REWARD_TEXT_LENGTH, type TemplateValues } from '@/lib/loyalty/templateForm';
import { stampCardPalettes } from '@/theme/stampCard';

import { StampCardFace } from './StampCardFace';
import { StubLabel } from './StubLabel';

const PREVIEW_STAMP_COUNT = 3;

interface TemplatePreviewProps {
  venue: VenueSummary;
  control: Control<TemplateValues>;
}

export function TemplatePreview({ venue, control }: TemplatePreviewProps) {
  const { t } = useTranslation('loyalty');
  const [stampsRequired, rewardText, isActive] = useWatch({
    control,
    name: ['stampsRequired', 'rewardText', 'active'],
  });
  const palette = isActive ? stampCardPalettes.collecting : stampCardPalettes.inactive;
  const visibleRewardText = [...rewardText.trim()].slice(0, MAX_REWARD_TEXT_LENGTH).join('');

  return (
    <StampCardFace
      title={venue.name}
      photo={venue.coverPhoto}
      rewardText={visibleRewardText || t('settings.previewReward')}
      stamps={PREVIEW_STAMP_COUNT}
      stampsRequired={stampsRequired}
      palette={palette}
      size="medium"
    >
      <StubLabel
        palette={palette}
        icon={isActive ? 'leaf' : 'pause-circle'}
        title={
          isActive
            ? t('card.remaining', { count: stampsRequired - PREVIEW_STAMP_COUNT })
            : t('card.paused')
        }
        detail={t('settings.preview')}
      />
    </StampCardFace>
  );
}
