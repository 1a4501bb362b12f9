import { useEffect, useState } from 'react';
import { Text, View } from 'react-native';
import { Marker } from 'react-native-maps';

import { typography } from '@/theme/typography';
import { useThemeColors } from '@/theme/useThemeColors';

import type { MapPin } from '../types';

const SNAPSHOT_DELAY_MS = 500;

interface GoogleMapMarkerProps {
  pin: MapPin;
  isSelected: boolean;
  onPress?(pinId: string): void;
}

/** The marker is a snapshot of its view, so the parent changes its `key` to redraw it. */
export function GoogleMapMarker({ pin, isSelected, onPress }: GoogleMapMarkerProps) {
  const colors = useThemeColors();
  // Tracking redraws the marker on every frame, but stopping it before layout leaves a blank marker.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const foregroundColor = isSelected ? colors.onPrimary : colors.primary;
  return (
    <Marker
      accessibilityLabel={pin.title}
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={isTracking}
      zIndex={isSelected ? 1 : 0}
      onPress={() => onPress?.(pin.id)}
    >
      <View
        className="h-9 min-w-9 items-center justify-center rounded-full border-2 border-primary px-2"
        style={{ backgroundColor: isSelected ? colors.primary : colors.surface }}
      >
        {pin.label ? (
          <Text allowFontScaling={false} style={[typography.label, { color: foregroundColor }]}>
            {pin.label}
          </Text>
        ) : (
          <View className="h-3 w-3 rounded-full" style={{ backgroundColor: foregroundColor }} />
        )}
      </View>
    </Marker>
  );
}
