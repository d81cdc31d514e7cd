import { createContext, useContext } from 'react';

export const AppLockContext = createContext(false);

/** While it is `true`, open no screen or modal: the system would present it above the lock screen. */
export function useIsAppLocked(): boolean {
  return useContext(AppLockContext);
}
