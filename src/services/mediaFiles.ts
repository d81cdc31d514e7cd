import { resolveMediaPath } from '../domain/mediaPaths';
import type { FilePath } from '../types/adapters/fileStore';
import type { Dependencies } from './dependencies';

/** Returns the location of `mediaPath` in the current journal's media directory. */
export function getMediaFilePath({ journalStore }: Dependencies, mediaPath: string): FilePath {
  return resolveMediaPath(journalStore.getState().journal, mediaPath);
}

/** Call after the commit that drops the references. Never rejects: clean-up removes any file that remains. */
export async function deleteMediaFiles(dependencies: Dependencies, mediaPaths: readonly string[]): Promise<void> {
  await Promise.allSettled(
    mediaPaths.map((mediaPath) => dependencies.files.deleteFile(getMediaFilePath(dependencies, mediaPath))),
  );
}
