import Constants from 'expo-constants';

import { deviceServices } from '@/services/native';
import type { Services } from '@/services/types';

import { getDevApiUrl } from './apiAddress';
import { FakeMapView } from './FakeMapView';

/** The services for Expo Go, which contains neither Crashlytics nor our Google Maps key. */
export function createPhoneServices(): Services {
  // The API runs on the computer that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return {
    ...deviceServices,
    apiBaseUrl: getDevApiUrl(hostname),
    crashReporter: { recordError: () => undefined },
    MapView: FakeMapView,
  };
}
