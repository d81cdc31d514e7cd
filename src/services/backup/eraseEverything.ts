import { EMPTY_JOURNAL } from '../../domain/journal';
import { CURRENT_REVISION_KEY, isRevisionKey } from '../../stores/storageFormat';
import { DisplayableError } from '../../types/errors';
import type { Dependencies } from '../dependencies';
import { createMediaDirectoryName, requestCleanUp } from './cleanUp';
import { deleteSnapshots } from './snapshot';

/**
 * Deletes the journal, its settings, the draft, the delivered alerts, the snapshot and every file.
 * The next `syncAlerts` cancels the pending alerts.
 */
export async function eraseEverything(dependencies: Dependencies): Promise<void> {
  const { files, notifications, storage, journalStore } = dependencies;
  const storedKeys = await storage.getAllKeys();
  const auxiliaryKeys = storedKeys.filter((key) => key !== CURRENT_REVISION_KEY && !isRevisionKey(key));
  if (auxiliaryKeys.length > 0) {
    await storage.multiRemove(auxiliaryKeys);
  }
  await requestCleanUp(dependencies);
  // With a new directory name, the next launch's clean-up completes an erase that is interrupted after this commit.
  await journalStore.replaceJournal({ ...EMPTY_JOURNAL, mediaDirectoryName: createMediaDirectoryName(dependencies) });
  // Delivered alerts name people. A failure is not reported, because the user can see and dismiss them.
  await Promise.allSettled([notifications.dismissDeliveredAlerts()]);
  try {
    await deleteSnapshots(dependencies);
    await files.deleteDirectory('data');
    await files.deleteDirectory('temp');
  } catch (cause) {
    throw new DisplayableError('Your journal is erased, but some files remain. Erase again to remove them.', { cause });
  }
}
