import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  accessToken: string | null;
  /** The owner of the query cache and the favourites queue. It outlives an expired session. */
  userId: string | null;
  /** False on first launch, and again when a session expires, so that Welcome offers sign-in. */
  hasSeenWelcome: boolean;
  startSession(session: { accessToken: string; userId: string }): void;
  /** Signs out and keeps `userId`, so that the same user finds their queued changes again. */
  expireSession(): void;
  /** Signs out and discards the user's data on this device. */
  endSession(): void;
  markWelcomeSeen(): void;
}

export const useSessionStore = create<SessionState>()(
  persist(
    (set) => ({
      status: 'restoring',
      accessToken: null,
      userId: null,
      hasSeenWelcome: false,
      startSession: (session) => set({ ...session, status: 'signedIn', hasSeenWelcome: true }),
      expireSession: () =>
        set(({ status, hasSeenWelcome }) => ({
          status: 'signedOut',
          accessToken: null,
          hasSeenWelcome: hasSeenWelcome && status !== 'signedIn',
        })),
      endSession: () =>
        set({ status: 'signedOut', accessToken: null, userId: null, hasSeenWelcome: true }),
      markWelcomeSeen: () => set({ hasSeenWelcome: true }),
    }),
    {
      name: 'fernfork.session',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ userId, hasSeenWelcome }) => ({ userId, hasSeenWelcome }),
      // useSessionLifecycle rehydrates the store before it reads the token.
      skipHydration: true,
    },
  ),
);

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.status === 'signedIn');
}

export function useHasSessionExpired(): boolean {
  return useSessionStore((state) => state.status === 'signedOut' && state.userId !== null);
}
