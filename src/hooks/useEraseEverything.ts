import type { EraseButtonProps } from '../components/backup/EraseButton';
import { useDependencies } from '../contexts/DependenciesContext';
import { confirmJournalReplacement } from '../services/appLock';
import { eraseEverything } from '../services/backup/eraseEverything';
import { useAsyncAction } from './useAsyncAction';

/** Asks for confirmation, erases, then calls `onErased`. */
export function useEraseEverything(onErased?: () => void): EraseButtonProps {
  const dependencies = useDependencies();

  const [onErase, isErasing] = useAsyncAction('Couldn’t erase everything', async () => {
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

  return { isErasing, onErase };
}
