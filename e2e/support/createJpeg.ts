import type { Page } from '@playwright/test';

export interface JpegOptions {
  width?: number;
  height?: number;
  /** 0 to 360. */
  hue?: number;
  /** EXIF `DateTimeOriginal`: `yyyy:MM:dd HH:mm:ss`. */
  exifDateTime?: string;
}

const START_MARKER_LENGTH = 2;

const EXIF_SEGMENT_PREFIX = [
  'ffe1 0048 457869660000', // APP1 marker, segment length 72, "Exif\0\0"
  '4d4d 002a 00000008', // Big-endian TIFF header, first directory at offset 8
  '0001 8769 0004 00000001 0000001a 00000000', // One entry: the EXIF directory is at offset 26
  '0001 9003 0002 00000014 0000002c 00000000', // One entry: DateTimeOriginal is 20 bytes at offset 44
].join('');

function insertExifDateTime(jpeg: Buffer, exifDateTime: string): Buffer {
  return Buffer.concat([
    jpeg.subarray(0, START_MARKER_LENGTH),
    Buffer.from(EXIF_SEGMENT_PREFIX.replaceAll(' ', ''), 'hex'),
    Buffer.from(`${exifDateTime}\0`),
    jpeg.subarray(START_MARKER_LENGTH),
  ]);
}

/** Encodes a single-colour JPEG with the page's canvas. */
export async function createJpeg(page: Page, options: JpegOptions): Promise<Buffer> {
  const dataUrl = await page.evaluate(({ width = 1200, height = 900, hue = 0 }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.fillStyle = `hsl(${hue} 50% 55%)`;
    context.fillRect(0, 0, width, height);
    return canvas.toDataURL('image/jpeg');
  }, options);
  const jpeg = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return options.exifDateTime ? insertExifDateTime(jpeg, options.exifDateTime) : jpeg;
}
