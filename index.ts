import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { PinListView } from '@/components/app/PinListView';
import { deviceServices } from '@/services/native';
import { createCrashReporter } from '@/services/native/crashlytics';
import { GoogleMapView } from '@/services/native/GoogleMapView';
import type { Services } from '@/services/types';

import type { BuildSettings } from './app.config';

const { apiBaseUrl, googleMapsPlatforms } = Constants.expoConfig?.extra as BuildSettings;

const services: Services = {
  ...deviceServices,
  apiBaseUrl,
  crashReporter: createCrashReporter(),
  // Mounting a Google map without an API key crashes the app.
  MapView: googleMapsPlatforms.includes(Platform.OS) ? GoogleMapView : PinListView,
};

registerRootComponent(() => createElement(App, { services }));
