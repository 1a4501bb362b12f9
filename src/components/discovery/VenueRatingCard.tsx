import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { CategoryScores } from '@/components/shared/CategoryScores';
import { InfoCard } from '@/components/shared/InfoCard';
import { Text } from '@/components/shared/Text';
import type { VenueDetail } from '@/lib/api/generated';
import { getCurrentRating } from '@/lib/currentRating';
import { formatDate, formatRating } from '@/lib/formatters';

import { RatingGuideSheet } from './RatingGuideSheet';

export function VenueRatingCard({ venue }: { venue: VenueDetail }) {
  const { t } = useTranslation('discovery');
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const rating = getCurrentRating(venue);
  // A cached venue still has the state `verified` after its date has passed.
  const unratedKey = venue.verificationState === 'none' ? 'unverified' : 'expired';

  const guideButton = (
    <Button
      variant="text"
      size="small"
      className="-mx-3.5 self-start"
      icon="information-circle-outline"
      label={t('rating.guideTitle')}
      onPress={() => setIsGuideOpen(true)}
    />
  );

  return (
    <>
      {rating !== null && venue.verifiedUntil ? (
        <InfoCard
          icon="leaf-outline"
          title={t('rating.title')}
          subtitle={t('rating.verifiedUntil', { date: formatDate(venue.verifiedUntil) })}
        >
          <View className="-my-1 flex-row flex-wrap items-center justify-between gap-x-4">
            <View className="flex-row items-baseline gap-2">
              <Text variant="display" color="primary">
                {formatRating(rating)}
              </Text>
              <Text color="textMuted">{t('rating.scale')}</Text>
            </View>
            {guideButton}
          </View>
          <CategoryScores scores={venue.categoryScores ?? {}} />
        </InfoCard>
      ) : (
        <InfoCard
          icon="leaf-outline"
          tone="neutral"
          title={t(`rating.${unratedKey}Title`)}
          subtitle={t(`rating.${unratedKey}Message`)}
        >
          {guideButton}
        </InfoCard>
      )}
      <RatingGuideSheet isOpen={isGuideOpen} onClose={() => setIsGuideOpen(false)} />
    </>
  );
}
