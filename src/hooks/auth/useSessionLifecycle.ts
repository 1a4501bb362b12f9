import * as Linking from 'expo-linking';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { TokenStore } from '@/services/types';
import { useSessionStore } from '@/stores/session';
import { useSignInStore } from '@/stores/signIn';

import { useCompleteSignIn } from './useCompleteSignIn';
import { useSessionNavigation } from './useSessionNavigation';

async function restoreSession(tokenStore: TokenStore): Promise<void> {
  const [accessToken] = await Promise.all([
    tokenStore.getToken(),
    useSessionStore.persist.rehydrate(),
    useSignInStore.persist.rehydrate(),
  ]);
  const { userId, startSession, expireSession } = useSessionStore.getState();
  if (accessToken && userId) return startSession({ accessToken, userId });
  expireSession();
  // The iOS keychain survives a reinstall and AsyncStorage does not, which leaves a token with no userId.
  if (accessToken) await tokenStore.clearToken();
}

/** Restores and stores the session, and receives sign-in links. Mount it once, above the navigator. */
export function useSessionLifecycle(): void {
  const { tokenStore, crashReporter } = useServices();
  const completeSignIn = useCompleteSignIn();
  useSessionNavigation();

  useEffect(() => {
    const restoration = restoreSession(tokenStore).catch(crashReporter.recordError);
    const handleLink = async (link: string | null) => {
      await restoration;
      if (link) await completeSignIn(link);
    };
    // The link launches the app when Android killed it during sign-in.
    void Linking.getInitialURL().then(handleLink);
    const subscription = Linking.addEventListener('url', ({ url }) => void handleLink(url));
    return () => subscription.remove();
  }, [tokenStore, crashReporter, completeSignIn]);

  useEffect(
    () =>
      useSessionStore.subscribe(({ accessToken }, previous) => {
        if (previous.status === 'restoring' || accessToken === previous.accessToken) return;
        const write = accessToken ? tokenStore.setToken(accessToken) : tokenStore.clearToken();
        write.catch(crashReporter.recordError);
      }),
    [tokenStore, crashReporter],
  );
}
