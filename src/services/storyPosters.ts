import type { View } from 'react-native';

import { MAX_TITLE_LENGTH } from '../constants/limits';
import { STORY_SIZE } from '../constants/storyFormat';
import { buildMediaPath } from '../domain/mediaPaths';
import { removeRecord } from '../domain/records';
import { toTimestamp } from '../domain/time/timestamps';
import type { FilePath } from '../types/adapters/fileStore';
import { storyPosterSchema, type StoryPoster } from '../types/entities';
import type { Dependencies } from './dependencies';
import { assertFreeSpace } from './freeSpace';
import { deleteMediaFiles, getMediaFilePath } from './mediaFiles';

export const POSTER_MIME_TYPE = 'image/jpeg';

const MAX_POSTER_BYTE_COUNT = 3_000_000;

/** Captures `posterView` into app storage and adds its record. */
export async function saveStoryPoster(
  dependencies: Dependencies,
  posterView: View,
  title: string,
): Promise<StoryPoster> {
  const id = dependencies.system.createId();
  const poster = storyPosterSchema.parse({
    id,
    // The title is generated, and three long names can exceed the limit.
    title: title.slice(0, MAX_TITLE_LENGTH),
    fileUri: buildMediaPath('story-posters', id),
    createdAt: toTimestamp(new Date()),
  });
  try {
    await capturePoster(dependencies, posterView, getMediaFilePath(dependencies, poster.fileUri));
    await dependencies.journalStore.commitChanges((journal) => ({
      ...journal,
      storyPosters: [...journal.storyPosters, poster],
    }));
    return poster;
  } catch (error) {
    await deleteMediaFiles(dependencies, [poster.fileUri]);
    throw error;
  }
}

/** Shares a capture without saving it. The file stays under `temp`, because an Android app can read it later. */
export async function shareStoryPoster(dependencies: Dependencies, posterView: View): Promise<void> {
  const path: FilePath = `temp/posters/${dependencies.system.createId()}.jpg`;
  await capturePoster(dependencies, posterView, path);
  await dependencies.sharing.shareFile(path, POSTER_MIME_TYPE);
}

export async function deleteStoryPoster(dependencies: Dependencies, poster: StoryPoster): Promise<void> {
  await dependencies.journalStore.commitChanges((journal) => ({
    ...journal,
    storyPosters: removeRecord(journal.storyPosters, poster.id),
  }));
  await deleteMediaFiles(dependencies, [poster.fileUri]);
}

async function capturePoster(dependencies: Dependencies, posterView: View, targetPath: FilePath): Promise<void> {
  assertFreeSpace(dependencies, MAX_POSTER_BYTE_COUNT);
  await dependencies.viewCapture.captureView(posterView, { ...STORY_SIZE, format: 'jpg', targetPath });
}
