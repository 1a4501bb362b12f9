import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { AuthorizationRequest } from '@/lib/authorization';

interface SignInState {
  /** Persisted, because Android can kill the app while the browser or the mail app is in front. */
  request: AuthorizationRequest | null;
  /** What the user tapped while signed out. It runs once sign-in and profile setup are finished. */
  pendingAction: (() => void) | null;
  isBrowserOpen: boolean;
  isExchangingCode: boolean;
}

/** The sign-in that is in progress. */
export const useSignInStore = create<SignInState>()(
  persist(
    (): SignInState => ({
      request: null,
      pendingAction: null,
      isBrowserOpen: false,
      isExchangingCode: false,
    }),
    {
      name: 'fernfork.signIn',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ request }) => ({ request }),
      // useSessionLifecycle rehydrates the store before it reads the launch link.
      skipHydration: true,
    },
  ),
);

export function isSignInBusy(state: SignInState): boolean {
  return state.isBrowserOpen || state.isExchangingCode;
}
