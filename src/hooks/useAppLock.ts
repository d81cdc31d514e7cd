import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useStore } from 'zustand';

import { useDependencies } from '../contexts/DependenciesContext';
import { applyAppState, getLockStatus, type LockStatus } from '../domain/appLock';
import { unlockApp } from '../services/appLock';
import { wrapAdaptersForLock } from '../services/appLockAdapters';
import type { Dependencies } from '../services/dependencies';
import { createLockStore } from '../stores/lockStore';
import { useAppStateChange } from './useAppStateChange';
import { useSettings } from './useSettings';

interface AppLock {
  status: LockStatus;
  /** The dependencies for everything behind the lock. */
  wrappedDependencies: Dependencies;
  requestUnlock: () => void;
}

/** Owns the lock's state. Only `AppLockGate` calls it. */
export function useAppLock(): AppLock {
  const dependencies = useDependencies();
  const [{ appLockEnabled }] = useSettings();
  const [lockStore] = useState(createLockStore);
  const [wrappedDependencies] = useState(() => wrapAdaptersForLock(dependencies, lockStore));
  const status = useStore(lockStore, (state) => getLockStatus(state, appLockEnabled));

  function requestUnlock(): void {
    // A prompt that rejects leaves the lock screen up, and its button tries again.
    void Promise.allSettled([unlockApp(wrappedDependencies)]);
  }

  function handleAppState(appState: AppStateStatus): void {
    lockStore.setState((state) => applyAppState(state, appState, Date.now()));
    if (appLockEnabled && appState === 'active' && lockStore.getState().isPromptDue) {
      requestUnlock();
    }
  }

  const handleInitialAppState = useEffectEvent(() => handleAppState(AppState.currentState));
  useEffect(() => handleInitialAppState(), []);
  useAppStateChange(handleAppState);
  useAppSwitcherProtection(appLockEnabled);

  return { status, wrappedDependencies, requestUnlock };
}

function useAppSwitcherProtection(isEnabled: boolean): void {
  const { deviceAuthentication } = useDependencies();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    void deviceAuthentication.setAppSwitcherProtection(true);
    // Rejects when Android has destroyed the activity, whose window then needs no reset.
    return () => void Promise.allSettled([deviceAuthentication.setAppSwitcherProtection(false)]);
  }, [deviceAuthentication, isEnabled]);
}
