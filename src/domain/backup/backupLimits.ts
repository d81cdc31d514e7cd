import { formatByteCount } from '../byteCounts';
import { BackupError } from './backupError';

const MAX_DOCUMENT_BYTE_COUNT = 100_000_000;
const MAX_ENTRY_BYTE_COUNT = 500_000_000;
const MAX_ENTRY_COUNT = 200_000;

// Export and import apply the same limits, so export never writes an archive that import would refuse.

export function assertDocumentSize(byteCount: number): void {
  if (byteCount > MAX_DOCUMENT_BYTE_COUNT) {
    throw new BackupError('documentTooLarge', `The limit is ${formatByteCount(MAX_DOCUMENT_BYTE_COUNT)}.`);
  }
}

export function assertEntrySize(byteCount: number): void {
  if (byteCount > MAX_ENTRY_BYTE_COUNT) {
    throw new BackupError('entryTooLarge', `The limit is ${formatByteCount(MAX_ENTRY_BYTE_COUNT)} a file.`);
  }
}

export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new BackupError('tooManyEntries', `The limit is ${MAX_ENTRY_COUNT.toLocaleString('en')} files.`);
  }
}
