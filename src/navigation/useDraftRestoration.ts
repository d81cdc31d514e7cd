import { StackActions } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useDependencies } from '../contexts/DependenciesContext';
import { readRestorableDraft } from '../services/moments';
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
    readRestorableDraft(dependencies).then(
      // `navigate` would only change the params of a form that the user opened meanwhile, and the draft would be lost.
      (restoredDraft) => restoredDraft && navigationRef.dispatch(StackActions.push('MomentEdit', { restoredDraft })),
      // An unreadable draft stays in storage for the next launch.
      () => {},
    );
  }, [dependencies, navigationRef, canNavigate]);
}
