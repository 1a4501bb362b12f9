import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/shared/Text';
import type { Redemption } from '@/lib/api/generated';
import { formatTime } from '@/lib/formatters';
import { stampCardPalettes } from '@/theme/stampCard';

import { RewardHeadline } from './RewardHeadline';
import { StampAnimation } from './StampAnimation';
import { StampMark } from './StampMark';
import { StubLabel } from './StubLabel';
import { Ticket } from './Ticket';

/** What to hand over, and to whom. */
export function RedemptionResult({ redemption }: { redemption: Redemption }) {
  const { t } = useTranslation('loyalty');
  const palette = stampCardPalettes.reward;
  const { dinerName, rewardText, redeemedAt } = redemption;
  const recipient = dinerName
    ? t('rewardScanner.forDiner', { name: dinerName })
    : t('rewardScanner.forUnnamedDiner');

  return (
    <View role="alert" className="grow justify-center">
      <Ticket
        palette={palette}
        stub={
          <StubLabel
            palette={palette}
            icon="person"
            title={recipient}
            detail={formatTime(redeemedAt)}
          />
        }
      >
        <View className="items-center gap-2 p-6">
          <View aria-hidden className="mb-2 h-24 w-24">
            <StampAnimation>
              <StampMark index={2} isGift palette={palette} />
            </StampAnimation>
          </View>
          <Text variant="overline" style={{ color: palette.ink }}>
            {t('rewardScanner.handOver')}
          </Text>
          <RewardHeadline text={rewardText} isLarge isCentered />
        </View>
      </Ticket>
    </View>
  );
}
