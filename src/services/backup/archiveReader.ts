import { BackupError, type BackupProblem } from '../../domain/backup/backupError';
import type { FilePath, FileStore, RandomAccessReader } from '../../types/adapters/fileStore';
import { createZipSource, loadZipLibrary, type ZipLibrary } from './zipLibrary';

const LOCAL_HEADER_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export interface ArchiveEntry {
  name: string;
  /** The declared size. Reading rejects when the content has another. */
  byteCount: number;
  /** Passes the content to `onChunk`, then rejects if its CRC does not match. */
  readChunks(onChunk: (chunk: Uint8Array) => Promise<void>): Promise<unknown>;
}

/** Calls `visitEntry` for each file entry in turn. Rejects with a `BackupError` when the archive is malformed. */
export async function visitArchiveEntries(
  files: FileStore,
  archivePath: FilePath,
  visitEntry: (entry: ArchiveEntry) => Promise<void>,
): Promise<void> {
  const zip = await loadZipLibrary();
  const archiveFile = await files.openReader(archivePath);
  try {
    const zipReader = new zip.ZipReader(createZipSource(zip, archiveFile), {
      checkCrc32: true,
      strictness: 'strict',
      // Windows PowerShell's Compress-Archive separates directories with backslashes.
      normalizeFilename: (name) => name.replaceAll('\\', '/'),
    });
    for await (const entry of zipReader.getEntriesGenerator()) {
      if (!entry.directory) {
        await visitEntry({
          name: entry.filename,
          byteCount: entry.uncompressedSize,
          readChunks: (onChunk) => entry.getData(new WritableStream({ write: onChunk })),
        });
      }
    }
  } catch (error) {
    const problem = error instanceof Error && (await classifyZipError(zip, error, archiveFile));
    throw problem ? new BackupError(problem) : error;
  } finally {
    await archiveFile.close();
  }
}

/** Returns `undefined` for an error that zip.js did not raise, such as a failed write. */
async function classifyZipError(
  zip: ZipLibrary,
  { message }: Error,
  archiveFile: RandomAccessReader,
): Promise<BackupProblem | undefined> {
  switch (message) {
    case zip.ERR_BAD_FORMAT:
    case zip.ERR_EOCDR_NOT_FOUND:
      return (await hasZipSignature(archiveFile)) ? 'truncated' : 'notZip';
    case zip.ERR_UNSAFE_FILENAME:
      return 'unsafePath';
    case zip.ERR_ENCRYPTED:
      return 'encrypted';
    default:
      // zip.js has no error classes. It exports each of its messages as a constant.
      return Object.values<unknown>(zip).includes(message) ? 'damaged' : undefined;
  }
}

async function hasZipSignature(archiveFile: RandomAccessReader): Promise<boolean> {
  const firstBytes = await archiveFile.readBytes(0, LOCAL_HEADER_SIGNATURE.length);
  return LOCAL_HEADER_SIGNATURE.every((byte, index) => firstBytes[index] === byte);
}
