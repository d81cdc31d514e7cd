import { DisplayableError } from '../types/errors';
import type { Dependencies } from './dependencies';

/** Left free so that the journal can still be saved afterwards. */
const RESERVED_BYTE_COUNT = 20_000_000;

export const INSUFFICIENT_STORAGE_TITLE = 'Not enough space';

export class InsufficientStorageError extends DisplayableError {
  constructor(options?: ErrorOptions) {
    super('Free up some space on your phone, then try again.', { ...options, title: INSUFFICIENT_STORAGE_TITLE });
  }
}

/** Throws an `InsufficientStorageError` unless `requiredByteCount` more bytes fit on the device. */
export function assertFreeSpace({ files }: Dependencies, requiredByteCount: number): void {
  if (files.getAvailableByteCount() < requiredByteCount + RESERVED_BYTE_COUNT) {
    throw new InsufficientStorageError();
  }
}
