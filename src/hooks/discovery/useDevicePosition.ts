import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';
import type { Coordinates, LocationService } from '@/services/types';

const POSITION_TIMEOUT_MS = 8000;

/** Four decimal places are about 11 m, so GPS jitter does not cause a new search. */
function roundPosition({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(4)), lng: Number(lng.toFixed(4)) };
}

function getCurrentPositionWithTimeout(location: LocationService): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void location
      .getCurrentPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeoutId));
  });
}

/** Resolves with null when the permission is refused or no position arrives in time. */
export async function findDevicePosition(location: LocationService): Promise<Coordinates | null> {
  let permission = await location.getPermission();
  if (permission === 'undetermined') permission = await location.requestPermission();
  if (permission !== 'granted') return null;

  const lastKnownPosition = await location.getLastKnownPosition().catch(() => null);
  const position = lastKnownPosition ?? (await getCurrentPositionWithTimeout(location));
  return position && roundPosition(position);
}

export function createDevicePositionOptions(location: LocationService) {
  return queryOptions({
    queryKey: ['devicePosition'],
    queryFn: () => findDevicePosition(location),
    networkMode: 'always',
  });
}

/** Reads the position again whenever the screen or the app regains focus. */
export function useDevicePosition(isEnabled: boolean): UseQueryResult<Coordinates | null> {
  const { location } = useServices();
  // A deep link mounts Discover beneath another screen, which the permission dialog must not cover.
  const isFocused = useIsFocused();
  return useQuery({ ...createDevicePositionOptions(location), enabled: isEnabled && isFocused });
}
