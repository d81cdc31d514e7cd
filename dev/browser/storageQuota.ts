import type { DevSettings } from './devSettings';
import { devSettingsStore } from './devSettingsStore';

const AVAILABLE_BYTE_COUNTS: Record<DevSettings['storageLevel'], number> = {
  normal: 64_000_000_000,
  low: 1_000_000,
  full: 0,
};

export function getAvailableByteCount(): number {
  return AVAILABLE_BYTE_COUNTS[devSettingsStore.getState().storageLevel];
}

export function assertStorageWritable(): void {
  if (getAvailableByteCount() === 0) {
    throw new Error('No space left on device: storageLevel is full');
  }
}
