import { useEffect, useRef } from 'react';

import { useDependencies } from '../contexts/DependenciesContext';
import { readMomentDraft } from '../services/momentDrafts';
import type { NavigationRef } from '../types/navigation';

/** Reopens the moment form that was open when the app was killed, the first time that `canNavigate` is true. */
export function useDraftRestoration(navigationRef: NavigationRef, canNavigate: boolean): void {
  const dependencies = useDependencies();
  const hasRunRef = useRef(false);

  useEffect(() => {
    if (!canNavigate || hasRunRef.current) {
      return;
    }
    hasRunRef.current = true;
    readMomentDraft(dependencies).then(
      (restoredDraft) => restoredDraft && navigationRef.navigate('MomentEdit', { restoredDraft }),
      // An unreadable draft stays in storage for the next launch.
      () => {},
    );
  }, [dependencies, navigationRef, canNavigate]);
}
