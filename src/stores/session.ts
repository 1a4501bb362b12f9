import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  accessToken: string | null;
  /** The owner of the query cache and the favourites queue. It outlives an expired session. */
  userId: string | null;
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
      expireSession: () => set({ status: 'signedOut', accessToken: null }),
      endSession: () => set({ status: 'signedOut', accessToken: null, userId: null }),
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
