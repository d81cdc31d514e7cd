import type { FilePath } from './adapters/fileStore';

/** The content of a transparent image that is drawn over a reel's photos. */
export type ReelOverlay =
  | { kind: 'title'; title: string; period: string | undefined }
  | { kind: 'caption'; date: string; placeName: string | undefined }
  | { kind: 'scrim' };

/** Writes `overlay` to `targetPath` as a PNG. Calls must not overlap. */
export type CaptureOverlay = (overlay: ReelOverlay, targetPath: FilePath) => Promise<void>;
