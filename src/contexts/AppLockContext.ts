import { createContext, useContext } from 'react';

export const AppLockContext = createContext(false);

/** Whether the lock screen hides the app. Open no `Modal` meanwhile: Android would show it above the lock screen. */
export function useIsAppLocked(): boolean {
  return useContext(AppLockContext);
}
