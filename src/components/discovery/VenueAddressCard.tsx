import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { InfoCard } from '@/components/shared/InfoCard';
import { useIsOnline } from '@/hooks/shared/useIsOnline';
import type { VenueDetail } from '@/lib/api/generated';
import { openUrl } from '@/lib/openUrl';
import { buildDirectionsUrl, formatAddress } from '@/lib/venueLinks';
import { useServices } from '@/services/ServicesContext';

export function VenueAddressCard({ venue }: { venue: VenueDetail }) {
  const { t } = useTranslation('discovery');
  const { MapView } = useServices();
  const isOnline = useIsOnline();
  const { id, name, lat, lng } = venue;
  const address = formatAddress(venue);
  if (!address) return null;

  return (
    <InfoCard
      icon="location-outline"
      title={t('detail.addressTitle')}
      subtitle={formatAddress(venue, '\n')}
    >
      {isOnline && lat !== null && lng !== null && (
        <Pressable
          role="link"
          aria-label={t('detail.openMap')}
          onPress={() => void openUrl(buildDirectionsUrl(address))}
          className="h-44 overflow-hidden rounded-control bg-surface-muted active:opacity-80"
        >
          <View aria-hidden pointerEvents="none" className="flex-1">
            <MapView
              variant="snippet"
              center={{ lat, lng }}
              pins={[{ id, lat, lng, title: name }]}
              style={{ flex: 1 }}
            />
          </View>
        </Pressable>
      )}
    </InfoCard>
  );
}
