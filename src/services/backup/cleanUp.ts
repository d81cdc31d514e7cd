import { subDays } from 'date-fns';

import { listMediaPaths } from '../../domain/backup/backupDocument';
import { EMPTY_JOURNAL } from '../../domain/journal';
import { getThumbnailMediaPath, resolveMediaPath } from '../../domain/mediaPaths';
import { listPhotos } from '../../domain/moment/momentQueries';
import { toCalendarDate } from '../../domain/time/calendar';
import type { FileInfo, FilePath, FileStore } from '../../types/adapters/fileStore';
import type { Photo } from '../../types/entities';
import type { Journal } from '../../types/journal';
import type { Dependencies } from '../dependencies';
import { readMomentDraft } from '../momentDrafts';
import { refreshSnapshot } from './snapshot';

const LAST_CLEAN_UP_DATE_KEY = 'lastCleanUpDate';
const MEDIA_DIRECTORY_PREFIX = EMPTY_JOURNAL.mediaDirectoryName;
const UNREFERENCED_MEDIA_RETENTION_DAYS = 30;
/** On Android, the app that receives a shared file may read it long after the share sheet closes. */
const TEMPORARY_FILE_RETENTION_DAYS = 1;

/** Clean-up deletes a directory with such a name unless the journal uses it. */
export function createMediaDirectoryName({ system }: Dependencies): string {
  return `${MEDIA_DIRECTORY_PREFIX}-${system.createId()}`;
}

/** Makes the next launch clean up, even if this one already did. */
export function requestCleanUp({ storage }: Dependencies): Promise<void> {
  return storage.multiRemove([LAST_CLEAN_UP_DATE_KEY]);
}

/**
 * Deletes the files that nothing needs. Never deletes a file written after `launchedAt`, and does nothing
 * unless the journal has loaded. Runs at most once a day, because it lists every media file.
 */
export async function cleanUpFiles(dependencies: Dependencies, launchedAt: Date): Promise<void> {
  const { files, storage, journalStore } = dependencies;
  const today = toCalendarDate(launchedAt);
  if (journalStore.getState().status !== 'ready' || (await storage.getItem(LAST_CLEAN_UP_DATE_KEY)) === today) {
    return;
  }
  const temporaryFiles = await files.listFiles('temp');
  await deleteFiles(files, filterModifiedBefore(temporaryFiles, subDays(launchedAt, TEMPORARY_FILE_RETENTION_DAYS)));

  const obsoleteFiles = await listObsoleteMediaFiles(dependencies, launchedAt);
  if (obsoleteFiles.length > 0) {
    // An outdated snapshot may still refer to them.
    await refreshSnapshot(dependencies);
    await deleteFiles(files, obsoleteFiles);
  }
  await storage.setItem(LAST_CLEAN_UP_DATE_KEY, today);
}

async function listObsoleteMediaFiles(dependencies: Dependencies, launchedAt: Date): Promise<FileInfo[]> {
  const storedFiles = await dependencies.files.listFiles('data');
  // Read in this order, a photo that a save moves from the draft to the journal is in at least one of them.
  const draft = await readMomentDraft(dependencies);
  const { journal } = dependencies.journalStore.getState();

  const referencedPaths = collectReferencedPaths(journal, draft?.photos ?? []);
  const unreferencedFiles = storedFiles.filter(
    ({ path }) => path.startsWith(`data/${MEDIA_DIRECTORY_PREFIX}`) && !referencedPaths.has(path),
  );
  const currentDirectory = `data/${journal.mediaDirectoryName}/`;
  const currentDirectoryFiles = unreferencedFiles.filter(({ path }) => path.startsWith(currentDirectory));
  // Any other media directory is left over from an interrupted import or erase.
  const otherDirectoryFiles = unreferencedFiles.filter(({ path }) => !path.startsWith(currentDirectory));
  return [
    ...filterModifiedBefore(currentDirectoryFiles, subDays(launchedAt, UNREFERENCED_MEDIA_RETENTION_DAYS)),
    ...filterModifiedBefore(otherDirectoryFiles, launchedAt),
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
