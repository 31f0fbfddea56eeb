import {
  createJSONStorage,
  persist,
  type PersistOptions,
} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';
import type {Storage} from '../device/Device';

interface PersistedStoreOptions<State> extends Pick<
  PersistOptions<State, Partial<State>>,
  'migrate' | 'partialize'
> {
  /** The storage key. */
  name: string;
  /** A released shape changes only with a new version and a tested `migrate`. */
  version: number;
  initialState: State;
}

/** The store's `setState` returns a promise that settles when the value is stored. */
export async function loadPersistedStore<State>(
  storage: Storage,
  {initialState, ...options}: PersistedStoreOptions<State>,
) {
  let loadError: unknown;
  const store = createStore<State>()(
    persist<State, [], [], Partial<State>>(() => initialState, {
      ...options,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      onRehydrateStorage: () => (_state, error) => {
        loadError = error;
      },
    }),
  );
  await store.persist.rehydrate();
  // After a failed read, the next write would overwrite intact data. Only a
  // value that can never be parsed is given up.
  if (loadError && !(loadError instanceof SyntaxError)) {
    throw loadError;
  }
  return store;
}
