import { useEffect } from 'react';

import { useDependencies } from '../contexts/DependenciesContext';
import { cleanUpFiles, deleteExpiredExport } from '../services/backup/cleanUp';
import { refreshSnapshot } from '../services/backup/snapshot';
import { useAppStateChange } from './useAppStateChange';

/** Lets the first screen and its thumbnails load first. */
const CLEAN_UP_DELAY_MS = 5000;

/**
 * Cleans up shortly after launch. Refreshes the snapshot and deletes an expired export on entering the background.
 * No failure is reported: the journal is unaffected, and the next run starts over.
 */
export function useJournalMaintenance(): void {
  const dependencies = useDependencies();

  useEffect(() => {
    const launchedAt = new Date();
    const timeoutId = setTimeout(() => Promise.allSettled([cleanUpFiles(dependencies, launchedAt)]), CLEAN_UP_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [dependencies]);

  useAppStateChange((status) => {
    if (status === 'background') {
      void Promise.allSettled([refreshSnapshot(dependencies), deleteExpiredExport(dependencies, new Date())]);
    }
  });
}
