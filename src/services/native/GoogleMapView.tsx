import { useColorScheme, View } from 'react-native';
import GoogleMap, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import type { Coordinates, MapPin, MapViewProps } from '../types';
import { GoogleMapMarker } from './GoogleMapMarker';

const MIN_SPAN_DEGREES = 0.008;
const SPAN_PADDING_FACTOR = 2.4;

/** Returns the region around `center` that shows every pin. */
function getInitialRegion(center: Coordinates, pins: MapPin[]): Region {
  const getSpan = (axis: keyof Coordinates) =>
    Math.max(
      MIN_SPAN_DEGREES,
      ...pins.map((pin) => Math.abs(pin[axis] - center[axis]) * SPAN_PADDING_FACTOR),
    );
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: getSpan('lat'),
    longitudeDelta: getSpan('lng'),
  };
}

export function GoogleMapView({
  center,
  pins,
  variant,
  selectedPinId,
  onPinPress,
  onLoad,
  insets,
  style,
}: MapViewProps) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isSnippet = variant === 'snippet';

  return (
    <View style={style} pointerEvents={isSnippet ? 'none' : 'auto'}>
      <GoogleMap
        // The map reads its initial region and interface style only when it mounts.
        key={`${center.lat},${center.lng},${colorScheme}`}
        provider={PROVIDER_GOOGLE}
        style={{ flex: 1 }}
        initialRegion={getInitialRegion(center, pins)}
        userInterfaceStyle={colorScheme}
        mapPadding={insets && { ...insets, left: 0, right: 0 }}
        liteMode={isSnippet}
        scrollEnabled={!isSnippet}
        zoomEnabled={!isSnippet}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapLoaded={() => onLoad?.()}
      >
        {pins.map((pin) => {
          const isSelected = isSnippet || pin.id === selectedPinId;
          return (
            <GoogleMapMarker
              key={`${pin.id},${pin.label},${isSelected}`}
              pin={pin}
              isSelected={isSelected}
              onPress={onPinPress}
            />
          );
        })}
      </GoogleMap>
    </View>
  );
}
