import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCurrentRating, type RatedVenue } from '@/lib/currentRating';
import { formatRating } from '@/lib/formatters';

import { Icon } from './Icon';
import { Text } from './Text';

interface RatingBadgeProps extends RatedVenue {
  className?: string;
}

/** Renders nothing for a venue that is not currently verified. */
export function RatingBadge({ className, ...venue }: RatingBadgeProps) {
  const { t } = useTranslation('common');
  const rating = getCurrentRating(venue);
  if (rating === null) return null;

  return (
    <View className={clsx('flex-row', className)}>
      <View
        accessible
        role="img"
        aria-label={t('ratingBadgeLabel', { rating: formatRating(rating) })}
        className="flex-row items-center gap-1.5 rounded-full bg-brand py-1 pl-2.5 pr-3"
      >
        <Icon name="leaf" size={14} color="white" />
        <Text variant="label" color="white">
          {formatRating(rating)}
        </Text>
        <Text variant="captionStrong" color="white">
          {t('verified')}
        </Text>
      </View>
    </View>
  );
}
