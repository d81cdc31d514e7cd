import type { ImageResizer } from '../../src/types/adapters/media';
import type { BrowserFileStore } from './browserFileStore';
import { encodeImage, limitSize } from './encodeImage';

export function createBrowserImageResizer(files: BrowserFileStore): ImageResizer {
  return {
    async resizeToJpeg({ sourcePath, targetPath, maxSideLength, quality }) {
      const bitmap = await createImageBitmap(files.getBlob(sourcePath), { imageOrientation: 'from-image' });
      const size = limitSize(bitmap, maxSideLength);
      const jpeg = await encodeImage(bitmap, size, { type: 'image/jpeg', quality });
      bitmap.close();
      await files.writeBlob(targetPath, jpeg);
      return size;
    },
  };
}
