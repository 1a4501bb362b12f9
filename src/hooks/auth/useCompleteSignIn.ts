import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getErrorMessage, isNetworkError } from '@/lib/api/errors';
import { getProfileQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { fetchSession, parseAuthorizationCode } from '@/lib/authorization';
import { i18n } from '@/lib/i18n';
import { showErrorToast } from '@/lib/toast';
import { useSessionStore } from '@/stores/session';
import { useSignInStore } from '@/stores/signIn';

/** Returns a function that signs in with the hosted page's return link, and ignores other links. */
export function useCompleteSignIn(): (link: string) => Promise<void> {
  const queryClient = useQueryClient();

  return useCallback(
    async (link) => {
      const { request } = useSignInStore.getState();
      const code = request && parseAuthorizationCode(link, request);
      if (!request || !code) return;
      // Android can deliver one link twice: as the browser's result and as a deep link.
      useSignInStore.setState({ request: null, isExchangingCode: true });
      try {
        const { accessToken, profile } = await fetchSession(code, request);
        useSessionStore.getState().startSession({ accessToken, userId: profile.id });
        queryClient.setQueryData(getProfileQueryKey(), profile);
      } catch (error) {
        const reason = isNetworkError(error) ? getErrorMessage(error) : i18n.t('auth:errors.retry');
        showErrorToast(i18n.t('auth:errors.exchange'), reason);
      } finally {
        useSignInStore.setState({ isExchangingCode: false });
      }
    },
    [queryClient],
  );
}
