/// <reference types="expo/types/metro-require" />

import { encodeImage } from '../browser/encodeImage';

const JPEG_QUALITY = 0.9;

const illustrationAssets = require.context('./illustrations', true, /\.svg$/);

/** Returns the SVG at `illustrationPath` as JPEG bytes, with no side longer than `maxSidePx`. Needs a browser. */
export async function rasterizeIllustration(illustrationPath: string, maxSidePx: number): Promise<Uint8Array> {
  const image = new Image();
  image.src = illustrationAssets<{ uri: string }>(`./${illustrationPath}`).uri;
  await image.decode();

  const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
  const size = { width: Math.round(image.width * scale), height: Math.round(image.height * scale) };
  const jpeg = await encodeImage(image, size, { type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}
