import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';

interface CounterButtonsProps {
  venueId: string;
  /** An unavailable venue gives no stamps, but still redeems earned rewards. */
  isAvailable: boolean;
}

export function CounterButtons({ venueId, isAvailable }: CounterButtonsProps) {
  const { t } = useTranslation('venueManagement');
  const navigation = useNavigation();

  return (
    <>
      {isAvailable && (
        <Button
          label={t('showStampCode')}
          icon="qr-code-outline"
          onPress={() => navigation.navigate('StampCode', { venueId })}
        />
      )}
      <Button
        label={t('dashboard.scanReward')}
        icon="scan-outline"
        variant="neutral"
        onPress={() => navigation.navigate('RewardScanner', { venueId })}
      />
    </>
  );
}
