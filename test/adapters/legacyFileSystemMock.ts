// `expo-file-system/legacy` over the in-memory file system that the library ships as the mock of its current API.
// Follows FileSystemLegacyModule.kt and EXFileSystemLocalFileHandler.m.
import { Directory, File, Paths } from 'expo-file-system';
import type { FileInfo } from 'expo-file-system/legacy';

function findEntry(uri: string): Directory | File | undefined {
  return [new Directory(uri), new File(uri)].find((entry) => entry.exists);
}

export const getInfoAsync = jest.fn(async (uri: string): Promise<FileInfo> => {
  const entry = findEntry(uri);
  if (!entry) {
    return { exists: false, isDirectory: false, uri };
  }
  const { size = 0, modificationTime = 0 } = entry.info();
  const isDirectory = entry instanceof Directory;
  return { exists: true, isDirectory, uri, size, modificationTime: modificationTime / 1000 };
});

export async function readDirectoryAsync(uri: string): Promise<string[]> {
  return new Directory(uri).list().map((entry) => entry.name);
}

export async function deleteAsync(uri: string, { idempotent = false } = {}): Promise<void> {
  const entry = findEntry(uri);
  if (!entry && !idempotent) {
    throw new Error(`File '${uri}' could not be deleted because it could not be found`);
  }
  entry?.delete();
}

/** Writes a file as another native module would, and returns `uri`. */
export function writeNativeFile(uri: string, content: string): string {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return uri;
}

export function clearFileSystem(): void {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
}
