import { createStore, type StoreApi } from 'zustand/vanilla';

import { INITIAL_LOCK_STATE, type LockState } from '../domain/appLock';

export type LockStore = StoreApi<LockState>;

/** Never persisted, so every launch starts unauthenticated. */
export function createLockStore(): LockStore {
  return createStore(() => INITIAL_LOCK_STATE);
}
