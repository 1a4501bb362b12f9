import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { VenueSummary } from '@/lib/api/generated';
import type { FavouriteChange } from '@/lib/favouriteChanges';

import { useSessionStore } from './session';

interface PendingFavouritesState {
  userId: string | null;
  /** The latest toggle of each venue, oldest first. */
  changes: FavouriteChange[];
  hasSendFailed: boolean;
  queueChange(venue: VenueSummary, isFavourite: boolean): void;
  /** Removes `change`, and keeps a later toggle of the same venue. */
  removeChange(change: FavouriteChange): void;
  setHasSendFailed(hasSendFailed: boolean): void;
}

const NO_CHANGES: FavouriteChange[] = [];

/** Selects the current user's changes. */
export function selectChanges({ userId, changes }: PendingFavouritesState): FavouriteChange[] {
  return userId === useSessionStore.getState().userId ? changes : NO_CHANGES;
}

export const usePendingFavouritesStore = create<PendingFavouritesState>()(
  persist(
    (set) => ({
      userId: null,
      changes: NO_CHANGES,
      hasSendFailed: false,
      queueChange: (venue, isFavourite) =>
        set((state) => ({
          userId: useSessionStore.getState().userId,
          changes: [
            ...selectChanges(state).filter((change) => change.venue.id !== venue.id),
            { venue, isFavourite, createdAt: new Date().toISOString() },
          ],
        })),
      removeChange: (change) =>
        set(({ changes }) => ({ changes: changes.filter((other) => other !== change) })),
      setHasSendFailed: (hasSendFailed) => set({ hasSendFailed }),
    }),
    {
      name: 'fernfork.pendingFavourites',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ userId, changes }) => ({ userId, changes }),
    },
  ),
);

useSessionStore.subscribe(({ userId }, { userId: previousUserId }) => {
  if (previousUserId !== null && userId !== previousUserId) {
    usePendingFavouritesStore.setState({ userId: null, changes: NO_CHANGES });
  }
});
