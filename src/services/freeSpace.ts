import { formatByteCount } from '../domain/byteCounts';
import { DisplayableError } from '../types/errors';
import type { Dependencies } from './dependencies';

/** Left free so that the journal can still be saved afterwards. */
const RESERVED_BYTE_COUNT = 20_000_000;

export class InsufficientStorageError extends DisplayableError {
  constructor(missingByteCount?: number) {
    const amountText = missingByteCount === undefined ? 'some space' : `about ${formatByteCount(missingByteCount)}`;
    super(`Free up ${amountText} on your phone, then try again.`, { title: 'Not enough space' });
  }
}

/** Throws an `InsufficientStorageError` unless `requiredByteCount` more bytes fit on the device. */
export function assertFreeSpace({ files }: Dependencies, requiredByteCount: number): void {
  const missingByteCount = requiredByteCount + RESERVED_BYTE_COUNT - files.getAvailableByteCount();
  if (missingByteCount > 0) {
    throw new InsufficientStorageError(missingByteCount);
  }
}
