import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/shared/Text';
import type { TimedStampCode } from '@/hooks/loyalty/useRotatingStampCode';
import { buildStampLink } from '@/lib/loyalty/codes';
import { stampCardPalettes } from '@/theme/stampCard';

import { CodeText } from './CodeText';
import { CountdownRing } from './CountdownRing';
import { QrPanel } from './QrPanel';
import { StampCardStub } from './StampCardStub';

const MAX_PANEL_SIZE = 340;
const HORIZONTAL_INSET = 72;
const MIN_HEIGHT_FOR_OFFER = 700;

export function StampCodePanel({ code }: { code: TimedStampCode }) {
  const { t } = useTranslation('loyalty');
  const { width, height } = useWindowDimensions();
  const palette = stampCardPalettes.collecting;
  const panelSize = Math.min(MAX_PANEL_SIZE, width - HORIZONTAL_INSET, height * 0.38);

  return (
    <View className="overflow-hidden rounded-sheet" style={{ backgroundColor: palette.paper }}>
      <View className="gap-4 p-5">
        {height >= MIN_HEIGHT_FOR_OFFER && (
          <View>
            <Text variant="label" className="text-center" style={{ color: palette.ink }}>
              {t('card.offer', { count: code.template.stampsRequired })}
            </Text>
            <Text variant="title" color="white" numberOfLines={2} className="text-center">
              {code.template.rewardText}
            </Text>
          </View>
        )}
        <QrPanel value={buildStampLink(code)} label={t('counter.qrLabel')} size={panelSize} />
      </View>
      <StampCardStub palette={palette}>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="caption" color="white">
              {t('counter.typeCode')}
            </Text>
            <CodeText code={code.nonce} color="white" />
          </View>
          <CountdownRing key={code.nonce} code={code} />
        </View>
      </StampCardStub>
    </View>
  );
}
