import * as Location from 'expo-location';

import type { Coordinates, LocationService } from '../types';
import { toPermissionState } from './permissions';

const MAX_POSITION_AGE_MS = 10 * 60_000;

function toCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location: LocationService = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermissionState),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionState),

  async getLastKnownPosition() {
    const position = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
    return position && toCoordinates(position);
  },

  async getCurrentPosition() {
    if (!(await Location.hasServicesEnabledAsync())) {
      throw new Error('Location services are disabled');
    }
    return toCoordinates(
      await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }),
    );
  },
};
