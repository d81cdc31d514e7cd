import { createStore, type StoreApi } from 'zustand';

/**
 * Creates a store that is mirrored in localStorage, so it survives a reload and stays equal in the dev panel's
 * window and the app's iframe. The stored JSON may hold any subset of `defaultState`.
 */
export function createSharedStore<State extends object>(storageKey: string, defaultState: State): StoreApi<State> {
  function readState(): State {
    return { ...defaultState, ...JSON.parse(localStorage.getItem(storageKey) ?? '{}') };
  }

  const store = createStore(readState);
  window.addEventListener('storage', (event) => {
    if (event.key === storageKey) {
      store.setState(readState());
    }
  });

  function writeState(update: Partial<State> | ((state: State) => Partial<State>)): void {
    store.setState(update);
    localStorage.setItem(storageKey, JSON.stringify(store.getState()));
  }

  return { ...store, setState: writeState };
}
