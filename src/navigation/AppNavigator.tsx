import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ToastProvider } from '../components/common/ToastProvider';
import { AlertPermissionContext } from '../contexts/AlertPermissionContext';
import { useIsAppLocked } from '../contexts/AppLockContext';
import { useTheme } from '../contexts/ThemeContext';
import { useAlertSync } from '../hooks/useAlertSync';
import { useJournalMaintenance } from '../hooks/useJournalMaintenance';
import type { RouteParams } from '../types/navigation';
import { RootStack } from './RootStack';
import { useDraftRestoration } from './useDraftRestoration';
import { useIsInterruptible } from './useIsInterruptible';
import { useNotificationRouting } from './useNotificationRouting';

/** Mounted once the journal has loaded. */
export function AppNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);
  const isAppLocked = useIsAppLocked();
  const isInterruptible = useIsInterruptible(navigationRef);
  useDraftRestoration(navigationRef, isReady && !isAppLocked);
  useNotificationRouting(navigationRef, isInterruptible);
  useJournalMaintenance();
  const alertPermission = useAlertSync(isInterruptible);

  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={() => setIsReady(true)}>
      <AlertPermissionContext value={alertPermission}>
        <ToastProvider isHidden={!isInterruptible}>
          <RootStack />
        </ToastProvider>
      </AlertPermissionContext>
    </NavigationContainer>
  );
}
