import { backupDocumentSchema, toBackupDocument, toJournal } from '../../domain/backup/backupDocument';
import { memoizeByReference } from '../../domain/memoize';
import { createTaskQueue, type EnqueueTask } from '../../domain/taskQueue';
import { toTimestamp } from '../../domain/time/timestamps';
import type { JournalStore } from '../../stores/journalStore';
import type { FilePath, FileStore } from '../../types/adapters/fileStore';
import type { Journal } from '../../types/journal';
import type { Timestamp } from '../../types/time';
import type { Dependencies } from '../dependencies';

export const SNAPSHOT_DIRECTORY = 'data/snapshots';

/** A file gets its final name, `<mediaDirectoryName>.<revisionId>.json`, only once it is complete. */
const PARTIAL_SNAPSHOT_PATH = `${SNAPSHOT_DIRECTORY}/partial`;

export interface Snapshot {
  journal: Journal;
  savedAt: Timestamp;
}

/** Serialises writes and deletions, so that a refresh in progress cannot outlast an import or an erase. */
const getSnapshotQueue = memoizeByReference<JournalStore, EnqueueTask>(createTaskQueue);

export async function hasSnapshot({ files }: Dependencies): Promise<boolean> {
  const snapshotPaths = await listSnapshotPaths(files);
  return snapshotPaths.length > 0;
}

/** Returns the newest snapshot that is readable. Never rejects. */
export async function readSnapshot({ files }: Dependencies): Promise<Snapshot | undefined> {
  const snapshotPaths = await listSnapshotPaths(files).catch(() => []);
  const results = await Promise.allSettled(snapshotPaths.map((path) => readSnapshotFile(files, path)));
  return results.find((result) => result.status === 'fulfilled')?.value;
}

/** Writes a snapshot of the current revision unless one exists, and only then deletes the older ones. */
export function refreshSnapshot({ files, journalStore }: Dependencies): Promise<void> {
  const enqueueTask = getSnapshotQueue(journalStore);
  return enqueueTask(async () => {
    const revision = await journalStore.getLatestRevision();
    if (!revision) {
      return;
    }
    const { id: revisionId, journal } = revision;
    const currentPath: FilePath = `${SNAPSHOT_DIRECTORY}/${journal.mediaDirectoryName}.${revisionId}.json`;
    const existingPaths = await listSnapshotPaths(files);
    if (!existingPaths.includes(currentPath)) {
      await files.writeFile(PARTIAL_SNAPSHOT_PATH, JSON.stringify(toBackupDocument(journal, toTimestamp(new Date()))));
      await files.moveFile(PARTIAL_SNAPSHOT_PATH, currentPath);
    }
    await Promise.all(existingPaths.filter((path) => path !== currentPath).map((path) => files.deleteFile(path)));
  });
}

export function deleteSnapshots({ files, journalStore }: Dependencies): Promise<void> {
  const enqueueTask = getSnapshotQueue(journalStore);
  return enqueueTask(() => files.deleteDirectory(SNAPSHOT_DIRECTORY));
}

/** Newest first. There is more than one only after an interrupted refresh. */
async function listSnapshotPaths(files: FileStore): Promise<FilePath[]> {
  const storedFiles = await files.listFiles(SNAPSHOT_DIRECTORY);
  return storedFiles
    .filter((file) => file.path !== PARTIAL_SNAPSHOT_PATH)
    .sort((first, second) => second.modifiedAtMs - first.modifiedAtMs)
    .map((file) => file.path);
}

/** Does not check references: a journal that the app could open must also be restorable. */
async function readSnapshotFile(files: FileStore, path: FilePath): Promise<Snapshot> {
  const mediaDirectoryName = path.slice(SNAPSHOT_DIRECTORY.length + 1, path.indexOf('.'));
  const backup = backupDocumentSchema.parse(JSON.parse(await files.readText(path)));
  return { journal: toJournal(backup, mediaDirectoryName), savedAt: backup.exportedAt };
}
