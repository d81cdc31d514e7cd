import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

import type { ImageResizer, PixelSize, ResizeRequest } from '../types/adapters/media';
import { moveFromUri, resolveUri } from './fileLocations';

/** Returns the size after the EXIF orientation is applied. */
async function measureImage(context: ImageManipulatorContext): Promise<PixelSize> {
  const image = await context.renderAsync();
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
}

/** Rounds both sides. Given only one, iOS draws a fractional last row and Android can truncate the other to 0. */
function scaleSize({ width, height }: PixelSize, scale: number): PixelSize {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

async function saveJpeg(context: ImageManipulatorContext, { targetPath, quality }: ResizeRequest): Promise<PixelSize> {
  const image = await context.renderAsync();
  try {
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    await moveFromUri(uri, targetPath);
    return { width, height };
  } finally {
    image.release();
  }
}

async function resizeToJpeg(request: ResizeRequest): Promise<PixelSize> {
  const context = ImageManipulator.manipulate(resolveUri(request.sourcePath));
  try {
    const sourceSize = await measureImage(context);
    const scale = request.maxSideLength / Math.max(sourceSize.width, sourceSize.height);
    if (scale < 1) {
      context.resize(scaleSize(sourceSize, scale));
    }
    return await saveJpeg(context, request);
  } finally {
    // A decoded 48-megapixel photo holds about 190 MB, too much to leave to the garbage collector.
    context.release();
  }
}

export function createDeviceImageResizer(): ImageResizer {
  return { resizeToJpeg };
}
