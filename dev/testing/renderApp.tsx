import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/App';
import { PERSIST_INTERVAL_MS } from '@/lib/queryPersistence';
import type { ConnectivityService, Services } from '@/services/types';
import { useSessionStore } from '@/stores/session';

import type { FakeServer } from '../fakeServer/FakeServer';
import type { FakeUser } from '../fakeServer/state';
import { createTestServices } from './createTestServices';
import { rehydrateStores, resetStores } from './resettableStores';

interface RenderAppOptions {
  /** Signed out when absent. */
  user?: FakeUser;
  /** A path from `navigation/linking.ts`. */
  path?: string;
  isFirstLaunch?: boolean;
  services?: Omit<Services, 'apiBaseUrl' | 'connectivity'>;
}

export interface RenderedApp {
  setOnline(isOnline: boolean): Promise<void>;
  /** Delivers a deep link to the running app. */
  openUrl(url: string): Promise<void>;
  /** Discards everything in memory, keeps the device's storage and launches the app again. */
  restart(path?: string): Promise<void>;
}

async function launchApp(services: Services, path: string | undefined): Promise<void> {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `fernfork:/${path}` : null);
  render(<App services={services} />);
  await waitFor(() => expect(useSessionStore.getState().status).not.toBe('restoring'));
}

async function terminateApp(): Promise<void> {
  // The query cache is written at an interval.
  await act(() => new Promise((resolve) => setTimeout(resolve, 2 * PERSIST_INTERVAL_MS)));
  screen.unmount();
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetStores();
  await AsyncStorage.multiSet(entries.map(([key, value]) => [key, value ?? '']));
}

/** Launches the whole app against `server`. */
export async function renderApp(
  server: FakeServer,
  { user, path, isFirstLaunch = false, services = createTestServices() }: RenderAppOptions = {},
): Promise<RenderedApp> {
  let isOnline = true;
  let connectivityListener: ((isOnline: boolean) => void) | undefined;
  const connectivity: ConnectivityService = {
    subscribe(listener) {
      connectivityListener = listener;
      listener(isOnline);
      return () => (connectivityListener = undefined);
    },
  };

  const urlListeners = new Set<(event: { url: string }) => void>();
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_type, listener) => {
    urlListeners.add(listener);
    return { remove: () => void urlListeners.delete(listener) } as ReturnType<
      typeof Linking.addEventListener
    >;
  });

  useSessionStore.setState({ userId: user?.id ?? null, hasSeenWelcome: !isFirstLaunch });
  if (user) await services.tokenStore.setToken(user.accessToken);

  const appServices = { ...services, connectivity, apiBaseUrl: server.url };
  await launchApp(appServices, path);

  return {
    async setOnline(value) {
      isOnline = value;
      server.isReachable = value;
      await act(async () => connectivityListener?.(value));
    },

    async openUrl(url) {
      await act(async () => urlListeners.forEach((listener) => listener({ url })));
    },

    async restart(nextPath) {
      await terminateApp();
      await rehydrateStores();
      await launchApp(appServices, nextPath);
    },
  };
}
