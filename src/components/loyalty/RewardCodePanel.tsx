import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/shared/Text';
import { useBrightScreen } from '@/hooks/loyalty/useBrightScreen';
import { buildRewardLink } from '@/lib/loyalty/codes';
import { stampCardPalettes } from '@/theme/stampCard';

import { CodeText } from './CodeText';
import { QrPanel } from './QrPanel';

const MAX_PANEL_SIZE = 232;
const HEIGHT_RATIO = 0.36;

export function RewardCodePanel({ rewardCode }: { rewardCode: string }) {
  const { t } = useTranslation('loyalty');
  const { height } = useWindowDimensions();
  const textColor = stampCardPalettes.reward.onStub;
  useBrightScreen();

  return (
    <View className="items-center gap-3 pb-1.5">
      <QrPanel
        value={buildRewardLink(rewardCode)}
        label={t('detail.rewardQrLabel')}
        size={Math.min(MAX_PANEL_SIZE, height * HEIGHT_RATIO)}
      />
      <View className="items-center">
        <CodeText code={rewardCode} color={textColor} />
        <Text variant="caption" color={textColor} className="text-center">
          {t('detail.rewardHint')}
        </Text>
      </View>
    </View>
  );
}
