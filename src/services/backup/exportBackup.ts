import {
  DOCUMENT_FILE_NAME,
  listMediaPaths,
  toBackupDocument,
  type BackupDocument,
} from '../../domain/backup/backupDocument';
import { assertDocumentSize, assertEntryCount, assertEntrySize } from '../../domain/backup/backupLimits';
import { validateBackupDocument } from '../../domain/backup/documentParsing';
import { buildHtmlPages } from '../../domain/backup/htmlPages';
import { removeDanglingReferences } from '../../domain/backup/references';
import { yieldToEventLoop } from '../../domain/batches';
import { sumByteCounts } from '../../domain/byteCounts';
import { getMediaDirectory, resolveMediaPath } from '../../domain/mediaPaths';
import { getYear } from '../../domain/time/calendar';
import { createDateFormatter } from '../../domain/time/dateFormatter';
import { getCalendarDate, toTimestamp } from '../../domain/time/timestamps';
import type { FilePath, FileStore } from '../../types/adapters/fileStore';
import type { Journal } from '../../types/journal';
import type { TaskOptions } from '../../types/task';
import type { Timestamp } from '../../types/time';
import type { Dependencies } from '../dependencies';
import { assertFreeSpace } from '../freeSpace';
import { writeArchive, type EntrySource } from './archiveWriter';
import { EXPORT_DIRECTORY } from './cleanUp';
import { createCheckpoint, createProgressTracker } from './progressTracker';

const ENTRY_HEADER_BYTE_COUNT = 300;

export interface ExportedBackup {
  archivePath: FilePath;
  fileName: string;
  exportedAt: Timestamp;
  /** The size of the content, without archive headers. */
  byteCount: number;
  /** Files that a record refers to and that are not on the device. */
  missingFileCount: number;
}

/** Writes the journal and its files to an archive under `temp`. A failed or aborted export leaves no file. */
export async function exportBackup(dependencies: Dependencies, options: TaskOptions): Promise<ExportedBackup> {
  const { files, journalStore, system } = dependencies;
  const { journal } = journalStore.getState();
  const exportedAt = toTimestamp(new Date());
  await files.deleteDirectory(EXPORT_DIRECTORY);

  const checkpoint = createCheckpoint(options.signal);
  const unvalidatedBackup = await removeDanglingReferences(toBackupDocument(journal, exportedAt), checkpoint);
  const backup = await validateBackupDocument(unvalidatedBackup, checkpoint);
  await yieldToEventLoop();
  const documentSource = buildTextSource(DOCUMENT_FILE_NAME, JSON.stringify(backup));
  const mediaSources = await listMediaSources(files, journal, backup);
  const formatter = createDateFormatter(system.getLocaleSettings(), getYear(exportedAt));
  const pages = await buildHtmlPages(journal, formatter, checkpoint);
  const sources = [documentSource, ...pages.map((page) => buildTextSource(page.fileName, page.html)), ...mediaSources];
  const byteCount = sumByteCounts(sources);

  assertDocumentSize(documentSource.byteCount);
  assertEntryCount(sources.length);
  sources.forEach((source) => assertEntrySize(source.byteCount));
  assertFreeSpace(dependencies, byteCount + sources.length * ENTRY_HEADER_BYTE_COUNT);

  const fileName = `Fondly-backup-${getCalendarDate(exportedAt)}.zip`;
  const archivePath: FilePath = `${EXPORT_DIRECTORY}/${fileName}`;
  try {
    await writeArchive(files, archivePath, sources, createProgressTracker(byteCount, options));
  } catch (error) {
    await files.deleteFile(archivePath);
    throw error;
  }
  const missingFileCount = listMediaPaths(backup).length - mediaSources.length;
  return { archivePath, fileName, exportedAt, byteCount, missingFileCount };
}

function buildTextSource(entryName: string, text: string): EntrySource {
  const content = new TextEncoder().encode(text);
  return { entryName, content, byteCount: content.length };
}

/** Omits the media paths whose file is missing. */
async function listMediaSources(files: FileStore, journal: Journal, backup: BackupDocument): Promise<EntrySource[]> {
  const storedFiles = await files.listFiles(getMediaDirectory(journal));
  const filesByPath = new Map(storedFiles.map((file) => [file.path, file]));
  return listMediaPaths(backup).flatMap((mediaPath) => {
    const file = filesByPath.get(resolveMediaPath(journal, mediaPath));
    return file ? { entryName: mediaPath, content: file.path, byteCount: file.byteCount } : [];
  });
}
