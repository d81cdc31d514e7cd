import type { StorageKind, StorageUsage } from '../../domain/backup/storageUsage';
import { THUMBNAIL_DIRECTORY_NAME, type MediaKind } from '../../domain/mediaPaths';
import type { DirectoryPath } from '../../types/adapters/fileStore';
import type { Dependencies } from '../dependencies';
import { getMediaFilePath } from '../mediaFiles';
import { SNAPSHOT_DIRECTORY } from './snapshot';

export function measureStorage(dependencies: Dependencies): Promise<StorageUsage> {
  function resolveDirectories(...names: (MediaKind | typeof THUMBNAIL_DIRECTORY_NAME)[]): DirectoryPath[] {
    return names.map((name) => getMediaFilePath(dependencies, name));
  }

  async function measureKind(kind: StorageKind, directories: DirectoryPath[]): Promise<StorageUsage[number]> {
    const byteCounts = await Promise.all(directories.map((path) => dependencies.files.getDirectoryByteCount(path)));
    return { kind, byteCount: byteCounts.reduce((total, byteCount) => total + byteCount) };
  }

  return Promise.all([
    measureKind('photos', resolveDirectories('photos', THUMBNAIL_DIRECTORY_NAME, 'avatars')),
    measureKind('reels', resolveDirectories('reels')),
    measureKind('posters', resolveDirectories('story-posters', 'film-posters')),
    measureKind('snapshot', [SNAPSHOT_DIRECTORY]),
    measureKind('temporary', ['temp']),
  ]);
}
