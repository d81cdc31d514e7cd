/// <reference types="expo/types/metro-require" />

import { encodeImage, limitSize } from '../browser/encodeImage';

const JPEG_QUALITY = 0.9;

const illustrationAssets = require.context('./illustrations', true, /\.svg$/);

/** Returns the SVG at `illustrationPath` as JPEG bytes, with no side over `maxSideLength`. Needs a browser. */
export async function rasterizeIllustration(illustrationPath: string, maxSideLength: number): Promise<Uint8Array> {
  const image = new Image();
  image.src = illustrationAssets<{ uri: string }>(`./${illustrationPath}`).uri;
  await image.decode();

  const jpeg = await encodeImage(image, limitSize(image, maxSideLength), { type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}
