import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { CompactRow } from '@/components/shared/CompactRow';
import { Notice } from '@/components/shared/Notice';
import { RatingBadge } from '@/components/shared/RatingBadge';
import { useMapLoadStatus } from '@/hooks/discovery/useMapLoadStatus';
import type { NearbyVenuesQuery } from '@/hooks/discovery/useNearbyVenues';
import { useIsOnline } from '@/hooks/shared/useIsOnline';
import type { NearbyVenue } from '@/lib/api/generated';
import { getCurrentRating } from '@/lib/currentRating';
import { formatDistance, formatRating } from '@/lib/formatters';
import { useServices } from '@/services/ServicesContext';
import type { Coordinates, MapPin } from '@/services/types';
import { useDiscoverStore } from '@/stores/discover';

import { LoadMoreButton } from './LoadMoreButton';

interface VenueMapProps {
  venues: NearbyVenue[];
  query: NearbyVenuesQuery;
  /** Null for cached results. The map then centres on the first venue. */
  center: Coordinates | null;
  bottomInset: number;
  onVenuePress: (venue: NearbyVenue) => void;
}

function createPin(venue: NearbyVenue): MapPin {
  const rating = getCurrentRating(venue);
  const { id, lat, lng, name } = venue;
  return { id, lat, lng, title: name, label: rating === null ? undefined : formatRating(rating) };
}

export function VenueMap({ venues, query, center, bottomInset, onVenuePress }: VenueMapProps) {
  const { t } = useTranslation(['discovery', 'common']);
  const { MapView } = useServices();
  const setView = useDiscoverStore((state) => state.setView);
  const isOnline = useIsOnline();
  const { hasTimedOut, markLoaded } = useMapLoadStatus();
  const [selectedVenueId, setSelectedVenueId] = useState<string | null>(null);
  const [topInset, setTopInset] = useState(0);
  const selectedVenue = venues.find((venue) => venue.id === selectedVenueId);
  const mapCenter = center ?? venues[0];
  if (!mapCenter) return null;

  return (
    <View className="flex-1 justify-between">
      <MapView
        center={mapCenter}
        pins={venues.map(createPin)}
        selectedPinId={selectedVenueId}
        onPinPress={setSelectedVenueId}
        onLoad={markLoaded}
        insets={{ top: topInset, bottom: bottomInset }}
        style={StyleSheet.absoluteFill}
      />
      <View
        pointerEvents="box-none"
        className="gap-2 px-4 pt-3"
        onLayout={(event) => setTopInset(event.nativeEvent.layout.height)}
      >
        {(hasTimedOut || !isOnline) && (
          <Notice icon="map-outline" message={t('map.loadFailed')}>
            <Button
              variant="accent"
              size="small"
              icon="list"
              label={t('map.showList')}
              onPress={() => setView('list')}
              className="-ml-3.5 self-start"
            />
          </Notice>
        )}
        <LoadMoreButton query={query} />
      </View>
      {selectedVenue && (
        <View
          pointerEvents="box-none"
          className="absolute inset-x-4"
          style={{ bottom: bottomInset }}
        >
          <CompactRow
            photo={selectedVenue.coverPhoto}
            title={selectedVenue.name}
            subtitle={`${t(`common:venueTypes.${selectedVenue.type}`)} · ${formatDistance(selectedVenue.distanceKm)}`}
            onPress={() => onVenuePress(selectedVenue)}
          >
            <RatingBadge
              rating={selectedVenue.rating}
              verifiedUntil={selectedVenue.verifiedUntil}
            />
          </CompactRow>
        </View>
      )}
    </View>
  );
}
