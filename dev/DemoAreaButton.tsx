import { View } from 'react-native';
import { create } from 'zustand';

import { Button } from '@/components/shared/Button';
import { createNamedArea } from '@/lib/venueSearch';
import type { Coordinates, LocationService } from '@/services/types';
import { useDiscoverStore } from '@/stores/discover';

const DEMO_AREA = createNamedArea({ label: 'SW1A 1AA', lat: 51.501009, lng: -0.141588 });

const useIsOutsideUk = create(() => false);

function recordPosition<Position extends Coordinates | null>(position: Position): Position {
  if (position) {
    const { lat, lng } = position;
    useIsOutsideUk.setState(lat < 49.8 || lat > 60.9 || lng < -8.7 || lng > 1.8, true);
  }
  return position;
}

/** Wraps `location` so that `DemoAreaButton` learns where the device is. */
export function observeLocation(location: LocationService): LocationService {
  return {
    ...location,
    getLastKnownPosition: () => location.getLastKnownPosition().then(recordPosition),
    getCurrentPosition: () => location.getCurrentPosition().then(recordPosition),
  };
}

/** Moves Discover to the demo venues. It appears while Discover searches outside the UK. */
export function DemoAreaButton() {
  const isOutsideUk = useIsOutsideUk();
  const { chosenArea, chooseArea } = useDiscoverStore();
  if (!isOutsideUk || chosenArea) return null;

  return (
    <View pointerEvents="box-none" className="absolute inset-x-4 bottom-40 items-center">
      <Button
        label="Show the demo venues in London"
        icon="navigate"
        variant="accent"
        onPress={() => chooseArea(DEMO_AREA)}
      />
    </View>
  );
}
