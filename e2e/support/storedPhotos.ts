import type { Page } from '@playwright/test';

import { createJpeg } from './createJpeg';

const ROTATED_EXIF_SEGMENT = [
  'ffe1 0064 457869660000', // APP1 marker, segment length 100, "Exif\0\0"
  '4d4d 002a 00000008', // Big-endian TIFF header, first directory at offset 8
  '0002 0112 0003 00000001 00060000', // Two entries: Orientation is 6
  '8825 0004 00000001 00000026 00000000', // The GPS directory is at offset 38
  '0002 0001 0002 00000002 4e000000', // Two entries: GPSLatitudeRef is "N"
  '0002 0005 00000003 00000044 00000000', // GPSLatitude is three rationals at offset 68
  '00000026 00000001 0000002b 00000001 00000000 00000001', // 38° 43′ 0″
].join('');

interface StoredPhoto {
  width: number;
  height: number;
  hasExif: boolean;
}

/** Returns a 4032×3024 JPEG with GPS data and EXIF orientation 6, as a phone held upright writes it. */
export async function createRotatedJpeg(page: Page): Promise<Buffer> {
  const jpeg = await createJpeg(page, { width: 4032, height: 3024 });
  const exifSegment = Buffer.from(ROTATED_EXIF_SEGMENT.replaceAll(' ', ''), 'hex');
  return Buffer.concat([jpeg.subarray(0, 2), exifSegment, jpeg.subarray(2)]);
}

/** Decodes every JPEG in the preview's file store, in path order. */
export function listStoredPhotos(page: Page): Promise<StoredPhoto[]> {
  return page.evaluate(async () => {
    const getResult = <Result>(request: IDBRequest<Result>): Promise<Result> =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const database = await getResult(indexedDB.open('fondly-files'));
    const files: { blob: Blob }[] = await getResult(database.transaction('files').objectStore('files').getAll());
    const jpegs = files.map(({ blob }) => blob).filter((blob) => blob.type === 'image/jpeg');
    return Promise.all(
      jpegs.map(async (jpeg) => {
        const { width, height } = await createImageBitmap(jpeg);
        return { width, height, hasExif: (await jpeg.text()).includes('Exif') };
      }),
    );
  });
}
