import '@/lib/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { FakeWebSocket } from './FakeWebSocket';
import { resetStores } from './resettableStores';
import { stopTestServers } from './testServer';

Object.assign(globalThis, { WebSocket: FakeWebSocket });

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  // Responses arrive over a real socket, so state also changes outside act(). Tests await the result.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  resetStores();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

afterEach(async () => {
  await stopTestServers();
  toast.dismiss();
});
