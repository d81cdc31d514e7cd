export type Rgb = readonly [red: number, green: number, blue: number];

const FILE_HEADER_BYTE_COUNT = 14;
const INFO_HEADER_BYTE_COUNT = 40;
const PIXEL_DATA_OFFSET = FILE_HEADER_BYTE_COUNT + INFO_HEADER_BYTE_COUNT;
const BYTES_PER_PIXEL = 3;

/** Returns a 24-bit BMP file. Browsers, iOS and Android all decode it, and writing it needs no canvas or codec. */
export function encodeBitmap(width: number, height: number, getPixel: (x: number, y: number) => Rgb): Uint8Array {
  const rowByteCount = Math.ceil((width * BYTES_PER_PIXEL) / 4) * 4;
  const bytes = new Uint8Array(PIXEL_DATA_OFFSET + rowByteCount * height);

  const header = new DataView(bytes.buffer);
  const isLittleEndian = true;
  const colorPlaneCount = 1;
  bytes.set(new TextEncoder().encode('BM'));
  header.setUint32(2, bytes.length, isLittleEndian);
  header.setUint32(10, PIXEL_DATA_OFFSET, isLittleEndian);
  header.setUint32(14, INFO_HEADER_BYTE_COUNT, isLittleEndian);
  header.setInt32(18, width, isLittleEndian);
  header.setInt32(22, height, isLittleEndian);
  header.setUint16(26, colorPlaneCount, isLittleEndian);
  header.setUint16(28, BYTES_PER_PIXEL * 8, isLittleEndian);

  for (let y = 0; y < height; y += 1) {
    // BMP stores the bottom row first.
    const rowOffset = PIXEL_DATA_OFFSET + (height - 1 - y) * rowByteCount;
    for (let x = 0; x < width; x += 1) {
      const [red, green, blue] = getPixel(x, y);
      bytes.set([blue, green, red], rowOffset + x * BYTES_PER_PIXEL);
    }
  }
  return bytes;
}
