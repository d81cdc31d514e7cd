import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockScreen } from './components/lock/LockScreen';
import { AppLockContext } from './contexts/AppLockContext';
import { DependenciesContext } from './contexts/DependenciesContext';
import { useAppLock } from './hooks/useAppLock';

/**
 * Mounts `children` after the first unlock. A later lock only hides them, so forms keep their state.
 * Mount it after the journal has loaded, because the journal holds `appLockEnabled`.
 */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const { status, wrappedDependencies, requestUnlock } = useAppLock();
  const isHidden = status !== 'unlocked';
  const [hasUnlocked, setHasUnlocked] = useState(!isHidden);
  if (!isHidden && !hasUnlocked) {
    setHasUnlocked(true);
  }

  return (
    <DependenciesContext value={wrappedDependencies}>
      <AppLockContext value={isHidden}>
        {/* Without `collapsable`, a change of `aria-hidden` would move the native screens to another parent view. */}
        <View aria-hidden={isHidden} collapsable={false} style={styles.content}>
          {hasUnlocked && children}
        </View>
        {isHidden && <LockScreen requiresAuthentication={status === 'locked'} onUnlock={requestUnlock} />}
      </AppLockContext>
    </DependenciesContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
