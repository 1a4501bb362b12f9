import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export interface LocationService extends PermissionService {
  /** Resolves at once, with null when the device has no recent position. */
  getLastKnownPosition(): Promise<Coordinates | null>;
  /** Rejects when location services are off. It has no timeout: the caller sets one. */
  getCurrentPosition(): Promise<Coordinates>;
}

export interface QrScannerViewProps {
  /** Called repeatedly while a code is in view. */
  onScan(text: string): void;
  onError(): void;
}

export interface CameraService extends PermissionService {
  /** The camera preview, which fills its parent. */
  QrScannerView: ComponentType<QrScannerViewProps>;
}

export interface MapPin extends Coordinates {
  id: string;
  title: string;
  /** Short text drawn inside the pin, such as a rating. */
  label?: string;
}

export interface MapViewProps {
  center: Coordinates;
  pins: MapPin[];
  /** A `snippet` is a static close-up of `center` that ignores touches. */
  variant?: 'interactive' | 'snippet';
  selectedPinId?: string | null;
  onPinPress?(pinId: string): void;
  /** Called when tiles have rendered. The map provider has no failure event. */
  onLoad?(): void;
  /** The heights of the controls that cover the map. */
  insets?: { top: number; bottom: number };
  style?: StyleProp<ViewStyle>;
}

export interface TokenStore {
  /** Resolves with null when no token is stored or the store is unreadable. */
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface AuthBrowser {
  /** Returns the deep link for `path`, such as `fernfork://sign-in`. */
  createRedirectUri(path: string): string;
  /** Resolves with the redirect's URL, or with null when the browser closed without one. */
  openAuthSession(url: string, redirectUri: string): Promise<string | null>;
}

export interface PhotoService {
  /** Resolves with up to `maxCount` local URIs, and with none when the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Resolves with a local URI, or null on cancel. Needs the camera permission. */
  takePhoto(): Promise<string | null>;
  /** Resolves with the URI of an upright JPEG of at most 1600 px and 2 MB. */
  compressPhoto(uri: string): Promise<string>;
  /** Builds a multipart body whose `file` part is the JPEG at `uri`. */
  createFormData(uri: string): Promise<FormData>;
}

export interface DisplayService {
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Disabling restores the previous brightness. */
  setFullBrightness(isEnabled: boolean): Promise<void>;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

export interface HapticsService {
  playHaptic(kind: HapticKind): void;
}

/** Each method resolves when the user cancels, and rejects only on failure. */
export interface SharingService {
  shareText(message: string): Promise<void>;
  shareJsonFile(fileName: string, content: unknown): Promise<void>;
}

export interface TimePickerProps {
  label: string;
  /** 24-hour "HH:MM". */
  value: string;
  onChange(value: string): void;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state and each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface CrashReporter {
  recordError(error: Error): void;
}

/** Everything that depends on the device or the deployment. An entry point passes it to `App`. */
export interface Services {
  apiBaseUrl: string;
  authBrowser: AuthBrowser;
  camera: CameraService;
  connectivity: ConnectivityService;
  crashReporter: CrashReporter;
  display: DisplayService;
  haptics: HapticsService;
  location: LocationService;
  photos: PhotoService;
  sharing: SharingService;
  tokenStore: TokenStore;
  MapView: ComponentType<MapViewProps>;
  /** A compact inline control that shows a time and opens the platform's picker. */
  TimePicker: ComponentType<TimePickerProps>;
}
