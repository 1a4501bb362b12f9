import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FavouriteButton } from '@/components/favourites/FavouriteButton';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { OpeningStatusText } from '@/components/shared/OpeningStatusText';
import { Photo } from '@/components/shared/Photo';
import { RatingBadge } from '@/components/shared/RatingBadge';
import { Text } from '@/components/shared/Text';
import type { NearbyVenue } from '@/lib/api/generated';
import { formatDistance } from '@/lib/formatters';
import { VENUE_TYPE_ICONS } from '@/lib/venueAttributes';

interface VenueCardProps {
  venue: NearbyVenue;
  onPress: (venue: NearbyVenue) => void;
}

export const VenueCard = memo(function VenueCard({ venue, onPress }: VenueCardProps) {
  const { t } = useTranslation('common');
  return (
    <Card padding="none">
      <Pressable role="button" onPress={() => onPress(venue)} className="active:opacity-80">
        <Photo photo={venue.coverPhoto} className="aspect-video rounded-t-card" />
        <View className="gap-1.5 px-4 pb-3.5 pt-4">
          <View className="flex-row items-start gap-3">
            <Text variant="heading" numberOfLines={2} className="flex-1">
              {venue.name}
            </Text>
            <Text variant="label" color="textSecondary" className="pt-px">
              {formatDistance(venue.distanceKm)}
            </Text>
          </View>
          <View className="flex-row flex-wrap items-center gap-x-3">
            <View className="flex-row items-center gap-1.5">
              <Icon name={VENUE_TYPE_ICONS[venue.type]} size={15} color="textMuted" />
              <Text color="textMuted">{t(`venueTypes.${venue.type}`)}</Text>
            </View>
            <OpeningStatusText status={venue.openingStatus} />
          </View>
        </View>
        <RatingBadge
          rating={venue.rating}
          verifiedUntil={venue.verifiedUntil}
          className="absolute left-3 top-3"
        />
      </Pressable>
      {/* A sibling of the pressable, so that screen readers reach it as a separate control. */}
      <View className="absolute right-2 top-2">
        <FavouriteButton venue={venue} variant="card" />
      </View>
    </Card>
  );
});
