const UNITS = ['KB', 'MB', 'GB'];

/** Returns "268 MB" or "1.4 GB". Units are decimal, as in the phone's own storage settings. */
export function formatByteCount(byteCount: number): string {
  let unitIndex = 0;
  let value = Math.ceil(byteCount / 1000);
  while (Math.round(value) >= 1000 && unitIndex < UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${UNITS[unitIndex]}`;
}

export function sumByteCounts(items: readonly { byteCount: number }[]): number {
  return items.reduce((total, item) => total + item.byteCount, 0);
}
