import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { excludeFromBackup } from '../../modules/backup-exclusion';
import type { DirectoryPath, FilePath } from '../types/adapters/fileStore';

const DOCUMENT_DIRECTORY_URI = Paths.document.uri;
const CACHE_DIRECTORY_URI = Paths.cache.uri;
const INVALID_SEGMENTS = ['', '.', '..'];

function isDataPath(path: DirectoryPath): boolean {
  return path === 'data' || path.startsWith('data/');
}

/** `data` is a subdirectory of the document directory, and `temp` of the cache directory. */
export function resolveUri(path: DirectoryPath): string {
  const segments = path.split('/');
  if (segments.some((segment) => INVALID_SEGMENTS.includes(segment))) {
    throw new Error(`path must not contain an empty, "." or ".." segment, got ${path}`);
  }
  const parentUri = isDataPath(path) ? DOCUMENT_DIRECTORY_URI : CACHE_DIRECTORY_URI;
  return parentUri + segments.map(encodeURIComponent).join('/');
}

/** Creates the parent directories of `path` and returns the file to write. Every write starts here. */
export function prepareTargetFile(path: FilePath): File {
  const file = new File(resolveUri(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  if (Platform.OS === 'ios' && isDataPath(path)) {
    // The flag is an attribute of the directory, which may have been deleted and created again since the last write.
    excludeFromBackup(resolveUri('data'));
  }
  return file;
}

export async function copyFromUri(sourceUri: string, targetPath: FilePath): Promise<void> {
  await new File(sourceUri).copy(prepareTargetFile(targetPath), { overwrite: true });
}

export async function moveFromUri(sourceUri: string, targetPath: FilePath): Promise<void> {
  await new File(sourceUri).move(prepareTargetFile(targetPath), { overwrite: true });
}
