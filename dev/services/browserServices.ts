import { showInfoToast } from '@/lib/toast';
import { authBrowser } from '@/services/native/authBrowser';
import { location } from '@/services/native/location';
import { createPhotoService, type PhotoFileAccess } from '@/services/native/photos';
import type { ConnectivityService, Services, SharingService, TokenStore } from '@/services/types';

import { getDevApiUrl } from './apiAddress';
import { browserCamera } from './browserCamera';
import { ACCESS_TOKEN_KEY, API_URL_KEY } from './browserControls';
import { BrowserTimePicker } from './BrowserTimePicker';
import { FakeMapView } from './FakeMapView';

const readBlob = async (uri: string) => (await fetch(uri)).blob();

const photoFileAccess: PhotoFileAccess = {
  getFileSize: async (uri) => (await readBlob(uri)).size,

  async createFormData(uri) {
    const formData = new FormData();
    formData.append('file', await readBlob(uri), 'photo.jpg');
    return formData;
  },
};

const connectivity: ConnectivityService = {
  subscribe(listener) {
    const subscription = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, { signal: subscription.signal });
    window.addEventListener('offline', notifyListener, { signal: subscription.signal });
    notifyListener();
    return () => subscription.abort();
  },
};

const sharing: SharingService = {
  shareText: async (message) => showInfoToast('A phone opens its share sheet here', message),

  async shareJsonFile(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([JSON.stringify(content, null, 2)], { type: 'application/json' }),
    );
    link.download = fileName;
    link.click();
  },
};

const tokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(ACCESS_TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(ACCESS_TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(ACCESS_TOKEN_KEY),
};

/** The services for the browser preview: the real adapter where it runs there, a fake otherwise. */
export function createBrowserServices(): Services {
  return {
    apiBaseUrl: localStorage.getItem(API_URL_KEY) ?? getDevApiUrl(window.location.hostname),
    authBrowser,
    camera: browserCamera,
    connectivity,
    crashReporter: { recordError: () => undefined },
    display: { setKeepAwake: async () => undefined, setFullBrightness: async () => undefined },
    haptics: { playHaptic: () => undefined },
    location,
    photos: createPhotoService(photoFileAccess),
    sharing,
    tokenStore,
    MapView: FakeMapView,
    TimePicker: BrowserTimePicker,
  };
}
