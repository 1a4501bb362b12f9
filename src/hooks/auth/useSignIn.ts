import { onlineManager } from '@tanstack/react-query';
import { useCallback } from 'react';

import { createAuthorizationRequest } from '@/lib/authorization';
import { i18n } from '@/lib/i18n';
import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/services/ServicesContext';
import { isSignInBusy, useSignInStore } from '@/stores/signIn';

import { useCompleteSignIn } from './useCompleteSignIn';

/** Returns a function that opens the hosted sign-in page. `pendingAction` runs after sign-in. */
export function useSignIn(): (pendingAction?: () => void) => Promise<void> {
  const { authBrowser } = useServices();
  const completeSignIn = useCompleteSignIn();

  return useCallback(
    async (pendingAction) => {
      if (isSignInBusy(useSignInStore.getState())) return;
      if (!onlineManager.isOnline()) {
        showErrorToast(i18n.t('auth:errors.offline'));
        return;
      }
      useSignInStore.setState({ isBrowserOpen: true, pendingAction: pendingAction ?? null });
      try {
        const request = await createAuthorizationRequest(authBrowser.createRedirectUri('sign-in'));
        useSignInStore.setState({ request });
        const link = await authBrowser.openAuthSession(request.url, request.redirectUri);
        // Without a link the request is kept: Android can report a dismissal and then deliver the link.
        if (link) await completeSignIn(link);
      } catch {
        showErrorToast(i18n.t('auth:errors.browser'), i18n.t('auth:errors.browserHint'));
      } finally {
        useSignInStore.setState({ isBrowserOpen: false });
      }
    },
    [authBrowser, completeSignIn],
  );
}

export function useIsSigningIn(): boolean {
  return useSignInStore(isSignInBusy);
}
