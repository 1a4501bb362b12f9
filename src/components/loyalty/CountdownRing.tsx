import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountdownCircleTimer, type ColorFormat } from 'react-native-countdown-circle-timer';

import { Text } from '@/components/shared/Text';
import type { TimedStampCode } from '@/hooks/loyalty/useRotatingStampCode';
import { stampCardPalettes } from '@/theme/stampCard';

/** The seconds for which `code` stays valid. Give it the nonce as its key. */
export function CountdownRing({ code }: { code: TimedStampCode }) {
  const { t } = useTranslation('loyalty');
  const [initialSeconds] = useState(() => (code.expiresAt - Date.now()) / 1000);
  const { ink, paper } = stampCardPalettes.collecting;

  return (
    <CountdownCircleTimer
      isPlaying
      duration={code.expiresInSeconds}
      initialRemainingTime={initialSeconds}
      updateInterval={1}
      size={52}
      strokeWidth={5}
      colors={ink as ColorFormat}
      trailColor={paper as ColorFormat}
    >
      {({ remainingTime }) => (
        <View
          accessible
          role="timer"
          aria-label={t('counter.secondsLeft', { count: remainingTime })}
        >
          <Text variant="label" color="white" maxFontSizeMultiplier={1.3}>
            {remainingTime}
          </Text>
        </View>
      )}
    </CountdownCircleTimer>
  );
}
