import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { VenueSort } from '@/lib/api/generated';
import {
  DEFAULT_RADIUS_KM,
  WIDE_RADIUS_KM,
  type NamedArea,
  type SearchArea,
  type VenueFilters,
  type VenueSearch,
} from '@/lib/venueSearch';

import { useSessionStore } from './session';

interface DiscoverState extends VenueSearch {
  /** Null selects the device's position, or else the home postcode. */
  chosenArea: NamedArea | null;
  /** The area of the most recent results, which are in the offline cache. */
  lastLoadedArea: SearchArea | null;
  view: 'list' | 'map';
  setView(view: 'list' | 'map'): void;
  chooseArea(area: NamedArea | null): void;
  setLastLoadedArea(area: SearchArea | null): void;
  widenRadius(): void;
  setSort(sort: VenueSort): void;
  updateFilters(filters: VenueFilters): void;
  setNameQuery(nameQuery: string): void;
  clearFilters(): void;
}

export const useDiscoverStore = create<DiscoverState>()(
  persist(
    (set) => ({
      chosenArea: null,
      lastLoadedArea: null,
      radiusKm: DEFAULT_RADIUS_KM,
      sort: 'distance',
      filters: {},
      nameQuery: '',
      view: 'list',
      setView: (view) => set({ view }),
      chooseArea: (chosenArea) => set({ chosenArea, radiusKm: DEFAULT_RADIUS_KM }),
      setLastLoadedArea: (lastLoadedArea) => set({ lastLoadedArea }),
      widenRadius: () => set({ radiusKm: WIDE_RADIUS_KM }),
      setSort: (sort) => set({ sort }),
      updateFilters: (filters) => set((state) => ({ filters: { ...state.filters, ...filters } })),
      setNameQuery: (nameQuery) => set({ nameQuery }),
      clearFilters: () => set({ filters: {}, nameQuery: '' }),
    }),
    {
      name: 'fernfork.discover',
      storage: createJSONStorage(() => AsyncStorage),
      // These values form the query key, so restoring them finds the cached results after a restart.
      partialize: ({ chosenArea, lastLoadedArea, radiusKm, sort, filters }) => ({
        chosenArea,
        lastLoadedArea,
        radiusKm,
        sort,
        filters,
      }),
    },
  ),
);

// The last area can be the previous user's home postcode.
useSessionStore.subscribe(({ userId }, { userId: previousUserId }) => {
  if (previousUserId !== null && userId !== previousUserId) {
    useDiscoverStore.getState().setLastLoadedArea(null);
  }
});
