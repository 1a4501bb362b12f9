import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { TokenStore } from '@/services/types';
import { useSessionStore } from '@/stores/session';

async function restoreSession(tokenStore: TokenStore): Promise<void> {
  await useSessionStore.persist.rehydrate();
  const accessToken = await tokenStore.getToken();
  const { userId, startSession, expireSession } = useSessionStore.getState();
  // The iOS keychain survives a reinstall and AsyncStorage does not, so a token needs its userId.
  if (accessToken && userId) {
    startSession({ accessToken, userId });
  } else {
    expireSession();
  }
}

export function useSessionLifecycle(): void {
  const { tokenStore } = useServices();
  useEffect(() => void restoreSession(tokenStore), [tokenStore]);
}
