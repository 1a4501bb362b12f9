import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CompactRow } from '@/components/shared/CompactRow';
import { IconButton } from '@/components/shared/IconButton';
import { OpeningStatusText } from '@/components/shared/OpeningStatusText';
import { RatingBadge } from '@/components/shared/RatingBadge';
import { StatusPill } from '@/components/shared/StatusPill';
import { useDelayedChangeCount } from '@/hooks/favourites/useDelayedChangeCount';
import type { VenueSummary } from '@/lib/api/generated';

import { SwipeToRemove } from './SwipeToRemove';

interface FavouriteRowProps {
  venue: VenueSummary;
  onRemove: () => void;
}

export function FavouriteRow({ venue, onRemove }: FavouriteRowProps) {
  const { t } = useTranslation(['favourites', 'common']);
  const navigation = useNavigation();
  const isDelayed = useDelayedChangeCount(venue.id) > 0;

  const openVenue = () => navigation.navigate('VenueDetail', { venueId: venue.id });

  return (
    // The key resets the swipe position when the list recycles this row for another venue.
    <SwipeToRemove key={venue.id} onRemove={onRemove}>
      <CompactRow
        photo={venue.coverPhoto}
        title={venue.name}
        subtitle={t(`common:venueTypes.${venue.type}`)}
        isDimmed={!venue.isAvailable}
        onPress={venue.isAvailable ? openVenue : undefined}
        trailing={
          <IconButton
            icon="heart"
            label={t('removeLabel', { name: venue.name })}
            variant="plain"
            color="favourite"
            onPress={onRemove}
          />
        }
      >
        {venue.isAvailable && <OpeningStatusText status={venue.openingStatus} />}
        <View className="flex-row flex-wrap items-center gap-1 self-stretch">
          {venue.isAvailable ? (
            <RatingBadge rating={venue.rating} verifiedUntil={venue.verifiedUntil} />
          ) : (
            <StatusPill label={t('common:unavailable')} />
          )}
          {isDelayed && <StatusPill label={t('pending')} tone="accent" icon="sync" />}
        </View>
      </CompactRow>
    </SwipeToRemove>
  );
}
