import { DOCUMENT_FILE_NAME, listMediaPaths, type BackupDocument } from '../../domain/backup/backupDocument';
import { BackupError } from '../../domain/backup/backupError';
import { assertDocumentSize, assertEntryCount, assertEntrySize } from '../../domain/backup/backupLimits';
import { parseBackupDocument } from '../../domain/backup/documentParsing';
import { yieldToEventLoop } from '../../domain/batches';
import type { FilePath, FileStore } from '../../types/adapters/fileStore';
import type { TaskOptions } from '../../types/task';
import type { Dependencies } from '../dependencies';
import { visitArchiveEntries, type ArchiveEntry } from './archiveReader';
import { createCheckpoint, createProgressTracker, type TrackProgress } from './progressTracker';

/** A fixed path, so that the next import reclaims the space of a copy that a killed app left behind. */
const PICKED_ARCHIVE_PATH = 'temp/import/backup.zip';

export interface InspectedBackup {
  archivePath: FilePath;
  backup: BackupDocument;
  documentByteCount: number;
  /** The uncompressed size of all entries. */
  totalByteCount: number;
  /** The archive entries that a record refers to. No other entry is ever extracted. */
  mediaEntries: { entryName: string; mediaPath: string; byteCount: number }[];
  /** Files that a record refers to and that are not in the archive. */
  missingFileCount: number;
}

interface ArchiveIndex {
  byteCountsByEntryName: Map<string, number>;
  documentEntry?: { name: string; bytes: Uint8Array };
}

/** Returns a copy of the file that the user picks, or `undefined` when they cancel. */
export async function pickArchive(dependencies: Dependencies): Promise<FilePath | undefined> {
  await deletePickedArchive(dependencies);
  const pickedPath = await dependencies.documentPicker.pickDocument();
  if (!pickedPath) {
    return undefined;
  }
  await dependencies.files.moveFile(pickedPath, PICKED_ARCHIVE_PATH);
  return PICKED_ARCHIVE_PATH;
}

/** Never rejects: clean-up removes a copy that remains. */
export async function deletePickedArchive({ files }: Dependencies): Promise<void> {
  await Promise.allSettled([files.deleteFile(PICKED_ARCHIVE_PATH)]);
}

/** Validates the archive's structure, limits and `data.json`, and writes nothing. Extraction checks the other CRCs. */
export async function inspectBackup(
  { files }: Dependencies,
  archivePath: FilePath,
  options: TaskOptions,
): Promise<InspectedBackup> {
  const { byteCountsByEntryName, documentEntry } = await indexArchive(files, archivePath, options);
  if (!documentEntry) {
    throw new BackupError('noDocument');
  }
  await yieldToEventLoop();
  const backup = await parseBackupDocument(documentEntry.bytes, createCheckpoint(options.signal));

  // A backup that was unzipped and zipped again has an enclosing directory.
  const directoryPrefix = documentEntry.name.slice(0, -DOCUMENT_FILE_NAME.length);
  const mediaPaths = listMediaPaths(backup);
  const mediaEntries = mediaPaths.flatMap((mediaPath) => {
    const entryName = directoryPrefix + mediaPath;
    const byteCount = byteCountsByEntryName.get(entryName);
    return byteCount === undefined ? [] : { entryName, mediaPath, byteCount };
  });
  return {
    archivePath,
    backup,
    documentByteCount: documentEntry.bytes.length,
    totalByteCount: [...byteCountsByEntryName.values()].reduce((total, byteCount) => total + byteCount),
    mediaEntries,
    missingFileCount: mediaPaths.length - mediaEntries.length,
  };
}

async function indexArchive(files: FileStore, archivePath: FilePath, options: TaskOptions): Promise<ArchiveIndex> {
  const archiveInfo = await files.getFileInfo(archivePath);
  const trackProgress = createProgressTracker(archiveInfo?.byteCount ?? 0, options);
  const index: ArchiveIndex = { byteCountsByEntryName: new Map() };

  await visitArchiveEntries(files, archivePath, async (entry) => {
    index.byteCountsByEntryName.set(entry.name, entry.byteCount);
    assertEntryCount(index.byteCountsByEntryName.size);
    if (entry.name.split('/').at(-1) !== DOCUMENT_FILE_NAME) {
      assertEntrySize(entry.byteCount);
      await trackProgress(entry.byteCount);
    } else if (index.documentEntry) {
      throw new BackupError('multipleDocuments');
    } else {
      assertDocumentSize(entry.byteCount);
      index.documentEntry = { name: entry.name, bytes: await readEntryBytes(entry, trackProgress) };
    }
  });
  return index;
}

async function readEntryBytes(entry: ArchiveEntry, trackProgress: TrackProgress): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.byteCount);
  let offset = 0;
  await entry.readChunks(async (chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
    await trackProgress(chunk.length);
  });
  return bytes;
}
