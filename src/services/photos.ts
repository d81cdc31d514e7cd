import { buildMediaPath, getThumbnailMediaPath } from '../domain/mediaPaths';
import { parseTakenAt } from '../domain/moment/exif';
import { formatCount } from '../domain/wording';
import type { PickedImage } from '../types/adapters/media';
import { photoSchema, type Photo } from '../types/entities';
import { DisplayableError } from '../types/errors';
import type { Dependencies } from './dependencies';
import { describeFailure, UNREADABLE_PHOTO_MESSAGE } from './failureMessage';
import { deleteMediaFiles, getMediaFilePath } from './mediaFiles';

const PHOTO_ENCODING = { maxSideLength: 2048, quality: 0.82 };
const THUMBNAIL_ENCODING = { maxSideLength: 480, quality: 0.75 };

/**
 * Imports `images` one at a time, because each is decoded at full size. `onProgress` receives the photos
 * imported so far. An image that fails does not stop the others; the promise then rejects at the end.
 */
export async function importPhotos(
  dependencies: Dependencies,
  images: readonly PickedImage[],
  momentId: string,
  onProgress: (importedPhotos: readonly Photo[]) => void,
): Promise<void> {
  const photos: Photo[] = [];
  const errors: unknown[] = [];
  for (const image of images) {
    try {
      photos.push(await importPhoto(dependencies, image, momentId));
      onProgress([...photos]);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    const reason = describeFailure(dependencies, errors[0], UNREADABLE_PHOTO_MESSAGE);
    throw new DisplayableError(`${formatCount(errors.length, 'photo')} couldn’t be copied. ${reason}`);
  }
}

/** Re-encodes `image` into the media directory, which drops its GPS data, and deletes the picker's copy. */
async function importPhoto(dependencies: Dependencies, image: PickedImage, momentId: string): Promise<Photo> {
  const { files, imageResizer, system } = dependencies;
  const id = system.createId();
  const localUri = buildMediaPath('photos', id);
  try {
    const targetPath = getMediaFilePath(dependencies, localUri);
    const { width, height } = await imageResizer.resizeToJpeg({
      sourcePath: image.path,
      targetPath,
      ...PHOTO_ENCODING,
    });
    await writeThumbnail(dependencies, { localUri });
    return photoSchema.parse({ id, momentId, localUri, width, height, takenAt: parseTakenAt(image) });
  } catch (error) {
    await deletePhotoFiles(dependencies, [{ localUri }]);
    throw error;
  } finally {
    await files.deleteFile(image.path);
  }
}

export async function writeThumbnail(dependencies: Dependencies, photo: Pick<Photo, 'localUri'>): Promise<void> {
  await dependencies.imageResizer.resizeToJpeg({
    sourcePath: getMediaFilePath(dependencies, photo.localUri),
    targetPath: getMediaFilePath(dependencies, getThumbnailMediaPath(photo)),
    ...THUMBNAIL_ENCODING,
  });
}

export function deletePhotoFiles(
  dependencies: Dependencies,
  photos: readonly Pick<Photo, 'localUri'>[],
): Promise<void> {
  return deleteMediaFiles(
    dependencies,
    photos.flatMap((photo) => [photo.localUri, getThumbnailMediaPath(photo)]),
  );
}
