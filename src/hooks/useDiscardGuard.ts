import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDependencies } from '../contexts/DependenciesContext';

/**
 * Asks before a form with changes closes, whether by a button, a swipe or Android's back button.
 * Returns a function that switches the question off; call it after a save, before navigating.
 */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const { dialogs } = useDependencies();
  const isExitAllowedRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: 'Discard your changes?',
      message: 'They haven’t been saved yet.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isExitAllowedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    const isConfirmed = await confirmDiscard();
    // A running save can close the form while the dialog is open. The action would then close the screen beneath.
    if (isConfirmed && !isExitAllowedRef.current) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return function allowExit() {
    isExitAllowedRef.current = true;
  };
}
