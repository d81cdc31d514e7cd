import { toJournal } from '../../domain/backup/backupDocument';
import { recordBackup } from '../../domain/backup/backupReminder';
import { sumByteCounts } from '../../domain/byteCounts';
import { updateSettings } from '../../domain/journal';
import { getMediaDirectory, resolveMediaPath } from '../../domain/mediaPaths';
import type { FileStore } from '../../types/adapters/fileStore';
import type { Journal } from '../../types/journal';
import type { TaskOptions } from '../../types/task';
import type { Dependencies } from '../dependencies';
import { assertFreeSpace } from '../freeSpace';
import { deleteMomentDraft } from '../momentDrafts';
import { visitArchiveEntries } from './archiveReader';
import { cancelCleanUpRequest, createMediaDirectoryName, requestCleanUp } from './cleanUp';
import type { InspectedBackup } from './inspectBackup';
import { createProgressTracker } from './progressTracker';
import { readSnapshot, refreshSnapshot } from './snapshot';

/** The records are written once to storage and once to the snapshot. */
const DOCUMENT_COPY_COUNT = 2;

/**
 * Extracts the archive into a new media directory, then switches to it in one commit.
 * Until that commit, a failure, an abort or a killed process leaves the current journal whole.
 */
export async function importBackup(
  dependencies: Dependencies,
  inspectedBackup: InspectedBackup,
  options: TaskOptions,
): Promise<void> {
  const { files, journalStore } = dependencies;
  const { backup, mediaEntries, documentByteCount } = inspectedBackup;
  assertFreeSpace(dependencies, sumByteCounts(mediaEntries) + DOCUMENT_COPY_COUNT * documentByteCount);

  const previousJournal = await getPreviousJournal(dependencies);
  const importedJournal = recordBackup(toJournal(backup, createMediaDirectoryName(dependencies)), backup.exportedAt);
  const journal = updateSettings(importedJournal, { appLockEnabled: previousJournal.settings.appLockEnabled });

  await requestCleanUp(dependencies);
  try {
    await extractMediaFiles(files, inspectedBackup, journal, options);
  } catch (error) {
    await files.deleteDirectory(getMediaDirectory(journal));
    await cancelCleanUpRequest(dependencies);
    throw error;
  }
  // A rejected commit may still have reached the disk, so both directories stay until the next launch's clean-up.
  await journalStore.replaceJournal(journal);
  // The import is complete. Clean-up deletes whatever cannot be deleted now.
  await Promise.allSettled([deleteMomentDraft(dependencies), deleteMediaDirectory(dependencies, previousJournal)]);
}

/** On the recovery screen the store is empty, and only the snapshot knows the device's settings and directory. */
async function getPreviousJournal(dependencies: Dependencies): Promise<Journal> {
  const { status, journal } = dependencies.journalStore.getState();
  const snapshot = status === 'ready' ? undefined : await readSnapshot(dependencies);
  return snapshot?.journal ?? journal;
}

async function extractMediaFiles(
  files: FileStore,
  { archivePath, mediaEntries, totalByteCount }: InspectedBackup,
  journal: Journal,
  options: TaskOptions,
): Promise<void> {
  const mediaPathsByEntryName = new Map(mediaEntries.map((entry) => [entry.entryName, entry.mediaPath]));
  const trackProgress = createProgressTracker(totalByteCount, options);

  await visitArchiveEntries(files, archivePath, async (entry) => {
    const mediaPath = mediaPathsByEntryName.get(entry.name);
    if (mediaPath === undefined) {
      // Read only for its CRC. It could be a photo whose name is damaged.
      await entry.readChunks((chunk) => trackProgress(chunk.length));
      return;
    }
    const targetFile = await files.openWriter(resolveMediaPath(journal, mediaPath));
    try {
      await entry.readChunks(async (chunk) => {
        await targetFile.writeBytes(chunk);
        await trackProgress(chunk.length);
      });
    } finally {
      await targetFile.close();
    }
  });
}

async function deleteMediaDirectory(dependencies: Dependencies, journal: Journal): Promise<void> {
  // The snapshot refers to the directory until it is refreshed.
  await refreshSnapshot(dependencies);
  await dependencies.files.deleteDirectory(getMediaDirectory(journal));
}
