import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppLockGate } from './AppLockGate';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { DependenciesContext, useDependencies } from './contexts/DependenciesContext';
import { useTheme } from './contexts/ThemeContext';
import { AppNavigator } from './navigation/AppNavigator';
import { RecoveryScreen } from './screens/RecoveryScreen';
import { createDependencies } from './services/dependencies';
import { openJournal } from './services/openJournal';
import { FONT_ASSETS } from './theme/fontAssets';
import type { Adapters } from './types/adapters/adapters';

void SplashScreen.preventAutoHideAsync();

export function App({ adapters }: { adapters: Adapters }): ReactNode {
  const [dependencies] = useState(() => createDependencies(adapters));

  useEffect(() => {
    void openJournal(dependencies);
  }, [dependencies]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DependenciesContext value={dependencies}>
            <AppProviders>
              <AppContent />
            </AppProviders>
          </DependenciesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen up until the fonts and the journal have loaded or failed. */
function AppContent(): ReactNode {
  const { isDark } = useTheme();
  const status = useStore(useDependencies().journalStore, (state) => state.status);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) {
      SplashScreen.hide();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {/* The key resets the gate after a recovery, so that a locked journal starts locked, as it does at launch. */}
      <AppLockGate key={status === 'ready' ? 'journal' : 'recovery'}>
        <ErrorBoundary>{status === 'ready' ? <AppNavigator /> : <RecoveryScreen />}</ErrorBoundary>
      </AppLockGate>
    </>
  );
}
