import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/shared/Text';
import { useIsShortScreen } from '@/hooks/loyalty/useIsShortScreen';
import type { TimedStampCode } from '@/hooks/loyalty/useRotatingStampCode';
import { buildStampLink } from '@/lib/loyalty/codes';
import { stampCardPalettes } from '@/theme/stampCard';

import { CodeText } from './CodeText';
import { CountdownRing } from './CountdownRing';
import { QrPanel } from './QrPanel';
import { RewardHeadline } from './RewardHeadline';
import { Ticket } from './Ticket';

const MAX_PANEL_SIZE = 340;
const HORIZONTAL_INSET = 72;
const HEIGHT_RATIO = 0.38;

export function StampCodePanel({ code }: { code: TimedStampCode }) {
  const { t } = useTranslation('loyalty');
  const { width, height } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const palette = stampCardPalettes.collecting;
  const panelSize = Math.min(MAX_PANEL_SIZE, width - HORIZONTAL_INSET, height * HEIGHT_RATIO);

  const stub = (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="caption" color="white">
          {t('counter.typeCode')}
        </Text>
        <CodeText code={code.nonce} color="white" />
      </View>
      <CountdownRing key={code.nonce} code={code} />
    </View>
  );

  return (
    <Ticket palette={palette} stub={stub}>
      <View className={isShortScreen ? 'p-3' : 'gap-4 p-5'}>
        {!isShortScreen && (
          <View className="gap-1">
            <Text variant="label" className="text-center" style={{ color: palette.ink }}>
              {t('card.offer', { count: code.template.stampsRequired })}
            </Text>
            <RewardHeadline text={code.template.rewardText} isCentered />
          </View>
        )}
        <QrPanel value={buildStampLink(code)} label={t('counter.qrLabel')} size={panelSize} />
      </View>
    </Ticket>
  );
}
