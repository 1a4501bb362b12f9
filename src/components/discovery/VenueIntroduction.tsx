import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { OpeningStatusText } from '@/components/shared/OpeningStatusText';
import { Text } from '@/components/shared/Text';
import type { VenueDetail } from '@/lib/api/generated';
import { formatDistance } from '@/lib/formatters';
import { VENUE_TYPE_ICONS } from '@/lib/venueAttributes';

interface VenueIntroductionProps {
  venue: VenueDetail;
  distanceKm?: number;
}

/** A longer name would fill a small screen at the display size. */
const MAX_DISPLAY_NAME_LENGTH = 32;

export function VenueIntroduction({ venue, distanceKm }: VenueIntroductionProps) {
  const { t } = useTranslation('common');
  const typeLabel = t(`venueTypes.${venue.type}`);

  return (
    <View className="gap-2 px-1 pb-2">
      <Text
        role="heading"
        variant={venue.name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
      >
        {venue.name}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="flex-row items-center gap-1.5">
          <Icon name={VENUE_TYPE_ICONS[venue.type]} size={15} color="textMuted" />
          <Text color="textMuted">
            {distanceKm === undefined ? typeLabel : `${typeLabel} · ${formatDistance(distanceKm)}`}
          </Text>
        </View>
        <OpeningStatusText status={venue.openingStatus} />
      </View>
      {venue.description ? (
        <Text color="textSecondary" className="mt-1">
          {venue.description}
        </Text>
      ) : null}
    </View>
  );
}
