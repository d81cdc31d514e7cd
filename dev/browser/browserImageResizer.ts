import type { ImageResizer } from '../../src/types/adapters/media';
import type { BrowserFileStore } from './browserFileStore';
import { encodeImage } from './encodeImage';

export function createBrowserImageResizer(files: BrowserFileStore): ImageResizer {
  return {
    async resizeToJpeg({ sourcePath, targetPath, maxSideLength, quality }) {
      const bitmap = await createImageBitmap(files.getBlob(sourcePath), { imageOrientation: 'from-image' });
      const scale = Math.min(1, maxSideLength / Math.max(bitmap.width, bitmap.height));
      const size = {
        width: Math.max(1, Math.round(bitmap.width * scale)),
        height: Math.max(1, Math.round(bitmap.height * scale)),
      };
      const jpeg = await encodeImage(bitmap, size, { type: 'image/jpeg', quality });
      bitmap.close();
      await files.writeBlob(targetPath, jpeg);
      return size;
    },
  };
}
