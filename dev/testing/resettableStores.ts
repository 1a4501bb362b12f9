import type * as Zustand from 'zustand';

type Store = Zustand.StoreApi<unknown> & {
  persist?: { getOptions(): { skipHydration?: boolean }; rehydrate(): Promise<void> };
};

const stores = new Set<Store>();

/** Returns the zustand module with a `create` that records each store, as zustand's guide advises. */
export function createZustandMock() {
  const zustand = jest.requireActual<typeof Zustand>('zustand');
  function createStore(initializer: Zustand.StateCreator<unknown>) {
    const store = zustand.create(initializer);
    stores.add(store);
    return store;
  }
  return {
    ...zustand,
    create: (initializer?: Zustand.StateCreator<unknown>) =>
      initializer ? createStore(initializer) : createStore,
  };
}

export function resetStores(): void {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}

/** Reads each persisted store from AsyncStorage, as importing its module does at startup. */
export async function rehydrateStores(): Promise<void> {
  for (const { persist } of stores) {
    if (persist && !persist.getOptions().skipHydration) await persist.rehydrate();
  }
}
