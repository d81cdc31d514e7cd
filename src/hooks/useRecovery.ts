import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Recovery } from '../components/backup/RecoveryOptions';
import { useDependencies } from '../contexts/DependenciesContext';
import { listMoments } from '../domain/moment/momentQueries';
import { confirmJournalReplacement } from '../services/appLock';
import { readSnapshot, type Snapshot } from '../services/backup/snapshot';
import { openJournal } from '../services/openJournal';
import { DisplayableError } from '../types/errors';
import { useAsyncAction } from './useAsyncAction';
import { useEraseEverything } from './useEraseEverything';

/** Supplies `RecoveryOptions`. The app leaves the recovery screen by itself once the store is ready. */
export function useRecovery(): Recovery {
  const dependencies = useDependencies();
  const { journalStore } = dependencies;
  const isUpdateRequired = useStore(journalStore, (state) => state.status === 'newerVersion');
  const [snapshot, setSnapshot] = useState<Snapshot>();
  const [isReadingSnapshot, setIsReadingSnapshot] = useState(true);
  const [onErase, isErasing] = useEraseEverything();

  useEffect(() => {
    void readSnapshot(dependencies).then((storedSnapshot) => {
      setSnapshot(storedSnapshot);
      setIsReadingSnapshot(false);
    });
  }, [dependencies]);

  const [onRetry, isRetrying] = useAsyncAction('It still won’t open', async () => {
    await openJournal(dependencies);
    if (journalStore.getState().status !== 'ready') {
      setSnapshot(await readSnapshot(dependencies));
      throw new DisplayableError(
        isUpdateRequired
          ? 'Install the latest version of Fondly.'
          : 'Nothing has changed. Restarting your phone may help.',
      );
    }
  });

  const [onRestore, isRestoring] = useAsyncAction('Couldn’t restore the safety copy', async () => {
    const isConfirmed = await confirmJournalReplacement(dependencies, {
      title: 'Restore the safety copy?',
      message: 'Your journal goes back to how it was when this copy was made.',
      confirmLabel: 'Restore',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed && snapshot) {
      await journalStore.replaceJournal(snapshot.journal);
    }
  });

  return {
    isUpdateRequired,
    snapshot: snapshot && { savedAt: snapshot.savedAt, momentCount: listMoments(snapshot.journal.months).length },
    isBusy: isReadingSnapshot || isRetrying || isRestoring || isErasing,
    onRetry,
    onRestore,
    onErase,
  };
}
