import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../services/types';

export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Subscribers see `state` only once it is stored, so a restart cannot undo what a screen has shown. */
  saveState: (state: State) => Promise<void>;
}

export async function createPersistedStore<State>(
  storage: KeyValueStore,
  key: string,
  defaultState: State,
): Promise<PersistedStore<State>> {
  const storedJson = await storage.getItem(key);
  const { setState, ...store } = createStore(() =>
    storedJson === null ? defaultState : (JSON.parse(storedJson) as State),
  );

  return {
    ...store,
    async saveState(state) {
      await storage.setItem(key, JSON.stringify(state));
      setState(state, true);
    },
  };
}
