import { buildMediaPath } from '../domain/mediaPaths';
import { removeRecord, upsertRecord } from '../domain/records';
import { findMomentPhotos, type ReelScope } from '../domain/reel/reelScopes';
import { getReelTitle } from '../domain/reel/reelWording';
import { toTimestamp } from '../domain/time/timestamps';
import { reelSchema, type Reel } from '../types/entities';
import type { Dependencies } from './dependencies';
import { assertFreeSpace } from './freeSpace';
import { deleteMediaFiles, getMediaFilePath } from './mediaFiles';
import { renderReel, VIDEO_BYTES_PER_SECOND, type RenderedReel } from './reelRendering';
import type { RenderOptions } from './reelSlideshow';

export const REEL_MIME_TYPE = 'video/mp4';

/** Copies the video into app storage, so a preview that is playing `renderedReel.path` continues. */
export function saveReel(dependencies: Dependencies, renderedReel: RenderedReel, scope: ReelScope): Promise<Reel> {
  const id = dependencies.system.createId();
  return storeReel(dependencies, renderedReel, { ...scope, id, createdAt: toTimestamp(new Date()) });
}

/** Encodes the missing video of `reel` again from the photos that remain, and returns the updated record. */
export async function rebuildReel(dependencies: Dependencies, reel: Reel, options: RenderOptions): Promise<Reel> {
  const { months, people } = dependencies.journalStore.getState().journal;
  const photos = findMomentPhotos(months, reel.photoIds);
  const content = { title: getReelTitle(reel, people), showCaptions: reel.showCaptions, photos };
  const renderedReel = await renderReel(dependencies, content, options);
  try {
    return await storeReel(dependencies, renderedReel, reel);
  } finally {
    await Promise.allSettled([dependencies.files.deleteFile(renderedReel.path)]);
  }
}

export async function deleteReel(dependencies: Dependencies, reel: Reel): Promise<void> {
  await dependencies.journalStore.commitChanges((journal) => ({
    ...journal,
    reels: removeRecord(journal.reels, reel.id),
  }));
  await deleteMediaFiles(dependencies, [reel.fileUri]);
}

async function storeReel(
  dependencies: Dependencies,
  { path, ...videoFields }: RenderedReel,
  recordFields: ReelScope & Pick<Reel, 'id' | 'createdAt'>,
): Promise<Reel> {
  const { files, journalStore, system } = dependencies;
  const fileUri = buildMediaPath('reels', system.createId());
  const reel = reelSchema.parse({ ...recordFields, ...videoFields, fileUri });
  assertFreeSpace(dependencies, reel.durationSec * VIDEO_BYTES_PER_SECOND);
  try {
    await files.copyFile(path, getMediaFilePath(dependencies, fileUri));
    await journalStore.commitChanges((journal) => ({ ...journal, reels: upsertRecord(journal.reels, reel) }));
    return reel;
  } catch (error) {
    await deleteMediaFiles(dependencies, [fileUri]);
    throw error;
  }
}
