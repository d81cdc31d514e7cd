import { useSyncExternalStore } from 'react';

import { useIsAppLocked } from '../contexts/AppLockContext';
import type { NavigationRef, RouteParams } from '../types/navigation';

/** Routes that can hold unsaved input or a running task. */
const TASK_ROUTE_NAMES: readonly string[] = [
  'MomentEdit',
  'PersonEdit',
  'PersonMerge',
  'PlanEdit',
  'ReelCreate',
  'PosterCreate',
  'BackupExport',
  'BackupImport',
] satisfies (keyof RouteParams)[];

/** Whether the navigator is mounted with no form or task in its stack. */
export function isNavigatorIdle(navigationRef: NavigationRef): boolean {
  return (
    navigationRef.isReady() && !navigationRef.getRootState()?.routes.some(({ name }) => TASK_ROUTE_NAMES.includes(name))
  );
}

/** Whether the app may show a system prompt or change screens: it is unlocked and no form or task is open. */
export function useIsInterruptible(navigationRef: NavigationRef): boolean {
  const isAppLocked = useIsAppLocked();
  const isIdle = useSyncExternalStore(
    (onChange) => navigationRef.addListener('state', onChange),
    () => isNavigatorIdle(navigationRef),
  );
  return isIdle && !isAppLocked;
}
