import { MIN_REEL_PHOTO_COUNT } from '../constants/limits';
import type { MomentPhoto } from '../domain/reel/photoSelection';
import { buildEncodeRequest, SECONDS_PER_PHOTO } from '../domain/reel/reelFrames';
import { TOO_FEW_PHOTOS_TITLE } from '../domain/reel/reelWording';
import type { FilePath } from '../types/adapters/fileStore';
import { EncodeError } from '../types/adapters/reelEncoder';
import { DisplayableError } from '../types/errors';
import type { Dependencies } from './dependencies';
import { assertFreeSpace, InsufficientStorageError } from './freeSpace';
import { getMediaFilePath } from './mediaFiles';
import { prepareSlideshow, type ReelContent, type RenderOptions } from './reelSlideshow';

/** The device encoder writes 8 Mbit/s. */
export const VIDEO_BYTES_PER_SECOND = 1_000_000;

/** The part of the progress that precedes encoding. */
const PREPARATION_FRACTION = 0.2;

/** A video under `temp`. The caller deletes it. */
export interface RenderedReel {
  path: FilePath;
  title: string;
  showCaptions: boolean;
  photoIds: string[];
  durationSec: number;
}

/** Encodes `content`, without the photos whose file is missing. A rejection leaves no file. */
export async function renderReel(
  dependencies: Dependencies,
  content: ReelContent,
  options: RenderOptions,
): Promise<RenderedReel> {
  const { files, reelEncoder, system } = dependencies;
  const photos = await filterStoredPhotos(dependencies, content.photos);
  if (photos.length < MIN_REEL_PHOTO_COUNT) {
    throw new DisplayableError('Some of these photos are no longer on this phone, and a reel needs at least two.', {
      title: TOO_FEW_PHOTOS_TITLE,
    });
  }
  const durationSec = photos.length * SECONDS_PER_PHOTO;
  assertFreeSpace(dependencies, durationSec * VIDEO_BYTES_PER_SECOND);

  const renderId = system.createId();
  const workDirectory: FilePath = `temp/reels/${renderId}`;
  const path: FilePath = `temp/reels/${renderId}.mp4`;
  try {
    const slideshow = await prepareSlideshow(dependencies, { ...content, photos }, workDirectory, {
      ...options,
      onProgress: (fraction) => options.onProgress(fraction * PREPARATION_FRACTION),
    });
    await reelEncoder.encodeReel(buildEncodeRequest(slideshow, path), {
      signal: options.signal,
      onProgress: (fraction) => options.onProgress(PREPARATION_FRACTION + fraction * (1 - PREPARATION_FRACTION)),
    });
  } catch (error) {
    throw error instanceof EncodeError ? translateEncodeError(error) : error;
  } finally {
    await Promise.allSettled([files.deleteDirectory(workDirectory)]);
  }
  const photoIds = photos.map(({ photo }) => photo.id);
  return { path, title: content.title, showCaptions: content.showCaptions, photoIds, durationSec };
}

async function filterStoredPhotos(dependencies: Dependencies, photos: readonly MomentPhoto[]): Promise<MomentPhoto[]> {
  const fileInfos = await Promise.all(
    photos.map(({ photo }) => dependencies.files.getFileInfo(getMediaFilePath(dependencies, photo.localUri))),
  );
  return photos.filter((_, index) => fileInfos[index] !== undefined);
}

function translateEncodeError(error: EncodeError): Error {
  switch (error.code) {
    case 'insufficientStorage':
      return new InsufficientStorageError();
    case 'unreadableImage':
      return new DisplayableError('One of the photos couldn’t be opened. Leave it out, then try again.', {
        cause: error,
      });
    default:
      return error;
  }
}
