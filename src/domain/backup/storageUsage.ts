export type StorageKind = 'photos' | 'reels' | 'posters' | 'snapshot' | 'temporary';

/** One item for each kind, in display order. */
export type StorageUsage = readonly { kind: StorageKind; byteCount: number }[];
