import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/shared/Text';
import { formatRating } from '@/lib/formatters';
import { CATEGORIES } from '@/lib/venueAttributes';

interface RunningMeanProps {
  mean: number | null;
  scoredCount: number;
}

export function RunningMean({ mean, scoredCount }: RunningMeanProps) {
  const { t } = useTranslation('verification');
  const counts = { count: scoredCount, total: CATEGORIES.length };
  const label =
    mean === null
      ? t('review.notScored')
      : t('review.meanLabel', { mean: formatRating(mean), ...counts });

  return (
    <View
      accessible
      role="status"
      aria-label={label}
      aria-live="polite"
      className="min-w-14 items-center"
    >
      <Text variant="title" color={mean === null ? 'textMuted' : 'primary'}>
        {mean === null ? '–' : formatRating(mean)}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('review.mean', counts)}
      </Text>
    </View>
  );
}
