import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../types';

const TOKEN_KEY = 'fernfork.accessToken';

export const tokenStore: TokenStore = {
  // A read throws when the keystore was reset or is locked.
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY).catch(() => null),
  setToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
