import type { PixelSize } from '../../src/types/adapters/media';

/** Scales `image` to exactly `size` and encodes it without metadata. */
export function encodeImage(image: CanvasImageSource, size: PixelSize, options: ImageEncodeOptions): Promise<Blob> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error(`No 2D context is available for a canvas of ${size.width}×${size.height}`);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, size.width, size.height);
  return canvas.convertToBlob(options);
}
