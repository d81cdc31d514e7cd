import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface AlertPermission {
  /** `undetermined` only while an alert needs the permission. `undefined` when there is nothing to tell the user. */
  problem: 'denied' | 'undetermined' | undefined;
  /** True from a refusal until the app next goes to the background. */
  isRefusalRecent: boolean;
  requestPermission: () => void;
}

export const AlertPermissionContext = createContext<AlertPermission | undefined>(undefined);

export function useAlertPermission(): AlertPermission {
  return useRequiredContext(AlertPermissionContext, 'AlertPermissionContext');
}
