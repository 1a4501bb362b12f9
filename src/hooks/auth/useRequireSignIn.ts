import { useCallback } from 'react';

import { useSessionStore } from '@/stores/session';

import { useSignIn } from './useSignIn';

/** Returns a stable function that runs `action` at once, or after sign-in when signed out. */
export function useRequireSignIn(): (action: () => void) => void {
  const signIn = useSignIn();

  return useCallback(
    (action) => {
      if (useSessionStore.getState().status === 'signedIn') action();
      else void signIn(action);
    },
    [signIn],
  );
}
