import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/shared/Text';
import type { Redemption } from '@/lib/api/generated';
import { formatTime } from '@/lib/formatters';
import { stampCardPalettes } from '@/theme/stampCard';

import { StampAnimation } from './StampAnimation';
import { StampCardStub, StubLabel } from './StampCardStub';
import { StampMark } from './StampMark';

/** What to hand over, and to whom. */
export function RedemptionResult({ redemption }: { redemption: Redemption }) {
  const { t } = useTranslation('loyalty');
  const palette = stampCardPalettes.reward;

  return (
    <View
      role="alert"
      className="my-auto overflow-hidden rounded-sheet"
      style={{ backgroundColor: palette.paper }}
    >
      <View className="items-center gap-2 px-6 py-8">
        <View aria-hidden className="mb-3 h-24 w-24">
          <StampAnimation>
            <StampMark index={2} isGift palette={palette} />
          </StampAnimation>
        </View>
        <Text variant="overline" style={{ color: palette.ink }}>
          {t('rewardScanner.handOver')}
        </Text>
        <Text role="heading" variant="headline" color="white" className="self-stretch text-center">
          {redemption.rewardText}
        </Text>
      </View>
      <StampCardStub palette={palette}>
        <StubLabel
          palette={palette}
          icon="person"
          title={
            redemption.dinerName
              ? t('rewardScanner.forDiner', { name: redemption.dinerName })
              : t('rewardScanner.forUnnamedDiner')
          }
          detail={formatTime(redemption.redeemedAt)}
        />
      </StampCardStub>
    </View>
  );
}
