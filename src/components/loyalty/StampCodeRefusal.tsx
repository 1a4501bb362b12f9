import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import { useStampCardSettings } from '@/hooks/loyalty/useStampCardSettings';

interface StampCodeRefusalProps {
  venueId: string;
  code: 'stamp_card_inactive' | 'venue_not_stamping';
  onRetry: () => void;
}

export function StampCodeRefusal({ venueId, code, onRetry }: StampCodeRefusalProps) {
  const { t } = useTranslation(['loyalty', 'common']);
  const navigation = useNavigation();
  // Only an owner can read the settings.
  const canEditSettings = useStampCardSettings(venueId).isSuccess;

  return (
    <EmptyState
      icon="pause-circle-outline"
      tone="accent"
      title={t(`counter.refusals.${code}.title`)}
      message={t(`counter.refusals.${code}.message`)}
      action={
        canEditSettings && code === 'stamp_card_inactive'
          ? {
              label: t('counter.openSettings'),
              onPress: () => navigation.navigate('StampCardSettings', { venueId }),
            }
          : { label: t('common:actions.retry'), onPress: onRetry }
      }
    />
  );
}
