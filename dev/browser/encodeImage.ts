import type { PixelSize } from '../../src/types/adapters/media';

/** Scales `size` down until neither side exceeds `maxSideLength`. */
export function limitSize({ width, height }: PixelSize, maxSideLength: number): PixelSize {
  const scale = Math.min(1, maxSideLength / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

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
