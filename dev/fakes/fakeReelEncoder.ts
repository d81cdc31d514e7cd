import type { FileStore } from '../../src/types/adapters/fileStore';
import {
  EncodeError,
  type EncodeErrorCode,
  type EncodeRequest,
  type ReelEncoder,
} from '../../src/types/adapters/reelEncoder';

export interface FakeReelEncoder extends ReelEncoder {
  requests: EncodeRequest[];
  /** Makes encoding fail at half progress. */
  errorCode: EncodeErrorCode | undefined;
  /** Makes encoding stay at half progress until it is cancelled. */
  isBlocked: boolean;
}

function waitUntilAborted(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve()));
}

/** Writes a stub file in place of a video. */
export function createFakeReelEncoder(files: FileStore): FakeReelEncoder {
  const encoder: FakeReelEncoder = {
    requests: [],
    errorCode: undefined,
    isBlocked: false,
    async encodeReel(request, { onProgress, signal }) {
      encoder.requests.push(request);
      const imageInfos = await Promise.all(request.imagePaths.map((path) => files.getFileInfo(path)));
      if (imageInfos.includes(undefined)) {
        throw new EncodeError('unreadableImage');
      }
      onProgress(0.5);
      if (encoder.isBlocked && !signal.aborted) {
        await waitUntilAborted(signal);
      }
      const errorCode = signal.aborted ? 'cancelled' : encoder.errorCode;
      if (errorCode) {
        throw new EncodeError(errorCode);
      }
      await files.writeFile(request.outputPath, `mp4 with ${request.frames.length} frames`);
      onProgress(1);
    },
  };
  return encoder;
}
