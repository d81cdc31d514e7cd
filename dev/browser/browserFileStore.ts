import { createStore, delMany, entries as listEntries, set } from 'idb-keyval';

import { sumByteCounts } from '../../src/domain/byteCounts';
import type { DirectoryPath, FileInfo, FilePath, FileStore } from '../../src/types/adapters/fileStore';
import { assertStorageWritable, getAvailableByteCount } from './storageQuota';

const MIME_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  json: 'application/json',
  mp4: 'video/mp4',
  png: 'image/png',
  zip: 'application/zip',
};

interface StoredFile {
  blob: Blob;
  modifiedAtMs: number;
}

export interface BrowserFileStore extends FileStore {
  getBlob(path: FilePath): Blob;
  writeBlob(path: FilePath, blob: Blob): Promise<void>;
}

function createBlob(content: string | Uint8Array): Blob {
  return new Blob([content as BlobPart]);
}

/** Persists files in IndexedDB and keeps their Blob handles in memory, because `getUri` is synchronous. */
export async function loadBrowserFileStore(): Promise<BrowserFileStore> {
  const database = createStore('fondly-files', 'files');
  const storedFiles = new Map(await listEntries<FilePath, StoredFile>(database));
  const objectUrls = new WeakMap<Blob, string>();

  function requireFile(path: FilePath): StoredFile {
    const file = storedFiles.get(path);
    if (!file) {
      throw new Error(`No file exists at path ${path}`);
    }
    return file;
  }

  function getBlob(path: FilePath): Blob {
    return requireFile(path).blob;
  }

  function getObjectUrl(blob: Blob): string {
    const objectUrl = objectUrls.get(blob) ?? URL.createObjectURL(blob);
    objectUrls.set(blob, objectUrl);
    return objectUrl;
  }

  function describeFile(path: FilePath): FileInfo {
    const { blob, modifiedAtMs } = requireFile(path);
    return { path, byteCount: blob.size, modifiedAtMs };
  }

  function listPaths(directoryPath: DirectoryPath): FilePath[] {
    return [...storedFiles.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  async function writeBlob(path: FilePath, content: Blob): Promise<void> {
    assertStorageWritable();
    const extension = path.slice(path.lastIndexOf('.') + 1);
    const file = { blob: new Blob([content], { type: MIME_TYPES[extension] }), modifiedAtMs: Date.now() };
    await set(path, file, database);
    storedFiles.set(path, file);
  }

  async function deletePaths(paths: FilePath[]): Promise<void> {
    await delMany(paths, database);
    paths.forEach((path) => storedFiles.delete(path));
  }

  return {
    getBlob,
    writeBlob,
    getAvailableByteCount,
    // A text data URI fails to decode as an image without a request or a console error.
    getUri: (path) => (storedFiles.has(path) ? getObjectUrl(getBlob(path)) : `data:,${encodeURIComponent(path)}`),
    getFileInfo: async (path) => (storedFiles.has(path) ? describeFile(path) : undefined),
    listFiles: async (directoryPath) => listPaths(directoryPath).map(describeFile),
    getDirectoryByteCount: async (directoryPath) => sumByteCounts(listPaths(directoryPath).map(describeFile)),
    readText: async (path) => getBlob(path).text(),
    writeFile: (path, content) => writeBlob(path, createBlob(content)),
    copyFile: async (sourcePath, targetPath) => writeBlob(targetPath, getBlob(sourcePath)),
    async moveFile(sourcePath, targetPath) {
      await writeBlob(targetPath, getBlob(sourcePath));
      await deletePaths([sourcePath]);
    },
    deleteFile: (path) => deletePaths([path]),
    deleteDirectory: (directoryPath) => deletePaths(listPaths(directoryPath)),
    async openReader(path) {
      const blob = getBlob(path);
      return {
        byteCount: blob.size,
        readBytes: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
        close: async () => {},
      };
    },
    async openWriter(path) {
      const chunks: Blob[] = [];
      await writeBlob(path, new Blob());
      return {
        async writeBytes(bytes) {
          chunks.push(createBlob(bytes));
        },
        close: () => writeBlob(path, new Blob(chunks)),
      };
    },
  };
}
