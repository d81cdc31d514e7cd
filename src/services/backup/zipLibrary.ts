import type * as ZipModule from '@zip.js/zip.js/lib/zip-core-native.js';

import type { RandomAccessReader } from '../../types/adapters/fileStore';

export type ZipLibrary = typeof ZipModule;

/** The only runtime import of zip.js. It is dynamic so that the library is not evaluated at launch. */
export async function loadZipLibrary(): Promise<ZipLibrary> {
  const zip = await import('@zip.js/zip.js/lib/zip-core-native.js');
  // Hermes has neither workers nor CompressionStream.
  zip.configure({ useWebWorkers: false, useCompressionStream: false });
  return zip;
}

/** Lets zip.js read `file` in chunks. Its own Blob reader would need the whole file in memory. */
export function createZipSource(zip: ZipLibrary, file: RandomAccessReader): ZipModule.Reader<RandomAccessReader> {
  const source = new zip.Reader(file);
  source.size = file.byteCount;
  // A damaged header can ask for gigabytes, which a file handle may try to allocate.
  source.readUint8Array = (offset, length) =>
    file.readBytes(offset, Math.max(0, Math.min(length, file.byteCount - offset)));
  return source;
}
