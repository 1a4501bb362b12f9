import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

/** The values that `index.ts` reads from `extra` at run time. */
export type BuildSettings = {
  apiBaseUrl: string;
  googleMapsPlatforms: string[];
};

const {
  API_BASE_URL,
  APP_ID,
  BUILD_NUMBER,
  GOOGLE_MAPS_ANDROID_API_KEY,
  GOOGLE_MAPS_IOS_API_KEY,
  GOOGLE_SERVICES_JSON,
  GOOGLE_SERVICE_INFO_PLIST,
} = process.env;

const appId = APP_ID || 'uk.fernfork.app';
const buildNumber = BUILD_NUMBER || '1';

const CAMERA_PURPOSE =
  'Fernfork uses the camera to scan stamp and reward codes, and to take photos that you add.';
const LOCATION_PURPOSE = 'Fernfork uses your location to show sustainable places to eat near you.';
const PHOTOS_PURPOSE = 'Fernfork uses the photos that you choose for your profile or your venue.';

const buildSettings: BuildSettings = {
  apiBaseUrl: (API_BASE_URL ?? '').replace(/\/+$/, ''),
  googleMapsPlatforms: [
    ...(GOOGLE_MAPS_ANDROID_API_KEY ? ['android'] : []),
    ...(GOOGLE_MAPS_IOS_API_KEY ? ['ios'] : []),
  ],
};

// These plugins throw when the service file of the platform being built is missing.
const firebasePlugins: NonNullable<ExpoConfig['plugins']> = [
  // Swift Package Manager needs dynamic frameworks, and the Google Maps SDK is a static binary.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const config: ExpoConfig = {
  name: 'Fernfork',
  slug: 'fernfork',
  version: '1.0.0',
  scheme: 'fernfork',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: buildSettings,
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    googleServicesFile: GOOGLE_SERVICE_INFO_PLIST || undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    googleServicesFile: GOOGLE_SERVICES_JSON || undefined,
    // The offline cache holds the user's profile and reward codes.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: '#296C24',
    },
    // Libraries and the project template declare these, and the app uses none of them.
    // WRITE_EXTERNAL_STORAGE stays, because taking a photo needs it before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    [
      'expo-build-properties',
      { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PURPOSE,
        photosPermission: PHOTOS_PURPOSE,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F8F9F8',
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: '#191C1C' },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY || undefined,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_API_KEY || undefined,
      },
    ],
    ...(GOOGLE_SERVICES_JSON || GOOGLE_SERVICE_INFO_PLIST ? firebasePlugins : []),
  ],
};

function checkApiBaseUrl<ModConfig>(modConfig: ModConfig): ModConfig {
  if (!/^https?:\/\/\S+$/.test(buildSettings.apiBaseUrl)) {
    throw new Error(
      `API_BASE_URL must be a URL such as https://api.example.org, got "${buildSettings.apiBaseUrl}"`,
    );
  }
  return modConfig;
}

// Development tools read this file too, so the check runs only when a native project is generated.
export default withInfoPlist(withAndroidManifest(config, checkApiBaseUrl), checkApiBaseUrl);
