import { subDays } from 'date-fns';

import { listMediaPaths } from '../../domain/backup/backupDocument';
import { EMPTY_JOURNAL } from '../../domain/journal';
import { getMediaDirectory, getThumbnailMediaPath, resolveMediaPath } from '../../domain/mediaPaths';
import { listPhotos } from '../../domain/moment/momentQueries';
import { toCalendarDate } from '../../domain/time/calendar';
import type { DirectoryPath, FileInfo, FilePath, FileStore } from '../../types/adapters/fileStore';
import type { Photo } from '../../types/entities';
import type { Journal } from '../../types/journal';
import type { Dependencies } from '../dependencies';
import { readMomentDraft } from '../momentDrafts';
import { refreshSnapshot } from './snapshot';

export const EXPORT_DIRECTORY = 'temp/export';

const LAST_CLEAN_UP_DATE_KEY = 'lastCleanUpDate';
const CLEAN_UP_REQUEST_KEY = 'cleanUpRequested';
const MEDIA_DIRECTORY_PREFIX = EMPTY_JOURNAL.mediaDirectoryName;
const UNREFERENCED_MEDIA_RETENTION_DAYS = 30;
/** On Android, the app that receives a shared file may read it long after the share sheet closes. */
const TEMPORARY_FILE_RETENTION_DAYS = 1;

/** Clean-up deletes a directory with such a name unless the journal uses it. */
export function createMediaDirectoryName({ system }: Dependencies): string {
  return `${MEDIA_DIRECTORY_PREFIX}-${system.createId()}`;
}

/** Makes the next launch delete every media directory but the current one. Only for a confirmed import or erase. */
export function requestCleanUp({ storage }: Dependencies): Promise<void> {
  return storage.setItem(CLEAN_UP_REQUEST_KEY, 'true');
}

export function cancelCleanUpRequest({ storage }: Dependencies): Promise<void> {
  return storage.multiRemove([CLEAN_UP_REQUEST_KEY]);
}

/** The archive holds the whole journal, including whatever the user has deleted since the export. */
export function deleteExpiredExport({ files }: Dependencies, now: Date): Promise<void> {
  return deleteExpiredTemporaryFiles(files, EXPORT_DIRECTORY, now);
}

/**
 * Refreshes the snapshot and deletes the files that nothing needs. Never deletes a file written after `launchedAt`,
 * and does nothing unless the journal has loaded. Listing the media is slow, so it runs once a day unless requested.
 */
export async function cleanUpFiles(dependencies: Dependencies, launchedAt: Date): Promise<void> {
  const { files, storage, journalStore } = dependencies;
  if (!(await journalStore.getLatestJournal())) {
    return;
  }
  await deleteExpiredTemporaryFiles(files, 'temp', launchedAt);
  // An app that is killed in the foreground leaves an outdated snapshot, which refers to deleted records and files.
  await refreshSnapshot(dependencies);

  const today = toCalendarDate(launchedAt);
  const isRequested = (await storage.getItem(CLEAN_UP_REQUEST_KEY)) !== null;
  if (!isRequested && (await storage.getItem(LAST_CLEAN_UP_DATE_KEY)) === today) {
    return;
  }
  await deleteFiles(files, await listObsoleteMediaFiles(dependencies, launchedAt, isRequested));
  await storage.setItem(LAST_CLEAN_UP_DATE_KEY, today);
  if (isRequested) {
    await cancelCleanUpRequest(dependencies);
  }
}

async function deleteExpiredTemporaryFiles(files: FileStore, directoryPath: DirectoryPath, now: Date): Promise<void> {
  const temporaryFiles = await files.listFiles(directoryPath);
  await deleteFiles(files, filterModifiedBefore(temporaryFiles, subDays(now, TEMPORARY_FILE_RETENTION_DAYS)));
}

async function listObsoleteMediaFiles(
  dependencies: Dependencies,
  launchedAt: Date,
  isRequested: boolean,
): Promise<FileInfo[]> {
  const storedFiles = await dependencies.files.listFiles('data');
  // Read in this order, a photo that a save moves from the draft to the journal is in at least one of them.
  const draft = await readMomentDraft(dependencies);
  const { journal } = dependencies.journalStore.getState();

  const referencedPaths = collectReferencedPaths(journal, draft?.photos ?? []);
  const unreferencedFiles = storedFiles.filter(
    ({ path }) => path.startsWith(`data/${MEDIA_DIRECTORY_PREFIX}`) && !referencedPaths.has(path),
  );
  const retentionThreshold = subDays(launchedAt, UNREFERENCED_MEDIA_RETENTION_DAYS);
  const currentDirectory = `${getMediaDirectory(journal)}/`;
  const currentDirectoryFiles = unreferencedFiles.filter(({ path }) => path.startsWith(currentDirectory));
  const otherDirectoryFiles = unreferencedFiles.filter(({ path }) => !path.startsWith(currentDirectory));
  return [
    ...filterModifiedBefore(currentDirectoryFiles, retentionThreshold),
    ...filterModifiedBefore(otherDirectoryFiles, isRequested ? launchedAt : retentionThreshold),
  ];
}

function collectReferencedPaths(journal: Journal, draftPhotos: readonly Photo[]): Set<FilePath> {
  const photos = [...listPhotos(journal.months), ...draftPhotos];
  const mediaPaths = [...listMediaPaths({ ...journal, photos }), ...photos.map(getThumbnailMediaPath)];
  return new Set(mediaPaths.map((mediaPath) => resolveMediaPath(journal, mediaPath)));
}

function filterModifiedBefore(storedFiles: readonly FileInfo[], threshold: Date): FileInfo[] {
  return storedFiles.filter((file) => file.modifiedAtMs < threshold.getTime());
}

async function deleteFiles(files: FileStore, obsoleteFiles: readonly FileInfo[]): Promise<void> {
  for (const { path } of obsoleteFiles) {
    await files.deleteFile(path);
  }
}
