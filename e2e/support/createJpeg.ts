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

const DATE_TIME_SEGMENT_PREFIX = [
  'ffe1 0048 457869660000', // APP1 marker, segment length 72, "Exif\0\0"
  '4d4d 002a 00000008', // Big-endian TIFF header, first directory at offset 8
  '0001 8769 0004 00000001 0000001a 00000000', // One entry: the EXIF directory is at offset 26
  '0001 9003 0002 00000014 0000002c 00000000', // One entry: DateTimeOriginal is 20 bytes at offset 44
].join('');

const ROTATION_AND_GPS_SEGMENT = [
  'ffe1 0064 457869660000', // APP1 marker, segment length 100, "Exif\0\0"
  '4d4d 002a 00000008', // Big-endian TIFF header, first directory at offset 8
  '0002 0112 0003 00000001 00060000', // Two entries: Orientation is 6
  '8825 0004 00000001 00000026 00000000', // The GPS directory is at offset 38
  '0002 0001 0002 00000002 4e000000', // Two entries: GPSLatitudeRef is "N"
  '0002 0005 00000003 00000044 00000000', // GPSLatitude is three rationals at offset 68
  '00000026 00000001 0000002b 00000001 00000000 00000001', // 38° 43′ 0″
].join('');

function insertSegment(jpeg: Buffer, segmentHex: string): Buffer {
  const segment = Buffer.from(segmentHex.replaceAll(' ', ''), 'hex');
  return Buffer.concat([jpeg.subarray(0, START_MARKER_LENGTH), segment, jpeg.subarray(START_MARKER_LENGTH)]);
}

function buildDateTimeSegment(exifDateTime: string): string {
  return DATE_TIME_SEGMENT_PREFIX + Buffer.from(`${exifDateTime}\0`).toString('hex');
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
  return options.exifDateTime ? insertSegment(jpeg, buildDateTimeSegment(options.exifDateTime)) : jpeg;
}

/** Returns a 4032×3024 JPEG with GPS data and EXIF orientation 6, as a phone held upright writes it. */
export async function createRotatedJpeg(page: Page): Promise<Buffer> {
  return insertSegment(await createJpeg(page, { width: 4032, height: 3024 }), ROTATION_AND_GPS_SEGMENT);
}
