import { File, FileMode, Paths } from 'expo-file-system';
// Only the legacy API lists, inspects and deletes off the JavaScript thread. A journal can hold 60,000 files.
import { deleteAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import type {
  DirectoryPath,
  FileInfo,
  FilePath,
  FileStore,
  RandomAccessReader,
  SequentialWriter,
} from '../types/adapters/fileStore';
import { copyFromUri, moveFromUri, prepareTargetFile, resolveUri } from './fileLocations';

/** Bounds both the synchronous work per task and the backlog on the queue that all Expo modules share. */
const LISTING_BATCH_SIZE = 64;

function isDirectory(path: DirectoryPath): boolean {
  return Paths.info(resolveUri(path)).isDirectory === true;
}

async function getFileInfo(path: FilePath): Promise<FileInfo | undefined> {
  const info = await getInfoAsync(resolveUri(path));
  if (!info.exists || info.isDirectory) {
    return undefined;
  }
  return { path, byteCount: info.size, modifiedAtMs: Math.round(info.modificationTime * 1000) };
}

async function listEntryFiles(path: FilePath): Promise<FileInfo[]> {
  // Tested first because `getInfoAsync` would traverse a directory to total its size.
  if (isDirectory(path)) {
    return listFiles(path);
  }
  const fileInfo = await getFileInfo(path);
  return fileInfo ? [fileInfo] : [];
}

async function listFiles(directoryPath: DirectoryPath): Promise<FileInfo[]> {
  if (!isDirectory(directoryPath)) {
    return [];
  }
  const names = await readDirectoryAsync(resolveUri(directoryPath));
  const filesByEntry: FileInfo[][] = [];
  for (let startIndex = 0; startIndex < names.length; startIndex += LISTING_BATCH_SIZE) {
    const batch = names.slice(startIndex, startIndex + LISTING_BATCH_SIZE);
    filesByEntry.push(...(await Promise.all(batch.map((name) => listEntryFiles(`${directoryPath}/${name}`)))));
  }
  return filesByEntry.flat();
}

async function getDirectoryByteCount(directoryPath: DirectoryPath): Promise<number> {
  const info = await getInfoAsync(resolveUri(directoryPath));
  return info.exists ? info.size : 0;
}

async function deleteFile(path: FilePath): Promise<void> {
  // `deleteAsync` would delete a directory recursively.
  if (!isDirectory(path)) {
    await deleteAsync(resolveUri(path), { idempotent: true });
  }
}

async function openReader(path: FilePath): Promise<RandomAccessReader> {
  const file = new File(resolveUri(path));
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: file.size,
    async readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

async function openWriter(path: FilePath): Promise<SequentialWriter> {
  const file = prepareTargetFile(path);
  // iOS opens a handle only on an existing file.
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    writeBytes: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

export function createDeviceFileStore(): FileStore {
  return {
    getUri: resolveUri,
    getFileInfo,
    listFiles,
    getDirectoryByteCount,
    getAvailableByteCount: () => Paths.availableDiskSpace,
    readText: async (path) => new File(resolveUri(path)).text(),
    writeFile: async (path, content) => prepareTargetFile(path).write(content),
    copyFile: async (sourcePath, targetPath) => copyFromUri(resolveUri(sourcePath), targetPath),
    moveFile: async (sourcePath, targetPath) => moveFromUri(resolveUri(sourcePath), targetPath),
    deleteFile,
    deleteDirectory: async (directoryPath) => deleteAsync(resolveUri(directoryPath), { idempotent: true }),
    openReader,
    openWriter,
  };
}
