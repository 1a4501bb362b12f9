import { TextInput, View } from 'react-native';

import type {
  PermissionState,
  QrScannerViewProps,
  Services,
  TimePickerProps,
} from '@/services/types';

import { SW1A_1AA } from '../fakeServer/state';
import { FakeMapView } from '../services/FakeMapView';

/** `fireEvent(screen.getByTestId('camera'), 'scan', text)` calls `onScan`. */
function QrScannerView(props: QrScannerViewProps) {
  return <View testID="camera" {...props} />;
}

function TimePicker({ label, value, onChange }: TimePickerProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

function createPermissionMocks() {
  const getPermission = jest.fn(async (): Promise<PermissionState> => 'granted');
  return { getPermission, requestPermission: jest.fn(() => getPermission()) };
}

/** Returns mock services: every permission is granted and the device is at SW1A 1AA. */
export function createTestServices() {
  let storedToken: string | null = null;

  return jest.mocked<Omit<Services, 'apiBaseUrl' | 'connectivity'>>({
    authBrowser: {
      createRedirectUri: jest.fn((path) => `fernfork://${path}`),
      openAuthSession: jest.fn(async () => null),
    },
    camera: { ...createPermissionMocks(), QrScannerView },
    crashReporter: { recordError: jest.fn() },
    display: { setKeepAwake: jest.fn(async () => {}), setFullBrightness: jest.fn(async () => {}) },
    haptics: { playHaptic: jest.fn() },
    location: {
      ...createPermissionMocks(),
      getLastKnownPosition: jest.fn(async () => null),
      getCurrentPosition: jest.fn(async () => SW1A_1AA),
    },
    photos: {
      pickPhotos: jest.fn(async () => ['file:///picked.heic']),
      takePhoto: jest.fn(async () => 'file:///taken.jpg'),
      compressPhoto: jest.fn(async (uri) => `${uri}.jpg`),
      createFormData: jest.fn(async () => new FormData()),
    },
    sharing: { shareText: jest.fn(async () => {}), shareJsonFile: jest.fn(async () => {}) },
    tokenStore: {
      getToken: jest.fn(async () => storedToken),
      setToken: jest.fn(async (token) => void (storedToken = token)),
      clearToken: jest.fn(async () => void (storedToken = null)),
    },
    MapView: FakeMapView,
    TimePicker,
  });
}
