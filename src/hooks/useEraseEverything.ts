import { useDependencies } from '../contexts/DependenciesContext';
import { confirmJournalReplacement } from '../services/appLock';
import { eraseEverything } from '../services/backup/eraseEverything';
import { useAsyncAction } from './useAsyncAction';

/** Returns a function that asks for confirmation, erases and calls `onErased`, and whether it is running. */
export function useEraseEverything(onErased?: () => void): [() => void, boolean] {
  const dependencies = useDependencies();

  return useAsyncAction('Couldn’t erase everything', async () => {
    const isConfirmed = await confirmJournalReplacement(dependencies, {
      title: 'Erase everything?',
      message:
        'Every moment, person, photo and reel in Fondly will be deleted from this phone. Only a backup you exported can bring them back.',
      confirmLabel: 'Erase',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) {
      await eraseEverything(dependencies);
      onErased?.();
    }
  });
}
