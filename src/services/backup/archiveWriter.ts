import type { FilePath, FileStore } from '../../types/adapters/fileStore';
import type { TrackProgress } from './progressTracker';
import { createZipSource, loadZipLibrary } from './zipLibrary';

export interface EntrySource {
  entryName: string;
  byteCount: number;
  /** The bytes of the entry, or the file to stream them from. */
  content: Uint8Array | FilePath;
}

/** Streams `sources` into a zip archive at `archivePath`, one chunk at a time. */
export async function writeArchive(
  files: FileStore,
  archivePath: FilePath,
  sources: readonly EntrySource[],
  trackProgress: TrackProgress,
): Promise<void> {
  const zip = await loadZipLibrary();
  const archiveFile = await files.openWriter(archivePath);
  try {
    const output = new WritableStream<Uint8Array>({
      async write(chunk) {
        await archiveFile.writeBytes(chunk);
        await trackProgress(chunk.length);
      },
    });
    // JPEG and MP4 are already compressed, and DEFLATE is slow without a JIT.
    const zipWriter = new zip.ZipWriter(output, { level: 0 });
    for (const { entryName, content } of sources) {
      if (typeof content === 'string') {
        const sourceFile = await files.openReader(content);
        await zipWriter.add(entryName, createZipSource(zip, sourceFile)).finally(() => sourceFile.close());
      } else {
        await zipWriter.add(entryName, new zip.Uint8ArrayReader(content));
      }
    }
    await zipWriter.close();
  } finally {
    await archiveFile.close();
  }
}
