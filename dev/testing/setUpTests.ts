import '@/lib/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { FakeWebSocket } from './FakeWebSocket';
import { resetStores } from './resettableStores';
import { stopTestServers } from './testServer';

Object.assign(globalThis, { WebSocket: FakeWebSocket });

configure({ asyncUtilTimeout: 20_000 });
notifyManager.setNotifyFunction((notifyObservers) => act(notifyObservers));

beforeEach(async () => {
  resetStores();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

afterEach(stopTestServers);
